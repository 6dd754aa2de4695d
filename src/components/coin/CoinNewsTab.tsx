import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetLatestNewsQuery } from '../../store/api/newsApi';
import { useServerMinute } from '../../store/useServerMinute';
import { Button, EmptyNotice, QueryPlaceholder, ScreenScroll, StaleQueryBanner } from '../common';
import { ClusterRow } from '../news/ClusterRow';
import { ClusterSkeleton } from '../news/ClusterSkeleton';
import { useNewsLanguages } from '../news/useNewsLanguages';

const CLUSTER_COUNT = 20;

/** One coin's latest clusters, with a link to the older ones on the app's News tab. */
export function CoinNewsTab({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useServerMinute();
  const { languages } = useNewsLanguages();
  const query = useGetLatestNewsQuery({ coinId, language: languages.join(','), limit: CLUSTER_COUNT });
  const page = query.currentData;
  const openNews = (params: { coinId?: string }) =>
    navigation.navigate('Tabs', { screen: 'News', params }, { pop: true });

  return (
    <ScreenScroll onRefresh={query.refetch} testID="coin-news">
      {page ? (
        <>
          <StaleQueryBanner subject="news" query={query} />
          <View>
            {page.items.map((cluster) => (
              <ClusterRow key={cluster.id} cluster={cluster} nowMs={nowMs} omittedCoinId={coinId} />
            ))}
          </View>
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={<ClusterSkeleton rowCount={5} />} />
      )}
      {page?.items.length === 0 && (
        <EmptyNotice
          icon={Newspaper}
          title={t('news.empty.coin')}
          action={{ label: t('coin.news.allNews'), onPress: () => openNews({}) }}
        />
      )}
      {page?.nextCursor && (
        <Button variant="secondary" label={t('common.seeAll')} onPress={() => openNews({ coinId })} />
      )}
    </ScreenScroll>
  );
}
