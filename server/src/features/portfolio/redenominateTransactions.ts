import { eq } from 'drizzle-orm';
import type { RedenominationStep } from '../markets/marketConsumers.js';
import {
  convertPrice,
  convertPriceSql,
  convertQuantity,
  convertQuantitySql,
} from '../markets/redenomination/convertUnits.js';
import type { Redenomination } from '../markets/tables.js';
import { incrementRevision } from './repository.js';
import type { Transaction, TransactionInput } from './schemas.js';
import { transactions } from './tables.js';

/** Restates the coin's transactions, and the fees paid in it, in the new unit. Each keeps its cost. */
export const redenominateTransactions: RedenominationStep = async (transaction, redenomination) => {
  const tradeRows = await transaction
    .update(transactions)
    .set({
      quantity: convertQuantitySql(transactions.quantity, redenomination),
      price: convertPriceSql(transactions.price, redenomination),
      priceUsd: convertPriceSql(transactions.priceUsd, redenomination),
    })
    .where(eq(transactions.coinId, redenomination.coinId))
    .returning({ userId: transactions.userId });
  const feeRows = await transaction
    .update(transactions)
    .set({ fee: convertQuantitySql(transactions.fee, redenomination) })
    .where(eq(transactions.feeCoinId, redenomination.coinId))
    .returning({ userId: transactions.userId });
  const userIds = [...new Set([...tradeRows, ...feeRows].map(({ userId }) => userId))];
  for (const userId of userIds) await incrementRevision(transaction, userId);
  return userIds;
};

/** Restates the `fields` of a write that was entered before `redenominations`. `stored` supplies omitted coin ids. */
export function redenominateFields<Fields extends Partial<TransactionInput>>(
  fields: Fields,
  stored: Transaction | undefined,
  redenominations: Redenomination[],
): Fields {
  const { coinId, feeCoinId } = { ...stored, ...fields };
  const converted = { ...fields };
  for (const redenomination of redenominations) {
    if (redenomination.coinId === coinId) {
      converted.quantity &&= convertQuantity(converted.quantity, redenomination);
      converted.price &&= convertPrice(converted.price, redenomination);
      converted.priceUsd &&= convertPrice(converted.priceUsd, redenomination);
    }
    if (redenomination.coinId === feeCoinId) converted.fee &&= convertQuantity(converted.fee, redenomination);
  }
  return converted;
}
