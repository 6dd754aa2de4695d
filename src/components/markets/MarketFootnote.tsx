import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_MOVER_VOLUME_USD, type MarketTab } from '../../domain/markets/marketTabs';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../common';

export function MarketFootnote({ tab }: { tab: MarketTab }) {
  const { t } = useTranslation();
  const { formatCompactUsd } = useFormatters();
  const source = useAppSelector((state) => state.marketData.priceSourceName);
  const notes = [
    (tab === 'gainers' || tab === 'losers') &&
      t('markets.moversNote', { volume: formatCompactUsd(MIN_MOVER_VOLUME_USD) }),
    source && t('markets.priceSource', { source }),
  ];
  return (
    <View style={styles.footnote}>
      <AppText variant="bodySmall" color="textTertiary" align="center">
        {notes.filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { padding: spacing.screen },
});
