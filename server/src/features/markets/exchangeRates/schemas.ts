import { z } from 'zod';
import { decimalSchema } from '../../../http/schemas.js';
import { mapForeignCurrencies } from './currencies.js';

export const rateTableSchema = z
  .object({
    dates: z.array(z.iso.date()).meta({ description: 'Ascending. Any other day has the last earlier rate.' }),
    unitsPerUsd: z.object(mapForeignCurrencies(() => z.array(z.number()))),
  })
  .meta({ id: 'RateTable' });

export const exchangeRatesSchema = z
  .object({
    rates: z
      .object(mapForeignCurrencies(() => decimalSchema.optional()))
      .meta({ description: 'Units per USD, for each currency that the feed has supplied.' }),
    rateDates: z
      .object(mapForeignCurrencies(() => z.iso.date().optional()))
      .meta({ description: 'The UTC date of each of `rates`.' }),
    referenceEndDate: z.iso.date().meta({ description: 'The last date of the reference rates.' }),
    feedTable: rateTableSchema,
  })
  .meta({ id: 'ExchangeRates' });

export type RateTable = z.output<typeof rateTableSchema>;
