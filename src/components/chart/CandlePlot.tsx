import { Canvas, Path, Rect } from '@shopify/react-native-skia';
import type { CandleGeometry, IndicatorSeries } from '../../domain/chart/candleGeometry';
import type { Scale } from '../../domain/chart/scales';
import { getTextColor, useColors, withOpacity, type ColorName } from '../../theme';
import { DashedLine } from './DashedLine';

export const RSI_LEVELS = { overbought: 70, oversold: 30 };

export type IndicatorLine = { label: string; series: IndicatorSeries; color: ColorName };

type CandlePlotProps = {
  geometry: CandleGeometry;
  width: number;
  height: number;
  overlays: readonly IndicatorLine[];
  rsi?: IndicatorLine;
  scaleRsi: Scale;
};

export function CandlePlot({ geometry, width, height, overlays, rsi, scaleRsi }: CandlePlotProps) {
  const colors = useColors();
  const { priceTicks, scaleY, yPositions, risingPath, fallingPath } = geometry;
  const rsiBandTop = scaleRsi(RSI_LEVELS.overbought);
  const renderLine = ({ label, series, color }: IndicatorLine, scaleValue: Scale) => (
    <Path
      key={label}
      path={geometry.createSeriesPath(series, scaleValue)}
      style="stroke"
      strokeWidth={1.25}
      strokeJoin="round"
      color={getTextColor(colors, color)}
    />
  );

  return (
    <Canvas style={{ width, height }}>
      {priceTicks.map((price) => (
        <Rect key={price} x={0} y={scaleY(price)} width={width} height={1} color={colors.divider} />
      ))}
      <Path path={risingPath} color={colors.positive} />
      <Path path={fallingPath} color={colors.negative} />
      {overlays.map((overlay) => renderLine(overlay, scaleY))}
      <DashedLine y={yPositions.at(-1) ?? 0} width={width} color={colors.accent} />
      {rsi && (
        <Rect
          x={0}
          y={rsiBandTop}
          width={width}
          height={scaleRsi(RSI_LEVELS.oversold) - rsiBandTop}
          color={withOpacity(colors[rsi.color], 0.1)}
        />
      )}
      {rsi && renderLine(rsi, scaleRsi)}
    </Canvas>
  );
}
