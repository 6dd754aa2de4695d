import { COMMON_TYPE_RULES } from './commonTypeRules.js';
import type { CsvFormat, MappableField } from './csvFormat.js';

/** The names by which the columns of an unknown file are suggested to the user. */
export const SUGGESTED_COLUMNS: Record<MappableField, string[]> = {
  date: ['Date', 'Timestamp', 'Date Time', 'Created at', 'Trade date', 'Time'],
  time: ['Time'],
  type: ['Side', 'Action', 'Transaction Type', 'Type', 'Operation', 'Direction'],
  asset: ['Coin', 'Asset', 'Symbol', 'Ticker', 'Token', 'Base Asset', 'Cryptocurrency'],
  pair: ['Pair', 'Market', 'Product', 'Code', 'Instrument'],
  quantity: ['Quantity', 'Qty', 'Executed', 'Size', 'Volume', 'Units', 'Amount'],
  price: ['Price', 'Unit Price', 'Average Price', 'Price per coin', 'Rate'],
  total: ['Subtotal', 'Total', 'Cost', 'Value'],
  currency: ['Currency', 'Price Currency', 'Quote Currency', 'Quote Asset', 'Fiat'],
  fee: ['Fee', 'Fees', 'Fee Amount'],
  feeAsset: ['Fee Currency', 'Fee Coin', 'Fee Asset'],
  receivedQuantity: ['Received Amount', 'Received Quantity', 'Buy Amount', 'Buy Quantity'],
  receivedAsset: ['Received Currency', 'Received Asset', 'Buy Currency', 'Buy Asset'],
  sentQuantity: ['Sent Amount', 'Sent Quantity', 'Sell Amount', 'Sell Quantity'],
  sentAsset: ['Sent Currency', 'Sent Asset', 'Sell Currency', 'Sell Asset'],
  note: ['Note', 'Notes', 'Comment', 'Description', 'Remark'],
};

export function createCustomFormat(fields: (MappableField | null)[]): CsvFormat {
  const hasBothSides = fields.includes('sentQuantity') || fields.includes('receivedQuantity');
  return {
    name: 'custom',
    columns: {},
    requiredFields: [],
    typeRules: fields.includes('type') ? COMMON_TYPE_RULES : [...COMMON_TYPE_RULES, [/^$/, 'trade']],
    stablecoinsAsCash: hasBothSides ? 'nowhere' : 'quote',
    isExchangeExport: false,
  };
}
