import { useAppSelector } from '../../store/hooks';
import { RSI_PANE_HEIGHT } from '../chart/CandleChart';
import { LEGEND_ROW_HEIGHT } from './CoinCandleChart';

const PRICE_CHART_HEIGHT = 296;

/** One height for the line, the candles with their legend and the placeholder, so that the toolbar never moves. */
export function useChartHeight(): number {
  const { rsi, bollingerBands } = useAppSelector((state) => state.chartSettings.indicators);
  return PRICE_CHART_HEIGHT + (rsi ? RSI_PANE_HEIGHT : 0) + (bollingerBands ? LEGEND_ROW_HEIGHT : 0);
}
