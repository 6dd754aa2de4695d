import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MockTrade } from '../../api/generated';
import { FORM_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { getHoldMs } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { ValueRow } from '../common';

export function ClosedTradeFacts({ trade }: { trade: MockTrade }) {
  const { t } = useTranslation();
  const { formatDuration, formatQuantity, formatUsdtAmount, formatUsdtPrice } = useFormatters();
  const symbol = useCoin(trade.coinId)?.symbol;
  const rows = [
    { label: t('trading.trade.entryPrice'), value: formatUsdtPrice(trade.entryPrice) },
    { label: t('trading.trade.exitPrice'), value: formatUsdtPrice(trade.exitPrice) },
    {
      label: t('trading.trade.quantity'),
      value: formatQuantity(shortenQuantity(trade.quantity, FORM_DIGIT_COUNT), symbol),
    },
    { label: t('trading.trade.cost'), value: formatUsdtAmount(trade.costUsdt) },
    // Without a planned risk, `ClosedTradeFigures` shows the holding time.
    ...(trade.rMultiple === null
      ? []
      : [{ label: t('trading.trade.holdingTime'), value: formatDuration(getHoldMs(trade, 0)) }]),
  ];
  return (
    <View>
      {rows.map((row, index) => (
        <ValueRow key={row.label} {...row} hasDivider={index < rows.length - 1} />
      ))}
    </View>
  );
}
