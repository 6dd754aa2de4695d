import { z } from 'zod';
import { toDecimal } from '../decimal.js';
import type { FeedCoin, PriceSample } from './priceSource.js';

const MAX_LABEL_LENGTH = 100;
const MAX_MAGNITUDE = 1e30;
// A feed's full precision has up to 17 digits, whose last ones are floating-point noise and lengthen every refresh.
const PRICE_DIGIT_COUNT = 10;
// Control, zero-width and direction characters, and unpaired surrogates. U+200D stays, since it joins emoji.
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200d)[\p{Cc}\p{Cf}\p{Cs}]/gu;

const priceSchema = z
  .number()
  .min(1 / MAX_MAGNITUDE)
  .max(MAX_MAGNITUDE);
const optionalPositiveSchema = priceSchema.nullable().catch(null);
const optionalVolumeSchema = z.number().min(0).max(MAX_MAGNITUDE).nullable().catch(null);
const optionalPercentSchema = z.number().min(-100).max(MAX_MAGNITUDE).nullish().catch(null);
const optionalTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine((time) => time.getTime() > 0 && time.getUTCFullYear() <= 9999)
  .nullable()
  .catch(null);
const labelSchema = z
  .string()
  .transform((text) =>
    [...text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim()].slice(0, MAX_LABEL_LENGTH).join(''),
  )
  .catch('');

/** Only `id` and `current_price` can invalidate a row; any other invalid field becomes a missing value. */
const marketRowSchema = z.object({
  id: z.string().regex(/^[^\s,\p{C}]{1,200}$/u),
  current_price: priceSchema,
  symbol: labelSchema,
  name: labelSchema,
  image: z
    .string()
    .regex(/^https?:\/\/[\x21-\x7e]{1,500}$/)
    .nullable()
    .catch(null),
  market_cap: optionalPositiveSchema,
  total_volume: optionalVolumeSchema,
  fully_diluted_valuation: optionalPositiveSchema,
  high_24h: optionalPositiveSchema,
  low_24h: optionalPositiveSchema,
  circulating_supply: optionalPositiveSchema,
  total_supply: optionalPositiveSchema,
  max_supply: optionalPositiveSchema,
  ath: optionalPositiveSchema,
  ath_date: optionalTimeSchema,
  atl: optionalPositiveSchema,
  atl_date: optionalTimeSchema,
  last_updated: optionalTimeSchema,
  price_change_percentage_24h: optionalPercentSchema,
  price_change_percentage_1h_in_currency: optionalPercentSchema,
  price_change_percentage_24h_in_currency: optionalPercentSchema,
  price_change_percentage_7d_in_currency: optionalPercentSchema,
  price_change_percentage_30d_in_currency: optionalPercentSchema,
  price_change_percentage_1y_in_currency: optionalPercentSchema,
});

// The compiled form allocates far less for the 1,000 rows of each poll.
const compiledMarketRowSchema = z.compile(marketRowSchema);

export const marketPageSchema = z.array(z.unknown());
const marketChartSchema = z.object({
  prices: z.array(z.unknown()),
  total_volumes: z.array(z.tuple([z.number(), optionalVolumeSchema]).catch([0, null])).catch([]),
});
const categoryListSchema = z.array(z.object({ category_id: z.string() }).nullable().catch(null));
const sampleSchema = z.tuple([z.number().positive(), priceSchema]);

function toFeedCoin(row: z.output<typeof marketRowSchema>): FeedCoin {
  return {
    id: row.id,
    symbol: (row.symbol || row.id).toUpperCase(),
    name: row.name || row.id,
    logoUrl: row.image,
    priceUsd: toDecimal(Number(row.current_price.toPrecision(PRICE_DIGIT_COUNT))),
    marketCapUsd: row.market_cap,
    volume24hUsd: row.total_volume,
    change24hPct: row.price_change_percentage_24h ?? row.price_change_percentage_24h_in_currency ?? null,
    feedUpdatedAt: row.last_updated,
    statistics: {
      change1hPct: row.price_change_percentage_1h_in_currency ?? null,
      change7dPct: row.price_change_percentage_7d_in_currency ?? null,
      change30dPct: row.price_change_percentage_30d_in_currency ?? null,
      change1yPct: row.price_change_percentage_1y_in_currency ?? null,
      high24hUsd: row.high_24h,
      low24hUsd: row.low_24h,
      fullyDilutedValueUsd: row.fully_diluted_valuation,
      circulatingSupply: row.circulating_supply,
      totalSupply: row.total_supply,
      maxSupply: row.max_supply,
      allTimeHighUsd: row.ath,
      allTimeHighAt: row.ath_date?.toISOString() ?? null,
      allTimeLowUsd: row.atl,
      allTimeLowAt: row.atl_date?.toISOString() ?? null,
    },
  };
}

/** Drops each invalid row. */
export function parseMarketRows(rows: unknown[]): FeedCoin[] {
  return rows.flatMap((row) => {
    const { data } = compiledMarketRowSchema.safeParse(row);
    return data ? [toFeedCoin(data)] : [];
  });
}

/** Drops each invalid sample and sorts the rest by time. Throws when `body` has no `prices` array. */
export function parseMarketChart(body: unknown): PriceSample[] {
  const chart = marketChartSchema.parse(body);
  const volumesByTimeMs = new Map(chart.total_volumes);
  return chart.prices
    .flatMap((sample) => {
      const { data } = sampleSchema.safeParse(sample);
      if (!data) return [];
      const [timeMs, priceUsd] = data;
      return [{ timeMs, priceUsd, volume24hUsd: volumesByTimeMs.get(timeMs) ?? undefined }];
    })
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Drops each invalid entry. Throws when `body` is not an array. */
export const parseCategoryIds = (body: unknown): string[] =>
  categoryListSchema.parse(body).flatMap((category) => category?.category_id ?? []);
