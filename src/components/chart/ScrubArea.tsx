import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import { findNearestIndex } from '../../domain/chart/scales';
import type { Scrub } from './useScrub';
import { useScrubGestures, type ScrubGestureOptions } from './useScrubGestures';

type ScrubAreaProps = ScrubGestureOptions & { scrub: Scrub; height: number };

/** Covers a plot. A horizontal drag or a long press moves the crosshair; a vertical drag scrolls the screen. */
export function ScrubArea({ scrub, height, ...options }: ScrubAreaProps) {
  const { dragGesture, longPressGesture } = useScrubGestures(scrub, options);
  return (
    <View style={[gestureAreaStyles.container, { height }]}>
      <GestureDetector gesture={useCompetingGestures(dragGesture, longPressGesture)}>
        <View collapsable={false} style={gestureAreaStyles.area} testID="scrub-area" />
      </GestureDetector>
    </View>
  );
}

type LineScrubAreaProps = { scrub: Scrub; xPositions: number[]; height: number };

/** A `ScrubArea` that selects the nearest of `xPositions`. */
export function LineScrubArea({ xPositions, ...areaProps }: LineScrubAreaProps) {
  function getIndexRange() {
    'worklet';
    return [0, xPositions.length - 1] as const;
  }

  function findIndex(x: number) {
    'worklet';
    return findNearestIndex(xPositions, x);
  }

  return <ScrubArea {...areaProps} getIndexRange={getIndexRange} findIndex={findIndex} />;
}

export const gestureAreaStyles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0 },
  area: { flex: 1 },
});
