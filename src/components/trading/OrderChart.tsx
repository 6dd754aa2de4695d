import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { USD_CONVERTER } from '../../domain/currency/currencyConverter';
import { useFormatters } from '../../i18n/useFormatters';
import type { MarketCoin } from '../../store/market';
import { LineChart } from '../chart/LineChart';
import { AppText, Skeleton, SkeletonGroup } from '../common';
import { getCoinChangeColor } from '../markets/getCoinChangeColor';
import { usePriceHistory } from './usePriceHistory';

export const ORDER_CHART_HEIGHT = 68;

/** The last 24 hours. It keeps its height in every state, so that the form below does not move. */
export function OrderChart({ coin }: { coin: MarketCoin }) {
  const { t } = useTranslation();
  const { formatPlainPrice, formatSignedPercent } = useFormatters();
  const { chart, points } = usePriceHistory(coin, '1D');

  if (points) {
    return (
      <LineChart
        points={points}
        color={getCoinChangeColor(coin, USD_CONVERTER)}
        height={ORDER_CHART_HEIGHT}
        formatValue={formatPlainPrice}
        maxGapMs={chart.series?.maxPointGapMs}
        accessibilityLabel={t('trading.order.chart', {
          name: coin.name,
          change: formatSignedPercent(coin.change24hPct),
        })}
        testID="order-chart"
      />
    );
  }
  if (!chart.error && (chart.series?.isHistoryPending ?? true)) {
    return (
      <SkeletonGroup>
        <Skeleton height={ORDER_CHART_HEIGHT} />
      </SkeletonGroup>
    );
  }
  return (
    <View style={styles.notice}>
      <AppText variant="bodySmall" color="textTertiary" align="center">
        {t('trading.order.noChart')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: ORDER_CHART_HEIGHT, justifyContent: 'center' },
});
