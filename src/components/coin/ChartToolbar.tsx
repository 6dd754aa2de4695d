import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHART_RANGES } from '../../domain/chart/rangeOpening';
import { chartModeChanged, chartRangeChanged } from '../../store/coin/chartSettingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createStyles, radii, spacing } from '../../theme';
import { RangeSelector } from '../chart/RangeSelector';
import { HeaderAction } from '../common';

export function ChartToolbar({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const styles = useToolbarStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { mode, range } = useAppSelector((state) => state.chartSettings);
  const isLineMode = mode === 'line';

  return (
    <View style={styles.toolbar}>
      <RangeSelector
        ranges={CHART_RANGES}
        value={range}
        onChange={(nextRange) => dispatch(chartRangeChanged(nextRange))}
        style={styles.selector}
      />
      <HeaderAction
        icon={isLineMode ? ChartCandlestick : ChartLine}
        accessibilityLabel={isLineMode ? t('coin.chart.showCandles') : t('coin.chart.showLine')}
        onPress={() => dispatch(chartModeChanged(isLineMode ? 'candles' : 'line'))}
        style={styles.action}
      />
      <HeaderAction
        icon={Maximize2}
        accessibilityLabel={t('coin.chart.fullScreen')}
        onPress={() => navigation.navigate('CoinChart', { coinId })}
        style={styles.action}
      />
    </View>
  );
}

export const useToolbarStyles = createStyles((colors) => ({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  selector: { flex: 1 },
  action: { borderRadius: radii.control, backgroundColor: colors.segmentTrack },
}));
