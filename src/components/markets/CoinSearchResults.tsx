import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recentCoinsCleared } from '../../store/market/recentCoinsSlice';
import { spacing } from '../../theme';
import { RecyclingList, SectionHeader, TextButton } from '../common';
import { CoinListItem } from './CoinListItem';
import { CoinListPlaceholder } from './CoinListPlaceholder';
import { NoMatchState } from './NoMatchState';
import { useMatchingCoinIds } from './useCoinIds';

type CoinSearchResultsProps = {
  query: string;
  onClearQuery: () => void;
  onCoinPress: (coinId: string) => void;
};

/** While `query` is blank, lists the recent coins, or the largest ones when there are none. */
export function CoinSearchResults({ query, onClearQuery, onCoinPress }: CoinSearchResultsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<string>>(null);
  const isLoaded = useAppSelector((state) => state.marketData.quotedAt !== null);
  const recentIds = useAppSelector((state) => state.recentCoins);
  const matchingIds = useMatchingCoinIds(query);
  const isBlank = query.trim() === '';
  const showsRecent = isLoaded && isBlank && recentIds.length > 0;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const header = (
    <View style={styles.header}>
      <SectionHeader
        title={showsRecent ? t('markets.search.recent') : t('markets.search.largest')}
        action={
          showsRecent && (
            <TextButton
              label={t('markets.search.clearRecent')}
              onPress={() => dispatch(recentCoinsCleared())}
            />
          )
        }
      />
    </View>
  );

  return (
    <RecyclingList
      ref={listRef}
      data={showsRecent ? recentIds : matchingIds}
      keyExtractor={(coinId) => coinId}
      renderItem={({ item }) => <CoinListItem coinId={item} onPress={onCoinPress} />}
      ListHeaderComponent={isBlank ? header : null}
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
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  inset: { paddingHorizontal: spacing.screen },
});
