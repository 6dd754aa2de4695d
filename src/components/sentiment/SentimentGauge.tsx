import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormatters } from '../../i18n/useFormatters';
import { useColors, type TextVariant } from '../../theme';
import { AppText } from '../common';
import { SENTIMENT_BANDS } from './sentimentBands';

const VIEW_WIDTH = 100;
const VIEW_HEIGHT = 58;
const CENTER = 50;
const RADIUS = 43;
const STROKE_WIDTH = 6.5;
/** In index points, on each end of an arc: room for its round cap and a gap. */
const ARC_INSET = 3.2;

function getPoint(value: number) {
  const angle = Math.PI * (1 - value / 100);
  return { x: CENTER + RADIUS * Math.cos(angle), y: CENTER - RADIUS * Math.sin(angle) };
}

const ARCS = Object.values(SENTIMENT_BANDS).map(({ from, to, color }) => {
  const start = getPoint(from === 0 ? 0 : from + ARC_INSET);
  const end = getPoint(to === 100 ? 100 : to - ARC_INSET);
  return { color, path: `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}` };
});

type SentimentGaugeProps = { value: number | null; width: number; textVariant: TextVariant };

export function SentimentGauge({ value, width, textVariant }: SentimentGaugeProps) {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const marker = value === null ? null : getPoint(value);
  return (
    <View>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        {ARCS.map(({ color, path }) => (
          <Path
            key={color}
            d={path}
            stroke={colors[marker ? color : 'border']}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            fill="none"
          />
        ))}
        {marker && (
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={5.6}
            fill={colors.textPrimary}
            stroke={colors.surface}
            strokeWidth={2.2}
          />
        )}
      </Svg>
      <AppText variant={textVariant} align="center" allowFontScaling={false} style={styles.value}>
        {formatNumber(value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { position: 'absolute', left: 0, right: 0, bottom: -2 },
});
