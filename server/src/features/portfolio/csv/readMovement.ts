import { MINUTE_MS } from '../../../durations.js';
import { createAsset, createQuote, isFeeInTotal } from './assets.js';
import { toPlainWords } from './cellText.js';
import type { CellResult } from './createNotationReader.js';
import type { CsvFormat, RowCells, RowKind } from './formats/csvFormat.js';
import { shortenCell, type Amount, type Movement, type SkippedRow, type Timestamp } from './movement.js';
import { readTimeOfDay } from './readTimeOfDay.js';

const FAILED_STATUS_PATTERN =
  /cancel|fail|reject|expire|refund|pending|processing|fall|fehl|echec|echou|annul|iptal/;
// A letter other than an exponent's E, which in a quantity is a unit that is not the row's coin.
const UNIT_LETTER_PATTERN = /\p{L}(?![+-]?\d)|^\P{N}*\p{L}/u;

const FIXED_DIRECTIONS: Partial<Record<RowKind, Pick<Movement, 'kind' | 'side'>>> = {
  buy: { kind: 'trade', side: 'buy' },
  sell: { kind: 'trade', side: 'sell' },
  deposit: { kind: 'transfer', side: 'buy' },
  withdrawal: { kind: 'transfer', side: 'sell' },
  payment: { kind: 'payment', side: 'sell' },
};

