import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasCoinRows, MARKET_TABS } from '../../domain/markets/marketTabs';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { marketSortChanged, marketTabSelected } from '../../store/market/marketViewSlice';
import { useCategories } from '../../store/market/useCategories';
import { createStyles, spacing } from '../../theme';
import { TextTabs } from '../common';
import { SortHeader } from './SortHeader';

/** The tabs and the column labels. */
export const MarketControls = memo(function MarketControls() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { tab, sort } = useAppSelector((state) => state.marketView);
  return (
    <View style={styles.controls}>
      <MarketTabs />
      {hasCoinRows(tab) && (
        <View style={styles.sortHeader}>
          <SortHeader sort={sort} onChange={(nextSort) => dispatch(marketSortChanged(nextSort))} />
        </View>
      )}
    </View>
  );
});

const MarketTabs = memo(function MarketTabs() {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTab = useAppSelector((state) => state.marketView.tab);
  const isFeedWithoutCategories = useCategories().data?.items.length === 0;
  const tabs = MARKET_TABS.filter(
    (tab) => tab !== 'categories' || tab === selectedTab || !isFeedWithoutCategories,
  );
  return (
    <TextTabs
      options={tabs.map((value) => ({ value, label: t(`markets.tabs.${value}`) }))}
      value={selectedTab}
      onChange={(tab) => dispatch(marketTabSelected(tab))}
      contentStyle={styles.tabs}
    />
  );
});

const useStyles = createStyles((colors) => ({
  controls: { backgroundColor: colors.background },
  tabs: { paddingLeft: spacing.screen },
  // The labels' targets overlap the blank space under the tabs and above the first row's text.
  sortHeader: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
}));
