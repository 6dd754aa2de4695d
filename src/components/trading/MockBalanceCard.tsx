import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import { roundDownToCents } from '../../domain/trading/orderSize';
import { useFormatters } from '../../i18n/useFormatters';
import { useGetEquityCurveQuery } from '../../store/api/tradingApi';
import { sizes, spacing, useColors, VERY_NARROW_WINDOW_WIDTH } from '../../theme';
import {
  AppText,
  Card,
  getChangeColor,
  Sparkline,
  Touchable,
  useFontScale,
  useIsNarrowLayout,
} from '../common';
import { useAccountValuation } from './useAccountValuation';

/** At the default text size. With less room, the link to Statistics moves below the figures. */
const MIN_FIGURES_WIDTH = 150;

export function MockBalanceCard({ account }: { account: MockAccount }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber, formatSignedPercent } = useFormatters();
  const navigation = useNavigation();
  const valuation = useAccountValuation(account);
  const storedPoints = useGetEquityCurveQuery().data?.points ?? [];
  const curve = [...storedPoints, ...(valuation ? [valuation] : [])].map(({ equityUsdt }) =>
    Number(equityUsdt),
  );
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowLayout();
  const hasSparkline = !useIsNarrowLayout(VERY_NARROW_WINDOW_WIDTH);
  const reservedUsdt = new Big(account.cashUsdt).minus(account.availableUsdt);
  const returnColor = getChangeColor(valuation?.returnPct);

  return (
    <Card variant="gold" style={styles.card}>
      <View accessible style={[styles.figures, { flexBasis: MIN_FIGURES_WIDTH * fontScale }]}>
        <AppText variant="bodySmall" color="textSecondary">
          {t('trading.balance.title')}
        </AppText>
        <AppText variant="title" isNumeric testID="mock-balance">
          {formatNumber(valuation && roundDownToCents(valuation.equityUsdt), 2)}
          <AppText variant="bodySmall" color="textSecondary">
            {' USDT'}
          </AppText>
        </AppText>
        <AppText variant="bodySmall" color="textTertiary" isNumeric>
          <AppText variant="bodySmall" weight="medium" color={returnColor} isNumeric>
            {formatSignedPercent(valuation?.returnPct)}
          </AppText>
          {` · ${t('trading.balance.cash')} `}
          <AppText variant="bodySmall" color="textTertiary" isNumeric testID="mock-cash">
            {formatNumber(roundDownToCents(account.cashUsdt), 2)}
          </AppText>
        </AppText>
        {reservedUsdt.gt(0) && (
          <AppText variant="bodySmall" color="textTertiary" isNumeric>
            {t('trading.balance.reserved', { amount: formatNumber(reservedUsdt, 2) })}
          </AppText>
        )}
      </View>
      {(account.orderCount > 0 || account.resetCount > 0) && (
        <Touchable
          accessibilityLabel={t('trading.balance.statistics')}
          onPress={() => navigation.navigate('Statistics')}
          style={styles.statistics}
        >
          {hasSparkline && (
            <Sparkline values={curve} color={returnColor} width={isNarrow ? 64 : 88} height={32} />
          )}
          <View style={styles.link}>
            <AppText variant="bodySmall" weight="medium" color="accent">
              {t('trading.balance.statistics')}
            </AppText>
            <ChevronRight color={colors.accentText} size={14} />
          </View>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: spacing.md },
  figures: { flexGrow: 1, flexShrink: 1, gap: 2 },
  statistics: {
    marginLeft: 'auto',
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  link: { flexDirection: 'row', alignItems: 'center' },
});
