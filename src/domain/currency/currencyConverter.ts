import Big from 'big.js';
import { bisectRight } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import type { Currency } from '../../api/generated';
import type { DisplayCurrency } from '../../i18n/currencies';
import type { Numeric } from '../../i18n/digits';
import { toUtcDate } from '../utcDate';

/** One currency's units per USD on ascending dates. The last one is the current rate. */
interface RateSeries {
  dates: readonly string[];
  rates: readonly number[];
}

/** Epoch milliseconds, which fall on their UTC date, or a calendar date. */
type RateTime = number | string;

export interface CurrencyConverter extends DisplayCurrency {
  /** The date of `currentRate`; null for USD. */
  rateDate: string | null;
  /** Units per USD on that day, or on the last earlier day that has a rate. */
  getRate: (time: RateTime) => number;
  /** At the rate of `time`, or at the current rate without it. */
  convertUsd: (valueUsd: Numeric, time?: RateTime) => Big;
  /** Converts `value`, or the fields `keys`, of each item at the rate of the item's own day. */
  convertSeries: <Item extends { timeMs: number }>(items: Item[], keys?: readonly (keyof Item)[]) => Item[];
  /** A USD change over the last `dayCount` days, with the currency's own move over those days. */
  convertChangePct: <Change extends number | null | undefined>(
    changePct: Change,
    dayCount?: number,
  ) => Change | number;
}

const toDate = (time: RateTime) => (typeof time === 'string' ? time : toUtcDate(time));

/** `quoteDate` is the UTC date of the prices whose changes are converted. */
export function createCurrencyConverter(
  currency: Currency,
  { dates, rates }: RateSeries,
  quoteDate: string,
): CurrencyConverter {
  const currentRate = rates[rates.length - 1] ?? 1;
  const getRate = (time: RateTime) =>
    rates.length === 0 ? 1 : (rates[Math.max(0, bisectRight(dates, toDate(time)) - 1)] ?? currentRate);

  function convertItem<Item extends { timeMs: number }>(item: Item, keys: readonly PropertyKey[]): Item {
    const rate = getRate(item.timeMs);
    const entries = Object.entries(item).flatMap(([key, value]) =>
      keys.includes(key) && typeof value === 'number' ? [[key, value * rate] as const] : [],
    );
    return { ...item, ...Object.fromEntries(entries) };
  }

  return {
    currency,
    currentRate,
    rateDate: dates[dates.length - 1] ?? null,
    getRate,
    convertUsd: (valueUsd, time) =>
      new Big(String(valueUsd)).times(String(time === undefined ? currentRate : getRate(time))),
    convertSeries: (items, keys) =>
      currency === 'USD' ? items : items.map((item) => convertItem(item, keys ?? ['value'])),
    convertChangePct(changePct, dayCount = 1) {
      if (currency === 'USD' || typeof changePct !== 'number' || dayCount === 0) return changePct;
      const earlierRate = getRate(Date.parse(quoteDate) - dayCount * millisecondsInDay);
      return ((100 + changePct) * currentRate) / earlierRate - 100;
    },
  };
}

export const USD_CONVERTER = createCurrencyConverter('USD', { dates: [], rates: [] }, '');
