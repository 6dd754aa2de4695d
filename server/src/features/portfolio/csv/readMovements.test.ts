import { describe, expect, it } from 'vitest';
import { readText } from '../../../../test/import/readText.js';
import { MAX_IMPORT_ROW_COUNT } from '../limits.js';
import { readMovements, type ReadOptions } from './readMovements.js';

const HEADER = 'Date,Side,Symbol,Quantity,Price USD,Note';
const readRows = (rows: string[], options?: ReadOptions) => readText([HEADER, ...rows].join('\n'), options);
const getValues = (text: string) => readText(text).movements.map(({ line: _line, ...values }) => values);
const requoteLines = (text: string, suffix = '') =>
  text.replace(/^.+$/gm, (line) => `"${line.replaceAll('"', '""')}"${suffix}`);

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
    [
      'rows that a spreadsheet has quoted as a whole',
      requoteLines(cleanText.replace('42000.25', '"42,000.25"')),
    ],
    ['quoted rows padded with semicolons', requoteLines(cleanText, ';;')],
    ['translated headers and sides', cleanText.replace('Date,Side', 'Datum,Seite').replace('buy', 'Kauf')],
    ['a delimiter after every row', cleanText.replace('first', 'first,').replace('1500,', '1500,,')],
  ])('reads a file with %s like a clean one', (_variant, text) => {
    expect(getValues(text)).toEqual(getValues(cleanText));
  });

  it('reads the values of a clean file', () => {
    expect(getValues(cleanText)).toMatchObject([
      {
        side: 'buy',
        asset: { symbol: 'BTC', quantity: '0.5' },
        price: { amount: '42000.25', currency: 'USD' },
        note: 'first',
      },
      { side: 'sell', asset: { quantity: '0.25' }, price: { amount: '1500' } },
    ]);
  });

  it('counts title rows, empty rows and line breaks inside a note in line numbers', () => {
    const { movements } = readText(
      `Title\r\n${HEADER}\r\n\r\n2024-01-16,buy,BTC,1,1,"a\r\nb"\r\n2024-01-17,buy,BTC,1,1,`,
    );
    expect(movements.map(({ line }) => line)).toEqual([4, 6]);
  });

  it('skips a row whose cells an unquoted decimal comma has shifted', () => {
    const { skippedRows } = readRows(['2024-01-16,buy,BTC,1,100,', '2024-01-17,buy,BTC,1,5,100,']);
    expect(skippedRows).toMatchObject([{ line: 3, reason: 'misaligned_row' }]);
  });

  it.each([
    ['import_format_unknown', Buffer.from('Name,Age\nAda,36')],
    ['import_format_unknown', Buffer.alloc(0)],
    ['import_column_missing', Buffer.from('Date,Side,Symbol,Quantity\n2024-01-16,buy,BTC,1')],
    ['import_file_malformed', Buffer.from(`${HEADER}\n2024-01-16,buy,BTC,1,1,"unclosed`)],
    ['import_column_repeated', Buffer.from(`${HEADER},Quantity\n2024-01-16,buy,BTC,1,1,,2`)],
    ['import_encoding_unsupported', Buffer.from(`${HEADER}\n2024-01-16,buy,BTC,1,1,café`, 'latin1')],
    ['import_file_malformed', Buffer.from(`${HEADER}\n2024-01-16,buy,BTC,1,1,"${'\n'.repeat(70_000)}"`)],
    [
      'import_too_many_rows',
      Buffer.from(HEADER + '\n2024-01-16,buy,BTC,1,1,'.repeat(MAX_IMPORT_ROW_COUNT + 1)),
    ],
  ])('throws %s (case %#)', (code, bytes) => {
    expect(() => readMovements(bytes)).toThrow(code);
  });
});

