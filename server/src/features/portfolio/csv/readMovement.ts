import { Big } from '../../../decimal.js';
import { toPlainWords } from './cellText.js';
import type { CellResult } from './createNotationReader.js';
import { isDollarStablecoin, isFiat, ROMANIAN_LEU } from './currencies.js';
import type { CsvFormat, RowCells, RowKind } from './formats/csvFormat.js';
import { toStoredDecimal } from './getNumberReadings.js';
import { shortenCell, type Asset, type Movement, type SkippedRow, type Timestamp } from './movement.js';
import { readTimeOfDay } from './readTimeOfDay.js';

const FAILED_STATUS_PATTERN =
  /cancel|fail|reject|expire|refund|pending|processing|fall|fehl|echec|echou|annul|iptal/;
const SYMBOL_ALIASES = new Map([
  ['XBT', 'BTC'],
  ['XDG', 'DOGE'],
  // Staked ether at Coinbase and Kraken.
  ['ETH2', 'ETH'],
]);
// Within these, price × quantity and the total differ by rounding only.
const TOTAL_ROUNDING_AMOUNT = '0.005';
const TOTAL_ROUNDING_RATIO = '0.0001';

const FIXED_DIRECTIONS: Partial<Record<RowKind, Pick<Movement, 'kind' | 'side'>>> = {
  buy: { kind: 'trade', side: 'buy' },
  sell: { kind: 'trade', side: 'sell' },
  deposit: { kind: 'transfer', side: 'buy' },
  withdrawal: { kind: 'transfer', side: 'sell' },
  payment: { kind: 'payment', side: 'sell' },
};

export interface RowContext {
  format: CsvFormat;
  /** The zone of a time that states none. Undefined leaves such a time as the user's own. */
  utcOffsetMinutes: number | undefined;
  readDate: (text: string) => CellResult;
  readNumber: (text: string) => CellResult;
  readDescribedNumber: (text: string) => CellResult;
}

const getValue = (result: CellResult) => (result.status === 'read' ? result.value : undefined);
const getMagnitude = (result: CellResult) => getValue(result)?.replace('-', '');

/** Undefined for a row that changes no holding, or whose type is unknown. */
export function findRowKind(
  { type = '', subtype = '', status = '' }: RowCells,
  format: CsvFormat,
): RowKind | undefined {
  if (status && FAILED_STATUS_PATTERN.test(toPlainWords(status))) return undefined;
  const words = toPlainWords(`${type} ${subtype}`);
  return format.typeRules.find(([pattern]) => pattern.test(words))?.[1];
}

function createAsset(
  text: string,
  position: 'base' | 'quote',
  { name, stablecoinsAsCash }: CsvFormat,
): Asset {
  const symbol = shortenCell(SYMBOL_ALIASES.get(text) ?? text);
  if (isDollarStablecoin(symbol))
    return { symbol, isCash: stablecoinsAsCash === 'everywhere' || stablecoinsAsCash === position };
  const isCoin = symbol === ROMANIAN_LEU && position === 'base' && name !== 'binance';
  return { symbol, isCash: isFiat(symbol) && !isCoin };
}

function createTimestamp(date: string, cells: RowCells, defaultOffsetMinutes: number | undefined): Timestamp {
  const timeOfDay = readTimeOfDay(cells.time || (cells.date ?? ''));
  if (!timeOfDay) return { date, time: null, utcMs: null };
  const { time, utcOffsetMinutes = defaultOffsetMinutes } = timeOfDay;
  const utcMs =
    utcOffsetMinutes === undefined ? null : Date.parse(`${date}T${time}Z`) - utcOffsetMinutes * 60_000;
  return { date, time, utcMs };
}

/** The total is what was paid, so it overrides a price that contradicts it. */
function calculateUnitPrice(quantity: string, price: string | undefined, total: string | undefined) {
  if (total === undefined || (total === '0' && price !== undefined)) return price;
  const tolerance = new Big(total).times(TOTAL_ROUNDING_RATIO).plus(TOTAL_ROUNDING_AMOUNT);
  if (price !== undefined && new Big(price).times(quantity).minus(total).abs().lte(tolerance)) return price;
  return toStoredDecimal(new Big(total).div(quantity));
}

/** What `quantity` of an asset was exchanged for: a price in money, a quantity of another coin, or both. */
export function createQuote(
  quantity: string,
  quote: Asset,
  price: string | undefined,
  total: string | undefined,
) {
  const isMoney = quote.isCash || isDollarStablecoin(quote.symbol);
  const amount = isMoney ? calculateUnitPrice(quantity, price, total) : undefined;
  const counterQuantity = quote.isCash
    ? undefined
    : (total ?? (price && toStoredDecimal(new Big(price).times(quantity))));
  return {
    price: amount === undefined ? null : { amount, currency: quote.symbol, statedAmount: price },
    counter: counterQuantity && counterQuantity !== '0' ? { ...quote, quantity: counterQuantity } : null,
  };
}

function readDirection(rowKind: RowKind, isNegative: boolean): Pick<Movement, 'kind' | 'side'> {
  if (rowKind === 'reward' && isNegative) return { kind: 'payment', side: 'sell' };
  if (rowKind === 'fee' && !isNegative) return { kind: 'reward', side: 'buy' };
  return (
    FIXED_DIRECTIONS[rowKind] ?? { kind: rowKind as Movement['kind'], side: isNegative ? 'sell' : 'buy' }
  );
}

