import { sum } from 'd3-array';
import type { PaneLayout } from '../../../domain/chart/candleFrame';
import type { Interval } from '../../../domain/chart/scales';
import { spacing } from '../../../theme';
import type { ChartIndicator } from './useIndicators';

const PANE_LEGEND_HEIGHT = 22;
const MAX_PANES_HEIGHT_SHARE = 0.5;

export type IndicatorPane = { indicator: ChartIndicator; top: number; layout: PaneLayout };

const listSeries = (indicators: readonly ChartIndicator[]) =>
  indicators.flatMap(({ plots }) => plots.map((plot) => plot.values));

type LayoutOptions = {
  height: number;
  /** The space above the highest price and below the lowest. */
  priceInsets: Interval;
  /** Prices that the axis always includes. */
  fixedPrices: readonly number[];
  hasLegend: boolean;
};

/** Stacks the panes of `indicators` under the price pane. Together they take at most half of `height`. */
export function layOutPanes(indicators: readonly ChartIndicator[], options: LayoutOptions) {
  const { height, priceInsets, fixedPrices, hasLegend } = options;
  const overlays = indicators.filter(({ pane }) => !pane);
  const preferredHeight = sum(indicators, ({ pane }) => pane?.height);
  const scale = Math.min(1, (MAX_PANES_HEIGHT_SHARE * height) / preferredHeight);
  const pricePaneHeight = height - scale * preferredHeight;
  const pricePane: PaneLayout = {
    yRange: [priceInsets[0], pricePaneHeight - priceInsets[1]],
    series: listSeries(overlays),
    fixedValues: fixedPrices,
  };

  const panes: IndicatorPane[] = [];
  let top = pricePaneHeight;
  for (const indicator of indicators) {
    if (!indicator.pane) continue;
    const bottom = top + scale * indicator.pane.height;
    const yRange: Interval = [top + (hasLegend ? PANE_LEGEND_HEIGHT : spacing.sm), bottom - spacing.xs];
    const layout = { yRange, series: listSeries([indicator]), fixedValues: indicator.pane.fixedValues };
    panes.push({ indicator, top, layout });
    top = bottom;
  }
  return { pricePane, pricePaneHeight, overlays, panes };
}
