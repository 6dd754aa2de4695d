import { useTranslation } from 'react-i18next';
import type { MockOrder } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { Card, getChangeColor, ValueRow } from '../common';

/** The market as it was when `order` filled. */
export function EntryContextCard({ order }: { order: MockOrder }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatSignedPercent } = useFormatters();
  return (
    <Card variant="list">
      <ValueRow
        label={t('trading.entry.share')}
        value={formatPercent((100 * Number(order.amountUsdt)) / Number(order.equityUsdt), 1)}
        hasDivider
      />
      <ValueRow
        label={t('trading.entry.change')}
        value={formatSignedPercent(order.change24hPct)}
        color={getChangeColor(order.change24hPct)}
        hasDivider
      />
      <ValueRow label={t('trading.entry.rank')} value={formatNumber(order.coinRank)} hasDivider />
      <ValueRow label={t('trading.entry.sentiment')} value={formatNumber(order.fearGreedValue)} />
    </Card>
  );
}
