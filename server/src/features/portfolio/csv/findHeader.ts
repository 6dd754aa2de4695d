import { isUtf8 } from 'node:buffer';
import { ApiError } from '../../../http/ApiError.js';
import { findColumnIndexes, parseColumnName, type Column } from './columns.js';
import type { CsvFormat } from './formats/csvFormat.js';
import { KNOWN_FORMATS } from './formats/knownFormats.js';
import { MAX_CELL_COUNT, type TableLayout } from './readRecords.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 50;
const MAX_SEARCHED_BYTES = 200_000;
const MIN_COLUMN_COUNT = 2;

interface CandidateLine {
  layout: TableLayout;
  cells: string[];
}

/** Each of the first lines, split at each delimiter that it contains. */
function listCandidateLines(bytes: Buffer): CandidateLine[] {
  if (!isUtf8(bytes) || bytes.includes(0)) throw new ApiError(422, 'import_encoding_unsupported');
  const text = bytes.toString('utf8', 0, MAX_SEARCHED_BYTES);
  const candidates: CandidateLine[] = [];
  let line = 0;
  for (const match of text.matchAll(/([^\r\n]*)(?:\r\n|\n|\r|$)/g)) {
    if (++line > MAX_TITLE_LINE_COUNT + 1) break;
    const lineText = match[1]?.replace(/^\uFEFF/, '') ?? '';
    for (const delimiter of DELIMITERS.filter((delimiter) => lineText.includes(delimiter))) {
      const lineSuffix = delimiter === ';' ? '' : (/;{0,100}$/.exec(lineText.slice(-100))?.[0] ?? '');
      const layout = { delimiter, lineSuffix, line, offset: Buffer.byteLength(text.slice(0, match.index)) };
      // In a line that is quoted as a whole, the delimiters inside the quotation marks count.
      const isRequoted = /^"(?:[^"]|"")*";*$/.test(lineText);
      const unquotedText = isRequoted
        ? lineText
        : lineText.replace(/"[^"]*"/g, (cell) => cell.replaceAll(delimiter, ' '));
      candidates.push({ layout, cells: unquotedText.split(delimiter, MAX_CELL_COUNT) });
    }
  }
  return candidates;
}

const listMissingFields = (format: CsvFormat, columns: Column[]) =>
  format.requiredFields.filter((fields) =>
    fields.every((field) => findColumnIndexes(columns, format.columns[field] ?? []).length === 0),
  );

/** Finds the first line that has every required column of a known format. */
export function findKnownHeader(bytes: Buffer): { format: CsvFormat; layout: TableLayout } {
  let soleMissingColumn: string | undefined;
  for (const { layout, cells } of listCandidateLines(bytes)) {
    const columns = cells.map(parseColumnName);
    for (const format of KNOWN_FORMATS) {
      const [missingFields, ...otherMissingFields] = listMissingFields(format, columns);
      if (!missingFields?.[0]) return { format, layout };
      if (otherMissingFields.length === 0) soleMissingColumn ??= format.columns[missingFields[0]]?.[0];
    }
  }
  throw soleMissingColumn
    ? new ApiError(422, 'import_column_missing', { column: soleMissingColumn })
    : new ApiError(422, 'import_format_unknown');
}

const countFilledCells = ({ cells }: CandidateLine) => cells.filter((cell) => /[^\s"]/.test(cell)).length;

/**
 * Finds the table of an unknown file: the delimiter and cell count that the most cells share, from the first such line
 * that is more than half filled, since a spreadsheet pads title rows with delimiters.
 */
export function findAnyTable(bytes: Buffer): TableLayout {
  const candidates = listCandidateLines(bytes).filter(
    (candidate) => countFilledCells(candidate) >= Math.max(MIN_COLUMN_COUNT, candidate.cells.length / 2),
  );
  const getScore = ({ layout, cells }: CandidateLine) =>
    cells.length *
    candidates.filter(
      (other) => other.layout.delimiter === layout.delimiter && other.cells.length === cells.length,
    ).length;
  const [firstLine] = candidates.toSorted((first, second) => getScore(second) - getScore(first));
  if (!firstLine) throw new ApiError(422, 'import_format_unknown');
  return firstLine.layout;
}
