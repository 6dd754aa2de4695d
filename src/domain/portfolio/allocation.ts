import { sum } from 'd3-array';
import type { ValuedHolding } from './valuation';

const MAX_SLICE_COUNT = 6;
const MIN_SLICE_SHARE_PCT = 2;

interface AllocationSlice {
  /** Null for the slice that joins the small holdings. */
  coinId: string | null;
  valueUsd: number;
  sharePct: number;
}

/** Largest first. Two or more small holdings join as one last slice. */
export function calculateAllocation(
  holdings: Pick<ValuedHolding, 'coinId' | 'valueUsd'>[],
): AllocationSlice[] {
  const values = holdings
    .map(({ coinId, valueUsd }) => ({ coinId, valueUsd: Number(valueUsd?.toFixed() ?? 0) }))
    .filter(({ valueUsd }) => valueUsd > 0)
    .sort((first, second) => second.valueUsd - first.valueUsd);
  const totalUsd = sum(values, ({ valueUsd }) => valueUsd);
  const createSlice = (coinId: string | null, valueUsd: number) => ({
    coinId,
    valueUsd,
    sharePct: (100 * valueUsd) / totalUsd,
  });

  const slices = values.map(({ coinId, valueUsd }) => createSlice(coinId, valueUsd));
  const largeSlices = slices.filter(
    ({ sharePct }, index) => index === 0 || (index < MAX_SLICE_COUNT - 1 && sharePct >= MIN_SLICE_SHARE_PCT),
  );
  const smallSlices = slices.slice(largeSlices.length);
  if (smallSlices.length < 2) return slices;
  return [
    ...largeSlices,
    createSlice(
      null,
      sum(smallSlices, ({ valueUsd }) => valueUsd),
    ),
  ];
}
