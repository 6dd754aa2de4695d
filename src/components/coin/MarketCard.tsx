import type { Coin, CoinStatistics } from '../../api/generated';
import { MISSING_VALUE } from '../../i18n/numberFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { Card } from '../common';
import type { ExplainStatistic } from './statisticNames';
import { StatisticRows, type StatisticRow } from './StatisticRows';

const MIN_DISPLAYED_PCT = 0.01;

type MarketCardProps = {
  coin: Pick<Coin, 'rank' | 'marketCapUsd' | 'volume24hUsd'>;
  /** Without them, the card has only the figures of the coin list. */
  statistics?: CoinStatistics;
  onExplain: ExplainStatistic;
};

export function MarketCard({ coin, statistics, onExplain }: MarketCardProps) {
  const { formatConvertedCompact, formatPercent, formatNumber } = useFormatters();
  const formatShare = (sharePct: number | null) =>
    sharePct && sharePct < MIN_DISPLAYED_PCT
      ? `<\u00a0${formatPercent(MIN_DISPLAYED_PCT)}`
      : formatPercent(sharePct);
  const statisticRows: StatisticRow[] = statistics
    ? [
        { name: 'volumeToMarketCap', value: formatShare(statistics.volumeToMarketCapPct) },
        { name: 'fullyDilutedValue', value: formatConvertedCompact(statistics.fullyDilutedValueUsd) },
        { name: 'dominance', value: formatShare(statistics.dominancePct) },
      ]
    : [];
  const rows: StatisticRow[] = [
    { name: 'marketCap', value: formatConvertedCompact(coin.marketCapUsd) },
    { name: 'volume', value: formatConvertedCompact(coin.volume24hUsd) },
    ...statisticRows,
    { name: 'rank', value: coin.rank === null ? MISSING_VALUE : `#${formatNumber(coin.rank)}` },
  ];
  return (
    <Card variant="list">
      <StatisticRows rows={rows} onExplain={onExplain} />
    </Card>
  );
}
