import { bin, extent, max, range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_HELD_DAY_COUNT, RANDOM_TRADER_COUNT } from '../../domain/replay/randomBaseline';
import type { ReplaySummary } from '../../domain/replay/summarizeReplay';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, spacing } from '../../theme';
import { AppText, Card } from '../common';

const BAR_COUNT = 17;
const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 2;
const MIN_OWN_BAR_HEIGHT = 8;

/** Ranks from 25 to 75 are described as ordinary. */
const ORDINARY_PERCENTILES = { min: 25, max: 75 };

function ReturnHistogram({ returnsPct, returnPct }: { returnsPct: number[]; returnPct: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const [lowestPct = 0, highestPct = 0] = extent([...returnsPct, returnPct]);
  const thresholds = range(1, BAR_COUNT).map(
    (index) => lowestPct + ((highestPct - lowestPct) * index) / BAR_COUNT,
  );
  const groupReturns = bin().domain([lowestPct, highestPct]).thresholds(thresholds);
  const counts = groupReturns(returnsPct).map((group) => group.length);
  const ownIndex = groupReturns([returnPct]).findIndex((group) => group.length > 0);
  const barHeights = counts.map((count, index) =>
    Math.max(
      index === ownIndex ? MIN_OWN_BAR_HEIGHT : MIN_BAR_HEIGHT,
      (MAX_BAR_HEIGHT * count) / (max(counts) ?? 1),
    ),
  );
  // The label is wider than its bar, so it sits above the adjacent bars too.
  const labelBottom = Math.max(...barHeights.slice(Math.max(0, ownIndex - 1), ownIndex + 2));

  return (
    <View aria-hidden style={styles.histogram}>
      <View style={styles.bars}>
        {barHeights.map((height, index) => (
          <View key={index} style={styles.column}>
            {index === ownIndex && (
              <AppText
                variant="labelSmall"
                color="accent"
                align="center"
                style={[styles.ownLabel, { marginBottom: labelBottom - height }]}
              >
                {t('replay.result.you')}
              </AppText>
            )}
            <View style={[styles.bar, { height }, index === ownIndex && styles.ownBar]} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {[lowestPct, highestPct].map((percent, index) => (
          <AppText key={index} variant="labelSmall" color="textTertiary" isNumeric>
            {formatSignedPercent(percent, 1)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Compares the user with random traders, or says why that is not possible. */
export function LuckCard({ summary: { randomBaseline, returnPct, trades } }: { summary: ReplaySummary }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  if (!randomBaseline) {
    return (
      <Card>
        <AppText color="textSecondary">
          {trades.length === 0
            ? t('replay.luck.noTrade')
            : t('replay.luck.heldThroughout', { days: MAX_HELD_DAY_COUNT })}
        </AppText>
      </Card>
    );
  }

  const { returnsPct } = randomBaseline;
  // The verdict and its odds use the displayed percentile, so that the two sentences agree.
  const percentile = Math.floor(randomBaseline.percentile);
  function getVerdict() {
    if (percentile < ORDINARY_PERCENTILES.min) return t('replay.luck.low');
    if (percentile <= ORDINARY_PERCENTILES.max) return t('replay.luck.ordinary');
    if (percentile === 100) return t('replay.luck.highest');
    return t('replay.luck.high', { odds: formatNumber(100 / (100 - percentile)) });
  }

  return (
    <Card testID="luck-card">
      <ReturnHistogram returnsPct={returnsPct} returnPct={returnPct} />
      <AppText>
        {t('replay.luck.rank', {
          share: formatPercent(percentile, 0),
          total: formatNumber(RANDOM_TRADER_COUNT),
        })}
      </AppText>
      <AppText variant="bodySmall" color="textTertiary">
        {getVerdict()}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  histogram: { gap: spacing.xs },
  bars: { height: MAX_BAR_HEIGHT + spacing.xl, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: {
    alignSelf: 'stretch',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.controlTrack,
  },
  ownBar: { backgroundColor: colors.accent },
  ownLabel: { width: 44, maxWidth: 44 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
