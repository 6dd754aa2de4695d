import { StyleSheet, View } from 'react-native';

/**
 * Covers its parent's earlier children while their form is being submitted, so that the response describes what the
 * form shows. The screen still scrolls. The submit handler dismisses the keyboard.
 */
export function InputBlocker() {
  return <View collapsable={false} style={StyleSheet.absoluteFill} testID="input-blocker" />;
}
