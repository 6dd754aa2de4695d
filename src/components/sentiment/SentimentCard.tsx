import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MarketOverview } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { createStyles, sizes, spacing, useColors } from '../../theme';
import { AppText, Banner, Card, SignedText, Skeleton, SkeletonGroup, useIsNarrowLayout } from '../common';
import { SentimentGauge } from './SentimentGauge';
import { useSentiment } from './useSentiment';

const CARD_HEIGHT = 56;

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

  const { value, band, market } = sentiment;
  const bandName = band ? t(`sentiment.bands.${band}`) : t('sentiment.pending');
  const label = value === null ? t('sentiment.title') : t('sentiment.summary', { value, band: bandName });
  return (
    <Card onPress={onPress} accessibilityLabel={label} style={styles.card} testID="sentiment-card">
      <SentimentGauge value={value} width={60} textVariant="heading" />
      <View style={styles.reading}>
        <AppText variant="labelSmall" weight="regular" color="textSecondary">
          {t('sentiment.shortName')}
        </AppText>
        <AppText weight="semibold">{bandName}</AppText>
      </View>
      {!isNarrow && <MarketSummary market={market} />}
      <ChevronRight color={colors.textTertiary} size={sizes.iconSmall} />
    </Card>
  );
}

function MarketSummary({ market }: { market: MarketOverview }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatConvertedCompact, formatSignedPercent } = useFormatters();
  const changePct = useCurrencyConverter().convertChangePct(market.totalMarketCapChange24hPct);
  return (
    <View style={styles.summary}>
      <AppText variant="labelSmall" weight="regular" color="textSecondary">
        {t('sentiment.marketCap')}
      </AppText>
      <View style={styles.marketCap}>
        <AppText weight="semibold">{formatConvertedCompact(market.totalMarketCapUsd)}</AppText>
        <SignedText value={changePct} decimals={1} variant="labelSmall" isNumeric={false}>
          {formatSignedPercent(changePct, 1)}
        </SignedText>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  reading: { flex: 1, marginLeft: 2 },
  summary: { maxWidth: 136, paddingLeft: 10, borderLeftWidth: 1, borderLeftColor: colors.border },
  marketCap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
}));
