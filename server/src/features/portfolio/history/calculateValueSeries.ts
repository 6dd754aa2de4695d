import { DAY_MS } from '../../../durations.js';

// A feed supplies a year of history, so a coin is not excluded for lacking older prices.
const EXPECTED_HISTORY_MS = 365 * DAY_MS;

/** In the order in which the transactions apply. A step waits for those before it, even if its own time is earlier. */
export interface QuantitySteps {
  coinId: string;
  steps: { localTime: string; quantity: number }[];
}

interface ValueSample {
  time: Date;
  /** The user's date and time of day at `time`, as YYYY-MM-DDTHH:mm:ss. */
  localTime: string;
}

function getHeldQuantities({ steps }: QuantitySteps, samples: ValueSample[]): number[] {
  let stepCount = 0;
  return samples.map(({ localTime }) => {
    while (stepCount < steps.length && (steps[stepCount]?.localTime ?? '') <= localTime) stepCount++;
    return steps[stepCount - 1]?.quantity ?? 0;
  });
}

/**
 * Values the quantities held at each sample. A missing price is never taken as 0: the sample is omitted, or, when a
 * coin lacks most of the last year's prices, the coin is excluded throughout. The series starts with the first holding.
 */
export function calculateValueSeries(
  holdings: QuantitySteps[],
  samples: ValueSample[],
  pricesByCoinId: Map<string, (number | null)[]>,
) {
  const endMs = samples.at(-1)?.time.getTime() ?? 0;
  const recentIndex = samples.findIndex(({ time }) => time.getTime() >= endMs - EXPECTED_HISTORY_MS);
  const excludedCoinIds: string[] = [];
  // NaN marks a sample at which an included coin is held without a price.
  let totals = samples.map(() => 0);
  for (const holding of holdings) {
    const prices = pricesByCoinId.get(holding.coinId) ?? [];
    const values = getHeldQuantities(holding, samples).map((quantity, index) =>
      quantity > 0 ? quantity * (prices[index] ?? NaN) : 0,
    );
    const recentHeldValues = values.slice(recentIndex).filter((value) => value !== 0);
    if (recentHeldValues.filter(Number.isNaN).length > recentHeldValues.length / 2)
      excludedCoinIds.push(holding.coinId);
    else totals = totals.map((total, index) => total + (values[index] ?? 0));
  }

  const points = samples
    .map(({ time }, index) => ({ time: time.toISOString(), valueUsd: totals[index] ?? NaN }))
    .filter(({ valueUsd }) => !Number.isNaN(valueUsd));
  const firstHeldIndex = points.findIndex(({ valueUsd }) => valueUsd > 0);
  return { points: firstHeldIndex < 0 ? [] : points.slice(firstHeldIndex), excludedCoinIds };
}
