import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { useCoins } from '../../store/market';
import { selectWatchedCoinIds } from '../../store/watchlist/selectors';
import { spacing } from '../../theme';
import { CoinLogo, ListRow, SectionHeader } from '../common';
import { WatchlistStarAction } from './WatchlistStarAction';

const SUGGESTED_COIN_IDS = ['bitcoin', 'ethereum', 'solana', 'ripple'];

/** Well-known coins to star. Renders nothing once the watchlist is as long as the list of suggestions. */
export function SuggestedCoins({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { formatConvertedPrice } = useFormatters();
  const navigation = useNavigation();
  const watchedCoinIds = useAppSelector(selectWatchedCoinIds);
  const coins = Object.values(useCoins(SUGGESTED_COIN_IDS)).flatMap((coin) =>
    coin && !watchedCoinIds.includes(coin.id) ? coin : [],
  );
  if (coins.length === 0 || watchedCoinIds.length >= SUGGESTED_COIN_IDS.length) return null;

  return (
    <View style={[styles.section, style]}>
      <SectionHeader title={t('watchlist.empty.suggestions')} />
      <View>
        {coins.map((coin) => (
          <ListRow
            key={coin.id}
            leading={<CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} />}
            title={coin.symbol}
            subtitle={coin.name}
            isTruncated
            value={formatConvertedPrice(coin.priceUsd)}
            trailing={<WatchlistStarAction coinId={coin.id} />}
            onPress={() => navigation.navigate('CoinDetail', { coinId: coin.id })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
