import { createNotationReader } from './createNotationReader.js';
import { getDateReadings, type DateOrder } from './getDateReadings.js';
import { getNumberReadings, type DecimalSeparator } from './getNumberReadings.js';
import { createSkippedRow, type ParsedTrade, type SkippedRow } from './importRows.js';
import { readCsvTable } from './readCsvTable.js';
import { readTrade, type TradeRow } from './readTrade.js';

const TRANSFER_TYPE_PATTERN = /send|receive|deposit|withdraw|transfer/i;

export interface NotationAnswers {
  dateOrder?: DateOrder | undefined;
  decimalSeparator?: DecimalSeparator | undefined;
}

/** Reads an export of any supported format. Every non-empty row below the header becomes a trade or a skipped row. */
export function parseTradeFile(bytes: Buffer, answers: NotationAnswers = {}) {
  const { format, rows } = readCsvTable(bytes);
  const skippedRows: SkippedRow[] = [];
  const tradeRows: TradeRow[] = [];
  for (const { line, isMisaligned, getCell } of rows) {
    // NFKC maps full-width letters and digits to ASCII. The note is the user's text and stays as it is.
    const cells = format.mapRow((...names) => getCell(...names).normalize('NFKC'));
    const note = getCell(...(format.noteColumns ?? []));
    const side = cells.type.toLowerCase().replace(/\.$/, '');
    if (isMisaligned) skippedRows.push(createSkippedRow(line, 'misaligned_row'));
    else if (side === 'buy' || side === 'sell') tradeRows.push({ ...cells, line, side, note });
    else
      skippedRows.push(
        createSkippedRow(line, TRANSFER_TYPE_PATTERN.test(side) ? 'transfer' : 'not_a_trade', cells.type),
      );
  }

  const dateCells = tradeRows.map(({ line, date }) => ({ line, text: date }));
  const numberCells = tradeRows.flatMap(({ line, quantity, unitPrice = '', total = '' }) =>
    [quantity, unitPrice, total].map((text) => ({ line, text })),
  );
  const dateReader = createNotationReader(dateCells, getDateReadings, answers.dateOrder);
  const numberReader = createNotationReader(numberCells, getNumberReadings, answers.decimalSeparator);

  const trades: ParsedTrade[] = [];
  for (const row of tradeRows) {
    const result = readTrade(row, {
      readDateCell: dateReader.readCell,
      readNumberCell: numberReader.readCell,
    });
    if ('reason' in result) skippedRows.push(result);
    else trades.push(result);
  }
  return {
    format: format.name,
    trades,
    skippedRows,
    dateQuestion: dateReader.question,
    numberQuestion: numberReader.question,
  };
}
