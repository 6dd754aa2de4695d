import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { useGetCoinQuery } from '../../store/api/coinApi';
import type { ChartRange, MockTrade } from '../../api/generated';
import { updateStatistics } from '../../domain/markets/liveStatistics';
import { getHoldMs } from '../../domain/trading/valuation';
import { useServerClock } from '../../store/hooks';
import { useCoin, useQuotedAt } from '../../store/market';
import { CoinChartSection } from '../coin/CoinChartSection';

function selectCoveringRange(holdMs: number): ChartRange {
  const dayCount = holdMs / millisecondsInDay;
  if (dayCount <= 1) return '1D';
  if (dayCount <= 7) return '7D';
  return dayCount <= 30 ? '1M' : '1Y';
}

/** Opens on the shortest range that includes the entry. */
export function PositionChart({ position }: { position: MockTrade }) {
  const getServerTimeMs = useServerClock();
  const coin = useCoin(position.coinId);
  const updatedAt = useQuotedAt(position.coinId);
  const { currentData: detail } = useGetCoinQuery(position.coinId);
  const [range, setRange] = useState(() => selectCoveringRange(getHoldMs(position, getServerTimeMs())));
  if (!coin || updatedAt === null) return null;
  const quote = { ...coin, updatedAt };
  const statistics = detail && updateStatistics(detail, quote);
  return <CoinChartSection coin={quote} statistics={statistics} range={range} onRangeChange={setRange} />;
}
