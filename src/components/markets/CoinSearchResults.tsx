import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { searchCategories } from '../../domain/markets/categories';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recentCoinsCleared } from '../../store/market/recentCoinsSlice';
import { useUnlistedCoinSubscription } from '../../store/market/useCoin';
import { useCategories } from '../../store/market/useCategories';
import { useChangePeriod } from '../../store/market/useChangePeriod';
import { spacing } from '../../theme';
import { AppText, SectionHeader, TextButton } from '../common';
import { CategoryChips } from './CategoryChips';
import { CoinListPlaceholder } from './CoinListPlaceholder';
import { CoinRowList } from './CoinRowList';
import { NoMatchState } from './NoMatchState';
import { useMatchingCoinIds } from './useCoinIds';
import { useCoinRowRenderer } from './useCoinRowRenderer';

type CoinSearchResultsProps = {
  query: string;
  onClearQuery: () => void;
  onCoinPress: (coinId: string) => void;
};

/** While `query` is blank, lists the recent coins, or the largest ones when there are none. */
export const CoinSearchResults = memo(function CoinSearchResults({
  query,
  onClearQuery,
  onCoinPress,
}: CoinSearchResultsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<string>>(null);
  const isLoaded = useAppSelector((state) => state.marketData.quotedAt !== null);
  const recentIds = useAppSelector((state) => state.recentCoins);
  const period = useChangePeriod();
  const allCategories = useCategories().data?.items;
  const categories = useMemo(
    () => searchCategories(allCategories ?? [], query, (id) => t(`markets.categories.${id}.name`)),
    [allCategories, query, t],
  );
  const matchingIds = useMatchingCoinIds(query, categories);
  const renderCoinRow = useCoinRowRenderer(onCoinPress);
  const isBlank = query.trim() === '';
  const showsRecent = isLoaded && isBlank && recentIds.length > 0;
  useUnlistedCoinSubscription(recentIds);

  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const header = (
    <View style={styles.inset}>
      {isBlank && (
        <View style={styles.title}>
          <SectionHeader
            title={showsRecent ? t('markets.search.recent') : t('markets.search.largest')}
            action={
              showsRecent && (
                <TextButton
                  isTrailing
                  label={t('markets.search.clearRecent')}
                  onPress={() => dispatch(recentCoinsCleared())}
                />
              )
            }
          />
        </View>
      )}
      {categories.length > 0 && <CategoryChips categoryIds={categories.map(({ id }) => id)} />}
      {/* The results have no column labels, so a period other than the default is named. */}
      {period !== '24h' && matchingIds.length > 0 && (
        <AppText variant="labelSmall" color="textTertiary" align="right">
          {t(`markets.periods.${period}.name`)}
        </AppText>
      )}
    </View>
  );

  return (
    <CoinRowList
      ref={listRef}
      data={showsRecent ? recentIds : matchingIds}
      renderItem={renderCoinRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.inset}>
          {isLoaded ? <NoMatchState query={query} onClear={onClearQuery} /> : <CoinListPlaceholder />}
        </View>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      testID="coin-search-results"
    />
  );
});

const styles = StyleSheet.create({
  title: { paddingBottom: spacing.sm },
  inset: { paddingHorizontal: spacing.screen },
});
