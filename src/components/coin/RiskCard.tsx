import { useTranslation } from 'react-i18next';
import type { CoinStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { Card, Tag } from '../common';
import type { ExplainStatistic, StatisticName } from './statisticNames';
import { StatisticRows, type StatisticRow } from './StatisticRows';

const BITCOIN_ID = 'bitcoin';
const VOLATILITY_COLORS = { low: 'positive', medium: 'accent', high: 'negative' } as const;

type RiskCardProps = { coinId: string; statistics: CoinStatistics; onExplain: ExplainStatistic };

/** The statistics that are computed from price history. */
export function RiskCard({ coinId, statistics, onExplain }: RiskCardProps) {
  const { t } = useTranslation();
  const { formatPercent, formatNumber } = useFormatters();
  const { volatility30dPct, volatilityLevel, maxDrawdown1yPct, bitcoinCorrelation30d } = statistics;
  const createRow = (name: StatisticName, value: number | null, text: string): StatisticRow =>
    value === null
      ? { name, value: t('coin.tooLittleHistory'), color: 'textTertiary' }
      : { name, value: text };

  const rows: StatisticRow[] = [
    {
      ...createRow('volatility', volatility30dPct, formatPercent(volatility30dPct, 1)),
      accessory: volatilityLevel && (
        <Tag
          label={t(`coin.volatilityLevel.${volatilityLevel}`)}
          color={VOLATILITY_COLORS[volatilityLevel]}
        />
      ),
    },
    createRow('maxDrawdown', maxDrawdown1yPct, formatPercent(maxDrawdown1yPct, 1)),
  ];
  if (coinId !== BITCOIN_ID)
    rows.push(createRow('bitcoinCorrelation', bitcoinCorrelation30d, formatNumber(bitcoinCorrelation30d, 2)));
  return (
    <Card variant="list">
      <StatisticRows rows={rows} onExplain={onExplain} />
    </Card>
  );
}
