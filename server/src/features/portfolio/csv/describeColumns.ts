import { toPlainWords } from './cellText.js';
import { findColumnIndexes, parseColumnName } from './columns.js';
import { findAnyTable } from './findHeader.js';
import { SIDE_RULES } from './formats/commonTypeRules.js';
import { MAPPABLE_FIELDS, type MappableField } from './formats/csvFormat.js';
import { SUGGESTED_COLUMNS } from './formats/custom.js';
import { readRecords } from './readRecords.js';
import { isDateCell, type ColumnFields } from './readTable.js';

const SAMPLE_ROW_COUNT = 3;
const MAX_SAMPLE_CELL_LENGTH = 60;

/** The fields that a column's values reveal when its name does not. */
const SAMPLE_TESTS: Partial<Record<MappableField, (sample: string) => boolean>> = {
  // A plain number can be a spreadsheet's day number, but is more often a price.
  date: (sample) => isDateCell(sample) && !/^\d+([.,]\d+)?$/.test(sample),
  type: (sample) => SIDE_RULES.some(([pattern]) => pattern.test(toPlainWords(sample))),
};

function suggestFields(columns: { name: string; samples: string[] }[]): ColumnFields {
  const parsedNames = columns.map(({ name }) => parseColumnName(name));
  const fields: ColumnFields = columns.map(() => null);
  for (const field of MAPPABLE_FIELDS) {
    const indexesBySamples = columns.flatMap(({ samples }, index) =>
      samples.some((sample) => SAMPLE_TESTS[field]?.(sample)) ? [index] : [],
    );
    const index = [...findColumnIndexes(parsedNames, SUGGESTED_COLUMNS[field]), ...indexesBySamples].find(
      (index) => !fields[index],
    );
    if (index !== undefined) fields[index] = field;
  }
  return fields;
}

/** The columns of any file with their first values, for the user to map. */
export function describeColumns(bytes: Buffer) {
  const records: string[][] = [];
  readRecords(bytes, findAnyTable(bytes), ({ cells }) => {
    if (records.length <= SAMPLE_ROW_COUNT)
      records.push(cells.map((cell) => cell.slice(0, MAX_SAMPLE_CELL_LENGTH)));
  });
  const [firstRecord = []] = records;
  const hasHeader = !firstRecord.some(isDateCell);
  const sampleRows = hasHeader ? records.slice(1) : records.slice(0, SAMPLE_ROW_COUNT);
  const columns = firstRecord.map((cell, index) => ({
    name: hasHeader ? cell : '',
    samples: sampleRows.map((cells) => cells[index] ?? ''),
  }));
  const fields = suggestFields(columns);
  return columns.map((column, index) => ({ ...column, suggestedField: fields[index] ?? null }));
}
