import ListFilter from 'lucide-react-native/icons/list-filter';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCoinRows, MIN_MOVER_VOLUME_USD } from '../../domain/markets/marketTabs';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { marketTabSelected } from '../../store/market/marketViewSlice';
import { spacing } from '../../theme';
import { AppText, EmptyNotice } from '../common';
import { CategoryList } from './CategoryList';
import { CoinListPlaceholder } from './CoinListPlaceholder';
import { Heatmap } from './Heatmap';

type MarketListFooterProps = { hasRows: boolean; onCoinPress: (coinId: string) => void };

/** Everything below the coin rows, which for Categories and Heatmap is the whole content. */
export const MarketListFooter = memo(function MarketListFooter({
  hasRows,
  onCoinPress,
}: MarketListFooterProps) {
  const { t } = useTranslation();
  const { formatConvertedCompact } = useFormatters();
  const dispatch = useAppDispatch();
  const tab = useAppSelector((state) => state.marketView.tab);
  const isLoaded = useAppSelector((state) => state.marketData.quotedAt !== null);
  const source = useAppSelector((state) => state.marketData.priceSourceName);
  if (!isLoaded) {
    return (
      <View style={styles.footer}>
        <CoinListPlaceholder />
      </View>
    );
  }

  const emptyNotice = (
    <EmptyNotice
      icon={ListFilter}
      title={t('markets.emptyTab.title')}
      action={{ label: t('markets.emptyTab.action'), onPress: () => dispatch(marketTabSelected('all')) }}
      isCompact
    />
  );
  return (
    <View style={styles.footer}>
      {tab === 'categories' && <CategoryList emptyNotice={emptyNotice} />}
      {tab === 'heatmap' && <Heatmap onCoinPress={onCoinPress} />}
      {hasCoinRows(tab) && !hasRows && emptyNotice}
      {(tab === 'gainers' || tab === 'losers') && (
        <AppText variant="bodySmall" color="textTertiary" align="center">
          {t('markets.moversNote', { volume: formatConvertedCompact(MIN_MOVER_VOLUME_USD) })}
        </AppText>
      )}
      {source && (
        <AppText variant="bodySmall" color="textTertiary" align="center">
          {t('markets.priceSource', { source })}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
