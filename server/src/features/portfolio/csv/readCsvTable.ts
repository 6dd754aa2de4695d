import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { ApiError } from '../../../http/ApiError.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '../limits.js';
import type { CsvFormat, GetCell } from './csvFormats.js';
import { findHeader, normalizeColumnName } from './findHeader.js';
import { unescapeFormula } from '../../../formulaEscaping.js';

// Leaves room for an empty row after every row, and bounds the work on a file of empty rows.
const MAX_RECORD_COUNT = 2 * MAX_IMPORT_ROW_COUNT + 100;
// The rest of a longer row becomes its last cell, which bounds the memory for a file of delimiters.
const MAX_CELL_COUNT = 100;
const LINE_BREAK_PATTERN = /\r\n|\n|\r/g;

interface CsvRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  /** True when the cells cannot be matched to the header, as after an unquoted decimal comma. */
  isMisaligned: boolean;
  getCell: GetCell;
}

export const createFileTooLargeError = () =>
  new ApiError(413, 'import_file_too_large', { limitMb: MAX_IMPORT_MEGABYTES });

function parseRecords(text: string, delimiter: string, firstLine: number) {
  const records: { line: number; cells: string[] }[] = [];
  let line = firstLine;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: MAX_RECORD_COUNT,
      ignore_last_delimiters: MAX_CELL_COUNT,
      on_record(cells) {
        records.push({ line, cells: cells.map((cell) => cell.trim()) });
        line += 1 + (cells.join(' ').match(LINE_BREAK_PATTERN)?.length ?? 0);
        return cells;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new ApiError(422, 'import_file_malformed', { line }) : error;
  }
  const filledRecords = records.filter(({ cells }) => cells.some(Boolean));
  if (records.length === MAX_RECORD_COUNT || filledRecords.length > MAX_IMPORT_ROW_COUNT + 1) {
    throw new ApiError(413, 'import_too_many_rows', { limit: MAX_IMPORT_ROW_COUNT });
  }
  return filledRecords;
}

/** Finds the header of a supported format, and returns the non-empty rows below it. */
export function readCsvTable(bytes: Buffer): { format: CsvFormat; rows: CsvRow[] } {
  if (bytes.length > MAX_IMPORT_BYTES) throw createFileTooLargeError();
  if (!isUtf8(bytes) || bytes.includes(0)) throw new ApiError(422, 'import_encoding_unsupported');
  const text = new TextDecoder().decode(bytes);
  const { format, delimiter, line, offset } = findHeader(text);
  const [header, ...records] = parseRecords(text.slice(offset), delimiter, line);

  const columnNames = header?.cells.map(normalizeColumnName) ?? [];
  const columnIndexes = new Map<string, number>();
  function getColumnIndex(name: string) {
    const index = columnIndexes.get(name) ?? columnNames.indexOf(normalizeColumnName(name));
    columnIndexes.set(name, index);
    return index;
  }
  const repeatedName = format.requiredColumns
    .flat()
    .find((name) => getColumnIndex(name) !== columnNames.lastIndexOf(normalizeColumnName(name)));
  if (repeatedName) throw new ApiError(422, 'import_column_repeated', { column: repeatedName });

  // Some programs end every row, but not the header, with a delimiter.
  const maxCellCount = Math.max(columnNames.length, Math.min(...records.map(({ cells }) => cells.length)));
  const rows = records.map(({ line, cells }) => ({
    line,
    isMisaligned: cells.length > maxCellCount || cells.slice(columnNames.length).some(Boolean),
    getCell(...names: string[]) {
      const index = names.map(getColumnIndex).find((index) => index >= 0);
      return unescapeFormula(cells[index ?? -1] ?? '');
    },
  }));
  return { format, rows };
}
