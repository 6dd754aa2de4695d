import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ValuedHolding } from '../../domain/portfolio/valuation';
import { spacing } from '../../theme';
import { AppText, SignedText } from '../common';
import { usePrivateFormatters } from './usePrivateFormatters';

export function PnlCaption({ pnlUsd, pnlPct }: Pick<ValuedHolding, 'pnlUsd' | 'pnlPct'>) {
  const { t } = useTranslation();
  const { formatPnl } = usePrivateFormatters();
  return (
    <View accessible style={styles.caption}>
      <SignedText value={pnlUsd} weight="medium" testID="total-pnl">
        {formatPnl({ pnlUsd, pnlPct })}
      </SignedText>
      <AppText color="textTertiary">{t('portfolio.totalPnl')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginTop: 2 },
});
