import { Canvas, Circle, Group, LinearGradient, Path, Rect } from '@shopify/react-native-skia';
import type { LineGeometry } from '../../domain/chart/lineGeometry';
import { getLineColor, useColors, withOpacity, type ColorName } from '../../theme';
import { DashedLine } from './DashedLine';

export const END_DOT_RADIUS = 3.5;

export const LINE_STROKE = {
  style: 'stroke',
  strokeWidth: 2,
  strokeJoin: 'round',
  strokeCap: 'round',
} as const;

/** A period that ends at the chart's right edge unless it has `toMs`. */
export type ChartPeriod = { fromMs: number; toMs?: number };

/** A tinted rectangle between two values, such as an entry price and a stop. */
export type ChartZone = ChartPeriod & { values: readonly [number, number]; color: ColorName };

type LinePlotProps = {
  geometry: LineGeometry;
  width: number;
  height: number;
  color: ColorName;
  hasArea: boolean;
  highlight: ChartPeriod | undefined;
  zones: readonly ChartZone[];
  openingY: number | undefined;
};

export function LinePlot({
  geometry,
  width,
  height,
  color,
  hasArea,
  highlight,
  zones,
  openingY,
}: LinePlotProps) {
  const colors = useColors();
  const { linePath, areaPath, xPositions, yPositions, scaleX, scaleY } = geometry;
  const lineColor = getLineColor(colors, color);

  function getHorizontalBounds({ fromMs, toMs }: ChartPeriod) {
    const x = Math.max(0, scaleX(fromMs));
    return { x, width: (toMs === undefined ? width : scaleX(toMs)) - x };
  }

  return (
    <Canvas style={{ width, height }}>
      {zones.map((zone, index) => (
        <Rect
          key={index}
          {...getHorizontalBounds(zone)}
          y={scaleY(Math.max(...zone.values))}
          height={Math.abs(scaleY(zone.values[0]) - scaleY(zone.values[1]))}
          color={withOpacity(colors[zone.color], 0.1)}
        />
      ))}
      {openingY !== undefined && (
        <DashedLine y={openingY} width={width} color={withOpacity(colors.textTertiary, 0.5)} />
      )}
      {highlight && <Path path={linePath} {...LINE_STROKE} strokeWidth={1.5} color={colors.textTertiary} />}
      <Group clip={highlight && { ...getHorizontalBounds(highlight), y: 0, height }}>
        {hasArea && (
          <Path path={areaPath}>
            <LinearGradient
              start={{ x: 0, y: 0 }}
              end={{ x: 0, y: height }}
              colors={[withOpacity(colors[color], 0.26), withOpacity(colors[color], 0)]}
            />
          </Path>
        )}
        <Path path={linePath} {...LINE_STROKE} color={lineColor} />
        <Circle
          cx={xPositions.at(-1) ?? 0}
          cy={yPositions.at(-1) ?? 0}
          r={END_DOT_RADIUS}
          color={lineColor}
        />
      </Group>
    </Canvas>
  );
}
