import type { Database } from '../../db/database.js';
import { Big } from '../../decimal.js';
import { ApiError, InvalidRequestError } from '../../http/ApiError.js';
import { formatCalendarDate } from '../../i18n/formats.js';
import type { Language } from '../../i18n/languages.js';
import { getCoin } from '../markets/coinRepository.js';
import { MIN_TRANSACTION_DATE } from './limits.js';
import { getAffectedCoinIds, replayQuantities } from './quantities.js';
import { isHoldingProvenCovered } from './quantityBound.js';
import { findQuantityRows } from './repository.js';
import type { TransactionFields } from './schemas.js';
import type { EnteredFields } from './transactionFields.js';

export function assertValidFields(fields: EnteredFields, today: string, language: Language): void {
  const { coinId, side, kind, isExternal, quantity, fee, feeCoinId, date } = fields;
  if (kind === 'reward' && side === 'sell') throw new InvalidRequestError(['side']);
  if (isExternal && !(kind === 'transfer' && side === 'sell')) throw new InvalidRequestError(['isExternal']);
  if (side === 'buy' && feeCoinId === coinId && new Big(fee).gte(quantity))
    throw new ApiError(422, 'fee_exceeds_quantity');
  if (date > today) throw new ApiError(422, 'transaction_date_in_future');
  if (date < MIN_TRANSACTION_DATE)
    throw new ApiError(422, 'transaction_date_too_early', {
      date: formatCalendarDate(MIN_TRANSACTION_DATE, language),
    });
}

function getShortfallCode(coinId: string, saved: TransactionFields | undefined) {
  if (saved?.coinId !== coinId)
    return saved?.feeCoinId === coinId ? 'holding_too_small' : 'buy_needed_by_sell';
  if (saved.side === 'buy') return 'buy_needed_by_sell';
  return saved.kind === 'trade' ? 'sell_exceeds_holding' : 'holding_too_small';
}

/** Checks each coin that a write affected. `removed` is the row before the write, and `saved` the row after it. */
export async function assertHoldingsNeverNegative(
  database: Database,
  { userId, language }: { userId: string; language: Language },
  { removed, saved }: { removed: TransactionFields | undefined; saved?: TransactionFields },
): Promise<void> {
  const coinIds = [...new Set([saved, removed].flatMap((row) => (row ? getAffectedCoinIds(row) : [])))];
  for (const coinId of coinIds) {
    if (await isHoldingProvenCovered(database, userId, coinId)) continue;
    const [shortfall] = replayQuantities(coinId, await findQuantityRows(database, userId, coinId)).shortfalls;
    if (!shortfall) continue;
    const { symbol } = await getCoin(database, coinId);
    throw new ApiError(409, getShortfallCode(coinId, saved), {
      symbol: symbol.toUpperCase(),
      date: formatCalendarDate(shortfall.transaction.date, language),
    });
  }
}
