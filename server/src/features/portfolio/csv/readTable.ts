import { ApiError } from '../../../http/ApiError.js';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { toHalfWidth } from './cellText.js';
import { findColumnIndexes, parseColumnName, type Column } from './columns.js';
import { findAnyTable, findKnownHeader } from './findHeader.js';
import { type CsvFormat, type Field, type MappableField, type RowCells } from './formats/csvFormat.js';
import { createCustomFormat } from './formats/custom.js';
import { unescapeFormula } from '../../../formulaEscaping.js';
import { getDateReadings } from './getDateReadings.js';
import { readRecords } from './readRecords.js';
import { expandUnixTime } from './readTimeOfDay.js';

// Longer than any valid cell, so that an overlong note is still reported as shortened.
const MAX_CELL_LENGTH = MAX_NOTE_LENGTH + 2;

/** The field of each column of an unknown file, by index. */
export type ColumnFields = (MappableField | null)[];

export interface TableRow {
  line: number;
  /** True when the cells cannot be matched to the header, as after an unquoted decimal comma. */
  isMisaligned: boolean;
  cells: RowCells;
}

export interface Table {
  format: CsvFormat;
  delimiter: string;
  columns: Partial<Record<Field, Column>>;
  rows: TableRow[];
}

export const isDateCell = (cell: string) => getDateReadings(expandUnixTime(cell)).length > 0;

function mapKnownColumns(format: CsvFormat, columns: Column[]): [Field, number][] {
  return (Object.entries(format.columns) as [Field, string[]][]).flatMap(([field, names]) => {
    const indexes = findColumnIndexes(columns, names);
    // Binance's order history has two Time columns, of which the last is the time of execution.
    if (indexes.length > 1 && field !== 'date' && format.requiredFields.flat().includes(field))
      throw new ApiError(422, 'import_column_repeated', { column: String(names[0]) });
    return indexes.slice(-1).map((index): [Field, number] => [field, index]);
  });
}

const mapChosenColumns = (fields: ColumnFields) =>
  fields.flatMap((field, index): [Field, number][] => (field ? [[field, index]] : []));

/** Copies the start of `cell` without half of a surrogate pair. A slice alone would retain the whole cell. */
const cutCell = (cell: string) =>
  structuredClone(cell.slice(0, MAX_CELL_LENGTH).replace(/\p{Surrogate}$/u, ''));

function readCell(field: Field, cell = ''): string {
  const text = unescapeFormula(cell.length > MAX_CELL_LENGTH ? cutCell(cell) : cell);
  // A note is the user's text and stays as it is.
  return field === 'note' ? text : toHalfWidth(text);
}

/** The non-empty rows below the header. Without `columnFields`, the header must be that of a known format. */
export function readTable(bytes: Buffer, columnFields?: ColumnFields): Table {
  const { format, layout } = columnFields
    ? { format: createCustomFormat(columnFields), layout: findAnyTable(bytes) }
    : findKnownHeader(bytes);
  let header: Column[] | undefined;
  let fieldIndexes: [Field, number][] = [];
  const rows: (TableRow & { cellCount: number })[] = [];

  readRecords(bytes, layout, ({ line, cells }) => {
    if (!header) {
      const hasHeader = !columnFields || !cells.some(isDateCell);
      header = cells.map((cell) => parseColumnName(hasHeader ? cell : ''));
      fieldIndexes = columnFields ? mapChosenColumns(columnFields) : mapKnownColumns(format, header);
      if (hasHeader) return;
    }
    rows.push({
      line,
      cellCount: cells.length,
      isMisaligned: cells.slice(header.length).some(Boolean),
      cells: Object.fromEntries(fieldIndexes.map(([field, index]) => [field, readCell(field, cells[index])])),
    });
  });

  // Some programs end every row, but not the header, with a delimiter.
  const maxCellCount = Math.max(header?.length ?? 0, Math.min(...rows.map(({ cellCount }) => cellCount)));
  for (const row of rows) row.isMisaligned ||= row.cellCount > maxCellCount;
  const columns = Object.fromEntries(fieldIndexes.map(([field, index]) => [field, header?.[index]]));
  return { format, delimiter: layout.delimiter, columns, rows };
}
