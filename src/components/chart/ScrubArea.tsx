import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/useServices';
import { findNearestIndex } from '../../domain/chart/scales';
import { createStyles, withOpacity } from '../../theme';
import type { Scrub } from './useScrub';

const HORIZONTAL_ACTIVATION_OFFSET = 6;
const VERTICAL_FAILURE_OFFSET = 10;
const LONG_PRESS_DURATION_MS = 200;
// With the screen margin, this leaves the outer 32 points to the system's back gesture.
const HIT_SLOP = { left: -16 };
const HALO_SIZE = 22;
const DOT_SIZE = 12;

type ScrubAreaProps = {
  scrub: Scrub;
  xPositions: number[];
  yPositions: number[];
  height: number;
  color: string;
  /** Gives a haptic tick for every element, and not only when the gesture starts. */
  hasHapticTicks?: boolean;
};

/** Covers a plot. A horizontal drag or a long press moves the cursor; a vertical drag is left to the page. */
export function ScrubArea({
  scrub,
  xPositions,
  yPositions,
  height,
  color,
  hasHapticTicks = false,
}: ScrubAreaProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { activeIndex, isScrubbing, setIsScrubbing } = scrub;
  const playTick = () => haptics.trigger('selection');

  function startScrub({ x }: { x: number }) {
    'worklet';
    activeIndex.set(findNearestIndex(xPositions, x));
    scheduleOnRN(setIsScrubbing, true);
    scheduleOnRN(playTick);
  }

  function moveCursor({ x }: { x: number }) {
    'worklet';
    const index = findNearestIndex(xPositions, x);
    if (hasHapticTicks && index !== activeIndex.get()) scheduleOnRN(playTick);
    activeIndex.set(index);
  }

  function endScrub() {
    'worklet';
    scheduleOnRN(setIsScrubbing, false);
  }

  const dragGesture = usePanGesture({
    testID: 'chart-scrub',
    activeOffsetX: [-HORIZONTAL_ACTIVATION_OFFSET, HORIZONTAL_ACTIVATION_OFFSET],
    failOffsetY: [-VERTICAL_FAILURE_OFFSET, VERTICAL_FAILURE_OFFSET],
    hitSlop: HIT_SLOP,
    onActivate: startScrub,
    onUpdate: moveCursor,
    onDeactivate: endScrub,
  });
  const longPressGesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    hitSlop: HIT_SLOP,
    onActivate: startScrub,
    onUpdate: moveCursor,
    onDeactivate: endScrub,
  });
  const gesture = useCompetingGestures(dragGesture, longPressGesture);

  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: xPositions[activeIndex.get()] ?? 0 }],
  }));
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: yPositions[activeIndex.get()] ?? 0 }],
  }));

  return (
    <View style={[styles.container, { height }]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.area}>
          <Animated.View style={[styles.cursor, !isScrubbing && styles.hidden, cursorStyle]}>
            <Animated.View style={[styles.halo, { backgroundColor: withOpacity(color, 0.25) }, haloStyle]}>
              <View style={[styles.dot, { backgroundColor: color }]} />
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { position: 'absolute', top: 0, left: 0, right: 0 },
  area: { flex: 1 },
  cursor: { width: 1, height: '100%', backgroundColor: colors.textSecondary, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    marginLeft: (1 - HALO_SIZE) / 2,
    marginTop: -HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HALO_SIZE / 2,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
