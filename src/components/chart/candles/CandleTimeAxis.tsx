import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { intersectsAny } from '../../../domain/chart/bounds';
import { getCandleX, type CandleFrame, type ChartCandle } from '../../../domain/chart/candleFrame';
import { spacing } from '../../../theme';
import { AnimatedText } from '../AnimatedText';
import { getTimeLabelBounds, useTimeLabelWidth } from '../TimeAxis';
import type { Scrub } from '../useScrub';
import { useAxisLabels, type AxisLabel } from './useAxisLabels';

// In candles. Most divide a day of 30-minute candles, so their labels are at the same times every day.
const TICK_STEPS = [1, 2, 3, 4, 6, 8, 12, 16, 24, 32, 48, 72, 96];
const MAX_LABEL_COUNT = 10;

type CandleTimeAxisProps = {
  frame: DerivedValue<CandleFrame>;
  candles: readonly ChartCandle[];
  intervalMs: number;
  formatTime: (timeMs: number, stepMs: number) => string;
  top: number;
  width: number;
  scrub: Scrub;
};

type TimeTickProps = Pick<CandleTimeAxisProps, 'frame' | 'top' | 'width' | 'scrub'> & {
  labels: DerivedValue<AxisLabel[]>;
  index: number;
  labelWidth: number;
};

function TimeTick({ frame, labels, index, top, width, labelWidth, scrub: { labelBounds } }: TimeTickProps) {
  const text = useDerivedValue(() => labels.get()[index]?.text ?? '');
  const positionStyle = useAnimatedStyle(() => {
    const x = getCandleX(frame.get(), labels.get()[index]?.value ?? 0);
    const left = x - labelWidth / 2;
    const isCovered = intersectsAny(getTimeLabelBounds(left, top, labelWidth), labelBounds.get());
    const isVisible = left >= -spacing.md && x <= width && !isCovered;
    return { opacity: isVisible ? 1 : 0, transform: [{ translateX: isVisible ? left : 0 }] };
  });
  return (
    <Animated.View style={[styles.label, { width: labelWidth }, positionStyle]}>
      <AnimatedText
        text={text}
        variant="labelSmall"
        weight="regular"
        color="textTertiary"
        style={styles.text}
        testID="time-tick"
      />
    </Animated.View>
  );
}

export function CandleTimeAxis({
  frame,
  candles,
  intervalMs,
  formatTime,
  top,
  width,
  scrub,
}: CandleTimeAxisProps) {
  const labelWidth = useTimeLabelWidth();
  // Ticks are counted from the epoch rather than from index 0, so they stay on their candles when old ones are dropped.
  const indexOffset = Math.floor((candles.at(-1)?.timeMs ?? 0) / intervalMs) - (candles.length - 1);
  const step = useDerivedValue(
    () =>
      TICK_STEPS.find((candidate) => candidate * frame.get().spacing >= labelWidth) ??
      Math.max(...TICK_STEPS),
  );
  const firstTickIndex = useDerivedValue(
    () => Math.floor((frame.get().firstIndex + indexOffset) / step.get()) * step.get() - indexOffset,
  );
  const labels = useAxisLabels(firstTickIndex, step, (firstIndex, stepCount) =>
    Array.from({ length: MAX_LABEL_COUNT }, (_, tickIndex) => firstIndex + tickIndex * stepCount).flatMap(
      (index) => {
        const candle = candles[index];
        return candle ? { value: index, text: formatTime(candle.timeMs, stepCount * intervalMs) } : [];
      },
    ),
  );

  return (
    <View style={[styles.axis, { top }]}>
      {Array.from({ length: MAX_LABEL_COUNT }, (_, index) => (
        <TimeTick
          key={index}
          frame={frame}
          labels={labels}
          index={index}
          top={top}
          width={width}
          scrub={scrub}
          labelWidth={labelWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { position: 'absolute', left: 0, pointerEvents: 'none' },
  label: { position: 'absolute', top: spacing.xs, left: 0 },
  text: { textAlign: 'center' },
});
