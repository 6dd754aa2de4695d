import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SentimentReading } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, spacing, useColors } from '../../theme';
import { AppText, Card, SectionHeader } from '../common';
import { SENTIMENT_BANDS } from './sentimentBands';

const PLOT_HEIGHT = 112;
const AXIS_WIDTH = 28;
const AXIS_VALUES = [100, 50, 0];
const BAR_WIDTH_PCT = 2.2;

/** A bar for each day, placed by its time so that a missing day leaves a gap. Renders nothing for a single reading. */
export function SentimentHistory({ history }: { history: SentimentReading[] }) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const first = history[0];
  const last = history[history.length - 1];
  if (!first || !last || first === last) return null;

  const values = history.map((reading) => reading.value);
  const range = { low: Math.min(...values), high: Math.max(...values) };
  const startMs = Date.parse(first.time);
  const spanMs = Date.parse(last.time) - startMs;

  return (
    <>
      <SectionHeader title={t('sentiment.history.title')} caption={t('sentiment.history.range', range)} />
      <Card>
        <View
          accessible
          role="img"
          accessibilityLabel={t('sentiment.history.summary', { ...range, value: last.value })}
          style={styles.plot}
        >
          {AXIS_VALUES.map((value) => (
            <View key={value} style={[styles.gridLine, { bottom: `${value}%` }]}>
              <AppText
                variant="labelSmall"
                color="textTertiary"
                align="right"
                allowFontScaling={false}
                style={styles.axisLabel}
              >
                {value}
              </AppText>
            </View>
          ))}
          {history.map(({ time, value, band }) => (
            <View
              key={time}
              style={[
                styles.bar,
                {
                  left: `${((Date.parse(time) - startMs) / spanMs) * (100 - BAR_WIDTH_PCT)}%`,
                  height: `${Math.max(value, 1)}%`,
                  backgroundColor: colors[SENTIMENT_BANDS[band].color],
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.dates}>
          {[startMs, startMs + spanMs / 2, startMs + spanMs].map((timeMs) => (
            <AppText key={timeMs} variant="labelSmall" color="textTertiary">
              {formatDayMonth(timeMs)}
            </AppText>
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  plot: { height: PLOT_HEIGHT, marginTop: spacing.xs, marginRight: AXIS_WIDTH },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
  axisLabel: { position: 'absolute', top: -7, right: -AXIS_WIDTH, width: AXIS_WIDTH },
  bar: { position: 'absolute', bottom: 0, width: `${BAR_WIDTH_PCT}%`, borderRadius: 2 },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginRight: AXIS_WIDTH },
}));
