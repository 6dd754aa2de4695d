import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coin } from '../../api/generated';
import type { CoinFigures } from '../../domain/coin/coinFigures';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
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
  /** Supplies the figures of the coin list while `figures` is undefined. */
  coin: Coin;
  figures: CoinFigures | undefined;
  /** The failure to load `figures`. */
  error: unknown;
  onRetry: () => unknown;
  /** Shown between the price changes and the other statistics. */
  children: ReactNode;
};

/** Every statistic of a coin; pressing one explains it. */
export function CoinStatisticsSection({
  coin: quote,
  figures,
  error,
  onRetry,
  children,
}: CoinStatisticsSectionProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { currency } = useCurrencyConverter();
  const { coin = quote, statistics, isCurrent = true } = figures ?? {};
  const timeCaption = isCurrent ? undefined : t('coin.asOf', { time: formatDateTime(coin.updatedAt) });
  const usdCaption = currency === 'USD' ? undefined : t('coin.inUsd');
  // `name` is kept when `isOpen` becomes false, so that the text stays during the closing animation.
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
        <SectionHeader title={t('coin.sections.risk')} caption={usdCaption} />
        <RiskCard coinId={coin.id} {...cardProps} />
        <SectionHeader title={t('coin.sections.supply')} />
        <SupplyCard symbol={coin.symbol} {...cardProps} />
        <SectionHeader title={t('coin.sections.records')} caption={usdCaption} />
        <RecordCards {...cardProps} />
      </>
    );
  }

  return (
    <>
      {timeCaption && <SectionHeader title={t('coin.statistics.change.name')} caption={timeCaption} />}
      {cardProps && <ChangeCard change24hPct={coin.change24hPct} {...cardProps} />}
      {!cardProps && !error && <ChangeSkeleton />}
      {children}
      <SectionHeader title={t('coin.sections.statistics')} caption={timeCaption} />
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