it('reads a file whose every line ends with thousands of empty cells', () => {
  const padding = ','.repeat(16_000);
  const { movements } = readText(`${HEADER}${padding}\n2024-01-16,buy,BTC,1,1,${padding}`);
  expect(movements).toMatchObject([{ asset: { quantity: '1' } }]);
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
    '1705400000',
  ])('reads %s as 2024-01-16', (date) => {
    expect(readRows([`${date},buy,BTC,1,1,`]).movements[0]?.timestamp.date).toBe('2024-01-16');
  });

  it.each(['2024-02-30', '1999-01-01', '9999-12-31T23:59:59Z', 'yesterday', ''])(
    'skips the date "%s" as invalid',
    (date) => {
      expect(readRows([`${date},buy,BTC,1,1,`]).skippedRows).toMatchObject([
        { line: 2, reason: 'invalid_date', text: date },
      ]);
    },
  );

  it('asks about a date that could be day-first or month-first', () => {
    const { movements, dateQuestion } = readRows(['01/02/2024,buy,BTC,1,1,']);
    expect(movements).toEqual([]);
    expect(dateQuestion?.options.map(({ value }) => value)).toEqual(['2024-02-01', '2024-01-02']);
  });

  it('reads a date with dots as day-first', () => {
    expect(readRows(['01.02.2024,buy,BTC,1,1,']).movements[0]?.timestamp.date).toBe('2024-02-01');
  });

  it('applies the answered dateOrder', () => {
    expect(
      readRows(['01/02/2024,buy,BTC,1,1,'], { dateOrder: 'month_first' }).movements[0]?.timestamp.date,
    ).toBe('2024-01-02');
  });

  it('takes the order from another row that has only one reading', () => {
    const { movements, dateQuestion } = readRows(['01/02/2024,buy,BTC,1,1,', '13/02/2024,buy,BTC,1,1,']);
    expect(movements[0]?.timestamp.date).toBe('2024-02-01');
    expect(dateQuestion).toBeNull();
  });

  it('asks when other rows contradict each other', () => {
    const rows = ['01/02/2024', '13/02/2024', '02/14/2024'].map((date) => `${date},buy,BTC,1,1,`);
    expect(readRows(rows).skippedRows).toMatchObject([{ line: 2, reason: 'needs_answer' }]);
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
    expect(readRows([`2024-01-16,buy,BTC,${text},1,`]).movements[0]?.asset.quantity).toBe(expected);
  });

  it.each(['0', '-1', 'one', '2k', '5 ETH', '1.2.3', '1e99', ''])('skips a buy of "%s"', (text) => {
    expect(readRows([`2024-01-16,buy,BTC,${text},1,`]).skippedRows).toMatchObject([
      { reason: 'invalid_quantity' },
    ]);
  });

  it('asks whether 1.234 has a decimal point when no other number tells', () => {
    const { movements, numberQuestion } = readRows(['2024-01-16,buy,BTC,1.234,100,']);
    expect(movements).toEqual([]);
    expect(numberQuestion?.options.map(({ value }) => value)).toEqual(['1.234', '1234']);
  });

  it('takes the decimal separator from another number', () => {
    expect(readRows(['2024-01-16,buy,BTC,"0,5",60.000,']).movements[0]?.price?.amount).toBe('60000');
  });

  it('reads a price with a euro sign as EUR', () => {
    expect(readRows(['2024-01-16,buy,BTC,1,€100,']).movements[0]?.price).toMatchObject({
      amount: '100',
      currency: 'EUR',
    });
  });

  it.each(['60k', '-5', 'free'])('skips a buy at the price "%s"', (text) => {
    expect(readRows([`2024-01-16,buy,BTC,1,${text},`]).skippedRows).toMatchObject([
      { reason: 'invalid_price', text },
    ]);
  });
});

describe('times', () => {
  it.each([
    ['2024-01-16 22:00:00-04:00', '2024-01-17T02:00:00.000Z'],
    ['2024-01-16T09:30:15.123Z', '2024-01-16T09:30:15.000Z'],
    ['1/16/24 12:05 AM UTC', '2024-01-16T00:05:00.000Z'],
    ['16.01.2024 09:30 GMT+0530', '2024-01-16T04:00:00.000Z'],
  ])('reads %s as the instant %s', (text, expected) => {
    expect(readRows([`${text},buy,BTC,1,1,`]).movements[0]?.timestamp.utcMs).toBe(Date.parse(expected));
  });

  it.each(['1/16/24 9:30 PM', '45307.895833333'])(
    "keeps %s in the user's own sheet as a local time",
    (text) => {
      expect(readRows([`${text},buy,BTC,1,1,`]).movements[0]?.timestamp).toEqual({
        date: '2024-01-16',
        time: '21:30:00',
        utcMs: null,
      });
    },
  );
});

describe('order', () => {
  it('reverses the rows of one date in a file that lists the newest first', () => {
    const rows = [
      '2024-01-17,buy,BTC,1,1,third',
      '2024-01-17,sell,BTC,1,1,second',
      '2024-01-16,buy,BTC,1,1,first',
    ];
    expect(readRows(rows).movements.map(({ note }) => note)).toEqual(['first', 'second', 'third']);
  });

  it('puts buys before sells in an export of version 1', () => {
    const { movements } = readText(
      'Date,Side,Symbol,Coin ID,Quantity,Price USD,Price estimated,Note\n2024-01-16,sell,BTC,bitcoin,1,2,no,\n2024-01-16,buy,BTC,bitcoin,1,1,no,',
    );
    expect(movements.map(({ side }) => side)).toEqual(['buy', 'sell']);
  });
});
