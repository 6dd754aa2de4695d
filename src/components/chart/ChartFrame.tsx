import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { expandSubscriptZeros } from '../../i18n/digits';
import { durationsMs } from '../../theme';

/** The props that every chart passes on to its frame. */
export type ChartProps = {
  height: number;
  /** A text summary of the chart. */
  accessibilityLabel: string;
  /** The entry animation restarts whenever this changes, such as the selected range. */
  transitionKey?: string;
  testID?: string;
};

type ChartFrameProps = ChartProps &
  Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
    onWidthChange: (width: number) => void;
    children: ReactNode;
    /** Drawn over `children` and outside the image, so that screen readers reach them. */
    controls?: ReactNode;
  };

/** Measures the available width and presents `children` to screen readers as one image. */
export function ChartFrame({
  height,
  accessibilityLabel,
  transitionKey,
  onWidthChange,
  controls,
  ...imageProps
}: ChartFrameProps) {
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
    <Animated.View style={transitionStyle}>
      <View
        accessible
        role="img"
        accessibilityLabel={expandSubscriptZeros(accessibilityLabel)}
        onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
        style={{ height }}
        {...imageProps}
      />
      <View style={styles.controls}>{controls}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
