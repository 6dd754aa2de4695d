import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MarketOverview } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { AppText, Card, Divider, getChangeColor, ProgressBar, SectionHeader, ValueRow } from '../common';
import { BreadthBar } from './BreadthBar';
import { IndicatorBlock } from './IndicatorBlock';

type MarketIndicatorsProps = {
  market: MarketOverview;
  /** The rising share at the last hourly reading, if there is one. */
  breadthScore?: number;
};

export function MarketIndicators({ market, breadthScore }: MarketIndicatorsProps) {
  const { t } = useTranslation();
  const { formatConvertedCompact, formatNumber, formatPercent, formatSignedPercent } = useFormatters();
  const { bitcoinComparison30d: comparison, bitcoinDominancePct, risingCount, fallingCount } = market;
  const marketCapChangePct = useCurrencyConverter().convertChangePct(market.totalMarketCapChange24hPct);
  const risingSharePct = Math.round(
    (100 * risingCount) / (risingCount + fallingCount + market.unchangedCount),
  );
  const breadthNote =
    breadthScore === undefined || breadthScore === risingSharePct
      ? undefined
      : t('sentiment.indicators.breadthDifference', {
          current: formatPercent(risingSharePct, 0),
          hourly: formatPercent(breadthScore, 0),
        });
  const dominanceName = t('sentiment.indicators.dominance');
  const outperformersName = t('sentiment.indicators.outperformers');

  return (
    <>
      <SectionHeader title={t('sentiment.indicators.title')} />
      <Card variant="list">
        <ValueRow
          label={t('sentiment.indicators.totalMarketCap')}
          value={formatConvertedCompact(market.totalMarketCapUsd)}
          hasDivider
        />
        <ValueRow
          label={t('sentiment.indicators.marketCapChange')}
          value={formatSignedPercent(marketCapChangePct)}
          color={getChangeColor(marketCapChangePct)}
          hasDivider
        />
        <ValueRow
          label={t('sentiment.indicators.totalVolume')}
          value={formatConvertedCompact(market.totalVolume24hUsd)}
        />
      </Card>
      <Card>
        <IndicatorBlock
          name={t('sentiment.indicators.risingAgainstFalling')}
          value={formatPercent(risingSharePct, 0)}
          explanation={breadthNote}
        >
          <BreadthBar risingCount={risingCount} fallingCount={fallingCount} />
          <View style={styles.counts}>
            <AppText variant="bodySmall" color="positive">
              {t('sentiment.indicators.rising', { total: formatNumber(risingCount) })}
            </AppText>
            <AppText variant="bodySmall" color="negative">
              {t('sentiment.indicators.falling', { total: formatNumber(fallingCount) })}
            </AppText>
          </View>
        </IndicatorBlock>
        <Divider />
        <IndicatorBlock
          name={dominanceName}
          value={formatPercent(bitcoinDominancePct, 1)}
          explanation={t('sentiment.indicators.dominanceExplanation')}
        >
          <ProgressBar
            fraction={(bitcoinDominancePct ?? 0) / 100}
            color="orange"
            accessibilityLabel={dominanceName}
          />
        </IndicatorBlock>
        <Divider />
        <IndicatorBlock
          name={outperformersName}
          value={
            comparison
              ? t('sentiment.indicators.outperformerShare', {
                  part: comparison.outperformerCount,
                  total: comparison.comparedCount,
                })
              : formatNumber(null)
          }
          explanation={t('sentiment.indicators.outperformersExplanation')}
        >
          <ProgressBar
            fraction={comparison ? comparison.outperformerCount / comparison.comparedCount : 0}
            color="blue"
            accessibilityLabel={outperformersName}
          />
        </IndicatorBlock>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', justifyContent: 'space-between' },
});
