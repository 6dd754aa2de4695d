import { useMemo } from 'react';
import { valueHolding, type ValuedHolding } from '../../domain/portfolio/valuation';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';
import { useCoin, useCoins, type MarketCoin } from '../../store/market';
import { selectHolding, selectHoldings } from '../../store/portfolio/selectors';

export type HoldingWithCoin = ValuedHolding & { coin: MarketCoin | undefined };

/** A price refresh costs one valuation per coin, however many transactions there are. */
export function useValuedHoldings(): HoldingWithCoin[] {
  const holdings = useAppSelector(selectHoldings);
  const converter = useCurrencyConverter();
  const coinsById = useCoins(holdings.map(({ coinId }) => coinId));
  return useMemo(
    () =>
      holdings.map((holding) => {
        const coin = coinsById[holding.coinId];
        return { ...valueHolding(holding, coin, converter), coin };
      }),
    [holdings, coinsById, converter],
  );
}

/** Undefined when the user has no transaction of the coin. */
export function useValuedHolding(coinId: string): ValuedHolding | undefined {
  const coin = useCoin(coinId);
  const converter = useCurrencyConverter();
  const holding = useAppSelector((state) => selectHolding(state, coinId));
  return holding && valueHolding(holding, coin, converter);
}
