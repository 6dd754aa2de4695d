import { Canvas, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { CandleFrame, ChartCandle, ValueAxis } from '../../../domain/chart/candleFrame';
import {
  createBarPath,
  createCandlePath,
  createLevelPath,
  createLinePath,
  createSeparatorPath,
} from '../../../domain/chart/candlePaths';
import type { ReferenceLine } from '../../../domain/chart/referenceLines';
import { getLineColor, useColors, withOpacity, type Colors } from '../../../theme';
import { DASH_INTERVALS } from '../DashedLine';
import type { IndicatorPane } from './layOutPanes';
import type { AxisLabel } from './useAxisLabels';
import type { ChartIndicator, IndicatorPlot } from './useIndicators';

const BAR_OPACITY = 0.45;

type FrameProps = { frame: DerivedValue<CandleFrame> };

/** `paneIndex` selects an indicator pane; without it the axis is the price axis. */
function getAxis(frame: CandleFrame, paneIndex: number | undefined): ValueAxis {
  'worklet';
  return frame.indicatorAxes[paneIndex ?? -1] ?? frame.priceAxis;
}

type LevelsProps = FrameProps & {
  paneIndex?: number;
  values: readonly number[];
  width: number;
  color: string;
};

function Levels({ frame, paneIndex, values, width, color }: LevelsProps) {
  const path = useDerivedValue(() => createLevelPath(getAxis(frame.get(), paneIndex), values, width));
  return (
    <Path path={path} style="stroke" strokeWidth={1} color={color}>
      <DashPathEffect intervals={DASH_INTERVALS} />
    </Path>
  );
}

type PlotProps = FrameProps & { paneIndex?: number; plot: IndicatorPlot; colors: Colors };

function LinePlot({ frame, paneIndex, plot: { values, color }, colors }: PlotProps) {
  const path = useDerivedValue(() => createLinePath(frame.get(), getAxis(frame.get(), paneIndex), values));
  return (
    <Path
      path={path}
      style="stroke"
      strokeWidth={1.25}
      strokeJoin="round"
      color={getLineColor(colors, color)}
    />
  );
}

function BarPlot({ frame, paneIndex, plot, colors }: PlotProps) {
  const risingPath = useDerivedValue(() =>
    createBarPath(frame.get(), getAxis(frame.get(), paneIndex), plot, true),
  );
  const fallingPath = useDerivedValue(() =>
    createBarPath(frame.get(), getAxis(frame.get(), paneIndex), plot, false),
  );
  return (
    <>
      <Path path={risingPath} color={withOpacity(colors.positive, BAR_OPACITY)} />
      <Path path={fallingPath} color={withOpacity(colors.negative, BAR_OPACITY)} />
    </>
  );
}

type CandlePlotProps = FrameProps & {
  candles: readonly ChartCandle[];
  /** The index of each candle that follows a missing one. */
  gapIndexes: readonly number[];
  priceLabels: DerivedValue<AxisLabel[]>;
  overlays: readonly ChartIndicator[];
  panes: readonly IndicatorPane[];
  referenceLines: readonly ReferenceLine[];
  width: number;
  height: number;
  pricePaneHeight: number;
};

/** The canvas of a candle chart. Every path is derived from `frame` on the UI thread. */
export function CandlePlot(props: CandlePlotProps) {
  const { frame, candles, gapIndexes, priceLabels, width, height } = props;
  const colors = useColors();
  const risingPath = useDerivedValue(() => createCandlePath(frame.get(), candles, true));
  const fallingPath = useDerivedValue(() => createCandlePath(frame.get(), candles, false));
  const gapPath = useDerivedValue(() => createSeparatorPath(frame.get(), gapIndexes, height));
  const gridPath = useDerivedValue(() =>
    createLevelPath(
      frame.get().priceAxis,
      priceLabels.get().map((label) => label.value),
      width,
    ),
  );

  const renderPlots = ({ name, plots }: ChartIndicator, paneIndex?: number) =>
    plots.map((plot, index) => {
      const Plot = plot.risingFlags ? BarPlot : LinePlot;
      return (
        <Plot key={`${name}-${index}`} frame={frame} paneIndex={paneIndex} plot={plot} colors={colors} />
      );
    });

  return (
    <Canvas style={{ width, height }}>
      <Path path={gridPath} style="stroke" strokeWidth={1} color={colors.divider} />
      <Path path={gapPath} style="stroke" strokeWidth={1} color={colors.textTertiary}>
        <DashPathEffect intervals={DASH_INTERVALS} />
      </Path>
      <Group clip={{ x: 0, y: 0, width, height: props.pricePaneHeight }}>
        <Path path={risingPath} color={colors.positive} />
        <Path path={fallingPath} color={colors.negative} />
        {props.overlays.map((overlay) => renderPlots(overlay))}
        {props.referenceLines.map(({ value, color }, index) => (
          <Levels
            key={index}
            frame={frame}
            values={[value]}
            width={width}
            color={getLineColor(colors, color)}
          />
        ))}
        <Levels frame={frame} values={[candles.at(-1)?.close ?? 0]} width={width} color={colors.accentLine} />
      </Group>
      {props.panes.map(({ indicator, top }, paneIndex) => (
        <Group key={indicator.name}>
          {indicator.name !== 'volume' && (
            <Path path={`M0,${top}H${width}`} style="stroke" strokeWidth={1} color={colors.border} />
          )}
          {indicator.pane?.levels && (
            <Levels
              frame={frame}
              paneIndex={paneIndex}
              values={indicator.pane.levels}
              width={width}
              color={withOpacity(colors.textTertiary, 0.5)}
            />
          )}
          {renderPlots(indicator, paneIndex)}
        </Group>
      ))}
    </Canvas>
  );
}
