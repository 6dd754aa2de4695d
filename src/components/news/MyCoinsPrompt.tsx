import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '../auth/useRequireAccount';
import { useCurrentUser } from '../../store/hooks';
import { EmptyNotice, GuestState, ScreenScroll } from '../common';

/** Replaces the My coins feed while the user has no coins. */
export function MyCoinsPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const isGuest = useCurrentUser() === null;
  const content = { icon: Star, title: t('news.myCoins.title'), message: t('news.myCoins.message') };
  const openWatchlist = () => navigation.navigate('Tabs', { screen: 'Watchlist' });

  if (isGuest)
    return <GuestState {...content} onSignIn={() => requireAccount(t('news.myCoins.signInReason'))} />;
  return (
    <ScreenScroll>
      <EmptyNotice {...content} action={{ label: t('news.myCoins.action'), onPress: openWatchlist }} />
    </ScreenScroll>
  );
}
