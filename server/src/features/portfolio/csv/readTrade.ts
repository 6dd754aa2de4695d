import { Big } from '../../../decimal.js';
import type { CellResult } from './createNotationReader.js';
import type { TradeCells } from './csvFormats.js';
import { isCash, isUsdEquivalent } from './currencies.js';
import { getNumberReadings, hasForeignCurrencySign, toStoredDecimal } from './getNumberReadings.js';
import { createSkippedRow, type ParsedTrade, type SkippedRow } from './importRows.js';

interface CellReaders {
  readDateCell: (text: string) => CellResult;
  readNumberCell: (text: string) => CellResult;
}

export type TradeRow = TradeCells & Pick<ParsedTrade, 'line' | 'side' | 'note'>;

// Coinbase lists staked ether as ETH2.
const canonicalizeSymbol = (symbol: string) => symbol.toUpperCase().replace(/^ETH2$/, 'ETH');

const removeSign = (decimal: string) => decimal.replace('-', '');

function readCounterAsset(row: TradeRow, total: CellResult): ParsedTrade['counterAsset'] {
  const symbol = canonicalizeSymbol(row.counterAsset?.symbol ?? row.currency);
  const totalValue = total.status === 'read' ? total.value : undefined;
  const quantity = row.counterAsset ? getNumberReadings(row.counterAsset.quantity)[0]?.value : totalValue;
  return symbol && !isCash(symbol) && quantity && quantity !== '0'
    ? { symbol, quantity: removeSign(quantity) }
    : null;
}

/** Turns the cells of a buy or sell into values, or names the first cell that has none. */
export function readTrade(
  row: TradeRow,
  { readDateCell, readNumberCell }: CellReaders,
): ParsedTrade | SkippedRow {
  const { line, side } = row;
  const priceText = row.unitPrice ?? row.total ?? '';
  const date = readDateCell(row.date);
  const signedQuantity = readNumberCell(row.quantity);
  const price = readNumberCell(priceText);
  const total = readNumberCell(row.total ?? '');
  if ([date, signedQuantity, price, total].some(({ status }) => status === 'ambiguous'))
    return createSkippedRow(line, 'needs_answer');
  if (date.status !== 'read') return createSkippedRow(line, 'invalid_date', row.date);

  // Exchanges write a sold quantity with either sign; a negative buy has no meaning.
  if (
    signedQuantity.status !== 'read' ||
    signedQuantity.value === '0' ||
    (side === 'buy' && signedQuantity.value.startsWith('-'))
  ) {
    return createSkippedRow(line, 'invalid_quantity', row.quantity);
  }
  const quantity = removeSign(signedQuantity.value);

  if (price.status !== 'read' || price.value.startsWith('-'))
    return createSkippedRow(line, 'invalid_price', priceText);
  const unitPrice =
    row.unitPrice === undefined ? toStoredDecimal(new Big(price.value).div(quantity)) : price.value;
  if (unitPrice === undefined) return createSkippedRow(line, 'invalid_price', priceText);

  const symbol = canonicalizeSymbol(row.symbol);
  const counterAsset = readCounterAsset(row, total);
  if (counterAsset?.symbol === symbol) return createSkippedRow(line, 'transfer', symbol);
  const isPricedInUsd = isUsdEquivalent(row.currency.toUpperCase()) && !hasForeignCurrencySign(priceText);
  return {
    line,
    side,
    symbol,
    coinName: row.coinName,
    coinId: row.coinId,
    date: date.value,
    quantity,
    priceUsd: isPricedInUsd ? unitPrice : null,
    isPriceEstimated: !isPricedInUsd || (row.isPriceEstimated ?? false),
    counterAsset,
    note: row.note,
  };
}
