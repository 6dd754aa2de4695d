import Big from 'big.js';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import { ChartPlaceholder } from '../../components/coin/ChartPlaceholder';
import { CoinPlaceholder } from '../../components/coin/CoinPlaceholder';
import { CoinStaleBanner } from '../../components/coin/CoinStaleBanner';
import { FullScreenChart } from '../../components/coin/FullScreenChart';
import { IntervalToolbar } from '../../components/coin/IntervalToolbar';
import { useCoinCandles } from '../../components/coin/useCoinCandles';
import { useCoinFigures } from '../../components/coin/useCoinFigures';
import {
  AppText,
  CoinLogo,
  HeaderAction,
  PriceText,
  ScreenContainer,
  StackHeader,
} from '../../components/common';
import { getCoinChangeColor } from '../../components/markets/getCoinChangeColor';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/routes';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';
import { useLiveQuotes } from '../../store/market';
import { spacing } from '../../theme';

const LOGO_SIZE = 26;

export function CoinChartScreen({ route }: RootScreenProps<'CoinChart'>) {
  const { coinId } = route.params;
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const converter = useCurrencyConverter();
  const requireAccount = useRequireAccount();
  const interval = useAppSelector((state) => state.chartSettings.interval);
  const { coin, query } = useCoinFigures(coinId);
  const chart = useCoinCandles(coin, interval);
  const [height, setHeight] = useState(0);
  useLiveQuotes();
  if (!coin) return <CoinPlaceholder query={query} />;

  const series = chart.series?.candles.length ? chart.series : undefined;
  const changePct = converter.convertChangePct(coin.change24hPct);
  const openAlertForm = (target?: string) =>
    requireAccount(t('coin.actions.signInForAlert', { name: coin.name }), {
      type: 'openRoute',
      route: { name: 'AlertForm', params: { coinId, target, currency: converter.currency } },
    });

  return (
    <ScreenContainer testID="coin-chart-screen">
      <StackHeader
        isModal
        actions={
          <HeaderAction
            icon={BellPlus}
            accessibilityLabel={t('coin.actions.setAlert')}
            onPress={() => openAlertForm()}
          />
        }
      >
        <CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} size={LOGO_SIZE} />
        <View style={styles.quote}>
          <PriceText coinId={coinId} priceUsd={coin.priceUsd} variant="heading" role="heading" />
          <AppText variant="bodySmall" weight="medium" color={getCoinChangeColor(coin, converter)} isNumeric>
            {formatSignedPercent(changePct)}
          </AppText>
        </View>
      </StackHeader>
      <View style={styles.body}>
        <CoinStaleBanner coinIds={[coinId]} queries={[chart]} />
        <View
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={styles.chartArea}
          testID="chart-area"
        >
          <View style={StyleSheet.absoluteFill}>
            {height > 0 &&
              (series ? (
                <FullScreenChart
                  key={interval}
                  coin={coin}
                  interval={interval}
                  series={series}
                  height={height}
                  onCreateAlert={(price) => openAlertForm(Big(String(price)).toFixed())}
                />
              ) : (
                <ChartPlaceholder chart={chart} height={height} />
              ))}
          </View>
        </View>
        {series && (
          <AppText variant="labelSmall" weight="regular" color="textTertiary" align="center">
            {t('coin.chart.gestureHint')}
          </AppText>
        )}
      </View>
      <IntervalToolbar />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  quote: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  body: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  chartArea: { flex: 1 },
});
