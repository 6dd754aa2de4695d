import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MarketOverview } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, sizes, spacing, useColors } from '../../theme';
import { AppText, Banner, Card, SignedText, Skeleton, SkeletonGroup, useIsNarrowLayout } from '../common';
import { BreadthBar } from './BreadthBar';
import { SENTIMENT_BANDS } from './sentimentBands';
import { SentimentGauge } from './SentimentGauge';
import { useSentiment } from './useSentiment';

const CARD_HEIGHT = 88;

export function SentimentCard({ onPress }: { onPress: () => void }) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { data: sentiment, isError, isFetching, refetch } = useSentiment();

  if (!sentiment && isError && !isFetching) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <Banner icon={CloudAlert} message={t('sentiment.unavailable')} action={action} />;
  }
  if (!sentiment) {
    return (
      <SkeletonGroup>
        <Skeleton height={CARD_HEIGHT} />
      </SkeletonGroup>
    );
  }

  const { value, band, yesterday, market } = sentiment;
  const bandName = band ? t(`sentiment.bands.${band}`) : t('sentiment.pending');
  const label = value === null ? t('sentiment.title') : t('sentiment.summary', { value, band: bandName });
  return (
    <Card onPress={onPress} accessibilityLabel={label} style={styles.card} testID="sentiment-card">
      <SentimentGauge value={value} width={84} textVariant="title" />
      <View style={styles.column}>
        <AppText variant="labelSmall" weight="regular" color="textSecondary">
          {t('sentiment.shortName')}
        </AppText>
        <AppText weight="semibold" color={band ? SENTIMENT_BANDS[band].color : 'textSecondary'}>
          {bandName}
        </AppText>
        {yesterday && (
          <AppText variant="labelSmall" weight="regular" color="textTertiary">
            {t('sentiment.yesterdayValue', { value: yesterday.value })}
          </AppText>
        )}
      </View>
      {isNarrow ? (
        <ChevronRight color={colors.textTertiary} size={sizes.icon} />
      ) : (
        <MarketSummary market={market} />
      )}
    </Card>
  );
}

function MarketSummary({ market }: { market: MarketOverview }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCompactUsd, formatPercent, formatSignedPercent } = useFormatters();
  const coinCount = market.risingCount + market.fallingCount + market.unchangedCount;
  return (
    <View style={styles.summary}>
      <AppText variant="labelSmall" weight="regular" color="textSecondary">
        {t('sentiment.marketCap')}
      </AppText>
      <View style={styles.marketCap}>
        <AppText weight="semibold">{formatCompactUsd(market.totalMarketCapUsd)}</AppText>
        <SignedText
          value={market.totalMarketCapChange24hPct}
          decimals={1}
          variant="labelSmall"
          isNumeric={false}
        >
          {formatSignedPercent(market.totalMarketCapChange24hPct, 1)}
        </SignedText>
      </View>
      <BreadthBar
        risingCount={market.risingCount}
        fallingCount={market.fallingCount}
        style={styles.breadth}
      />
      <AppText variant="labelSmall" weight="regular" color="textTertiary">
        {t('sentiment.risingShare', { share: formatPercent((100 * market.risingCount) / coinCount, 0) })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { minHeight: CARD_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  column: { flex: 1, gap: 1 },
  summary: { width: 126, paddingLeft: spacing.md, borderLeftWidth: 1, borderLeftColor: colors.border },
  breadth: { height: 4, marginVertical: 3 },
  marketCap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
}));
