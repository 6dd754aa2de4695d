import { CURRENCIES } from '../../../markets/exchangeRates/currencies.js';
import { COMMON_TYPE_RULES } from './commonTypeRules.js';
import type { CsvFormat } from './csvFormat.js';

/** A user's own sheet, with any of the export's columns. */
const sheetFormat: CsvFormat = {
  name: 'paperwick',
  columns: {
    date: ['Date'],
    time: ['Time'],
    type: ['Side'],
    asset: ['Symbol'],
    coinId: ['Coin ID'],
    quantity: ['Quantity'],
    price: ['Price paid', ...CURRENCIES.map((currency) => `Price ${currency}`)],
    currency: ['Currency'],
    priceUsd: ['Price USD'],
    fee: ['Fee'],
    feeCoinId: ['Fee coin ID'],
    feeUsd: ['Fee USD'],
    isPriceEstimated: ['Price estimated'],
    note: ['Note', 'Notes'],
  },
  requiredFields: [['date'], ['type'], ['asset', 'coinId'], ['quantity'], ['price']],
  typeRules: COMMON_TYPE_RULES,
  stablecoinsAsCash: 'quote',
  isExchangeExport: false,
};

const exportFormat: CsvFormat = {
  ...sheetFormat,
  requiredFields: [...sheetFormat.requiredFields, ['feeCoinId']],
};

const version1ExportFormat: CsvFormat = {
  ...sheetFormat,
  requiredFields: [...sheetFormat.requiredFields, ['coinId'], ['isPriceEstimated']],
  hasBuysFirst: true,
};

export const paperwickFormats = [exportFormat, version1ExportFormat, sheetFormat];
