import { useEffect, useState, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { expandSubscriptZeros } from '../../i18n/digits';
import { durationsMs } from '../../theme';

type ChartFrameProps = {
  height: number;
  /** A text summary of the chart. */
  accessibilityLabel: string;
  /** The chart eases in again whenever this changes. */
  transitionKey?: string;
  children: (width: number) => ReactNode;
  testID?: string;
};

/** Measures the available width and presents its chart to screen readers as one image. */
export function ChartFrame({ height, accessibilityLabel, transitionKey, children, testID }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: 2 * durationsMs.transition })),
    );
  }, [progress, transitionKey]);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: 0.2 + 0.8 * progress.get(),
    transform: [{ scaleY: 0.9 + 0.1 * progress.get() }],
  }));

  return (
    <Animated.View
      accessible
      role="img"
      accessibilityLabel={expandSubscriptZeros(accessibilityLabel)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[{ height }, transitionStyle]}
      testID={testID}
    >
      {width > 0 && children(width)}
    </Animated.View>
  );
}
