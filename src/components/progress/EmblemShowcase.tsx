import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { spacing } from '../../theme';
import { Glow } from '../common';

type EmblemShowcaseProps = {
  children: ReactNode;
  /** Adds a glow and a brief entrance. */
  isCelebrated: boolean;
};

export const SHOWCASE_EMBLEM_SIZE = 104;

/** Centers a large emblem at the top of a sheet. */
export function EmblemShowcase({ children, isCelebrated }: EmblemShowcaseProps) {
  return (
    <View style={styles.showcase}>
      {isCelebrated && <Glow centerX="50%" centerY="50%" radius="50%" opacity={0.4} />}
      <Animated.View entering={isCelebrated ? ZoomIn.springify() : undefined}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: { alignSelf: 'center', padding: spacing.xxxl, marginVertical: -spacing.md },
});
