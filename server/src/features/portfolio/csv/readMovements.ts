import { createNotationReader } from './createNotationReader.js';
import type { CsvFormat, Field, RowCells, RowKind } from './formats/csvFormat.js';
import { getDateReadings, type DateOrder } from './getDateReadings.js';
import { getNumberReadings, type DecimalSeparator } from './getNumberReadings.js';
import { mergeMovements } from './mergeMovements.js';
import { skipMovement, type Movement, type SkippedRow } from './movement.js';
import { findRowKind, readMovement } from './readMovement.js';
import { readTable, type ColumnFields, type Table } from './readTable.js';
import { expandUnixTime, findUtcOffset } from './readTimeOfDay.js';
import { splitCompoundCells, splitSides } from './splitCells.js';

// Binance writes 24-01-16 10:00:00, and opened in 2017.
const BINANCE_SHORT_DATE_PATTERN = /^(1[7-9]|[23]\d)-\d\d-\d\d \d\d:\d\d:\d\d$/;
// No locale writes 01.02.2024 with the month first.
const DOTTED_DATE_PATTERN = /^\d{1,2}\.\d{1,2}\.\d/;

export interface ReadOptions {
  /** Binance states the zone of its newer exports only here. */
  fileName?: string | undefined;
  dateOrder?: DateOrder | undefined;
  decimalSeparator?: DecimalSeparator | undefined;
  columnFields?: ColumnFields | undefined;
  /** The currency of prices for which neither their row nor their column names one. */
  currency?: string | undefined;
}

interface Row {
  line: number;
  cells: RowCells;
  kind: RowKind | undefined;
}

export type MovementFile = ReturnType<typeof readMovements>;

function prepareRows({ format, columns, rows }: Table, options: ReadOptions): Row[] {
  const columnCurrency = columns.price?.currency ?? columns.total?.currency;
  // In a sheet with the columns Price USD and Currency, the price is still in USD.
  const hasCurrencyInPriceName = format.name === 'paperwick' && columnCurrency !== undefined;
  return rows
    .filter(({ isMisaligned }) => !isMisaligned)
    .flatMap(({ line, cells: tableCells }) => {
      const rowCells = {
        ...tableCells,
        date: expandUnixTime(tableCells.date ?? ''),
        currency:
          (!hasCurrencyInPriceName && tableCells.currency) || (format.isExchangeExport ? columnCurrency : ''),
      };
      return splitSides({ ...rowCells, ...format.adjustCells?.(rowCells) }, line).map((sideCells) => {
        const defaultCurrency = columnCurrency ?? options.currency ?? (format.name === 'custom' ? 'USD' : '');
        const cells = splitCompoundCells(sideCells, defaultCurrency, format.name === 'binance');
        return { line, cells, kind: findRowKind(cells, format) };
      });
    });
}

function findDefaultDateOrder({ name }: CsvFormat, cells: { text: string }[]): DateOrder | undefined {
  const matchesAll = (pattern: RegExp) => cells.every(({ text }) => pattern.test(text));
  if (name === 'binance' && matchesAll(BINANCE_SHORT_DATE_PATTERN)) return 'year_first';
  return matchesAll(DOTTED_DATE_PATTERN) ? 'day_first' : undefined;
}

function createReaders(
  { format, delimiter }: Table,
  rows: Row[],
  { dateOrder, decimalSeparator }: ReadOptions,
) {
  const listCells = (...fields: Field[]) =>
    rows.flatMap(({ line, cells }) =>
      fields.flatMap((field) => (cells[field] ? [{ line, text: cells[field] }] : [])),
    );
  const dateCells = listCells('date');
  const numberCells = listCells('quantity', 'price', 'total', 'fee', 'priceUsd', 'feeUsd');

  // An exchange writes a decimal point, so only a file that was saved again can have a decimal comma.
  const isAsExported = format.isExchangeExport && delimiter === ',';
  const hasPoint = isAsExported && numberCells.some(({ text }) => text.includes('.'));
  // Coinbase formats a note's numbers for the account's country.
  const isUsAccount = isAsExported && rows.every(({ cells }) => cells.currency === 'USD');
  const describedCells = listCells('counterQuantity', 'describedQuantity');
  return {
    dates: createNotationReader(
      dateCells,
      getDateReadings,
      dateOrder,
      findDefaultDateOrder(format, dateCells),
    ),
    numbers: createNotationReader(
      numberCells,
      getNumberReadings,
      decimalSeparator,
      hasPoint ? 'point' : undefined,
    ),
    describedNumbers: createNotationReader(
      describedCells,
      getNumberReadings,
      decimalSeparator,
      isUsAccount ? 'point' : undefined,
    ),
  };
}

function findSkippedRow(movement: Movement, isLedger = false): SkippedRow | undefined {
  const { asset, kind, counter, price } = movement;
  if (asset.isCash) return skipMovement(movement, 'cash', asset.symbol);
  const lacksOtherSide = kind === 'conversion' && !counter && price !== null && !isLedger;
  return lacksOtherSide ? skipMovement(movement, 'not_a_trade', 'Convert') : undefined;
}

/** The one path from a file of any format to movements. Each non-empty row is skipped or is part of a movement. */
export function readMovements(bytes: Buffer, options: ReadOptions = {}) {
  const table = readTable(bytes, options.columnFields);
  const { format, columns } = table;
  const rows = prepareRows(table, options);
  const { dates, numbers, describedNumbers } = createReaders(table, rows, options);
  const fileOffsetMinutes = format.isExchangeExport
    ? (findUtcOffset(options.fileName ?? '') ?? 0)
    : undefined;
  const context = {
    format,
    utcOffsetMinutes: columns.date?.utcOffsetMinutes ?? columns.time?.utcOffsetMinutes ?? fileOffsetMinutes,
    readDate: dates.readCell,
    readNumber: numbers.readCell,
    readDescribedNumber: describedNumbers.readCell,
  };

  const results = rows.map(({ line, cells, kind }) => readMovement(line, cells, kind, context));
  const skippedRows: SkippedRow[] = [
    ...table.rows.flatMap(({ line, isMisaligned }) =>
      isMisaligned ? [{ line, reason: 'misaligned_row' as const, text: '' }] : [],
    ),
    ...results.filter((result) => 'reason' in result),
  ];
  const movements: Movement[] = [];
  for (const movement of mergeMovements(results.filter((result) => 'kind' in result))) {
    const skippedRow = findSkippedRow(movement, format.isLedger);
    if (skippedRow) skippedRows.push(skippedRow);
    else movements.push(movement);
  }
  if (format.hasBuysFirst) movements.sort((first, second) => first.side.localeCompare(second.side));

  const hasOpenCell = skippedRows.some(({ reason }) => reason === 'needs_answer');
  return {
    format: format.name,
    movements,
    skippedRows,
    dateQuestion: hasOpenCell || options.dateOrder ? dates.question : null,
    numberQuestion:
      hasOpenCell || options.decimalSeparator ? (numbers.question ?? describedNumbers.question) : null,
  };
}
