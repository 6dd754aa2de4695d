import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TradeFeedback } from '../../api/generated';
import { joinDetails, toNonBreaking } from '../../i18n/text';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing, useColors } from '../../theme';
import { AppText, Card, getChangeColor, StatCell, StatGroup, Tag } from '../common';
import { TradeListItem } from '../trading/TradeListItem';
import { useOpenClosedTrade } from '../journal/useOpenClosedTrade';

export function FeedbackSummaryCard({ feedback }: { feedback: TradeFeedback }) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatDayMonth, formatNumber, formatPercent, formatSignedNumber } = useFormatters();
  const { tradeCount, winCount, netPnlUsdt, profitFactor } = feedback.statistics;
  const { planComparison, earlySignReason } = feedback;
  const openTrade = useOpenClosedTrade();
  // A win rate and a profit factor are not meaningful for one trade.
  const singleTrade = tradeCount === 1 ? feedback.trades[0] : undefined;
  const results = planComparison
    ? [
        { label: t('feedback.strategy.planned'), pnlUsdt: planComparison.planned.netPnlUsdt },
        { label: t('feedback.strategy.unplanned'), pnlUsdt: planComparison.unplanned.netPnlUsdt },
      ]
    : [{ label: t('feedback.netResult'), pnlUsdt: netPnlUsdt }];
  return (
    <Card variant="gold">
      <View style={styles.header}>
        <View style={styles.caption}>
          <Sparkles color={colors.accentText} size={sizes.iconSmall} />
          <AppText variant="bodySmall" weight="semibold" color="accent" style={styles.captionText}>
            {joinDetails([
              t('feedback.scope', { count: tradeCount }),
              toNonBreaking(formatDayMonth(feedback.createdAt)),
            ])}
          </AppText>
        </View>
        {feedback.isEarlySign && <Tag label={t('feedback.earlySign')} />}
      </View>
      <AppText variant="heading" weight="regular" testID="feedback-summary">
        {feedback.summary}
      </AppText>
      {singleTrade ? (
        <View style={styles.trade}>
          <TradeListItem trade={singleTrade} onPress={openTrade} hasDivider={false} />
        </View>
      ) : (
        <StatGroup>
          {results.map(({ label, pnlUsdt }) => (
            <StatCell
              key={label}
              label={label}
              value={formatSignedNumber(pnlUsdt)}
              color={getChangeColor(pnlUsdt)}
            />
          ))}
          <StatCell label={t('feedback.winRate')} value={formatPercent((100 * winCount) / tradeCount, 0)} />
          {!planComparison && (
            <StatCell label={t('feedback.profitFactor')} value={formatNumber(profitFactor, 2)} />
          )}
        </StatGroup>
      )}
      {earlySignReason && (
        <AppText variant="bodySmall" color="textTertiary">
          {t(`feedback.earlySignReason.${earlySignReason}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  captionText: { flexShrink: 1 },
  trade: { marginVertical: -spacing.sm },
});
