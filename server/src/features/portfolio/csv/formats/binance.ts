import { SIDE_RULES } from './commonTypeRules.js';
import type { CsvFormat, RowCells } from './csvFormat.js';

const DATE_COLUMNS = ['Time', 'UTC Time', 'Date'];

const tradeFileDefaults = {
  name: 'binance',
  typeRules: SIDE_RULES,
  stablecoinsAsCash: 'everywhere',
  isExchangeExport: true,
} as const;

const tradesFormat: CsvFormat = {
  ...tradeFileDefaults,
  columns: {
    date: DATE_COLUMNS,
    pair: ['Pair'],
    type: ['Side'],
    price: ['Price'],
    quantity: ['Executed'],
    total: ['Amount', 'Total'],
    fee: ['Fee'],
  },
  requiredFields: [['date'], ['pair'], ['type'], ['price'], ['quantity'], ['total']],
};

const marketTradesFormat: CsvFormat = {
  ...tradeFileDefaults,
  columns: {
    date: DATE_COLUMNS,
    pair: ['Market', 'Pair'],
    asset: ['Base Asset'],
    currency: ['Quote Asset'],
    type: ['Side', 'Type'],
    price: ['Price'],
    quantity: ['Amount'],
    total: ['Total'],
    fee: ['Fee'],
    feeAsset: ['Fee Coin'],
  },
  requiredFields: [['date'], ['pair'], ['type'], ['price'], ['quantity'], ['total'], ['feeAsset']],
};

function adjustOrderCells({ date, pair, type, price, total = '', description: status }: RowCells): RowCells {
  // An older list follows each order with a header and its fills, whose date and fee are in these columns.
  if (!date && /^\d/.test(pair ?? ''))
    return { type: 'fee', date: pair, pair: '', quantity: `-${price}`, price: '', total: '' };
  if (!date && /^date/i.test(pair ?? '')) return { type: `${type} header`, pair: '' };
  // A cancelled order counts for the part that was filled.
  return /^[\d.,]*[1-9]/.test(total) ? {} : { type: status };
}

const ordersFormat: CsvFormat = {
  ...tradeFileDefaults,
  columns: {
    date: DATE_COLUMNS,
    pair: ['Pair'],
    type: ['Side', 'Type'],
    price: ['Average Price', 'AvgTrading Price'],
    quantity: ['Executed', 'Executed Quantity', 'Filled'],
    total: ['Trading total', 'Total'],
    description: ['Status'],
  },
  requiredFields: [['date'], ['pair'], ['type'], ['price'], ['quantity'], ['total']],
  typeRules: [...SIDE_RULES, [/^fee$/, 'fee'], [/ header$/, 'internal']],
  adjustCells: adjustOrderCells,
};

const conversionsFormat: CsvFormat = {
  ...tradeFileDefaults,
  columns: {
    date: DATE_COLUMNS,
    sentQuantity: ['Sell', 'Spend Amount'],
    receivedQuantity: ['Buy', 'Receive Amount'],
    description: ['Inverse Price', 'Method'],
    status: ['Status'],
  },
  requiredFields: [['date'], ['sentQuantity'], ['receivedQuantity'], ['description']],
  typeRules: [[/^trade$/, 'trade']],
};

const transferColumns = { date: DATE_COLUMNS, asset: ['Coin'], quantity: ['Amount'], status: ['Status'] };

const withdrawalsFormat: CsvFormat = {
  ...tradeFileDefaults,
  columns: { ...transferColumns, id: ['TXID'], description: ['Network'], fee: ['Fee'], feeAsset: ['Coin'] },
  requiredFields: [['date'], ['asset'], ['quantity'], ['id'], ['description'], ['fee']],
  typeRules: [[/^/, 'withdrawal']],
};

const depositsFormat: CsvFormat = {
  ...tradeFileDefaults,
  columns: { ...transferColumns, id: ['TXID'], description: ['Network'], fee: ['TransactionFee'] },
  requiredFields: [['date'], ['asset'], ['quantity'], ['id'], ['description']],
  typeRules: [[/^deposit$/, 'deposit']],
  // Older lists of deposits and of withdrawals share one header, with a TransactionFee column.
  adjustCells: ({ fee }) => ({ type: fee === undefined ? 'deposit' : 'deposit or withdrawal' }),
};

function adjustLedgerCells({ type = '', asset = '', quantity = '', description }: RowCells): RowCells {
  // Older ledgers list flexible savings a second time, as a token with the prefix LD.
  if (/^LD[A-Z]{2,}/i.test(asset)) return { type: 'savings purchase' };
  // Binance Pay sends coins to another person.
  if (/^(send|transfer|c2c transfer)$/i.test(type) && quantity.startsWith('-'))
    return { type: 'Binance Pay' };
  if (/fee/i.test(type) || /^(buy|sell|transaction)/i.test(type)) return {};
  return { groupId: `${type} ${/small assets/i.test(type) ? description : ''}` };
}

const ledgerFormat: CsvFormat = {
  name: 'binance',
  columns: {
    date: DATE_COLUMNS,
    type: ['Operation'],
    asset: ['Coin'],
    quantity: ['Change'],
    description: ['Remark'],
  },
  requiredFields: [['date'], ['type'], ['asset'], ['quantity']],
  typeRules: [
    [/^(fee|transaction fee|bnb fee deduction)$/, 'fee'],
    // The Earn account repeats, under this name, a reward that the Spot account also lists.
    [/^simple earn .* rewards income$/, 'internal'],
    [/^binance pay$/, 'payment'],
    [
      /^(buy|sell|p2p)\b|^transaction |conver|small assets|otc|auto invest transaction|card spending/,
      'trade',
    ],
    [
      /^(eth 2 0|sol|wbeth2 0) staking( purchase| withdrawals?)?$|token redemption|wrapping|swap (sell|buy)$/,
      'trade',
    ],
    [/^swap farming transaction$|^launchpad (subscribe|token distribution)$/, 'trade'],
    [/^token swap|^asset transfer$/, 'migration'],
    [/reward|interest|airdrop|distribution|rebate|commission|kickback|cashback|voucher|earnings/, 'reward'],
    [/crypto box|red packet|bnb mining|realize|funding fee|insurance|asset recovery/, 'reward'],
    [/^(fiat )?(deposit|withdraw(al)?)$|^(c2c transfer|send|transfer|receive)$/, 'transfer'],
    [/transfer|subscri|redemption|purchase|staking|liquid|loan|repayment/, 'internal'],
  ],
  stablecoinsAsCash: 'nowhere',
  isExchangeExport: true,
  isLedger: true,
  adjustCells: adjustLedgerCells,
};

export const binanceFormats = [
  ordersFormat,
  tradesFormat,
  marketTradesFormat,
  conversionsFormat,
  withdrawalsFormat,
  depositsFormat,
  ledgerFormat,
];
