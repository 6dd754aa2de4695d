import { Big } from '../../decimal.js';
import { InvalidRequestError } from '../../http/ApiError.js';
import type { TransactionChanges, TransactionEdit, TransactionFields, TransactionInput } from './schemas.js';

/** The fields that a user enters. `price` is absent while it has to be looked up. */
export type EnteredFields = Omit<TransactionFields, 'price' | 'priceUsd' | 'feeUsd'> & { price?: string };

const PLAIN_TRADE_DEFAULTS = {
  kind: 'trade',
  isExternal: false,
  currency: 'USD',
  isPriceEstimated: false,
  fee: '0',
  feeCoinId: null,
  feeUsd: '0',
  time: null,
  note: '',
} as const;

type PlainTrade = Pick<TransactionFields, 'coinId' | 'side' | 'quantity' | 'priceUsd' | 'date'> &
  Partial<Pick<TransactionFields, 'isPriceEstimated' | 'note'>>;

/** A buy or sell in USD, without a fee or a time. */
export function createPlainTrade(fields: PlainTrade): TransactionFields {
  return { ...PLAIN_TRADE_DEFAULTS, ...fields, price: fields.priceUsd };
}

/** Writes decimals and times as they are stored, so that equal values have equal text. */
function toCanonicalForm<Changes extends TransactionChanges>(changes: Changes): Changes {
  const { quantity, price, fee, time } = changes;
  return {
    ...changes,
    ...(quantity && { quantity: new Big(quantity).toFixed() }),
    ...(price && { price: new Big(price).toFixed() }),
    ...(fee && { fee: new Big(fee).toFixed() }),
    ...(time && { time: time.padEnd('00:00:00'.length, ':00') }),
  };
}

/** A client of the first release knows `priceUsd` only, and sends it back unchanged when it edits another field. */
function readPriceUsd(priceUsd: string, stored: TransactionFields | undefined): TransactionChanges {
  if (!stored) return { price: priceUsd, currency: 'USD' };
  if (new Big(priceUsd).eq(stored.priceUsd)) return { price: stored.price };
  return { price: priceUsd, currency: 'USD', fee: stored.feeCoinId ? stored.fee : stored.feeUsd };
}

/** The fields that a client of the first release cannot send keep their `stored` values when `input` omits them. */
export function readInput(
  { priceUsd, entryNumber: _entryNumber, ...input }: TransactionInput,
  stored: TransactionFields | undefined,
): EnteredFields {
  if (input.price === undefined && priceUsd !== undefined && (input.currency ?? 'USD') !== 'USD')
    throw new InvalidRequestError(['price']);
  const usdFields = input.price === undefined && priceUsd !== undefined ? readPriceUsd(priceUsd, stored) : {};
  const resetFields = { price: undefined, isPriceEstimated: false, note: '' };
  return toCanonicalForm({ ...PLAIN_TRADE_DEFAULTS, ...stored, ...resetFields, ...usdFields, ...input });
}

export const applyChanges = (stored: TransactionFields, changes: TransactionChanges): EnteredFields => ({
  ...stored,
  ...toCanonicalForm(changes),
});

/** True when a field of `edit.previous` now holds neither its previous nor its new value. */
export function hasConflict(stored: TransactionFields, edit: TransactionEdit): boolean {
  const changes = toCanonicalForm(edit.changes);
  const previous = toCanonicalForm(edit.previous ?? {});
  const fieldNames = Object.keys(previous) as (keyof TransactionChanges)[];
  return fieldNames.some((name) => stored[name] !== previous[name] && stored[name] !== changes[name]);
}
