import { StyleSheet, View } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../services/PlatformServices';

// The library passes a URL outside this list to the system, which would let a page open any app's deep link.
const ALL_ORIGINS = ['*'];

const WEB_URL = /^https?:\/\//i;

// Embeds and consent dialogs start as frames with these schemes, which no other app can handle.
const LOCAL_FRAME_URL = /^(about|blob|data):/i;

/** Only iOS asks about frames and reports `isTopFrame`. */
function isLoadAllowed({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
  return WEB_URL.test(url) || (isTopFrame === false && LOCAL_FRAME_URL.test(url));
}

/** It has no onMessage prop, so the library injects no bridge into the page. */
export function WebView({ url, onProgress, onUrlChange, onError }: WebViewProps) {
  return (
    <NativeWebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isLoadAllowed}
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
