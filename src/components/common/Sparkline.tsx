import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { getTextColor, useColors, type ColorName } from '../../theme';

const STROKE_WIDTH = 1.4;

type SparklineProps = {
  /** Evenly spaced values on any scale. With fewer than two, the space stays blank. */
  values: readonly number[] | null | undefined;
  color: ColorName;
  width?: number;
  height?: number;
};

function buildLinePath(values: readonly number[], width: number, height: number): string {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  const points = values.map((value, index) => {
    const x = (index / (values.length - 1)) * width;
    const level = range === 0 ? 0.5 : (value - min) / range;
    const y = STROKE_WIDTH + (1 - level) * (height - 2 * STROKE_WIDTH);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

export const Sparkline = memo(function Sparkline({ values, color, width = 48, height = 24 }: SparklineProps) {
  const colors = useColors();
  const gradientId = useId();
  if (!values || values.length < 2) return <View style={{ width, height }} />;
  const linePath = buildLinePath(values, width, height);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors[color]} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${height}H0Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={getTextColor(colors, color)}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
