import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { isRefusalError } from '../../api/apiError';
import { EmptyNotice, QueryPlaceholder, ScreenContainer, ScreenScroll, StackHeader } from '../common';
import { CoinSkeleton } from './CoinSkeleton';
import type { CoinDetailQuery } from './useCoinFigures';

/** The whole screen while its coin is unknown: loading, failed, or not found. */
export function CoinPlaceholder({ query }: { query: CoinDetailQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMarketsTab = () => navigation.navigate('Tabs', { screen: 'Markets' }, { pop: true });
  return (
    <ScreenContainer>
      <StackHeader />
      <ScreenScroll>
        {!query.isFetching && isRefusalError(query.error) ? (
          <EmptyNotice
            icon={SearchX}
            title={t('coin.notFound.title')}
            message={t('coin.notFound.message')}
            action={{ label: t('markets.emptyTab.action'), onPress: openMarketsTab }}
          />
        ) : (
          <QueryPlaceholder query={query} skeleton={<CoinSkeleton />} />
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}