interface RowContext {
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

function createTimestamp(date: string, cells: RowCells, defaultOffsetMinutes: number | undefined): Timestamp {
  const timeOfDay = readTimeOfDay(cells.time || (cells.date ?? ''));
  if (!timeOfDay) return { date, time: null, utcMs: null };
  const { time, utcOffsetMinutes = defaultOffsetMinutes } = timeOfDay;
  const utcMs =
    utcOffsetMinutes === undefined ? null : Date.parse(`${date}T${time}Z`) - utcOffsetMinutes * MINUTE_MS;
  return { date, time, utcMs };
}

function readDirection(rowKind: RowKind, isOutgoing: boolean): Pick<Movement, 'kind' | 'side'> {
  if (rowKind === 'reward' && isOutgoing) return { kind: 'payment', side: 'sell' };
  if (rowKind === 'fee' && !isOutgoing) return { kind: 'reward', side: 'buy' };
  return (
    FIXED_DIRECTIONS[rowKind] ?? { kind: rowKind as Movement['kind'], side: isOutgoing ? 'sell' : 'buy' }
  );
}

function getGroupKey(rowKind: RowKind, cells: RowCells, format: CsvFormat): string | undefined {
  if (rowKind === 'migration') return rowKind;
  const canSpanRows = rowKind === 'conversion' || rowKind === 'fee' || rowKind === 'trade';
  // In a user's own file, a signed quantity is a whole trade rather than one side of it.
  return canSpanRows && (format.isExchangeExport || cells.groupId) ? (cells.groupId ?? '') : undefined;
}

function readValues(cells: RowCells, { readDate, readNumber, readDescribedNumber }: RowContext) {
  const { date = '', quantity = '', price = '', total = '', fee = '', counterQuantity = '' } = cells;
  return {
    date: readDate(date),
    quantity: readNumber(UNIT_LETTER_PATTERN.test(quantity) ? '' : quantity),
    price: readNumber(price),
    total: readNumber(total),
    fee: readNumber(fee),
    counterQuantity: readDescribedNumber(counterQuantity),
  };
}

type RowValues = ReturnType<typeof readValues>;

const isNegative = (result: CellResult) => getValue(result)?.startsWith('-') ?? false;

/** The text of a trade's first cell of money that is filled and has no usable value. */
function findInvalidMoneyCell(cells: RowCells, { price, total, fee }: RowValues): string | undefined {
  if (cells.price && (price.status === 'invalid' || isNegative(price))) return cells.price;
  if (!cells.price && cells.total && total.status === 'invalid') return cells.total;
  // A dash or a word in place of a fee means none.
  return fee.status === 'invalid' && /\d/.test(cells.fee ?? '') ? cells.fee : undefined;
}

function readFee(
  { asset, feeAsset = '', feeCoinId }: RowCells,
  { fee }: RowValues,
  format: CsvFormat,
): Amount | null {
  const quantity = getMagnitude(fee);
  // A ledger refunds a fee with a negative one; elsewhere a fee is written with either sign.
  if (!quantity || quantity === '0' || (format.isLedger && isNegative(fee))) return null;
  if (feeCoinId) return { symbol: shortenCell(feeCoinId), isCash: false, coinId: feeCoinId, quantity };
  return { ...createAsset(feeAsset, feeAsset === asset ? 'base' : 'quote', format), quantity };
}

/** The value of `quantity` before fees. Undefined when only the row's price gives it. */
function readTotal(
  kind: Movement['kind'],
  quantity: string,
  cells: RowCells,
  values: RowValues,
  format: CsvFormat,
): string | undefined {
  const [price, total, fee] = [values.price, values.total, values.fee].map(getMagnitude);
  if (price === undefined || total === undefined) return total;
  // A conversion's total is net of its spread, and its price is not.
  if (kind === 'conversion') return undefined;
  // The known exchange formats map a total that excludes the fee; any other file's can include it.
  const canIncludeFee = !format.isExchangeExport && fee !== undefined && cells.feeAsset === cells.currency;
  return canIncludeFee && isFeeInTotal(quantity, price, total, fee) ? undefined : total;
}

/** The kind, price and other coin of a row. */
function readExchange(
  kind: Movement['kind'],
  quantity: string,
  cells: RowCells,
  values: RowValues,
  format: CsvFormat,
): Pick<Movement, 'kind' | 'price' | 'counter'> {
  const { price, counter } = createQuote(
    quantity,
    createAsset(cells.currency ?? '', 'quote', format),
    getMagnitude(values.price),
    readTotal(kind, quantity, cells, values, format),
  );
  if (!cells.counterAsset)
    return { kind, price, counter: kind === 'trade' && !format.isLedger && cells.currency ? counter : null };

  const counterAsset = createAsset(cells.counterAsset, 'base', format);
  if (counterAsset.isCash) return { kind: 'trade', price, counter: null };
  const counterQuantity = getMagnitude(values.counterQuantity) ?? '0';
  return {
    kind,
    price,
    counter: { ...counterAsset, quantity: counterQuantity === '0' ? null : counterQuantity },
  };
}

function readExportedValues(
  { price, priceUsd = '', fee, feeUsd = '', isPriceEstimated = '' }: RowCells,
  { readNumber }: RowContext,
) {
  // In a sheet with one column for the price or the fee, both of its fields hold that cell.
  return {
    priceUsd: priceUsd === price ? undefined : getMagnitude(readNumber(priceUsd)),
    feeUsd: feeUsd === fee ? undefined : getMagnitude(readNumber(feeUsd)),
    isPriceEstimated: /^(yes|true|1)$/i.test(isPriceEstimated),
  };
}

/** Turns a row's text into values, or names the first cell that has none. */
export function readMovement(
  line: number,
  cells: RowCells,
  rowKind: RowKind | undefined,
  context: RowContext,
): Movement | SkippedRow {
  const { format } = context;
  const values = readValues(cells, context);
  const date = getValue(values.date);
  const { symbol, isCash } = createAsset(cells.asset || (cells.coinId ?? ''), 'base', format);
  const skipRow = (reason: SkippedRow['reason'], text = ''): SkippedRow => ({
    line,
    reason,
    text: shortenCell(text),
    date,
    symbol,
    quantity: getValue(values.quantity),
  });

  if (!rowKind && isCash) return skipRow('cash', symbol);
  if (!rowKind || rowKind === 'internal')
    return skipRow(
      rowKind ? 'transfer' : 'not_a_trade',
      [cells.type, cells.subtype, cells.status].filter(Boolean).join(' '),
    );
  if (Object.values(values).some(({ status }) => status === 'ambiguous')) return skipRow('needs_answer');
  if (!date) return skipRow('invalid_date', cells.date);

  const fee = readFee(cells, values, format);
  const quantity = getMagnitude(values.quantity);
  const common = {
    line,
    rowId: cells.id ?? '',
    timestamp: createTimestamp(date, cells, context.utcOffsetMinutes),
    note: cells.note ?? '',
  };
  if (quantity === '0' && fee && format.isLedger)
    return {
      ...common,
      kind: 'fee',
      side: 'sell',
      asset: fee,
      counter: null,
      price: null,
      fee: null,
      groupKey: cells.groupId,
    };
  // Exchanges write a sold quantity with either sign; a negative buy has no meaning.
  if (
    !quantity ||
    quantity === '0' ||
    (isNegative(values.quantity) && FIXED_DIRECTIONS[rowKind]?.side === 'buy')
  )
    return skipRow('invalid_quantity', cells.quantity);

  const { kind, side } = readDirection(rowKind, isNegative(values.quantity));
  const invalidMoneyCell =
    kind === 'trade' && !format.isLedger ? findInvalidMoneyCell(cells, values) : undefined;
  if (invalidMoneyCell) return skipRow('invalid_price', invalidMoneyCell);
  return {
    ...common,
    ...readExchange(kind, quantity, cells, values, format),
    side,
    asset: {
      symbol,
      isCash: isCash && !cells.coinId,
      quantity,
      coinName: cells.coinName,
      coinId: cells.coinId || undefined,
    },
    // A conversion's fee is the difference between the values of its two sides.
    fee: kind === 'conversion' ? null : fee,
    groupKey: kind === 'reward' ? undefined : getGroupKey(rowKind, cells, format),
    exported: format.name === 'paperwick' ? readExportedValues(cells, context) : undefined,
  };
}
