import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '../auth/useRequireAccount';
import { useAppSelector } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { selectIsCoinWatched } from '../../store/watchlist/selectors';
import { HeaderAction } from '../common';
import { useWatchlistActions } from './useWatchlistActions';

export function WatchlistStarAction({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const { removeCoin } = useWatchlistActions();
  const isWatched = useAppSelector((state) => selectIsCoinWatched(state, coinId));
  const name = useCoin(coinId)?.name ?? coinId;

  function toggleStar() {
    if (isWatched) removeCoin(coinId);
    else requireAccount(t('watchlist.signInToAdd', { name }), { type: 'watchCoin', coinId });
  }

  return (
    <HeaderAction
      icon={Star}
      accessibilityLabel={t(isWatched ? 'watchlist.removeCoin' : 'watchlist.addCoin', { name })}
      color={isWatched ? 'accent' : undefined}
      isFilled={isWatched}
      onPress={toggleStar}
    />
  );
}
