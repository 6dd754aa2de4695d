import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Sentiment } from '../../api/generated';
import { toNonBreaking } from '../../i18n/text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { AppText, Card, Divider } from '../common';
import { SENTIMENT_BANDS } from './sentimentBands';
import { SentimentGauge } from './SentimentGauge';

const PAST_PERIODS = ['yesterday', 'lastWeek', 'lastMonth'] as const;

export function SentimentOverview({ sentiment }: { sentiment: Sentiment }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const { value, band, computedAt } = sentiment;
  const bandName = band ? t(`sentiment.bands.${band}`) : t('sentiment.pending');

  return (
    <Card variant="gold">
      <View
        accessible
        accessibilityLabel={value === null ? undefined : t('sentiment.summary', { value, band: bandName })}
        style={styles.reading}
      >
        <AppText weight="medium" color="textSecondary" align="center" style={styles.name}>
          {t('sentiment.indexName')}
        </AppText>
        <SentimentGauge value={value} width={176} textVariant="display" />
        <AppText variant="title" align="center" color={band ? SENTIMENT_BANDS[band].color : 'textSecondary'}>
          {bandName}
        </AppText>
        <AppText variant="bodySmall" color="textTertiary" align="center">
          {computedAt
            ? t('sentiment.computedAt', { time: toNonBreaking(formatDateTime(computedAt)) })
            : t('sentiment.pendingMessage')}
        </AppText>
      </View>
      <Divider />
      <View style={styles.periods}>
        {PAST_PERIODS.map((period) => {
          const reading = sentiment[period];
          return (
            <View key={period} accessible style={styles.period}>
              <AppText variant="bodySmall" color="textTertiary" align="center">
                {t(`sentiment.past.${period}`)}
              </AppText>
              <AppText variant="heading" align="center">
                {formatNumber(reading?.value)}
              </AppText>
              {reading && (
                <AppText variant="labelSmall" align="center" color={SENTIMENT_BANDS[reading.band].color}>
                  {t(`sentiment.bands.${reading.band}`)}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center', gap: spacing.xs },
  name: { marginBottom: spacing.sm },
  periods: { flexDirection: 'row', gap: spacing.xs },
  period: { flex: 1, gap: 2 },
});
