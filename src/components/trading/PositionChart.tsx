import { useTranslation } from 'react-i18next';
import type { MockTrade } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin, useQuotedAt } from '../../store/market';
import { CoinChartSection } from '../coin/CoinChartSection';

export function PositionChart({ position }: { position: MockTrade }) {
  const { t } = useTranslation();
  const { formatUsdPrice } = useFormatters();
  const coin = useCoin(position.coinId);
  const updatedAt = useQuotedAt(position.coinId);
  if (!coin || updatedAt === null) return null;

  const label = t('trading.position.entryLine', { price: formatUsdPrice(position.entryPrice) });
  return (
    <CoinChartSection
      coin={{ ...coin, updatedAt }}
      referenceLines={[{ value: Number(position.entryPrice), label, color: 'blue' }]}
    />
  );
}
