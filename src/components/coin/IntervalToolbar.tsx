import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CANDLE_INTERVALS, candleIntervalChanged } from '../../store/coin/chartSettingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { HeaderAction, SegmentedControl, StickyFooter } from '../common';
import { useToolbarStyles } from './ChartToolbar';
import { IndicatorSheet } from './IndicatorSheet';

export function IntervalToolbar() {
  const { t } = useTranslation();
  const styles = useToolbarStyles();
  const dispatch = useAppDispatch();
  const interval = useAppSelector((state) => state.chartSettings.interval);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = CANDLE_INTERVALS.map((value) => ({
    value,
    label: t(`chart.intervalShort.${value}`),
    accessibilityLabel: t(`chart.interval.${value}`),
  }));

  return (
    <StickyFooter style={styles.toolbar}>
      <SegmentedControl
        options={options}
        value={interval}
        onChange={(value) => dispatch(candleIntervalChanged(value))}
        style={styles.selector}
      />
      <HeaderAction
        icon={SlidersHorizontal}
        accessibilityLabel={t('coin.indicators.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.action}
      />
      <IndicatorSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </StickyFooter>
  );
}
