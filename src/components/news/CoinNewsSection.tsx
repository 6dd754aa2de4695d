import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetLatestNewsQuery } from '../../store/api/newsApi';
import { useServerMinute } from '../../store/useServerMinute';
import { SectionError } from '../coin/SectionError';
import { EmptyNotice, SectionHeader, TextButton } from '../common';
import { ClusterRow } from './ClusterRow';
import { ClusterSkeleton } from './ClusterSkeleton';
import { useNewsLanguages } from './useNewsLanguages';

const CLUSTER_COUNT = 3;

/** One coin's latest clusters, with a link to all of them on the News tab. */
export function CoinNewsSection({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useServerMinute();
  const { languages } = useNewsLanguages();
  const {
    currentData: page,
    error,
    isFetching,
    refetch,
  } = useGetLatestNewsQuery({ coinId, language: languages.join(','), limit: CLUSTER_COUNT });

  const openNewsTab = () =>
    navigation.navigate('Tabs', { screen: 'News', params: { coinId } }, { pop: true });

  return (
    <>
      <SectionHeader
        title={t('news.title')}
        action={
          page?.nextCursor ? <TextButton label={t('common.seeAll')} onPress={openNewsTab} /> : undefined
        }
      />
      <View testID="coin-news">
        {page?.items.map((cluster) => (
          <ClusterRow key={cluster.id} cluster={cluster} nowMs={nowMs} omittedCoinId={coinId} />
        ))}
        {page?.items.length === 0 && <EmptyNotice icon={Newspaper} title={t('news.empty.coin')} isCompact />}
        {!page &&
          (error && !isFetching ? (
            <SectionError section="news" error={error} onRetry={refetch} />
          ) : (
            <ClusterSkeleton rowCount={CLUSTER_COUNT} />
          ))}
      </View>
    </>
  );
}
