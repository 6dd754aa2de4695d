import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ZERO } from '../../domain/portfolio/holdings';
import type { PortfolioSummary } from '../../domain/portfolio/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, useColors } from '../../theme';
import { AppText, getChangeColor, Sheet, StatCell, StatGroup, Touchable, ValueRow } from '../common';
import { usePrivateFormatters } from './usePrivateFormatters';

/** Three totals that open all of them, with their explanation. */
export function PortfolioStatistics({ summary }: { summary: PortfolioSummary }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatSignedPercent } = useFormatters();
  const { formatCurrencyAmount, formatGain, formatSignedCurrencyAmount } = usePrivateFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pnl, pnlPct, costBasis, realizedPnl, rewards, change24h } = summary;

  const pnlFigure = {
    label: t('portfolio.totalPnl'),
    value: formatGain(pnl, pnlPct),
    color: getChangeColor(pnl),
  };
  const costFigure = { label: t('portfolio.costBasis'), value: formatCurrencyAmount(costBasis) };
  const rewardsFigure = { label: t('portfolio.rewards'), value: formatCurrencyAmount(rewards) };
  const realizedFigure = {
    label: t('portfolio.realized'),
    value: formatSignedCurrencyAmount(realizedPnl),
    color: getChangeColor(realizedPnl),
  };
  const changeFigure = {
    label: t('portfolio.sort.change24h'),
    value: formatSignedCurrencyAmount(change24h),
    color: getChangeColor(change24h),
  };
  const thirdFigure = rewards.gt(ZERO) ? rewardsFigure : costFigure;

  return (
    <>
      <Touchable
        accessibilityLabel={[pnlFigure, realizedFigure, thirdFigure]
          .map(({ label, value }) => `${label} ${value}`)
          .join(', ')}
        onPress={() => setIsSheetOpen(true)}
        testID="portfolio-statistics"
      >
        <StatGroup>
          <View style={styles.pnlCell}>
            <View style={styles.label}>
              <AppText variant="bodySmall" color="textTertiary">
                {pnlFigure.label}
              </AppText>
              <Info color={colors.textTertiary} size={12} />
            </View>
            <AppText weight="semibold" color={pnlFigure.color} isNumeric testID="total-pnl">
              {`${formatSignedCurrencyAmount(pnl)} `}
              <AppText variant="bodySmall" weight="medium" color={pnlFigure.color} isNumeric>
                {formatSignedPercent(pnlPct, 1)}
              </AppText>
            </AppText>
          </View>
          <StatCell {...realizedFigure} />
          <StatCell {...thirdFigure} />
        </StatGroup>
      </Touchable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('portfolio.totalsTitle')}>
        <View>
          <ValueRow hasDivider {...costFigure} testID="cost-basis" />
          <ValueRow hasDivider {...pnlFigure} testID="unrealized-pnl" />
          <ValueRow hasDivider {...realizedFigure} testID="realized-pnl" />
          <ValueRow hasDivider {...rewardsFigure} testID="rewards" />
          <ValueRow {...changeFigure} testID="change-24h" />
        </View>
        <AppText color="textSecondary">{t('portfolio.holding.pnlExplanation')}</AppText>
        <AppText color="textSecondary">{t('portfolio.history.gainExplanation')}</AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pnlCell: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
