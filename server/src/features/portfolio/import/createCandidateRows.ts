import { Big } from '../../../decimal.js';
import { isUsdEquivalent } from '../csv/currencies.js';
import { toStoredDecimal } from '../csv/getNumberReadings.js';
import {
  createSkippedRow,
  type CoinReference,
  type ParsedTrade,
  type PriceRequest,
  type SkippedRow,
} from '../csv/importRows.js';
import type { TransactionFields } from '../schemas.js';
import { createPlainTrade } from '../transactionFields.js';
import type { CoinResolution } from './createCoinResolver.js';

export interface CandidateRow extends TransactionFields {
  line: number;
  symbol: string;
}

export interface CandidateContext {
  today: string;
  /** True for an exchange's file, whose USDT and USDC are the cash that trades are priced in. */
  treatsStablecoinsAsCash: boolean;
  resolveCoin: (reference: CoinReference) => CoinResolution;
  getPriceOnDate: (request: PriceRequest) => string | undefined;
}

type TradeLeg = Omit<ParsedTrade, 'counterAsset'>;

function createCandidateRow(leg: TradeLeg, context: CandidateContext): CandidateRow | SkippedRow {
  const { line, side, quantity, date, note, isPriceEstimated } = leg;
  if (context.treatsStablecoinsAsCash && isUsdEquivalent(leg.symbol))
    return createSkippedRow(line, 'cash', leg.symbol);
  const coin = context.resolveCoin(leg);
  if (typeof coin === 'string') return createSkippedRow(line, coin, leg.coinId || leg.symbol);
  const symbol = coin.symbol.toUpperCase();
  const priceRequest = { coinId: coin.id, date };
  const priceUsd = leg.priceUsd ?? context.getPriceOnDate(priceRequest);
  if (priceUsd === undefined)
    return { ...createSkippedRow(line, 'no_stored_price', symbol), missingPrice: priceRequest };
  return {
    line,
    symbol,
    ...createPlainTrade({ coinId: coin.id, side, quantity, priceUsd, isPriceEstimated, date, note }),
  };
}

/** The transactions that one trade amounts to: two for an exchange of one coin for another, valued equally. */
export function createCandidateRows(
  trade: ParsedTrade,
  context: CandidateContext,
): (CandidateRow | SkippedRow)[] {
  const { line, date, note, counterAsset } = trade;
  if (date > context.today) return [createSkippedRow(line, 'future_date', date)];
  const baseRow = createCandidateRow(trade, context);
  if (!counterAsset) return [baseRow];

  const basePriceUsd = 'reason' in baseRow ? trade.priceUsd : baseRow.priceUsd;
  const priceUsd =
    basePriceUsd && toStoredDecimal(new Big(basePriceUsd).times(trade.quantity).div(counterAsset.quantity));
  const side = trade.side === 'buy' ? 'sell' : 'buy';
  const counterLeg: TradeLeg = {
    ...counterAsset,
    line,
    date,
    note,
    side,
    priceUsd: priceUsd ?? null,
    isPriceEstimated: trade.isPriceEstimated || !priceUsd,
  };
  return [baseRow, createCandidateRow(counterLeg, context)];
}
