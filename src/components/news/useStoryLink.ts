import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { NewsItem } from '../../api/generated';
import { newsApi } from '../../store/api/newsApi';
import { getReadKey, isStillBreaking } from '../../domain/news/stories';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useAgeFormatter } from './useAgeFormatter';

/** What a card or row shows about `story`, and the props of the control that opens it. */
export function useStoryLink(story: NewsItem, nowMs: number) {
  const { t } = useTranslation();
  const formatAge = useAgeFormatter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isRead = useAppSelector((state) => state.news.readKeys.includes(getReadKey(story)));
  const isBreaking = isStillBreaking(story, nowMs);

  const details = [
    story.source,
    formatAge(story.publishedAt, nowMs),
    story.analysis && t('news.analysis'),
    story.relatedItems.length > 0 && t('news.sourceCount', { count: story.relatedItems.length + 1 }),
  ].filter(Boolean);
  const spokenParts = [isBreaking && t('news.breaking'), story.title, ...details, isRead && t('news.read')];

  function openStory() {
    // The Article screen then needs no request, and has the summary when offline.
    dispatch(newsApi.util.upsertQueryEntries([{ endpointName: 'getNewsItem', arg: story.id, value: story }]));
    navigation.navigate('Article', { newsItemId: story.id });
  }

  return {
    isRead,
    isBreaking,
    byline: details.join(' · '),
    linkProps: { accessibilityLabel: spokenParts.filter(Boolean).join(', '), onPress: openStory },
  };
}
