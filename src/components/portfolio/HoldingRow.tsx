import { useNavigation } from '@react-navigation/native';
import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { isStaleInSnapshot } from '../../domain/markets/marketTabs';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectHasWaitingTransaction } from '../../store/portfolio/selectors';
import { CoinLogo, getChangeColor } from '../common';
import { getWaitingTag } from '../writeQueue/getWaitingTag';
import { PortfolioRow } from './PortfolioRow';
import { usePrivateFormatters } from './usePrivateFormatters';
import type { HoldingWithCoin } from './useValuedHoldings';

const SIGNIFICANT_DIGIT_COUNT = 8;

/** Drops only decimals. The holding screen shows the exact quantity. */
const shortenQuantity = (quantity: Big) =>
  quantity.round(Math.max(0, SIGNIFICANT_DIGIT_COUNT - 1 - quantity.e));

export function HoldingRow({ holding }: { holding: HoldingWithCoin }) {
  const { t } = useTranslation();
  const { formatSignedPercent, formatUsdPrice } = useFormatters();
  const { formatPnl, formatQuantity, formatSignedUsdAmount, formatUsdAmount } = usePrivateFormatters();
  const navigation = useNavigation();
  const { coinId, coin, averageCostUsd, realizedPnlUsd } = holding;
  const isWaiting = useAppSelector((state) => selectHasWaitingTransaction(state, 'coinId', coinId));
  const isStale = useAppSelector((state) => isStaleInSnapshot(state.marketData, coinId));
  // The figure that the list is sorted by has to be visible.
  const showsDayChange = useAppSelector((state) => state.portfolioDisplay.sortKey === 'change24h');
  const symbol = coin?.symbol ?? coinId;

  const figures = averageCostUsd
    ? {
        subtitle: t('portfolio.row.quantityAndAverage', {
          quantity: formatQuantity(shortenQuantity(holding.quantity)),
          average: formatUsdPrice(averageCostUsd),
        }),
        value: formatUsdAmount(holding.valueUsd),
        detail: showsDayChange
          ? t('portfolio.row.dayChange', { change: formatSignedPercent(coin?.change24hPct) })
          : formatPnl(holding),
        detailColor: getChangeColor(showsDayChange ? coin?.change24hPct : holding.pnlUsd),
      }
    : {
        subtitle: t('portfolio.row.sold'),
        value: formatSignedUsdAmount(realizedPnlUsd),
        valueColor: getChangeColor(realizedPnlUsd),
        detail: t('portfolio.realized'),
      };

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
