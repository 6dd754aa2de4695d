import type { ChartRange } from '../../../api/generated';
import type { ColorName } from '../../../theme';
import { useCoinFigures } from '../useCoinFigures';
import { useRangeHistory } from '../useRangeHistory';

/** Undefined without `coinId`. `coin` is undefined until it has loaded. */
export function useComparedCoin(coinId: string | undefined, range: ChartRange, color: ColorName) {
  const { coin, figures, query } = useCoinFigures(coinId);
  const history = useRangeHistory(coin, figures, range);
  return coinId === undefined ? undefined : { coinId, color, coin, figures, query, history };
}

export type ComparedCoin = NonNullable<ReturnType<typeof useComparedCoin>>;
