import { useState } from 'react';
import { millisecondsInDay } from 'date-fns/constants';
import type { ChartRange, MockTrade } from '../../api/generated';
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
  const [range, setRange] = useState(() => selectCoveringRange(getHoldMs(position, getServerTimeMs())));
  if (!coin || updatedAt === null) return null;
  return <CoinChartSection coin={{ ...coin, updatedAt }} range={range} onRangeChange={setRange} />;
}
