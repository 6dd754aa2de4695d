import { toDecimal } from '../../../decimal.js';
import type { Dependencies } from '../../../dependencies.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../durations.js';
import type { PriceSample } from '../../../gateways/priceSource.js';
import { addCalendarDays, getUtcDate } from '../../../localDate.js';
import { FOREIGN_CURRENCIES, type ForeignCurrency } from './currencies.js';
import { deriveDailyRates } from './deriveDailyRates.js';
import { getReferenceEndDate } from './referenceRates.js';
import {
  findNewestRates,
  findPostponedRequestNames,
  findRatesAfter,
  postponeRequest,
  upsertRates,
} from './repository.js';
import type { RateRequestName } from './tables.js';

const FEED_CLIENT = 'refresh_exchange_rates';
const HISTORY_DAY_COUNT = 364;
const RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Runs `fetchAndStore`, then postpones the request `name` by `intervalMs`, or by RETRY_DELAY_MS after a failure. */
async function runRequest(
  { database, clock, logger }: Dependencies,
  name: RateRequestName,
  intervalMs: number,
  fetchAndStore: () => Promise<void>,
): Promise<void> {
  const delayMs = await fetchAndStore().then(
    () => intervalMs,
    (error: unknown) => {
      logger.warn({ error, name }, 'Exchange rate request failed');
      return RETRY_DELAY_MS;
    },
  );
  await postponeRequest(database, name, new Date(clock.now().getTime() + delayMs));
}

async function storeCurrentRates({ database, clock, priceSource }: Dependencies): Promise<void> {
  const rates = await priceSource.fetchExchangeRates();
  const date = getUtcDate(clock.now());
  const rows = FOREIGN_CURRENCIES.flatMap((currency) => {
    const rate = rates.get(currency);
    return rate ? [{ currency, date, unitsPerUsd: toDecimal(rate) }] : [];
  });
  await upsertRates(database, rows);
}

/** For each currency with a current rate, the past dates without one that the feed's history can still supply. */
async function findRateGaps({ database, clock }: Dependencies) {
  const today = getUtcDate(clock.now());
  const referenceEndDate = getReferenceEndDate();
  const pastDates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, -1 - index),
  ).filter((date) => date > referenceEndDate);
  const storedRows = await findRatesAfter(database, addCalendarDays(today, -1 - HISTORY_DAY_COUNT));
  const storedKeys = new Set(storedRows.map(({ currency, date }) => `${currency} ${date}`));
  return (await findNewestRates(database))
    .map(({ currency, unitsPerUsd }) => ({
      currency,
      currentRate: Number(unitsPerUsd),
      dates: pastDates.filter((date) => !storedKeys.has(`${currency} ${date}`)),
    }))
    .filter(({ dates }) => dates.length > 0)
    .sort((first, second) => getPriority(first.currency) - getPriority(second.currency));
}

const getPriority = (currency: ForeignCurrency) => FOREIGN_CURRENCIES.indexOf(currency);

/** Fetches the current rates hourly, and fills missing days from the feed's history, as far as the budget allows. */
export async function refreshExchangeRates(dependencies: Dependencies): Promise<void> {
  const { database, clock, priceSource, feedBudget } = dependencies;
  const reserveRequest = () => feedBudget.reserveOptionalRequest(FEED_CLIENT);
  const postponedNames = await findPostponedRequestNames(database, clock.now());
  if (!postponedNames.includes('current') && (await reserveRequest()))
    await runRequest(dependencies, 'current', HOUR_MS, () => storeCurrentRates(dependencies));

  const gaps = (await findRateGaps(dependencies)).filter(
    ({ currency }) => !postponedNames.includes(currency),
  );
  if (gaps.length === 0 || !(await reserveRequest())) return;
  let usdSamples: Promise<PriceSample[]> | undefined;
  for (const { currency, currentRate, dates } of gaps) {
    if (!(await reserveRequest())) return;
    await runRequest(dependencies, currency, DAY_MS, async () => {
      const samples = await (usdSamples ??= priceSource.fetchBitcoinYear('USD'));
      const rates = deriveDailyRates(await priceSource.fetchBitcoinYear(currency), samples, currentRate);
      const rows = dates.flatMap((date) => {
        const rate = rates.get(date);
        return rate ? [{ currency, date, unitsPerUsd: toDecimal(rate) }] : [];
      });
      await upsertRates(database, rows);
    });
  }
}