function getGroupKey(rowKind: RowKind, cells: RowCells, format: CsvFormat): string | undefined {
  if (rowKind === 'migration') return rowKind;
  const canSpanRows = rowKind === 'conversion' || rowKind === 'fee' || rowKind === 'trade';
  // In a user's own file, a signed quantity is a whole trade rather than one side of it.
  return canSpanRows && (format.isExchangeExport || cells.groupId) ? (cells.groupId ?? '') : undefined;
}

/** Turns a row's text into values, or names the first cell that has none. */
export function readMovement(
  line: number,
  cells: RowCells,
  rowKind: RowKind | undefined,
  { format, utcOffsetMinutes, readDate, readNumber, readDescribedNumber }: RowContext,
): Movement | SkippedRow {
  const asset = createAsset(cells.asset || (cells.coinId ?? ''), 'base', format);
  const dateCell = readDate(cells.date ?? '');
  const hasLetters = /\p{L}(?![+-]?\d)|^\P{N}*\p{L}/u.test(cells.quantity ?? '');
  const quantityCell: CellResult = hasLetters ? { status: 'invalid' } : readNumber(cells.quantity ?? '');
  const [date, signedQuantity] = [getValue(dateCell), getValue(quantityCell)];
  const skipRow = (reason: SkippedRow['reason'], text = '') =>
    ({
      line,
      reason,
      text: shortenCell(text),
      date,
      symbol: asset.symbol,
      quantity: signedQuantity,
    }) satisfies SkippedRow;

  const typeText = [cells.type, cells.subtype, cells.status].filter(Boolean).join(' ');
  if (!rowKind || rowKind === 'internal') return skipRow(rowKind ? 'transfer' : 'not_a_trade', typeText);

  const priceCell = readNumber(cells.price ?? '');
  const totalCell = readNumber(cells.total ?? '');
  const feeCell = readNumber(cells.fee ?? '');
  const counterCell = readDescribedNumber(cells.counterQuantity ?? '');
  if (
    [dateCell, quantityCell, priceCell, totalCell, feeCell, counterCell].some(
      ({ status }) => status === 'ambiguous',
    )
  )
    return skipRow('needs_answer');
  if (!date) return skipRow('invalid_date', cells.date);

  const feeAsset = cells.feeCoinId
    ? { symbol: shortenCell(cells.feeCoinId), isCash: false, coinId: cells.feeCoinId }
    : createAsset(cells.feeAsset ?? '', cells.feeAsset === cells.asset ? 'base' : 'quote', format);
  // A ledger refunds a fee with a negative one; elsewhere a fee is written with either sign.
  const feeQuantity =
    format.isLedger && getValue(feeCell)?.startsWith('-') ? undefined : getMagnitude(feeCell);
  const fee = feeQuantity && feeQuantity !== '0' ? { ...feeAsset, quantity: feeQuantity } : null;
  const common = {
    line,
    rowId: cells.id ?? '',
    timestamp: createTimestamp(date, cells, utcOffsetMinutes),
    note: cells.note ?? '',
  };
  if (signedQuantity === '0' && fee && format.isLedger) {
    const groupKey = cells.groupId;
    return {
      ...common,
      kind: 'fee',
      side: 'sell',
      asset: fee,
      counter: null,
      price: null,
      fee: null,
      groupKey,
    };
  }

  // Exchanges write a sold quantity with either sign; a negative buy has no meaning.
  const isNegative = signedQuantity?.startsWith('-') ?? false;
  const quantity = getMagnitude(quantityCell);
  if (!quantity || quantity === '0' || (isNegative && FIXED_DIRECTIONS[rowKind]?.side === 'buy'))
    return skipRow('invalid_quantity', cells.quantity);

  const direction = readDirection(rowKind, isNegative);
  const isTrade = direction.kind === 'trade' && !format.isLedger;
  if (isTrade && (getValue(priceCell)?.startsWith('-') || (cells.price && priceCell.status === 'invalid')))
    return skipRow('invalid_price', cells.price);
  if (isTrade && !cells.price && cells.total && totalCell.status === 'invalid')
    return skipRow('invalid_price', cells.total);

  // A conversion's total is net of its spread, and its price is not.
  const isConversion = direction.kind === 'conversion';
  const total = isConversion && priceCell.status === 'read' ? undefined : getMagnitude(totalCell);
  const quote = createQuote(
    quantity,
    createAsset(cells.currency ?? '', 'quote', format),
    getMagnitude(priceCell),
    total,
  );
  const describedCounter = cells.counterAsset ? createAsset(cells.counterAsset, 'quote', format) : undefined;
  const counterQuantity = getMagnitude(counterCell) ?? '0';
  return {
    ...common,
    ...direction,
    // A conversion into money is a plain sell.
    ...(isConversion && describedCounter?.isCash && { kind: 'trade' }),
    asset: {
      ...asset,
      isCash: asset.isCash && !cells.coinId,
      quantity,
      coinName: cells.coinName,
      coinId: cells.coinId || undefined,
    },
    price: quote.price,
    counter:
      describedCounter && !describedCounter.isCash
        ? { ...describedCounter, quantity: counterQuantity === '0' ? null : counterQuantity }
        : isTrade && cells.currency
          ? quote.counter
          : null,
    fee: isConversion ? null : fee,
    groupKey: direction.kind === 'reward' ? undefined : getGroupKey(rowKind, cells, format),
    ...(format.name === 'paperwick' && {
      exported: {
        priceUsd: cells.priceUsd === cells.price ? undefined : getMagnitude(readNumber(cells.priceUsd ?? '')),
        feeUsd: cells.feeUsd === cells.fee ? undefined : getMagnitude(readNumber(cells.feeUsd ?? '')),
        isPriceEstimated: /^(yes|true|1)$/i.test(cells.isPriceEstimated ?? ''),
      },
    }),
  };
}
