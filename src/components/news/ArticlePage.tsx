import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NewsItem } from '../../api/generated';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../../store/hooks';
import { createStyles } from '../../theme';
import { AppText, Card, EmptyNotice, ScreenScroll } from '../common';

/** The bar shows at once, before the web view reports anything. */
const INITIAL_PROGRESS = 0.1;

type ArticlePageProps = { article: NewsItem; onUrlChange: (url: string) => void };

/** The publisher's page with its load progress. When it fails, the stored summary replaces it until a retry or a reconnect. */
export function ArticlePage({ article, onUrlChange }: ArticlePageProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { WebView } = useServices();
  const isOnline = useIsOnline();
  const { bottom } = useSafeAreaInsets();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [failure, setFailure] = useState<'offline' | 'publisher' | null>(null);
  const handleError = useCallback(() => setFailure(isOnline ? 'publisher' : 'offline'), [isOnline]);

  function retryLoading() {
    setProgress(INITIAL_PROGRESS);
    setFailure(null);
  }
  if (failure === 'offline' && isOnline) retryLoading();

  if (failure) {
    return (
      <ScreenScroll>
        <Card>
          <AppText variant="heading">{article.title}</AppText>
          {article.summary !== '' && <AppText color="textSecondary">{article.summary}</AppText>}
        </Card>
        <EmptyNotice
          icon={CloudAlert}
          color="negative"
          title={t('news.article.failed')}
          message={isOnline ? t('news.article.failedOnline') : t('news.article.failedOffline')}
          action={{ label: t('common.retry'), onPress: retryLoading }}
        />
      </ScreenScroll>
    );
  }

  const percent = Math.round(progress * 100);
  return (
    // Without the inset, Android's navigation bar would cover the buttons of a publisher's consent banner.
    <View style={[styles.page, { marginBottom: bottom }]}>
      <WebView url={article.url} onProgress={setProgress} onUrlChange={onUrlChange} onError={handleError} />
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          accessibilityLabel={t('common.loading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.progress, { width: `${percent}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  progress: { position: 'absolute', top: 0, left: 0, height: 3, backgroundColor: colors.accent },
}));
