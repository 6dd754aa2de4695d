import type { Database } from '../../db/database.js';
import { Big } from '../../decimal.js';
import { ApiError, InvalidRequestError } from '../../http/ApiError.js';
import { getUtcDate } from '../../localDate.js';
import { findClosingPrices } from '../markets/closingPrices.js';
import { getCoin } from '../markets/coinRepository.js';
import { loadExchangeRates } from '../markets/exchangeRates/service.js';
import { MAX_FRACTION_DIGIT_COUNT } from './limits.js';
import type { TransactionFields } from './schemas.js';
import type { EnteredFields } from './transactionFields.js';

const toStoredDecimal = (value: Big) => value.round(MAX_FRACTION_DIGIT_COUNT).toFixed();

async function findPriceUsd(database: Database, coinId: string, date: string, now: Date) {
  if (date >= getUtcDate(now)) return (await getCoin(database, coinId)).priceUsd;
  const [closing] = await findClosingPrices(database, [{ coinId, date }]);
  return closing?.priceUsd;
}

async function estimatePrice(
  database: Database,
  { coinId, kind, side, date, currency }: EnteredFields,
  now: Date,
) {
  if (kind === 'trade') throw new InvalidRequestError(['price']);
  // A withdrawal's price affects no cost.
  const priceUsd = (await findPriceUsd(database, coinId, date, now)) ?? (side === 'sell' ? '0' : undefined);
  if (priceUsd === undefined) throw new ApiError(422, 'transaction_price_unknown');
  const rates = await loadExchangeRates(database);
  return rates.convertFromUsd(toStoredDecimal(new Big(priceUsd)), currency, date);
}

/**
 * Adds the USD values of the price and the fee. A value whose inputs are as in `stored` is kept, since today's rate and
 * prices move, and an edit of another field must not change a cost.
 */
export async function valueTransaction(
  database: Database,
  entered: EnteredFields,
  stored: TransactionFields | undefined,
  now: Date,
): Promise<TransactionFields> {
  const price = entered.price ?? (await estimatePrice(database, entered, now));
  const fields = {
    ...entered,
    price,
    feeCoinId: entered.fee === '0' ? null : entered.feeCoinId,
    isPriceEstimated: entered.isPriceEstimated || entered.price === undefined,
  };
  const { coinId, currency, fee, feeCoinId, date } = fields;

  const findUnchanged = (...names: (keyof typeof fields)[]) =>
    names.every((name) => stored?.[name] === fields[name]) ? stored : undefined;
  const convertToUsd = async (amount: string) =>
    currency === 'USD' ? amount : (await loadExchangeRates(database)).convertToUsd(amount, currency, date);

  const priceUsd = findUnchanged('price', 'currency', 'date')?.priceUsd ?? (await convertToUsd(price));

  async function calculateFeeUsd(): Promise<string> {
    if (feeCoinId === coinId) return toStoredDecimal(new Big(fee).times(priceUsd));
    const unchanged = findUnchanged('fee', 'feeCoinId', 'currency', 'date');
    if (unchanged) return unchanged.feeUsd;
    if (feeCoinId === null) return convertToUsd(fee);
    return toStoredDecimal(new Big(fee).times((await findPriceUsd(database, feeCoinId, date, now)) ?? '0'));
  }
  return { ...fields, priceUsd, feeUsd: await calculateFeeUsd() };
}
