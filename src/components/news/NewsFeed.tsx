import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateError } from '../../api/apiError';
import type { NewsItem } from '../../api/generated';
import type { NewsFilter } from '../../api/newsApi';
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
import { LeadStoryCard } from './LeadStoryCard';
import { NewStoriesPill } from './NewStoriesPill';
import { StoryRow } from './StoryRow';
import { StorySkeleton } from './StorySkeleton';
import { useNewsFeed } from './useNewsFeed';

type NewsFeedProps = { filter: NewsFilter; emptyState: ReactElement };

/** An endless list of the stories that match `filter`. Give it a `key` per filter to start at the top. */
export function NewsFeed({ filter, emptyState }: NewsFeedProps) {
  const { t } = useTranslation();
  const nowMs = useServerMinute();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding();
  const { feed, stories, isOutdated, requestNextPage } = useNewsFeed(filter);
  const listRef = useRef<FlashListRef<NewsItem>>(null);
  useScrollToTop(listRef);
  const hasLeadCard = filter.search === undefined;

  async function refreshFeed() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    const { error } = await feed.refetch();
    if (error && stories) showErrorToast(error, t);
  }

  function renderFooter() {
    const hasFailed = feed.isError && !feed.isFetching;
    const errorMessage = translateError(feed.error, t);
    if (!stories) {
      return hasFailed ? (
        <ErrorState message={errorMessage} onRetry={feed.refetch} />
      ) : (
        <StorySkeleton rowCount={4} hasLeadCard={hasLeadCard} />
      );
    }
    if (stories.length === 0) return emptyState;
    if (feed.hasNextPage && isOnline) {
      return hasFailed ? (
        <ErrorState message={errorMessage} onRetry={feed.fetchNextPage} isCompact />
      ) : (
        <StorySkeleton rowCount={1} />
      );
    }
    return (
      <AppText variant="bodySmall" color="textTertiary" align="center" style={styles.endNote}>
        {feed.hasNextPage ? t('news.olderStoriesOffline') : t('news.endOfList')}
      </AppText>
    );
  }

  return (
    <View style={styles.fill}>
      <RecyclingList
        ref={listRef}
        data={stories}
        keyExtractor={(story) => story.id}
        getItemType={(_story, index) => (hasLeadCard && index === 0 ? 'lead' : 'row')}
        renderItem={({ item, index }) =>
          hasLeadCard && index === 0 ? (
            <LeadStoryCard story={item} nowMs={nowMs} />
          ) : (
            <StoryRow story={item} nowMs={nowMs} />
          )
        }
        ListFooterComponent={renderFooter()}
        onEndReached={requestNextPage}
        onEndReachedThreshold={1}
        refreshControl={<PullToRefresh onRefresh={refreshFeed} />}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        testID="news-feed"
      />
      {isOutdated && <NewStoriesPill onPress={() => void refreshFeed()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  endNote: { paddingTop: spacing.xxl },
});
