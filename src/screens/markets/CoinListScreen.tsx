import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { sentimentApi } from '../../store/api/sentimentApi';
import { AlertsBellAction } from '../../components/alerts/AlertsBellAction';
import {
  ScreenContainer,
  SearchField,
  showErrorToast,
  TabHeader,
  TextButton,
  useBackButton,
} from '../../components/common';
import { OldRateNote } from '../../components/currency/OldRateNote';
import { CoinSearchResults } from '../../components/markets/CoinSearchResults';
import { MarketList } from '../../components/markets/MarketList';
import { PriceSourceTag } from '../../components/markets/PriceSourceTag';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { useFormatters } from '../../i18n/useFormatters';
import type { TabScreenProps } from '../../routes/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshMarket, useLiveQuotes } from '../../store/market';
import { coinChosen } from '../../store/market/recentCoinsSlice';
import { createStyles, spacing } from '../../theme';

export function CoinListScreen({ navigation }: TabScreenProps<'Markets'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const coinCount = useAppSelector((state) => state.marketData.rankedIds.length);
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  // The field shows each keystroke first; the results render afterwards, and a further keystroke interrupts them.
  const deferredQuery = useDeferredValue(query ?? '');
  useLiveQuotes();

  function closeSearch() {
    Keyboard.dismiss();
    setQuery(null);
  }
  useBackButton(useIsFocused() && isSearching, closeSearch);

  const openCoin = useCallback(
    (coinId: string) => navigation.navigate('CoinDetail', { coinId }),
    [navigation],
  );
  const openSearchResult = useCallback(
    (coinId: string) => {
      Keyboard.dismiss();
      dispatch(coinChosen(coinId));
      openCoin(coinId);
    },
    [dispatch, openCoin],
  );
  const clearQuery = useCallback(() => setQuery(''), []);
  const openSentiment = useCallback(() => navigation.navigate('Sentiment'), [navigation]);
  const reloadMarket = useCallback(async () => {
    void dispatch(sentimentApi.util.prefetch('getSentiment', undefined, { force: true }));
    const error = await dispatch(refreshMarket({ reloadList: true }));
    if (error) showErrorToast(error, t);
  }, [dispatch, t]);

  return (
    <ScreenContainer testID="markets-screen">
      <MarketsHeader />
      <View style={styles.search}>
        <View style={styles.fill}>
          <SearchField
            value={query ?? ''}
            onChangeText={setQuery}
            onFocus={() => setQuery(query ?? '')}
            placeholder={
              coinCount > 0 && !isSearching
                ? t('markets.search.placeholderWithCount', { total: formatNumber(coinCount) })
                : t('markets.search.placeholder')
            }
          />
        </View>
        {isSearching && <TextButton label={t('common.cancel')} onPress={closeSearch} />}
      </View>
      <View style={styles.fill}>
        {/* The list stays mounted under the results, so that its scroll offset survives a search. */}
        <View style={[styles.fill, isSearching && styles.covered]} aria-hidden={isSearching}>
          <MarketList onCoinPress={openCoin} onSentimentPress={openSentiment} onRefresh={reloadMarket} />
        </View>
        {isSearching && (
          <View style={[StyleSheet.absoluteFill, styles.results]}>
            <CoinSearchResults
              query={deferredQuery}
              onClearQuery={clearQuery}
              onCoinPress={openSearchResult}
            />
          </View>
        )}
      </View>
    </ScreenContainer>
  );
}

/** Memoized, so that a keystroke does not render it. */
const MarketsHeader = memo(function MarketsHeader() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <TabHeader
        title={t('markets.title')}
        hasLogo
        badge={<PriceSourceTag />}
        actions={<AlertsBellAction />}
      />
      <StalePricesBanner style={styles.banner} />
      <OldRateNote style={styles.banner} />
    </>
  );
});

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  covered: { opacity: 0 },
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  results: { backgroundColor: colors.background },
}));
