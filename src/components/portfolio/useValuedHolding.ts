import { valueHolding, type ValuedHolding } from '../../domain/portfolio/valuation';
import { useAppSelector } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { selectHolding } from '../../store/portfolio/selectors';

/** Undefined when the user has no transaction of the coin. */
export function useValuedHolding(coinId: string): ValuedHolding | undefined {
  const coin = useCoin(coinId);
  const holding = useAppSelector((state) => selectHolding(state, coinId));
  return holding && valueHolding(holding, coin);
}
