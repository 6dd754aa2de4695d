/** `quantities[index]` is held from the start of `dates[index]`. Dates ascend. */
export interface QuantitySteps {
  coinId: string;
  dates: string[];
  quantities: number[];
}

interface ValueSample {
  time: Date;
  /** The user's calendar date at `time`. */
  date: string;
}

function getHeldQuantities({ dates, quantities }: QuantitySteps, samples: ValueSample[]): number[] {
  let stepCount = 0;
  return samples.map(({ date }) => {
    while (stepCount < dates.length && (dates[stepCount] ?? '') <= date) stepCount++;
    return quantities[stepCount - 1] ?? 0;
  });
}

/**
 * Values the quantities held at each sample. A missing price is never taken as 0: the sample is omitted, or, when a
 * coin lacks most of its prices, the coin is excluded throughout. The series starts with the first holding.
 */
export function calculateValueSeries(
  steps: QuantitySteps[],
  samples: ValueSample[],
  pricesByCoinId: Map<string, (number | null)[]>,
) {
  const excludedCoinIds: string[] = [];
  // NaN marks a sample at which an included coin is held without a price.
  let totals = samples.map(() => 0);
  for (const coinSteps of steps) {
    const prices = pricesByCoinId.get(coinSteps.coinId) ?? [];
    const quantities = getHeldQuantities(coinSteps, samples);
    const values = quantities.map((quantity, index) =>
      quantity > 0 ? quantity * (prices[index] ?? NaN) : 0,
    );
    const heldSampleCount = quantities.filter((quantity) => quantity > 0).length;
    if (values.filter(Number.isNaN).length > heldSampleCount / 2) excludedCoinIds.push(coinSteps.coinId);
    else totals = totals.map((total, index) => total + (values[index] ?? 0));
  }

  const points = samples
    .map(({ time }, index) => ({ time: time.toISOString(), valueUsd: totals[index] ?? NaN }))
    .filter(({ valueUsd }) => !Number.isNaN(valueUsd));
  const firstHeldIndex = points.findIndex(({ valueUsd }) => valueUsd > 0);
  return { points: firstHeldIndex < 0 ? [] : points.slice(firstHeldIndex), excludedCoinIds };
}
