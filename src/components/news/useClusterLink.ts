import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { NewsItem } from '../../api/generated';
import { newsApi } from '../../store/api/newsApi';
import { getReadKey, isStillBreaking } from '../../domain/news/clusters';
import { joinDetails } from '../../i18n/text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useAgeFormatter } from './useAgeFormatter';

/** What a card or row shows about `cluster`, and the props of the control that opens it. */
export function useClusterLink(cluster: NewsItem, nowMs: number) {
  const { t } = useTranslation();
  const formatAge = useAgeFormatter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isRead = useAppSelector((state) => state.news.readKeys.includes(getReadKey(cluster)));
  const isBreaking = isStillBreaking(cluster, nowMs);

  const details = [
    cluster.source,
    formatAge(cluster.publishedAt, nowMs),
    cluster.analysis && t('news.analysis'),
    cluster.relatedItems.length > 0 && t('news.sourceCount', { count: cluster.relatedItems.length + 1 }),
  ].filter(Boolean);
  const spokenParts = [isBreaking && t('news.breaking'), cluster.title, ...details, isRead && t('news.read')];

  function openCluster() {
    // The Article screen then needs no request, and has the summary when offline.
    dispatch(
      newsApi.util.upsertQueryEntries([{ endpointName: 'getNewsItem', arg: cluster.id, value: cluster }]),
    );
    navigation.navigate('Article', { newsItemId: cluster.id });
  }

  return {
    isRead,
    isBreaking,
    byline: joinDetails(details),
    linkProps: { accessibilityLabel: spokenParts.filter(Boolean).join(', '), onPress: openCluster },
  };
}
