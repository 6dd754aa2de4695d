import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';
import type { CandleInterval, Coin } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { CandleChart } from '../chart/candles/CandleChart';
import { useCandleChartProps } from './useCandleChartProps';
import type { CoinCandles } from './useCoinCandles';

const DEFAULT_VISIBLE_COUNT = 54;

type FullScreenChartProps = {
  coin: Pick<Coin, 'id' | 'name'>;
  interval: CandleInterval;
  series: CoinCandles;
  height: number;
  /** `price` is in the display currency. */
  onCreateAlert: (price: number) => void;
};

export function FullScreenChart({ coin, interval, series, height, onCreateAlert }: FullScreenChartProps) {
  const { t } = useTranslation();
  const { formatCurrencyPrice } = useFormatters();
  const lastCandle = series.candles.at(-1);
  const accessibilityLabel = t('coin.chart.candleSummary', {
    name: coin.name,
    interval: t(`chart.interval.${interval}`),
    open: formatCurrencyPrice(lastCandle?.open),
    high: formatCurrencyPrice(lastCandle?.high),
    low: formatCurrencyPrice(lastCandle?.low),
    close: formatCurrencyPrice(lastCandle?.close),
  });

  return (
    <CandleChart
      {...useCandleChartProps(coin.id, series)}
      height={height}
      visibleCount={DEFAULT_VISIBLE_COUNT}
      isZoomable
      priceAction={{
        icon: BellPlus,
        accessibilityLabel: t('coin.chart.alertAtPrice'),
        onPress: onCreateAlert,
      }}
      accessibilityLabel={accessibilityLabel}
      testID="full-screen-chart"
    />
  );
}
