import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetSavedNewsQuery } from '../../store/api/newsApi';
import {
  EmptyNotice,
  QueryPlaceholder,
  GuestState,
  HeaderAction,
  PullToRefresh,
  RecyclingList,
  ScreenContainer,
  StackHeader,
  useBottomPadding,
} from '../../components/common';
import { StaleNewsBanner } from '../../components/news/StaleNewsBanner';
import { ClusterRow } from '../../components/news/ClusterRow';
import { ClusterSkeletonRows } from '../../components/news/ClusterSkeleton';
import { useSetArticleSaved } from '../../components/news/useSetArticleSaved';
import type { RootScreenProps } from '../../routes/routes';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import { useCurrentUser } from '../../store/hooks';
import { useLiveQuotes } from '../../store/market';
import { useServerMinute } from '../../store/useServerMinute';
import { spacing } from '../../theme';

export function SavedNewsScreen({ navigation }: RootScreenProps<'SavedNews'>) {
  const { t } = useTranslation();
  const nowMs = useServerMinute();
  const paddingBottom = useBottomPadding();
  const requireAccount = useRequireAccount();
  const setArticleSaved = useSetArticleSaved();
  const isGuest = useCurrentUser() === null;
  const query = useGetSavedNewsQuery(undefined, { skip: isGuest });
  const { currentData: savedNews } = query;
  useLiveQuotes();

  const header = <StackHeader title={t('news.saved.title')} />;
  const introduction = {
    icon: Bookmark,
    title: t('news.saved.emptyTitle'),
    message: t('news.saved.emptyMessage'),
  };
  if (isGuest) {
    return (
      <ScreenContainer>
        {header}
        <GuestState {...introduction} onSignIn={() => requireAccount(t('news.saved.signInReason'))} />
      </ScreenContainer>
    );
  }

  function renderPlaceholder() {
    const action = { label: t('news.showLatest'), onPress: () => navigation.goBack() };
    if (savedNews) return <EmptyNotice {...introduction} action={action} />;
    return <QueryPlaceholder query={query} skeleton={<ClusterSkeletonRows rowCount={5} />} />;
  }

  return (
    <ScreenContainer testID="saved-news-screen">
      {header}
      <StaleNewsBanner query={query} />
      <RecyclingList
        data={savedNews?.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ClusterRow
            cluster={item}
            nowMs={nowMs}
            action={
              <HeaderAction
                icon={Bookmark}
                color="accent"
                isFilled
                accessibilityLabel={t('news.saved.remove')}
                onPress={() => setArticleSaved(item, false)}
                style={styles.removeAction}
              />
            }
          />
        )}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  removeAction: { marginBottom: -spacing.md },
});
