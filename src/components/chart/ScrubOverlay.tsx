import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

type ScrubOverlayProps = {
  /** Shown in place of `children` when set. */
  readout: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** `children` keep their layout while hidden, so the chart's position does not change during the gesture. */
export function ScrubOverlay({ readout, children, style }: ScrubOverlayProps) {
  return (
    <View>
      <View style={[style, Boolean(readout) && styles.hidden]}>{children}</View>
      {readout && <View style={[style, StyleSheet.absoluteFill]}>{readout}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
