import { StyleSheet, View } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../services/PlatformServices';

// The library hands a URL outside this list to the system, which would let a page open any app's deep link.
const ALL_ORIGINS = ['*'];

const WEB_URL = /^https?:\/\//i;

/** It has no onMessage prop, so the library injects no bridge into the page. */
export function WebView({ url, onProgress, onUrlChange, onError }: WebViewProps) {
  return (
    <NativeWebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => WEB_URL.test(request.url)}
      // Android would load a new window in a hidden web view, outside the check above.
      setSupportMultipleWindows={false}
      allowsInlineMediaPlayback
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(state) => WEB_URL.test(state.url) && onUrlChange(state.url)}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      // The default error view is English text.
      renderError={() => <View />}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { flex: 1 } });
