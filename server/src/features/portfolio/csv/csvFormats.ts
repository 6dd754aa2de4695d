import {
  splitCoinbaseNote,
  splitCurrencyPair,
  splitKrakenPair,
  splitSymbolAndName,
} from './exchangeNotation.js';

export const CSV_FORMAT_NAMES = ['paperwick', 'coinbase', 'binance', 'kraken', 'delta'] as const;

/** One row's cells under common names. Numbers and dates are still text. */
export interface TradeCells {
  date: string;
  /** `buy` or `sell`, or the file's own word for a row that is not a trade. */
  type: string;
  symbol: string;
  coinName?: string | undefined;
  coinId?: string;
  quantity: string;
  /** The currency of `unitPrice` and `total`. */
  currency: string;
  unitPrice?: string;
  total?: string;
  /** What was paid or received, where that is not `total` of `currency`. */
  counterAsset?: { symbol: string; quantity: string } | undefined;
  isPriceEstimated?: boolean;
}

/** Returns the cell of the first listed column that the file has, or '' when it has none. */
export type GetCell = (...columnNames: string[]) => string;

export interface CsvFormat {
  name: (typeof CSV_FORMAT_NAMES)[number];
  /** Each entry lists alternative names. Case, spacing and punctuation are ignored. */
  requiredColumns: string[][];
  /** Absent where the exchange generates the notes. */
  noteColumns?: string[];
  mapRow(getCell: GetCell): TradeCells;
}

const paperwickFormat: CsvFormat = {
  name: 'paperwick',
  requiredColumns: [['Date'], ['Side'], ['Symbol', 'Coin ID'], ['Quantity'], ['Price USD']],
  noteColumns: ['Note', 'Notes'],
  mapRow: (getCell) => ({
    date: getCell('Date'),
    type: getCell('Side'),
    symbol: getCell('Symbol'),
    coinId: getCell('Coin ID'),
    quantity: getCell('Quantity'),
    currency: 'USD',
    unitPrice: getCell('Price USD'),
    isPriceEstimated: /^(yes|true|1)$/i.test(getCell('Price estimated')),
  }),
};

const coinbaseFormat: CsvFormat = {
  name: 'coinbase',
  requiredColumns: [
    ['Timestamp'],
    ['Transaction Type'],
    ['Asset'],
    ['Quantity Transacted'],
    ['Price Currency', 'Spot Price Currency'],
    ['Price at Transaction', 'Spot Price at Transaction'],
  ],
  mapRow(getCell) {
    const symbol = getCell('Asset');
    const type = getCell('Transaction Type').replace(/^advanced? trade /i, '');
    const note = splitCoinbaseNote(getCell('Notes'));
    // A conversion is a sell of the row's asset; only its note names what was received.
    const isConversion = /^convert$/i.test(type) && note?.symbol === symbol.toUpperCase();
    return {
      date: getCell('Timestamp'),
      type: isConversion ? 'sell' : type,
      symbol,
      quantity: getCell('Quantity Transacted'),
      currency: getCell('Price Currency', 'Spot Price Currency'),
      unitPrice: getCell('Price at Transaction', 'Spot Price at Transaction'),
      counterAsset: note?.counterAsset,
    };
  },
};

const binanceFormat: CsvFormat = {
  name: 'binance',
  requiredColumns: [['Date(UTC)', 'Time'], ['Pair'], ['Side'], ['Price'], ['Executed'], ['Amount']],
  mapRow(getCell) {
    // Amounts carry their unit, as in `100USDT`, which tells where the pair splits.
    const { base, quote } = splitCurrencyPair(getCell('Pair'), /[A-Z]{0,10}$/i.exec(getCell('Amount'))?.[0]);
    const removeUnit = (amount: string, unit: string) =>
      amount.toUpperCase().endsWith(unit) ? amount.slice(0, amount.length - unit.length) : amount;
    return {
      date: getCell('Date(UTC)', 'Time'),
      type: getCell('Side'),
      symbol: base,
      quantity: removeUnit(getCell('Executed'), base),
      currency: quote,
      unitPrice: getCell('Price'),
      total: removeUnit(getCell('Amount'), quote),
    };
  },
};

const krakenFormat: CsvFormat = {
  name: 'kraken',
  requiredColumns: [['Pair'], ['Time'], ['Type'], ['Price'], ['Cost'], ['Vol']],
  mapRow(getCell) {
    const { base, quote } = splitKrakenPair(getCell('Pair'));
    return {
      date: getCell('Time'),
      // A margin trade opens or closes a borrowed position and changes no holding.
      type: /[1-9]/.test(getCell('Margin')) ? 'margin' : getCell('Type'),
      symbol: base,
      quantity: getCell('Vol'),
      currency: quote,
      unitPrice: getCell('Price'),
      total: getCell('Cost'),
    };
  },
};

const deltaFormat: CsvFormat = {
  name: 'delta',
  requiredColumns: [
    ['Date'],
    ['Way'],
    ['Base amount'],
    ['Base currency (name)', 'Base currency'],
    ['Quote amount'],
    ['Quote currency'],
  ],
  noteColumns: ['Notes'],
  mapRow(getCell) {
    const { symbol, name } = splitSymbolAndName(getCell('Base currency (name)', 'Base currency'));
    const assetType = getCell('Base type');
    const way = getCell('Way');
    // A stock or a currency can share its ticker with a coin.
    const isOtherAssetTrade = /buy|sell/i.test(way) && !/^crypto|^$/i.test(assetType);
    return {
      date: getCell('Date'),
      type: isOtherAssetTrade ? assetType : way,
      symbol,
      coinName: name,
      quantity: getCell('Base amount'),
      currency: splitSymbolAndName(getCell('Quote currency')).symbol,
      total: getCell('Quote amount'),
    };
  },
};

export const CSV_FORMATS = [paperwickFormat, coinbaseFormat, binanceFormat, krakenFormat, deltaFormat];
