import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateError } from '../../api/apiError';
import { useGetSavedNewsQuery } from '../../api/newsApi';
import {
  EmptyNotice,
  ErrorState,
  HeaderAction,
  PullToRefresh,
  RecyclingList,
  ScreenContainer,
  StackHeader,
  useBottomPadding,
} from '../../components/common';
import { NewsOfflineBanner } from '../../components/news/NewsOfflineBanner';
import { StoryRow } from '../../components/news/StoryRow';
import { StorySkeleton } from '../../components/news/StorySkeleton';
import { useSaveArticle } from '../../components/news/useSaveArticle';
import type { RootScreenProps } from '../../navigation/routes';
import { useRequireAccount } from '../../navigation/useRequireAccount';
import { useCurrentUser } from '../../store/hooks';
import { useLiveQuotes } from '../../store/market';
import { useServerMinute } from '../../store/useServerMinute';
import { spacing } from '../../theme';

export function SavedNewsScreen({ navigation }: RootScreenProps<'SavedNews'>) {
  const { t } = useTranslation();
  const nowMs = useServerMinute();
  const paddingBottom = useBottomPadding();
  const requireAccount = useRequireAccount();
  const saveArticle = useSaveArticle();
  const isGuest = useCurrentUser() === null;
  const {
    currentData: savedNews,
    error,
    isFetching,
    refetch,
  } = useGetSavedNewsQuery(undefined, { skip: isGuest });
  useLiveQuotes();

  function renderPlaceholder() {
    const action = isGuest
      ? { label: t('common.signIn'), onPress: () => requireAccount(t('news.saved.signInReason')) }
      : { label: t('news.showLatest'), onPress: () => navigation.goBack() };
    if (isGuest || savedNews) {
      return (
        <EmptyNotice
          icon={Bookmark}
          title={t('news.saved.emptyTitle')}
          message={t('news.saved.emptyMessage')}
          action={action}
        />
      );
    }
    return error && !isFetching ? (
      <ErrorState message={translateError(error, t)} onRetry={refetch} />
    ) : (
      <StorySkeleton rowCount={5} />
    );
  }

  return (
    <ScreenContainer testID="saved-news-screen">
      <StackHeader title={t('news.saved.title')} />
      {!isGuest && <NewsOfflineBanner />}
      <RecyclingList
        data={savedNews?.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <StoryRow
            story={item}
            nowMs={nowMs}
            action={
              <HeaderAction
                icon={Bookmark}
                color="accent"
                isFilled
                accessibilityLabel={t('news.saved.remove')}
                onPress={() => saveArticle(item, false)}
                style={styles.removeAction}
              />
            }
          />
        )}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={isGuest ? undefined : <PullToRefresh onRefresh={refetch} />}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  removeAction: { marginBottom: -spacing.md },
});
