import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import type { MarketCoin } from '../../store/market';
import { AppText, CoinLogo, StackHeader, Tag } from '../common';
import { WatchlistStarAction } from '../watchlist/WatchlistStarAction';

const LOGO_SIZE = 26;

export function CoinHeader({ coin }: { coin: MarketCoin }) {
  const { formatNumber } = useFormatters();
  return (
    <StackHeader actions={<WatchlistStarAction coinId={coin.id} />}>
      <CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} size={LOGO_SIZE} />
      <AppText variant="heading" role="heading" numberOfLines={1} style={styles.name}>
        {coin.name}
      </AppText>
      {coin.symbol !== coin.name && (
        <AppText color="textTertiary" numberOfLines={1} style={styles.symbol}>
          {coin.symbol}
        </AppText>
      )}
      {coin.rank !== null && <Tag label={`#${formatNumber(coin.rank)}`} />}
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  symbol: { flexShrink: 0, maxWidth: '28%' },
});
