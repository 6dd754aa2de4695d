import { Canvas, Circle, LinearGradient, Path } from '@shopify/react-native-skia';
import type { LineGeometry } from '../../domain/chart/lineGeometry';
import { useColors, withOpacity } from '../../theme';
import { DashedLine } from './DashedLine';

export const END_DOT_RADIUS = 3.5;

type LinePlotProps = {
  geometry: LineGeometry;
  width: number;
  height: number;
  color: string;
  openingY: number | undefined;
};

export function LinePlot({ geometry, width, height, color, openingY }: LinePlotProps) {
  const colors = useColors();
  const { linePath, areaPath, xPositions, yPositions } = geometry;
  return (
    <Canvas style={{ width, height }}>
      <Path path={areaPath}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: height }}
          colors={[withOpacity(color, 0.26), withOpacity(color, 0)]}
        />
      </Path>
      {openingY !== undefined && (
        <DashedLine y={openingY} width={width} color={withOpacity(colors.textTertiary, 0.5)} />
      )}
      <Path
        path={linePath}
        style="stroke"
        strokeWidth={2}
        strokeJoin="round"
        strokeCap="round"
        color={color}
      />
      <Circle cx={xPositions.at(-1) ?? 0} cy={yPositions.at(-1) ?? 0} r={END_DOT_RADIUS} color={color} />
    </Canvas>
  );
}
