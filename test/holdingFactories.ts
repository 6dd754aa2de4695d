import type { Transaction } from '../src/api/generated';
import { USD_CONVERTER } from '../src/domain/currency/currencyConverter';
import { calculateHolding } from '../src/domain/portfolio/holdings';
import { valueHolding } from '../src/domain/portfolio/valuation';
import { createTransaction } from './fakePortfolio';

/** An Ethereum buy on `day`, from 1 to 9, of March 2024. */
export const createBuy = (
  day: number,
  quantity: string,
  priceUsd = '100',
  fields: Partial<Transaction> = {},
) => createTransaction({ quantity, priceUsd, date: `2024-03-0${day}`, ...fields });

export const createSell = (
  day: number,
  quantity: string,
  priceUsd = '100',
  fields: Partial<Transaction> = {},
) => createBuy(day, quantity, priceUsd, { side: 'sell', ...fields });

export function getHolding(transactions: Transaction[], coinId = 'ethereum', converter = USD_CONVERTER) {
  const holding = calculateHolding(coinId, transactions, converter);
  if (!holding) throw new Error(`transactions make the holding of ${coinId} negative`);
  return holding;
}

/** Without `priceUsd` the coin has no quote. */
export function getValuedHolding(
  transactions: Transaction[],
  {
    priceUsd = undefined as string | undefined,
    change24hPct = null as number | null,
    converter = USD_CONVERTER,
  } = {},
) {
  const holding = getHolding(transactions, transactions[0].coinId, converter);
  return valueHolding(holding, priceUsd === undefined ? undefined : { priceUsd, change24hPct }, converter);
}
