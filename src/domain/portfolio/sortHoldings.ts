import type { Coin } from '../../api/generated';
import { ZERO } from './holdings';
import type { ValuedHolding } from './valuation';

export const HOLDING_SORT_KEYS = ['value', 'pnl', 'pnlPct', 'change24h', 'name'] as const;

export type HoldingSortKey = (typeof HOLDING_SORT_KEYS)[number];

type SortableHolding = ValuedHolding & { coin: Pick<Coin, 'symbol'> | undefined };

function getSortValue(holding: SortableHolding, sortKey: HoldingSortKey): number {
  const values = {
    value: holding.value?.toFixed(),
    pnl: holding.pnl?.toFixed(),
    pnlPct: holding.pnlPct,
    change24h: holding.change24hPct,
    name: 0,
  };
  return Number(values[sortKey] ?? -Number.MAX_VALUE);
}

/** Highest first, or A to Z by symbol. Missing values sort last, and sold-out holdings after them. */
export function sortHoldings<Item extends SortableHolding>(
  holdings: Item[],
  sortKey: HoldingSortKey,
): Item[] {
  return holdings
    .map((holding) => ({
      holding,
      sortValue: holding.quantity.gt(ZERO) ? getSortValue(holding, sortKey) : -Infinity,
      symbol: holding.coin?.symbol ?? holding.coinId,
    }))
    .sort((first, second) => second.sortValue - first.sortValue || (first.symbol < second.symbol ? -1 : 1))
    .map(({ holding }) => holding);
}
