import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coin, CoinStatistics } from '../../api/generated';
import { AppText, SectionHeader, Sheet } from '../common';
import { ChangeCard } from './ChangeCard';
import { DayRangeBar } from './DayRangeBar';
import { MarketCard } from './MarketCard';
import { RecordCards } from './RecordCards';
import { RiskCard } from './RiskCard';
import type { StatisticName } from './statisticNames';
import { SupplyCard } from './SupplyCard';

type CoinStatisticsSectionProps = {
  coin: Coin;
  statistics: CoinStatistics;
  /** Shown between the price changes and the other statistics. */
  children: ReactNode;
};

/** Every statistic of a coin; pressing one explains it. */
export function CoinStatisticsSection({ coin, statistics, children }: CoinStatisticsSectionProps) {
  const { t } = useTranslation();
  // The name outlives `isOpen`, so that the text stays during the closing animation.
  const [explanation, setExplanation] = useState<{ name: StatisticName; isOpen: boolean }>({
    name: 'change',
    isOpen: false,
  });
  const cardProps = {
    statistics,
    onExplain: (name: StatisticName) => setExplanation({ name, isOpen: true }),
  };

  return (
    <>
      <ChangeCard change24hPct={coin.change24hPct} {...cardProps} />
      {children}
      <SectionHeader title={t('coin.sections.statistics')} />
      <DayRangeBar priceUsd={coin.priceUsd} {...cardProps} />
      <MarketCard coin={coin} {...cardProps} />
      <SectionHeader title={t('coin.sections.risk')} />
      <RiskCard {...cardProps} />
      <SectionHeader title={t('coin.sections.supply')} />
      <SupplyCard symbol={coin.symbol} {...cardProps} />
      <SectionHeader title={t('coin.sections.records')} />
      <RecordCards {...cardProps} />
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
