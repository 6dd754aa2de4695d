import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../store/hooks';
import { spacing } from '../../theme';
import { Banner } from '../common';
import { StalePricesBanner } from '../markets/StalePricesBanner';

/** Offline it covers the stories and their coin tags; online only the tags' prices can be stale. */
export function NewsOfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return <StalePricesBanner style={styles.banner} />;
  return (
    <Banner
      icon={WifiOff}
      title={t('news.offline.title')}
      message={t('news.offline.message')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
});
