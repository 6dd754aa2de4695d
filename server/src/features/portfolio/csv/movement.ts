import { truncateText } from '../../../text.js';

export const SKIP_REASONS = [
  'transfer',
  'not_a_trade',
  'cash',
  'misaligned_row',
  'invalid_date',
  'invalid_quantity',
  'invalid_price',
  'future_date',
  'unknown_coin',
  'no_stored_price',
  'estimate_declined',
  'needs_answer',
] as const;

const MAX_QUOTED_TEXT_LENGTH = 40;

/** A coin or a currency as the file names it. */
export interface Asset {
  /** In upper case. */
  symbol: string;
  /** True for money, and for a dollar stablecoin where the format counts it as money. */
  isCash: boolean;
  coinName?: string | undefined;
  coinId?: string | undefined;
}

/** `quantity` is a positive decimal. */
export type Amount = Asset & { quantity: string };

export interface Timestamp {
  /** As written in the file. */
  date: string;
  time: string | null;
  /** Null when the file gives no time or no zone. */
  utcMs: number | null;
}

/** One event of a file, in terms that every format shares. A conversion becomes two transactions, and the others one. */
export interface Movement {
  line: number;
  /** The exchange's own id of the row, or ''. */
  rowId: string;
  timestamp: Timestamp;
  /** A `trade` is against money; a `payment` leaves the portfolio without proceeds. */
  kind: 'trade' | 'conversion' | 'migration' | 'reward' | 'transfer' | 'payment' | 'fee';
  /** `buy` when `asset` arrives. */
  side: 'buy' | 'sell';
  asset: Amount;
  /** The coin given or received for `asset`. Its quantity is null when the file states only the value. */
  counter: (Asset & { quantity: string | null }) | null;
  /** Per unit of `asset`, in money. `statedAmount` is the file's price cell, which can differ from total ÷ quantity. */
  price: { amount: string; currency: string; statedAmount?: string | undefined } | null;
  fee: Amount | null;
  /** The values of a Paperwick export, which are kept rather than calculated again. */
  exported?: { priceUsd: string | undefined; feeUsd: string | undefined; isPriceEstimated: boolean };
  note: string;
  /** Set on one side of an exchange whose other side can be in a nearby row with the same key. */
  groupKey?: string | undefined;
}

export interface SkippedRow {
  line: number;
  reason: (typeof SKIP_REASONS)[number];
  /** The cell or symbol that `reason` refers to. */
  text: string;
  date?: string | undefined;
  symbol?: string | undefined;
  /** Negative when the coin leaves. */
  quantity?: string | undefined;
}

export const shortenCell = (text: string) => truncateText(text, MAX_QUOTED_TEXT_LENGTH);

export function skipMovement(movement: Movement, reason: SkippedRow['reason'], text: string): SkippedRow {
  const { line, timestamp, side, asset } = movement;
  const quantity = side === 'sell' ? `-${asset.quantity}` : asset.quantity;
  return { line, reason, text: shortenCell(text), date: timestamp.date, symbol: asset.symbol, quantity };
}

/** Orders the movements of one file. Without a zone it gives only the date, within which the file's order applies. */
export const getSortTimeMs = ({ date, utcMs }: Timestamp) => utcMs ?? Date.parse(date);
