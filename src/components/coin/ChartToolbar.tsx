import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChartRange } from '../../api/generated';
import { chartModeChanged } from '../../store/coin/chartSettingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createStyles, radii, spacing } from '../../theme';
import { RangeSelector } from '../chart/RangeSelector';
import { HeaderAction } from '../common';
import { IndicatorSheet } from './IndicatorSheet';

type ChartToolbarProps = { range: ChartRange; onRangeChange: (range: ChartRange) => void };

export function ChartToolbar({ range, onRangeChange }: ChartToolbarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLineMode = useAppSelector((state) => state.chartSettings.mode === 'line');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.toolbar}>
      <RangeSelector
        ranges={['1D', '7D', '1M', '3M', '1Y']}
        value={range}
        onChange={onRangeChange}
        style={styles.ranges}
      />
      <HeaderAction
        icon={isLineMode ? ChartCandlestick : ChartLine}
        accessibilityLabel={isLineMode ? t('coin.chart.showCandles') : t('coin.chart.showLine')}
        onPress={() => dispatch(chartModeChanged(isLineMode ? 'candles' : 'line'))}
        style={styles.action}
      />
      <HeaderAction
        icon={SlidersHorizontal}
        accessibilityLabel={t('coin.indicators.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.action}
      />
      <IndicatorSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  ranges: { flex: 1 },
  action: { borderRadius: radii.control, backgroundColor: colors.surface },
}));
