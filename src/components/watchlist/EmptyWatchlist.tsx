import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useAuthEntry } from '../auth/useAuthEntry';
import { EmptyNotice, ScreenScroll } from '../common';
import { StalePricesBanner } from '../markets/StalePricesBanner';
import { QueueBanners } from '../writeQueue/QueueBanners';
import { SuggestedCoins } from './SuggestedCoins';

type EmptyWatchlistProps = {
  /** Set for a guest. */
  onSignIn?: () => void;
  onRefresh: () => unknown;
};

export function EmptyWatchlist({ onSignIn, onRefresh }: EmptyWatchlistProps) {
  const { t } = useTranslation();
  const authEntry = useAuthEntry();
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <StalePricesBanner />
      <QueueBanners area="watchlist" />
      <EmptyNotice
        icon={Star}
        title={t('watchlist.empty.title')}
        message={t('watchlist.empty.message')}
        action={onSignIn && { label: authEntry.label, onPress: onSignIn }}
      />
      <SuggestedCoins />
    </ScreenScroll>
  );
}
