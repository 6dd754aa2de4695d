import ListFilter from 'lucide-react-native/icons/list-filter';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../api/generated';
import {
  EmptyNotice,
  PullToRefresh,
  QueryPlaceholder,
  ScreenContainer,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  StackHeader,
  useBottomPadding,
} from '../../components/common';
import { CategoryCard } from '../../components/markets/CategoryCard';
import { CoinListPlaceholder } from '../../components/markets/CoinListPlaceholder';
import { CoinRowList } from '../../components/markets/CoinRowList';
import { SortHeader } from '../../components/markets/SortHeader';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { useCategoryCoinIds } from '../../components/markets/useCoinIds';
import { useCoinRowRenderer } from '../../components/markets/useCoinRowRenderer';
import { RANK_SORT } from '../../domain/markets/sortCoins';
import type { RootScreenProps } from '../../routes/routes';
import { useAppSelector } from '../../store/hooks';
import { useLiveQuotes } from '../../store/market';
import { useCategories } from '../../store/market/useCategories';
import { useChangePeriod } from '../../store/market/useChangePeriod';
import { spacing } from '../../theme';

export function CategoryScreen({ navigation, route }: RootScreenProps<'Category'>) {
  const { categoryId } = route.params;
  const { t } = useTranslation();
  const query = useCategories();
  const isMarketLoaded = useAppSelector((state) => state.marketData.quotedAt !== null);
  const refreshQuotes = useLiveQuotes();
  const category = query.data?.items.find(({ id }) => id === categoryId);
  const openCoin = useCallback(
    (coinId: string) => navigation.navigate('CoinDetail', { coinId }, { pop: true }),
    [navigation],
  );

  function renderPlaceholder() {
    if (!isMarketLoaded) return <CoinListPlaceholder />;
    if (query.data) {
      const action = { label: t('common.back'), onPress: () => navigation.goBack() };
      return <EmptyNotice icon={ListFilter} title={t('markets.emptyTab.title')} action={action} />;
    }
    const skeleton = (
      <SkeletonGroup>
        <Skeleton height={100} />
        <SkeletonRows rowCount={8} />
      </SkeletonGroup>
    );
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }

  return (
    <ScreenContainer testID="category-screen">
      <StackHeader title={t('markets.category.title')} />
      {category && isMarketLoaded ? (
        <CategoryCoinList category={category} onCoinPress={openCoin} onRefresh={refreshQuotes} />
      ) : (
        <ScreenScroll>{renderPlaceholder()}</ScreenScroll>
      )}
    </ScreenContainer>
  );
}

type CategoryCoinListProps = {
  category: Category;
  onCoinPress: (coinId: string) => void;
  onRefresh: () => unknown;
};

function CategoryCoinList({ category, onCoinPress, onRefresh }: CategoryCoinListProps) {
  const [sort, setSort] = useState(RANK_SORT);
  const coinIds = useCategoryCoinIds(category, sort, useChangePeriod());
  const renderCoinRow = useCoinRowRenderer(onCoinPress);
  const paddingBottom = useBottomPadding();
  return (
    <CoinRowList
      data={coinIds}
      renderItem={renderCoinRow}
      ListHeaderComponent={
        <>
          <View style={styles.summary}>
            <StalePricesBanner />
            <CategoryCard category={category} />
          </View>
          <SortHeader sort={sort} onChange={setSort} />
        </>
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingBottom }}
      testID="category-coins"
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
