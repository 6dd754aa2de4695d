import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import { findNearestIndex } from '../../domain/chart/scales';
import type { Scrub } from './useScrub';
import { useScrubGestures } from './useScrubGestures';

type ScrubAreaProps = { scrub: Scrub; xPositions: number[]; height: number; hasHapticTicks?: boolean };

/** Covers the plot of a line chart, and moves `scrub` to the element of `xPositions` nearest to the finger. */
export function ScrubArea({ scrub, xPositions, height, hasHapticTicks }: ScrubAreaProps) {
  const { dragGesture, longPressGesture } = useScrubGestures(scrub, {
    hasHapticTicks,
    getIndexRange: () => {
      'worklet';
      return [0, xPositions.length - 1];
    },
    findIndex: (x) => {
      'worklet';
      return findNearestIndex(xPositions, x);
    },
  });

  return (
    <View style={[styles.container, { height }]}>
      <GestureDetector gesture={useCompetingGestures(dragGesture, longPressGesture)}>
        <View collapsable={false} style={styles.area} testID="scrub-area" />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0 },
  area: { flex: 1 },
});
