import { createCachedPayload, createPayloadWriter, type CachedPayload } from '../../../http/cachedPayload.js';
import { defineRoute } from '../../../http/defineRoute.js';
import { mapForeignCurrencies } from './currencies.js';
import { getReferenceTable } from './referenceRates.js';
import { exchangeRatesSchema, rateTableSchema } from './schemas.js';
import { getExchangeRates } from './service.js';

// Exact to a cent on ten million, at half the size of a double's 17 digits.
const SENT_SIGNIFICANT_DIGIT_COUNT = 10;

let referencePayload: Promise<CachedPayload> | undefined;

function createReferencePayload(): Promise<CachedPayload> {
  const { dates, unitsPerUsd } = getReferenceTable();
  return createCachedPayload({
    dates,
    unitsPerUsd: mapForeignCurrencies((currency) =>
      unitsPerUsd[currency].map((rate) => Number(rate.toPrecision(SENT_SIGNIFICANT_DIGIT_COUNT))),
    ),
  });
}

export const exchangeRateRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/exchange-rates',
    operationId: 'getExchangeRates',
    summary: "The current rates, and the feed's rate of each day after the reference rates end",
    access: 'public',
    isCacheable: true,
    response: exchangeRatesSchema,
    handle: (_input, { database }) => getExchangeRates(database),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/exchange-rates/reference',
    operationId: 'getReferenceRates',
    summary: "The European Central Bank's rate of each working day since 2009",
    access: 'public',
    isCacheable: true,
    response: rateTableSchema,
    handle: async () => createPayloadWriter(await (referencePayload ??= createReferencePayload())),
  }),
];
