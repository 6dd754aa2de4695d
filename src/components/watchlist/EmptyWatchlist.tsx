import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoins } from '../../store/market';
import { CoinLogo, EmptyNotice, ListRow, ScreenScroll, SectionHeader } from '../common';
import { StalePricesBanner } from '../markets/StalePricesBanner';
import { QueueBanners } from '../writeQueue/QueueBanners';
import { WatchlistStarAction } from './WatchlistStarAction';

const SUGGESTED_COIN_IDS = ['bitcoin', 'ethereum', 'solana', 'ripple'];

type EmptyWatchlistProps = {
  /** Set for a guest. */
  onSignIn?: () => void;
  onRefresh: () => unknown;
};

export function EmptyWatchlist({ onSignIn, onRefresh }: EmptyWatchlistProps) {
  const { t } = useTranslation();
  const { formatUsdPrice } = useFormatters();
  const navigation = useNavigation();
  const coins = Object.values(useCoins(SUGGESTED_COIN_IDS)).filter((coin) => coin !== undefined);

  return (
    <ScreenScroll onRefresh={onRefresh}>
      <StalePricesBanner />
      <QueueBanners area="watchlist" />
      <EmptyNotice
        icon={Star}
        title={t('watchlist.empty.title')}
        message={t('watchlist.empty.message')}
        action={onSignIn && { label: t('common.signIn'), onPress: onSignIn }}
      />
      {coins.length > 0 && <SectionHeader title={t('watchlist.empty.suggestions')} />}
      <View>
        {coins.map((coin) => (
          <ListRow
            key={coin.id}
            leading={<CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} />}
            title={coin.symbol}
            subtitle={coin.name}
            isTruncated
            value={formatUsdPrice(coin.priceUsd)}
            trailing={<WatchlistStarAction coinId={coin.id} />}
            onPress={() => navigation.navigate('CoinDetail', { coinId: coin.id })}
          />
        ))}
      </View>
    </ScreenScroll>
  );
}
