import type { MockTrade } from '../../api/generated';
import { useCoin, useQuotedAt } from '../../store/market';
import { CoinChartSection } from '../coin/CoinChartSection';

export function PositionChart({ position }: { position: MockTrade }) {
  const coin = useCoin(position.coinId);
  const updatedAt = useQuotedAt(position.coinId);
  if (!coin || updatedAt === null) return null;
  return <CoinChartSection coin={{ ...coin, updatedAt }} />;
}
