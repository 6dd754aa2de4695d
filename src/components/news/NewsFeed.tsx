import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateError } from '../../api/apiError';
import type { NewsItem } from '../../api/generated';
import { useIsOnline } from '../../store/hooks';
import { useServerMinute } from '../../store/useServerMinute';
import { spacing } from '../../theme';
import {
  AppText,
  ErrorState,
  PullToRefresh,
  RecyclingList,
  showErrorToast,
  useBottomPadding,
} from '../common';
import { LeadClusterCard } from './LeadClusterCard';
import { NewClustersPill } from './NewClustersPill';
import { ClusterRow } from './ClusterRow';
import { ClusterSkeleton } from './ClusterSkeleton';
import type { useNewsFeed } from './useNewsFeed';

type NewsFeedProps = {
  feed: ReturnType<typeof useNewsFeed>;
  hasLeadCard?: boolean;
  emptyState: ReactElement;
};

/** An endless list of clusters. Give it a `key` per filter to start at the top. */
export function NewsFeed({ feed, hasLeadCard = false, emptyState }: NewsFeedProps) {
  const { t } = useTranslation();
  const nowMs = useServerMinute();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding();
  const { query, clusters, isOutdated, pageError } = feed;
  const listRef = useRef<FlashListRef<NewsItem>>(null);
  useScrollToTop(listRef);

  async function refreshFeed() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    const { error } = await query.refetch();
    if (error && clusters) showErrorToast(error, t);
  }

  function renderFooter() {
    if (pageError && (isOnline || !clusters))
      return (
        <ErrorState
          message={translateError(pageError, t)}
          onRetry={feed.retry}
          isCompact={clusters !== undefined}
        />
      );
    if (!clusters) return <ClusterSkeleton rowCount={4} hasLeadCard={hasLeadCard} />;
    if (clusters.length === 0) return emptyState;
    if (query.hasNextPage && isOnline) return <ClusterSkeleton rowCount={1} />;
    return (
      <AppText variant="bodySmall" color="textTertiary" align="center" style={styles.endNote}>
        {query.hasNextPage ? t('news.olderStoriesOffline') : t('news.endOfList')}
      </AppText>
    );
  }

  return (
    <View style={styles.fill}>
      <RecyclingList
        ref={listRef}
        data={clusters}
        keyExtractor={(cluster) => cluster.id}
        getItemType={(_cluster, index) => (hasLeadCard && index === 0 ? 'lead' : 'row')}
        renderItem={({ item, index }) =>
          hasLeadCard && index === 0 ? (
            <LeadClusterCard cluster={item} nowMs={nowMs} />
          ) : (
            <ClusterRow cluster={item} nowMs={nowMs} />
          )
        }
        ListFooterComponent={renderFooter()}
        onEndReached={feed.loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={<PullToRefresh onRefresh={refreshFeed} />}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        testID="news-feed"
      />
      {isOutdated && <NewClustersPill onPress={() => void refreshFeed()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  endNote: { paddingTop: spacing.xxl },
});
