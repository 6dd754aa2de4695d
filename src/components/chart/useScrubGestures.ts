import { usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Interval } from '../../domain/chart/scales';
import { useServices } from '../../services/useServices';
import type { Scrub } from './useScrub';

const HORIZONTAL_ACTIVATION_OFFSET = 6;
const VERTICAL_FAILURE_OFFSET = 10;
const LONG_PRESS_DURATION_MS = 250;

/** With the screen margin, this leaves the outer 32 points to the system's back gesture. */
export const CHART_HIT_SLOP = { left: -16 };

type Position = { x: number; y: number };

/** The functions are worklets. */
export type ScrubGestureOptions = {
  getIndexRange: () => Interval;
  findIndex: (x: number) => number;
  onMove?: (position: Position) => void;
  /** Triggers a haptic tick at every element, and not only when the gesture starts. */
  hasHapticTicks?: boolean;
  /** Keeps the crosshair visible after the gesture ends. */
  isPersistent?: boolean;
};

/** A horizontal drag and a long press, each of which moves the crosshair. A vertical drag activates neither. */
export function useScrubGestures({ activeIndex, setIndexRange }: Scrub, options: ScrubGestureOptions) {
  const { getIndexRange, findIndex, onMove, hasHapticTicks = false, isPersistent = false } = options;
  const { haptics } = useServices();
  const triggerTick = () => haptics.trigger('selection');

  function startScrub(position: Position) {
    'worklet';
    activeIndex.set(findIndex(position.x));
    onMove?.(position);
    scheduleOnRN(setIndexRange, getIndexRange());
    scheduleOnRN(triggerTick);
  }

  function moveCrosshair(position: Position) {
    'worklet';
    const index = findIndex(position.x);
    if (hasHapticTicks && index !== activeIndex.get()) scheduleOnRN(triggerTick);
    activeIndex.set(index);
    onMove?.(position);
  }

  function endScrub() {
    'worklet';
    if (!isPersistent) scheduleOnRN(setIndexRange, null);
  }

  const dragGesture = usePanGesture({
    testID: 'chart-scrub',
    activeOffsetX: [-HORIZONTAL_ACTIVATION_OFFSET, HORIZONTAL_ACTIVATION_OFFSET],
    failOffsetY: [-VERTICAL_FAILURE_OFFSET, VERTICAL_FAILURE_OFFSET],
    hitSlop: CHART_HIT_SLOP,
    onActivate: startScrub,
    onUpdate: moveCrosshair,
    onDeactivate: endScrub,
  });
  const longPressGesture = usePanGesture({
    testID: 'chart-long-press',
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    maxPointers: 1,
    hitSlop: CHART_HIT_SLOP,
    onActivate: startScrub,
    onUpdate: moveCrosshair,
    onDeactivate: endScrub,
  });
  return { dragGesture, longPressGesture };
}
