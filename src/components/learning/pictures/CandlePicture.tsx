import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polyline, Rect } from 'react-native-svg';
import type { CandleDrawing, Point } from '../../../domain/learning/lesson';
import { listDrawingFigures } from '../../../domain/learning/listDrawingFigures';
import { getLineColor, spacing, useColors } from '../../../theme';
import { AppText } from '../../common';
import { useLessonText } from '../useLessonText';
import { PictureCanvas } from './PictureCanvas';
import { PriceLine } from './PriceLine';

const HEIGHT = 208;
const INSET = 6;
const BODY_WIDTH = 26;
const MIN_BODY_HEIGHT = 2;
/** The room between the candle and its labels, in which a leader line moves to its label's row. */
const LEADER_WIDTH = 26;

/** A day's price line, the candle that it has formed so far, and a label for each of the candle's four prices. */
export function CandlePicture({ drawing }: { drawing: CandleDrawing }) {
  const colors = useColors();
  const { translateText, formatFigure } = useLessonText();
  const { prices, elapsedPrices, candle } = drawing;
  const labels = listDrawingFigures(drawing);
  const candleColorName = candle.close < candle.open ? 'negative' : 'positive';
  const scaleY = scaleLinear([Math.min(...prices), Math.max(...prices)], [HEIGHT - INSET, INSET]);
  const bodyHeight = Math.abs(scaleY(candle.open) - scaleY(candle.close));

  function renderPlot(width: number) {
    const bodyRight = width - LEADER_WIDTH;
    const wickX = bodyRight - BODY_WIDTH / 2;
    const scaleX = scaleLinear([0, prices.length - 1], [INSET, bodyRight - BODY_WIDTH - spacing.lg]);
    const scalePrices = (values: number[]) =>
      values.map((price, hour): Point => [scaleX(hour), scaleY(price)]);
    return (
      <>
        {labels.map(({ labelKey, figure }, rowIndex) => {
          const priceY = scaleY(figure.value);
          const rowY = (HEIGHT * (rowIndex + 0.5)) / labels.length;
          return (
            <Polyline
              key={labelKey}
              points={[0, priceY, bodyRight + spacing.xs, priceY, width, rowY]}
              fill="none"
              stroke={colors.textTertiary}
              strokeOpacity={0.7}
              strokeDasharray="3 3"
            />
          );
        })}
        <PriceLine points={scalePrices(prices)} color={colors.textTertiary} isFaint />
        <PriceLine points={scalePrices(elapsedPrices)} color={getLineColor(colors, 'accent')} />
        <Circle
          cx={scaleX(elapsedPrices.length - 1)}
          cy={scaleY(candle.close)}
          r={4}
          fill={getLineColor(colors, 'accent')}
        />
        <Line
          x1={wickX}
          x2={wickX}
          y1={scaleY(candle.high)}
          y2={scaleY(candle.low)}
          stroke={getLineColor(colors, candleColorName)}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Rect
          x={bodyRight - BODY_WIDTH}
          y={scaleY(Math.max(candle.open, candle.close))}
          width={BODY_WIDTH}
          height={Math.max(MIN_BODY_HEIGHT, bodyHeight)}
          rx={3}
          fill={colors[candleColorName]}
        />
      </>
    );
  }

  return (
    <View style={styles.picture}>
      <PictureCanvas height={HEIGHT} style={styles.plot}>
        {renderPlot}
      </PictureCanvas>
      <View style={styles.labels}>
        {labels.map(({ labelKey, figure, color }) => (
          <View key={labelKey} style={styles.label}>
            <AppText variant="bodySmall" color="textTertiary">
              {translateText(labelKey)}
            </AppText>
            <AppText variant="bodySmall" weight="semibold" color={color} isNumeric>
              {formatFigure(figure)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', gap: spacing.xs },
  plot: { flex: 1 },
  labels: { minWidth: 64 },
  label: { flex: 1, justifyContent: 'center' },
});
