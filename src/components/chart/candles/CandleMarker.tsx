import { bisectRight } from 'd3-array';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { getCandleX, getValueY, type CandleFrame, type ChartCandle } from '../../../domain/chart/candleFrame';
import { spacing } from '../../../theme';
import { MARKER_ANCHOR_STYLE, MARKER_SIZE, MarkerBadge, type ChartMarker } from '../MarkerBadge';

type CandleMarkerProps = {
  frame: DerivedValue<CandleFrame>;
  candles: readonly ChartCandle[];
  marker: ChartMarker;
  pricePaneHeight: number;
};

/** A marker on the candle that contains its time. It has no size while that candle is out of view. */
export function CandleMarker({ frame, candles, marker, pricePaneHeight }: CandleMarkerProps) {
  const index =
    bisectRight(
      candles.map((candle) => candle.timeMs),
      marker.timeMs,
    ) - 1;
  const price = marker.value ?? candles[index]?.low ?? 0;
  const offsetY = marker.value === undefined ? MARKER_SIZE / 2 + spacing.xs : 0;
  const iconY = marker.icon ? pricePaneHeight - MARKER_SIZE / 2 : null;
  const positionStyle = useAnimatedStyle(() => {
    const { firstIndex, lastIndex, priceAxis } = frame.get();
    const isVisible = index >= firstIndex && index <= lastIndex;
    return {
      transform: [
        { translateX: isVisible ? getCandleX(frame.get(), index) : 0 },
        { translateY: isVisible ? (iconY ?? getValueY(priceAxis, price) + offsetY) : 0 },
        { scale: isVisible ? 1 : 0 },
      ],
    };
  });
  if (index === -1) return null;

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <MarkerBadge marker={marker} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ anchor: MARKER_ANCHOR_STYLE });
