import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getLineColor, useColors, type ColorName } from '../../theme';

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
  if (!values || values.length < 2) return <View style={{ width, height }} />;
  const linePath = buildLinePath(values, width, height);
  const isConstant = values.every((value) => value === values[0]);
  // A gradient would add four native views to each row of a list.
  return (
    <Svg width={width} height={height} aria-hidden>
      {!isConstant && <Path d={`${linePath}V${height}H0Z`} fill={colors[color]} fillOpacity={0.1} />}
      <Path
        d={linePath}
        fill="none"
        stroke={getLineColor(colors, color)}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
