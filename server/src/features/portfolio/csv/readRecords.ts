import { CsvError, parse, type Options } from 'csv-parse/sync';
import { ApiError } from '../../../http/ApiError.js';
import { MAX_IMPORT_ROW_COUNT } from '../limits.js';

// Leaves room for an empty row after every row, and bounds the work on a file of empty rows.
const MAX_RECORD_COUNT = 2 * MAX_IMPORT_ROW_COUNT + 100;
const MAX_RECORD_BYTES = 64 * 1024;
/** The rest of a longer row becomes its last cell, which bounds the memory for a file of delimiters. */
export const MAX_CELL_COUNT = 100;
const LINE_BREAKS = ['\r\n', '\n', '\r'];
const LINE_BREAK_PATTERN = /\r\n|\n|\r/g;

/** Where a file's table starts and how its cells are separated. */
export interface TableLayout {
  delimiter: string;
  /** What a spreadsheet with another delimiter has appended to every line, such as `;;`. */
  lineSuffix: string;
  /** The 1-based line of the first record. */
  line: number;
  /** In bytes. */
  offset: number;
}

interface CsvRecord {
  /** The 1-based line of the file on which the record starts. */
  line: number;
  cells: string[];
}

const createOptions = (delimiter: string): Options => ({
  delimiter,
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_RECORD_BYTES,
  ignore_last_delimiters: MAX_CELL_COUNT,
});

/** A spreadsheet that expects another delimiter loads a row as one cell, and saves that cell in quotation marks. */
function splitRequotedRow(cells: string[], delimiter: string): string[] {
  const [firstCell = '', ...otherCells] = cells;
  if (!firstCell.includes(delimiter) || otherCells.some(Boolean)) return cells;
  const options = { ...createOptions(delimiter), record_delimiter: '\0', skip_records_with_error: true };
  return parse(firstCell, options)[0] ?? cells;
}

/** Calls `onRecord` with each non-empty record, so that the cells of unused columns are not retained. */
export function readRecords(bytes: Buffer, layout: TableLayout, onRecord: (record: CsvRecord) => void): void {
  const { delimiter, lineSuffix } = layout;
  let { line } = layout;
  const endsWithSuffix = bytes.toString('utf8', bytes.length - lineSuffix.length) === lineSuffix;
  const tableEnd = bytes.length - (endsWithSuffix ? lineSuffix.length : 0);
  let recordCount = 0;
  let filledRecordCount = 0;
  try {
    parse(bytes.subarray(layout.offset, tableEnd), {
      bom: true,
      ...createOptions(delimiter),
      record_delimiter: [
        ...new Set([...LINE_BREAKS.map((lineBreak) => lineSuffix + lineBreak), ...LINE_BREAKS]),
      ],
      on_record(rawCells) {
        const cells = splitRequotedRow(rawCells, delimiter).map((cell) => cell.trim());
        const isFilled = cells.some(Boolean);
        if (isFilled) filledRecordCount += 1;
        if (++recordCount > MAX_RECORD_COUNT || filledRecordCount > MAX_IMPORT_ROW_COUNT + 1)
          throw new ApiError(413, 'import_too_many_rows', { limit: MAX_IMPORT_ROW_COUNT });
        if (isFilled) onRecord({ line, cells });
        line += rawCells.reduce((count, cell) => count + (cell.match(LINE_BREAK_PATTERN)?.length ?? 0), 1);
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new ApiError(422, 'import_file_malformed', { line }) : error;
  }
}
