import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TradeFeedback } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { AppText, Card, ProgressBar } from '../common';

export function HoldingTimeCard({
  feedback: { statistics, style, isStyleEstablished },
}: {
  feedback: TradeFeedback;
}) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { winCount, lossCount, medianHoldMs, medianWinHoldMs, medianLossHoldMs } = statistics;
  const maxHoldMs = Math.max(medianWinHoldMs ?? 0, medianLossHoldMs ?? 0);
  const groups = [
    { label: t('feedback.holding.wins', { count: winCount }), holdMs: medianWinHoldMs, color: 'positive' },
    {
      label: t('feedback.holding.losses', { count: lossCount }),
      holdMs: medianLossHoldMs,
      color: 'negative',
    },
  ] as const;

  return (
    <Card>
      <View accessible style={styles.group}>
        <View style={styles.row}>
          <AppText weight="semibold" style={styles.label}>
            {isStyleEstablished
              ? t(`feedback.style.${style}`)
              : t('feedback.holding.typical', { count: statistics.tradeCount })}
          </AppText>
          <AppText weight="semibold" isNumeric>
            {formatDuration(medianHoldMs)}
          </AppText>
        </View>
        <AppText variant="bodySmall" color="textTertiary">
          {isStyleEstablished ? t(`feedback.styleHint.${style}`) : t('feedback.holding.noStyle')}
        </AppText>
      </View>
      {statistics.tradeCount > 1 &&
        groups.map(
          ({ label, holdMs, color }) =>
            holdMs !== null && (
              <View key={color} style={styles.group}>
                <View accessible style={styles.row}>
                  <AppText color="textSecondary" style={styles.label}>
                    {label}
                  </AppText>
                  <AppText weight="semibold" isNumeric>
                    {formatDuration(holdMs)}
                  </AppText>
                </View>
                <ProgressBar fraction={holdMs / maxHoldMs} color={color} accessibilityLabel={label} />
              </View>
            ),
        )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
