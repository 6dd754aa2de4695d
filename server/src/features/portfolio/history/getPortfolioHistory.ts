import type { Dependencies } from '../../../dependencies.js';
import { getLocalDate, getLocalDateTime, getStartOfDate } from '../../../localDate.js';
import { MAX_BACKFILLED_COIN_COUNT } from '../limits.js';
import { groupByAffectedCoin, replayQuantities, type QuantityFields } from '../quantities.js';
import { findQuantityRows } from '../repository.js';
import type { PortfolioRange } from '../schemas.js';
import { calculateValueSeries, type QuantitySteps } from './calculateValueSeries.js';
import { findPriceSeries } from './repository.js';
import { getSampling, listPastTimes, SAMPLINGS } from './sampling.js';

/**
 * The coins that are held at `startLocalTime` or later, from the step that holds at that time. A transaction without a
 * time counts from the start of its date.
 */
function calculateQuantitySteps(rows: QuantityFields[], startLocalTime: string): QuantitySteps[] {
  return Array.from(groupByAffectedCoin(rows), ([coinId, coinRows]) => {
    const steps = replayQuantities(coinId, coinRows).steps.map(
      ({ transaction: { date, time }, quantity }) => ({
        localTime: `${date}T${time ?? '00:00:00'}`,
        quantity: Number(quantity.toFixed()),
      }),
    );
    const laterIndex = steps.findIndex(({ localTime }) => localTime > startLocalTime);
    return { coinId, steps: steps.slice(laterIndex < 0 ? -1 : Math.max(laterIndex - 1, 0)) };
  }).filter(({ steps }) => steps.some(({ quantity }) => quantity > 0));
}

/** True when a price is missing, or when the stored ones are so far apart that most samples repeat one. */
function isSparse(prices: (number | null)[] = []): boolean {
  return prices.includes(null) || new Set(prices).size < prices.length / 2;
}

export async function getPortfolioHistory(
  { database, clock, historyBackfill }: Dependencies,
  { id: userId, timeZone }: { id: string; timeZone: string },
  range: PortfolioRange,
) {
  const now = clock.now();
  const createSample = (time: Date) => ({ time, localTime: getLocalDateTime(time, timeZone) });
  const opening =
    range === 'ALL' ? null : createSample(new Date(now.getTime() - SAMPLINGS[range].durationMs));
  const holdings = calculateQuantitySteps(await findQuantityRows(database, userId), opening?.localTime ?? '');
  const coinIds = holdings.map(({ coinId }) => coinId);

  const [firstDate = getLocalDate(now, timeZone)] = holdings
    .flatMap(({ steps }) => steps[0]?.localTime.slice(0, 'YYYY-MM-DD'.length) ?? [])
    .sort();
  const sampling = getSampling(range, now.getTime() - getStartOfDate(firstDate, timeZone).getTime());
  const pastTimes = listPastTimes(now, sampling);
  const prices = await findPriceSeries(database, coinIds, pastTimes);

  const sparseCoinIds = coinIds
    .filter((coinId) => isSparse(prices.get(coinId)))
    .slice(0, MAX_BACKFILLED_COIN_COUNT);
  await Promise.all(
    sparseCoinIds.map((coinId) => historyBackfill.ensureWindows(coinId, [sampling.resolution], userId)),
  );
  const backfilledPrices = await findPriceSeries(database, sparseCoinIds, pastTimes);
  const samples = [...pastTimes, now].map(createSample);
  const series = calculateValueSeries(holdings, samples, new Map([...prices, ...backfilledPrices]));
  if (!opening) return { ...series, opening };

  const openingPrices = [...(await findPriceSeries(database, coinIds, [opening.time]))].flatMap(
    ([coinId, [priceUsd]]) => (priceUsd ? [{ coinId, priceUsd }] : []),
  );
  return {
    ...series,
    opening: { time: opening.time.toISOString(), localTime: opening.localTime, prices: openingPrices },
  };
}
