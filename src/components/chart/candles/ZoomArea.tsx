import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getMaxOffset } from '../../../domain/chart/candleFrame';
import { gestureAreaStyles } from '../ScrubArea';
import type { Scrub } from '../useScrub';
import { CHART_HIT_SLOP, useScrubGestures, type ScrubGestureOptions } from '../useScrubGestures';
import type { ViewportControls } from './useViewport';

const MAX_TAP_DISTANCE = 12;

type ZoomAreaProps = ScrubGestureOptions & {
  scrub: Scrub;
  viewport: ViewportControls;
  candleCount: number;
  width: number;
  height: number;
};

/**
 * Covers the plot of a zoomable chart. A drag pans, a pinch zooms and a double tap resets. A long press shows the
 * crosshair, which stays until the next gesture.
 */
export function ZoomArea({ scrub, viewport, candleCount, width, height, ...scrubOptions }: ZoomAreaProps) {
  const { offset, getViewport, zoomAt, panBy, resetViewport } = viewport;
  const { setIndexRange, isScrubbing } = scrub;
  const { longPressGesture } = useScrubGestures(scrub, { ...scrubOptions, isPersistent: true });

  function hideCrosshair() {
    'worklet';
    if (isScrubbing) scheduleOnRN(setIndexRange, null);
  }

  const panGesture = usePanGesture({
    testID: 'chart-pan',
    averageTouches: true,
    hitSlop: CHART_HIT_SLOP,
    onBegin: () => {
      'worklet';
      cancelAnimation(offset);
    },
    onActivate: hideCrosshair,
    onUpdate: ({ changeX }) => {
      'worklet';
      panBy(changeX);
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const { count } = getViewport();
      offset.set(
        withDecay({ velocity: (velocityX / width) * count, clamp: [0, getMaxOffset(candleCount, count)] }),
      );
    },
  });
  const pinchGesture = usePinchGesture({
    testID: 'chart-pinch',
    onActivate: hideCrosshair,
    onUpdate: ({ scaleChange, focalX }) => {
      'worklet';
      zoomAt(scaleChange, focalX);
    },
  });
  const tapGesture = useTapGesture({
    testID: 'chart-tap',
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: hideCrosshair,
  });
  const doubleTapGesture = useTapGesture({
    testID: 'chart-double-tap',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: resetViewport,
  });
  const gesture = useCompetingGestures(
    longPressGesture,
    useSimultaneousGestures(panGesture, pinchGesture),
    useSimultaneousGestures(tapGesture, doubleTapGesture),
  );

  return (
    <View style={[gestureAreaStyles.container, { height }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={gestureAreaStyles.area} />
      </GestureDetector>
    </View>
  );
}
