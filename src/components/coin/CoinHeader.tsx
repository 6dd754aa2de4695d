import { useNavigation } from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import type { MarketCoin } from '../../store/market';
import { AppText, CoinLogo, HeaderAction, StackHeader, Tag, useIsNarrowLayout } from '../common';
import { WatchlistStarAction } from '../watchlist/WatchlistStarAction';

const LOGO_SIZE = 26;

export function CoinHeader({ coin }: { coin: MarketCoin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The statistics show the rank too.
  const isNarrow = useIsNarrowLayout();
  const { formatNumber } = useFormatters();
  return (
    <StackHeader
      actions={
        <>
          <HeaderAction
            icon={GitCompareArrows}
            accessibilityLabel={t('coin.compare.title')}
            onPress={() => navigation.navigate('CoinComparison', { coinId: coin.id })}
          />
          <WatchlistStarAction coinId={coin.id} />
        </>
      }
    >
      <CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} size={LOGO_SIZE} />
      <AppText variant="heading" role="heading" numberOfLines={1} style={styles.name}>
        {coin.name}
      </AppText>
      {coin.symbol !== coin.name && (
        <AppText color="textTertiary" numberOfLines={1} style={styles.symbol}>
          {coin.symbol}
        </AppText>
      )}
      {coin.rank !== null && !isNarrow && <Tag label={`#${formatNumber(coin.rank)}`} />}
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  symbol: { flexShrink: 0, maxWidth: '36%' },
});
