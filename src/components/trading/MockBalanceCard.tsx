import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme';
import {
  AppText,
  Card,
  getChangeColor,
  Sparkline,
  StatCell,
  StatGroup,
  TextButton,
  Touchable,
  useIsNarrowLayout,
} from '../common';
import { PerformanceSheet } from './PerformanceSheet';
import { ResetAccountSheet } from './ResetAccountSheet';
import { useAccountPerformance } from './useAccountPerformance';

export function MockBalanceCard({ account }: { account: MockAccount }) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber, formatSignedPercent } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'reset' | 'performance' | null>(null);
  const performance = useAccountPerformance(account);
  const { valuation, points, comparison } = performance;
  const hasMoved = points.some(({ value }) => value !== Number(account.initialCashUsdt));
  const isNarrow = useIsNarrowLayout();
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card variant="gold" style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodySmall" color="textSecondary" style={styles.title}>
          {t('trading.balance.title')}
        </AppText>
        <TextButton
          label={t('trading.reset.action')}
          accessibilityLabel={t('trading.reset.title')}
          icon={RotateCcw}
          color="textSecondary"
          onPress={() => setOpenSheet('reset')}
          style={styles.label}
        />
      </View>
      <View style={[styles.row, styles.totalRow]} testID="mock-balance">
        <AppText variant="display" isNumeric style={styles.label}>
          {formatNumber(valuation?.equityUsdt, 2)}
        </AppText>
        <View style={[styles.row, styles.unitRow]}>
          <AppText color="textSecondary" style={styles.unit}>
            {' USDT'}
          </AppText>
          {hasMoved && (
            <Touchable
              accessibilityLabel={t('trading.performance.open', {
                change: formatSignedPercent(valuation?.returnPct),
              })}
              onPress={() => setOpenSheet('performance')}
              style={styles.curve}
            >
              <Sparkline
                values={points.map(({ value }) => value)}
                color={getChangeColor(valuation?.returnPct)}
                width={isNarrow ? 40 : 84}
                height={32}
              />
            </Touchable>
          )}
        </View>
      </View>
      <StatGroup>
        <StatCell
          label={t('trading.balance.cash')}
          value={formatNumber(account.cashUsdt, 2)}
          testID="mock-cash"
        />
        <StatCell
          label={t('trading.balance.unrealized')}
          value={formatSignedNumber(valuation?.unrealizedPnlUsdt)}
          color={getChangeColor(valuation?.unrealizedPnlUsdt)}
        />
        <StatCell
          label={t('trading.balance.versusBitcoin')}
          value={formatSignedPercent(comparison?.differencePct)}
          color={getChangeColor(comparison?.differencePct)}
        />
      </StatGroup>
      <ResetAccountSheet account={account} isOpen={openSheet === 'reset'} onClose={closeSheet} />
      <PerformanceSheet
        account={account}
        performance={performance}
        isOpen={openSheet === 'performance'}
        onClose={closeSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.xs },
  totalRow: {
    flexWrap: 'wrap',
    columnGap: 0,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
  // With large text, the unit and the curve wrap together.
  unitRow: { flexGrow: 1, minHeight: sizes.touchTarget },
  unit: { paddingTop: spacing.md },
  title: { flexShrink: 1, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
  curve: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
