import { describe, expect, it } from 'vitest';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../limits.js';
import { parseTradeFile, type NotationAnswers } from './parseTradeFile.js';

const HEADER = 'Date,Side,Symbol,Quantity,Price USD,Note';
const parseText = (text: string, answers?: NotationAnswers) => parseTradeFile(Buffer.from(text), answers);
const parseRows = (rows: string[], answers?: NotationAnswers) =>
  parseText([HEADER, ...rows].join('\n'), answers);
const getValues = (text: string) => parseText(text).trades.map(({ line: _line, ...values }) => values);

describe('file layout', () => {
  const cleanText = `${HEADER}\n2024-01-16,buy,BTC,0.5,42000.25,first\n2024-02-01,sell,BTC,0.25,1500,\n`;

  it.each([
    ['a BOM', `\uFEFF${cleanText}`],
    ['CRLF', cleanText.replaceAll('\n', '\r\n')],
    ['CR', cleanText.replaceAll('\n', '\r')],
    ['semicolons and decimal commas', cleanText.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', cleanText.replaceAll(',', '\t')],
    ['title rows', `sep=,\nMy "trades\nUser,someone\n\n${cleanText}`],
    ['empty rows', cleanText.replaceAll('\n', '\n\n,,,,,\n')],
    ['header case and spacing', cleanText.replace(HEADER, ' DATE , side,SYMBOL,  quantity,price_usd, NOTE')],
    [
      'currency signs and grouping',
      cleanText.replace('42000.25', '"$42,000.25"').replace('1500', '1 500 USD'),
    ],
    ['full-width characters', cleanText.replace('buy', 'ｂｕｙ').replace('1500', '１５００')],
    ['a delimiter after every row', cleanText.replace('first', 'first,').replace('1500,', '1500,,')],
  ])('reads a file with %s like a clean one', (_variant, text) => {
    expect(getValues(text)).toEqual(getValues(cleanText));
    expect(getValues(text)).toMatchObject([{ quantity: '0.5', priceUsd: '42000.25' }, { priceUsd: '1500' }]);
  });

  it('counts title rows, empty rows and line breaks inside a note in line numbers', () => {
    const { trades } = parseText(
      `Title\r\n${HEADER}\r\n\r\n2024-01-16,buy,BTC,1,1,"a\r\nb"\r\n2024-01-17,buy,BTC,1,1,`,
    );
    expect(trades.map(({ line }) => line)).toEqual([4, 6]);
  });

  it('skips a row whose cells an unquoted decimal comma has shifted', () => {
    const { skippedRows } = parseRows(['2024-01-16,buy,BTC,1,100,', '2024-01-17,buy,BTC,1,5,100,']);
    expect(skippedRows).toMatchObject([{ line: 3, reason: 'misaligned_row' }]);
  });

  it.each([
    ['import_format_unknown', Buffer.from('Name,Age\nAda,36')],
    ['import_format_unknown', Buffer.alloc(0)],
    ['import_column_missing', Buffer.from('Date,Side,Symbol,Quantity\n2024-01-16,buy,BTC,1')],
    ['import_file_malformed', Buffer.from(`${HEADER}\n2024-01-16,buy,BTC,1,1,"unclosed`)],
    ['import_column_repeated', Buffer.from(`${HEADER},Quantity\n2024-01-16,buy,BTC,1,1,,2`)],
    ['import_encoding_unsupported', Buffer.from(`${HEADER}\n2024-01-16,buy,BTC,1,1,café`, 'latin1')],
    ['import_file_too_large', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
    [
      'import_too_many_rows',
      Buffer.from(HEADER + '\n2024-01-16,buy,BTC,1,1,'.repeat(MAX_IMPORT_ROW_COUNT + 1)),
    ],
  ])('throws %s (case %#)', (code, bytes) => {
    expect(() => parseTradeFile(bytes)).toThrow(code);
  });
});

it('reads a file whose every line ends with thousands of empty cells', () => {
  const padding = ','.repeat(16_000);
  const { trades } = parseText(`${HEADER}${padding}\n2024-01-16,buy,BTC,1,1,${padding}`);
  expect(trades).toMatchObject([{ quantity: '1' }]);
});

describe('dates', () => {
  it.each([
    '2024-01-16T23:59:59.123Z',
    '2024-01-16 22:00:00-04:00',
    '2024/1/16',
    '16.01.2024 09:30',
    '1/16/24 9:30 PM',
    '"Jan 16, 2024"',
    '16-Jan-24',
    '"mar., 16 ene 2024"',
    '16 Ocak 2024',
    '20240116',
    '45307',
  ])('reads %s as 2024-01-16', (date) => {
    expect(parseRows([`${date},buy,BTC,1,1,`]).trades[0]?.date).toBe('2024-01-16');
  });

  it.each(['2024-02-30', '1999-01-01', 'yesterday', ''])('skips the date "%s" as invalid', (date) => {
    expect(parseRows([`${date},buy,BTC,1,1,`]).skippedRows).toEqual([
      { line: 2, reason: 'invalid_date', text: date },
    ]);
  });

  it('asks about a date that could be day-first or month-first', () => {
    const { trades, dateQuestion } = parseRows(['01/02/2024,buy,BTC,1,1,']);
    expect(trades).toEqual([]);
    expect(dateQuestion?.options.map(({ value }) => value)).toEqual(['2024-02-01', '2024-01-02']);
  });

  it('applies the answered dateOrder', () => {
    expect(parseRows(['01/02/2024,buy,BTC,1,1,'], { dateOrder: 'month_first' }).trades[0]?.date).toBe(
      '2024-01-02',
    );
  });

  it('takes the order from another row that has only one reading', () => {
    const { trades, dateQuestion } = parseRows(['01/02/2024,buy,BTC,1,1,', '13/02/2024,buy,BTC,1,1,']);
    expect([trades[0]?.date, dateQuestion]).toEqual(['2024-02-01', null]);
  });

  it('asks when other rows contradict each other', () => {
    const rows = ['01/02/2024', '13/02/2024', '02/14/2024'].map((date) => `${date},buy,BTC,1,1,`);
    expect(parseRows(rows).skippedRows).toMatchObject([{ line: 2, reason: 'needs_answer' }]);
  });
});

describe('numbers', () => {
  it.each([
    ['1.5E-07', '0.00000015'],
    ['"1.234,56"', '1234.56'],
    ["1'234.5", '1234.5'],
    ['"1,23,456.5"', '123456.5'],
    ['"0,024"', '0.024'],
    ['.5', '0.5'],
  ])('reads the quantity %s as %s', (text, expected) => {
    expect(parseRows([`2024-01-16,buy,BTC,${text},1,`]).trades[0]?.quantity).toBe(expected);
  });

  it.each(['0', '-1', 'one', '1.2.3', '1e99', ''])('skips a buy of "%s"', (text) => {
    expect(parseRows([`2024-01-16,buy,BTC,${text},1,`]).skippedRows).toMatchObject([
      { reason: 'invalid_quantity' },
    ]);
  });

  it('asks whether 1.234 has a decimal point when no other number tells', () => {
    const { trades, numberQuestion } = parseRows(['2024-01-16,buy,BTC,1.234,100,']);
    expect(trades).toEqual([]);
    expect(numberQuestion?.options.map(({ value }) => value)).toEqual(['1.234', '1234']);
  });

  it('takes the decimal separator from another number', () => {
    expect(parseRows(['2024-01-16,buy,BTC,"0,5",60.000,']).trades[0]?.priceUsd).toBe('60000');
  });

  it('does not read a price with a euro sign as USD', () => {
    expect(parseRows(['2024-01-16,buy,BTC,1,€100,']).trades).toMatchObject([
      { priceUsd: null, isPriceEstimated: true },
    ]);
  });
});
