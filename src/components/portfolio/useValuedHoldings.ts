import { useMemo } from 'react';
import { valueHolding, type ValuedHolding } from '../../domain/portfolio/valuation';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';
import { useCoin, useCoins, useIsCoinStale, useStaleCoinIds, type MarketCoin } from '../../store/market';
import { selectHolding, selectHoldings } from '../../store/portfolio/selectors';

export type HoldingWithCoin = ValuedHolding & { coin: MarketCoin | undefined };

/** A stale coin's 24-hour change describes an earlier day. */
const getQuote = (coin: MarketCoin | undefined, isStale: boolean) =>
  coin && (isStale ? { ...coin, change24hPct: null } : coin);

/** A price refresh costs one valuation per coin, however many transactions there are. */
export function useValuedHoldings(): HoldingWithCoin[] {
  const holdings = useAppSelector(selectHoldings);
  const converter = useCurrencyConverter();
  const coinIds = holdings.map(({ coinId }) => coinId);
  const coinsById = useCoins(coinIds);
  const staleCoinIds = useStaleCoinIds(coinIds);
  return useMemo(
    () =>
      holdings.map((holding) => {
        const coin = coinsById[holding.coinId];
        return {
          ...valueHolding(holding, getQuote(coin, staleCoinIds.includes(holding.coinId)), converter),
          coin,
        };
      }),
    [holdings, coinsById, staleCoinIds, converter],
  );
}

/** Undefined when the user has no transaction of the coin. */
export function useValuedHolding(coinId: string): ValuedHolding | undefined {
  const coin = useCoin(coinId);
  const converter = useCurrencyConverter();
  const holding = useAppSelector((state) => selectHolding(state, coinId));
  const isStale = useIsCoinStale(coinId);
  return holding && valueHolding(holding, getQuote(coin, isStale), converter);
}
