import { sum } from 'd3-array';
import { getIndicatorDefinition, INDICATOR_NAMES } from '../../domain/chart/indicators';
import { DEFAULT_INDICATORS } from '../../store/coin/chartSettingsSlice';
import { useAppSelector } from '../../store/hooks';

const BASE_HEIGHT = 264;
const LEGEND_HEIGHT_PER_OVERLAY = 10;

/** The line and the default candles have one height, so that switching between them does not move the toolbar. */
export function useChartHeight(): number {
  const { mode, indicators } = useAppSelector((state) => state.chartSettings);
  if (mode === 'line') return BASE_HEIGHT;
  const addedNames = INDICATOR_NAMES.filter((name) => indicators[name] && !DEFAULT_INDICATORS[name]);
  return (
    BASE_HEIGHT +
    sum(addedNames, (name) => getIndicatorDefinition(name).pane?.height ?? LEGEND_HEIGHT_PER_OVERLAY)
  );
}
