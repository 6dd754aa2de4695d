import { sum } from 'd3-array';
import type { ValuedHolding } from './valuation';

const MAX_SLICE_COUNT = 6;
const MIN_SLICE_SHARE_PCT = 2;

interface AllocationSlice {
  /** Null for the slice that joins the small holdings. */
  coinId: string | null;
  value: number;
  sharePct: number;
}

/** Largest first. Two or more small holdings join as one last slice. */
export function calculateAllocation(holdings: Pick<ValuedHolding, 'coinId' | 'value'>[]): AllocationSlice[] {
  const values = holdings
    .map(({ coinId, value }) => ({ coinId, value: Number(value?.toFixed() ?? 0) }))
    .filter(({ value }) => value > 0)
    .sort((first, second) => second.value - first.value);
  const total = sum(values, ({ value }) => value);
  const createSlice = (coinId: string | null, value: number) => ({
    coinId,
    value,
    sharePct: (100 * value) / total,
  });

  const slices = values.map(({ coinId, value }) => createSlice(coinId, value));
  const largeSlices = slices.filter(
    ({ sharePct }, index) => index === 0 || (index < MAX_SLICE_COUNT - 1 && sharePct >= MIN_SLICE_SHARE_PCT),
  );
  const smallSlices = slices.slice(largeSlices.length);
  if (smallSlices.length < 2) return slices;
  return [
    ...largeSlices,
    createSlice(
      null,
      sum(smallSlices, ({ value }) => value),
    ),
  ];
}
