import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coin, CoinStatistics } from '../../api/generated';
import { AppText, SectionHeader, Sheet } from '../common';
import { ChangeCard } from './ChangeCard';
import { ChangeSkeleton, StatisticsSkeleton } from './CoinSkeleton';
import { DayRangeBar } from './DayRangeBar';
import { MarketCard } from './MarketCard';
import { RecordCards } from './RecordCards';
import { RiskCard } from './RiskCard';
import { SectionError } from './SectionError';
import type { StatisticName } from './statisticNames';
import { SupplyCard } from './SupplyCard';

type CoinStatisticsSectionProps = {
  coin: Coin;
  statistics: CoinStatistics | undefined;
  /** The failure to load `statistics`. */
  error: unknown;
  onRetry: () => unknown;
  /** Shown between the price changes and the other statistics. */
  children: ReactNode;
};

/** Every statistic of a coin; pressing one explains it. */
export function CoinStatisticsSection({
  coin,
  statistics,
  error,
  onRetry,
  children,
}: CoinStatisticsSectionProps) {
  const { t } = useTranslation();
  // The name outlives `isOpen`, so that the text stays during the closing animation.
  const [explanation, setExplanation] = useState<{ name: StatisticName; isOpen: boolean }>({
    name: 'change',
    isOpen: false,
  });
  const explainStatistic = (name: StatisticName) => setExplanation({ name, isOpen: true });
  const cardProps = statistics && { statistics, onExplain: explainStatistic };

  function renderStatistics() {
    if (!cardProps && !error) return <StatisticsSkeleton />;
    if (!cardProps) {
      return (
        <>
          <MarketCard coin={coin} onExplain={explainStatistic} />
          <SectionError section="statistics" error={error} onRetry={onRetry} />
        </>
      );
    }
    return (
      <>
        <DayRangeBar priceUsd={coin.priceUsd} {...cardProps} />
        <MarketCard coin={coin} {...cardProps} />
        <SectionHeader title={t('coin.sections.risk')} />
        <RiskCard coinId={coin.id} {...cardProps} />
        <SectionHeader title={t('coin.sections.supply')} />
        <SupplyCard symbol={coin.symbol} {...cardProps} />
        <SectionHeader title={t('coin.sections.records')} />
        <RecordCards {...cardProps} />
      </>
    );
  }

  return (
    <>
      {cardProps && <ChangeCard change24hPct={coin.change24hPct} {...cardProps} />}
      {!cardProps && !error && <ChangeSkeleton />}
      {children}
      <SectionHeader title={t('coin.sections.statistics')} />
      {renderStatistics()}
      <Sheet
        isOpen={explanation.isOpen}
        onClose={() => setExplanation({ ...explanation, isOpen: false })}
        title={t(`coin.statistics.${explanation.name}.name`)}
      >
        <AppText color="textSecondary">{t(`coin.statistics.${explanation.name}.explanation`)}</AppText>
      </Sheet>
    </>
  );
}
