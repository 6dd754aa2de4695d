import { useAppSelector } from '../../store/hooks';
import { RSI_PANE_HEIGHT } from '../chart/CandleChart';

const PRICE_CHART_HEIGHT = 272;

/** One height for the line, the candles with their legend and the placeholder, so that the toolbar never moves. */
export function useChartHeight(): number {
  const hasRsiPane = useAppSelector((state) => state.chartSettings.indicators.rsi);
  return PRICE_CHART_HEIGHT + (hasRsiPane ? RSI_PANE_HEIGHT : 0);
}
