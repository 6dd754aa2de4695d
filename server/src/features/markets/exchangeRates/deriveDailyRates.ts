import { divideRates } from '../../../gateways/exchangeRateParser.js';
import type { PriceSample } from '../../../gateways/priceSource.js';
import { getUtcDate } from '../../../localDate.js';

const MAX_CURRENT_RATE_DEVIATION = 0.03;

/** The last price of each UTC date. A sample at midnight closes the day before it. */
const getClosingPrices = (samples: PriceSample[]) =>
  new Map(samples.map(({ timeMs, priceUsd }) => [getUtcDate(new Date(timeMs - 1)), priceUsd]));

/**
 * Units per USD by date, from one coin's ascending prices in both currencies. Empty when the newest result is far from
 * `currentRate`, as with a feed that ignores the requested currency.
 */
export function deriveDailyRates(
  currencySamples: PriceSample[],
  usdSamples: PriceSample[],
  currentRate: number,
): Map<string, number> {
  const usdPrices = getClosingPrices(usdSamples);
  const rates = [...getClosingPrices(currencySamples)].flatMap(([date, price]) => {
    const usdPrice = usdPrices.get(date);
    return usdPrice ? [[date, divideRates(price, usdPrice)] as const] : [];
  });
  const newestRate = rates.at(-1)?.[1] ?? 0;
  return new Map(Math.abs(newestRate / currentRate - 1) <= MAX_CURRENT_RATE_DEVIATION ? rates : []);
}
