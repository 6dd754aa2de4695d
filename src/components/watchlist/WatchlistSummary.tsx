import { greatest, least, mean } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useCoins, useStaleCoinIds } from '../../store/market';
import { spacing } from '../../theme';
import { AppText, Card, getChangeColor, SignedText, StatCell, StatGroup, useIsNarrowLayout } from '../common';

type CoinChange = { symbol: string; changePct: number };

const getChangePct = ({ changePct }: CoinChange) => changePct;

function MoverCell({ label, coin }: { label: string; coin: CoinChange | undefined }) {
  const { formatSignedPercent } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const change = formatSignedPercent(coin?.changePct);
  // The symbol moves up to the label, so that three cells still share one row.
  if (isNarrow && coin) {
    return (
      <StatCell label={`${label} · ${coin.symbol}`} value={change} color={getChangeColor(coin.changePct)} />
    );
  }
  return (
    <View accessible style={styles.cell}>
      <AppText variant="bodySmall" color="textTertiary">
        {label}
      </AppText>
      <AppText weight="semibold">
        {coin && `${coin.symbol} `}
        <SignedText value={coin?.changePct} weight="semibold">
          {change}
        </SignedText>
      </AppText>
    </View>
  );
}

export function WatchlistSummary({ coinIds }: { coinIds: string[] }) {
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const { convertChangePct } = useCurrencyConverter();
  const staleCoinIds = useStaleCoinIds(coinIds);
  // A stale coin's change describes an earlier day.
  const coins = Object.values(useCoins(coinIds)).flatMap((coin) =>
    coin && coin.change24hPct !== null && !staleCoinIds.includes(coin.id)
      ? { symbol: coin.symbol, changePct: convertChangePct(coin.change24hPct) }
      : [],
  );
  const averageChangePct = mean(coins, getChangePct);

  return (
    <Card style={styles.card} testID="watchlist-summary">
      <StatGroup>
        <StatCell
          label={t('watchlist.summary.average')}
          value={formatSignedPercent(averageChangePct)}
          color={getChangeColor(averageChangePct)}
        />
        <MoverCell label={t('watchlist.summary.best')} coin={greatest(coins, getChangePct)} />
        <MoverCell label={t('watchlist.summary.worst')} coin={least(coins, getChangePct)} />
      </StatGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  cell: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
