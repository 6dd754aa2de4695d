import type { MockOrderReceipt } from '../../api/generated';
import { getQuotedAt } from '../../domain/markets/marketData';
import type { AppThunk } from '../createStore';
import { unlistedCoinsReceived } from '../market/marketDataSlice';

/** Replaces a quote from before the fill with the fill's price, so that a new position starts at a P/L of 0. */
export function applyFillPrice({ order, trade }: MockOrderReceipt): AppThunk {
  return (dispatch, getState) => {
    const { marketData } = getState();
    const coin = marketData.coinsById[trade.coinId];
    const updatedAt = getQuotedAt(marketData, trade.coinId);
    if (!coin || !updatedAt || Date.parse(updatedAt) > Date.parse(order.filledAt)) return;
    dispatch(
      unlistedCoinsReceived([
        { ...coin, priceUsd: order.priceUsd, change24hPct: order.change24hPct, updatedAt },
      ]),
    );
  };
}
