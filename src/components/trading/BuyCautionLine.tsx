import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import { findBuyCaution } from '../../domain/trading/orderSize';
import { valuePosition } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useServerClock } from '../../store/hooks';
import type { MarketCoin } from '../../store/market';
import { sizes, spacing, useColors } from '../../theme';
import { AppText } from '../common';
import { useAccountValuation } from './useAccountValuation';

type BuyCautionLineProps = { account: MockAccount; coin: MarketCoin; amountUsdt: string };

/** Informs about a risky size; it never blocks the order. */
export function BuyCautionLine({ account, coin, amountUsdt }: BuyCautionLineProps) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const getServerTimeMs = useServerClock();
  const valuation = useAccountValuation(account);
  const position = account.positions.find(({ coinId }) => coinId === coin.id);
  const heldValueUsdt = position ? valuePosition(position, coin.priceUsd).valueUsdt : '0';
  const caution = findBuyCaution(
    { amountUsdt, heldValueUsdt },
    account,
    valuation?.equityUsdt,
    getServerTimeMs(),
  );
  if (!caution) return null;

  return (
    <View style={styles.line}>
      <Info color={colors.accentText} size={sizes.iconSmall} />
      <AppText variant="bodySmall" color="textSecondary" aria-live="polite" style={styles.text}>
        {caution.code === 'postLoss'
          ? t('trading.order.postLossCaution')
          : t('trading.order.concentrationCaution', { share: formatPercent(caution.sharePct, 0) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
