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
  'uncovered_sell',
  'needs_answer',
] as const;

const MAX_QUOTED_TEXT_LENGTH = 40;

export interface PriceRequest {
  coinId: string;
  date: string;
}

export interface SkippedRow {
  line: number;
  reason: (typeof SKIP_REASONS)[number];
  /** The cell or symbol that `reason` refers to. */
  text: string;
  /** Set for `no_stored_price`: the price that the user can enter. */
  missingPrice?: PriceRequest;
}

export interface CoinReference {
  /** In upper case. */
  symbol: string;
  coinName?: string | undefined;
  coinId?: string | undefined;
}

export interface ParsedTrade extends CoinReference {
  line: number;
  side: 'buy' | 'sell';
  date: string;
  quantity: string;
  /** Null when the trade is priced in a currency that does not count as USD. */
  priceUsd: string | null;
  isPriceEstimated: boolean;
  /** The other asset of the exchange, unless it is cash. */
  counterAsset: { symbol: string; quantity: string } | null;
  note: string;
}

/** Shortens to `maxLength` UTF-16 units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…` : text;
}

export function createSkippedRow(line: number, reason: SkippedRow['reason'], text = ''): SkippedRow {
  return { line, reason, text: truncateText(text, MAX_QUOTED_TEXT_LENGTH) };
}
