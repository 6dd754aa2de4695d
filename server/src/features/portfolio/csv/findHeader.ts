import { ApiError } from '../../../http/ApiError.js';
import { CSV_FORMATS, type CsvFormat } from './csvFormats.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 50;
const MAX_HEADER_LENGTH = 5_000;

interface HeaderLocation {
  format: CsvFormat;
  delimiter: string;
  line: number;
  offset: number;
}

export const normalizeColumnName = (name: string) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** Finds the first line that has every required column of a format. */
export function findHeader(text: string): HeaderLocation {
  let line = 0;
  let soleMissingColumn: string | undefined;
  for (const match of text.matchAll(/[^\r\n]*(?:\r\n|\n|\r|$)/g)) {
    if (++line > MAX_TITLE_LINE_COUNT + 1) break;
    for (const delimiter of DELIMITERS) {
      const names = match[0].slice(0, MAX_HEADER_LENGTH).split(delimiter).map(normalizeColumnName);
      for (const format of CSV_FORMATS) {
        const missingColumns = format.requiredColumns.filter(
          (alternatives) => !alternatives.some((name) => names.includes(normalizeColumnName(name))),
        );
        if (missingColumns.length === 0) return { format, delimiter, line, offset: match.index };
        if (missingColumns.length === 1) soleMissingColumn ??= missingColumns[0]?.[0];
      }
    }
  }
  throw soleMissingColumn
    ? new ApiError(422, 'import_column_missing', { column: soleMissingColumn })
    : new ApiError(422, 'import_format_unknown');
}
