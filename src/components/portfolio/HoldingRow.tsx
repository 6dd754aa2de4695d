import { useNavigation } from '@react-navigation/native';
import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { isCoinStale } from '../../domain/markets/marketData';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectHasWaitingTransaction } from '../../store/portfolio/selectors';
import { CoinLogo, getChangeColor, useIsNarrowLayout } from '../common';
import { getWaitingTag } from '../writeQueue/getWaitingTag';
import { PortfolioRow } from './PortfolioRow';
import { usePrivateFormatters } from './usePrivateFormatters';
import type { HoldingWithCoin } from './useValuedHoldings';

const SIGNIFICANT_DIGIT_COUNT = 8;
const MIN_COMPACT_VALUE_USD = '10000000';

/** Drops only decimals. The holding screen shows the exact quantity. */
const shortenQuantity = (quantity: Big) =>
  quantity.round(Math.max(0, SIGNIFICANT_DIGIT_COUNT - 1 - quantity.e));

/** A narrow row omits the average cost, shows one form of the P/L, and abbreviates a large value. */
function useHoldingFigures(holding: HoldingWithCoin) {
  const { t } = useTranslation();
  const { formatSignedPercent, formatUsdPrice } = useFormatters();
  const { formatCompactUsd, formatPnl, formatQuantity, formatSignedUsdAmount, formatUsdAmount } =
    usePrivateFormatters();
  const isNarrow = useIsNarrowLayout();
  const sortKey = useAppSelector((state) => state.portfolioDisplay.sortKey);
  const { coin, averageCostUsd, valueUsd, pnlUsd, pnlPct, realizedPnlUsd } = holding;

  // The figure that the list is sorted by has to be visible.
  function formatChange() {
    if (sortKey === 'change24h')
      return t('portfolio.row.dayChange', { change: formatSignedPercent(coin?.change24hPct) });
    if (!isNarrow) return formatPnl(holding);
    return sortKey === 'pnl' || pnlPct === null ? formatSignedUsdAmount(pnlUsd) : formatSignedPercent(pnlPct);
  }

  if (!averageCostUsd) {
    return {
      subtitle: t('portfolio.row.sold'),
      value: formatSignedUsdAmount(realizedPnlUsd),
      valueColor: getChangeColor(realizedPnlUsd),
      detail: t('portfolio.realized'),
    };
  }
  const quantity = formatQuantity(shortenQuantity(holding.quantity));
  return {
    subtitle: isNarrow
      ? `${quantity} ${coin?.symbol ?? ''}`
      : t('portfolio.row.quantityAndAverage', {
          quantity,
          average: formatUsdPrice(averageCostUsd),
        }),
    value:
      isNarrow && valueUsd?.gte(MIN_COMPACT_VALUE_USD)
        ? formatCompactUsd(valueUsd)
        : formatUsdAmount(valueUsd),
    detail: formatChange(),
    detailColor: getChangeColor(sortKey === 'change24h' ? coin?.change24hPct : pnlUsd),
  };
}

export function HoldingRow({ holding }: { holding: HoldingWithCoin }) {
  const { t } = useTranslation();
  const { formatUsdPrice } = useFormatters();
  const navigation = useNavigation();
  const figures = useHoldingFigures(holding);
  const { coinId, coin, averageCostUsd } = holding;
  const isWaiting = useAppSelector((state) => selectHasWaitingTransaction(state, 'coinId', coinId));
  const isStale = useAppSelector((state) => isCoinStale(state.marketData, coinId));
  const symbol = coin?.symbol ?? coinId;

  return (
    <PortfolioRow
      {...figures}
      leading={<CoinLogo symbol={symbol} imageUrl={coin?.logoUrl} />}
      title={symbol}
      tags={[
        isWaiting && getWaitingTag(t),
        isStale &&
          averageCostUsd !== null && {
            label: t('portfolio.row.stalePrice', { price: formatUsdPrice(coin?.priceUsd) }),
            color: 'accent',
          },
      ]}
      onPress={() => navigation.navigate('Holding', { coinId })}
      testID={`holding-row-${coinId}`}
    />
  );
}
