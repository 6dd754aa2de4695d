import { SIDE_RULES } from './commonTypeRules.js';
import type { CsvFormat, RowCells } from './csvFormat.js';

// Kraken prefixes its oldest coins with X and its currencies with Z, as in XXBTZEUR.
const PREFIXED_PAIR_PATTERN = /^X([A-Z]{3})[XZ]([A-Z]{3})$|^(USDT)Z(USD)$|^Z([A-Z]{3})Z([A-Z]{3})$/;
const PREFIXED_ASSET_PATTERN =
  /^X(?=(ETC|ETH|LTC|MLN|REP|XBT|XDG|XLM|XMR|XRP|ZEC)$)|^Z(?=(USD|EUR|GBP|CAD|AUD|JPY|PLN|SEK|DKK|MXN|ARS)$)/;
// A staked or held balance has a suffix, as in DOT28.S or EUR.HOLD.
const BALANCE_SUFFIX_PATTERN = /(03|04|07|14|21|28)?\.[A-Z]+$/;

const tradesFormat: CsvFormat = {
  name: 'kraken',
  columns: {
    id: ['txid'],
    date: ['time'],
    pair: ['pair'],
    type: ['type'],
    price: ['price'],
    total: ['cost'],
    fee: ['fee'],
    quantity: ['vol'],
    description: ['margin'],
  },
  requiredFields: [['date'], ['pair'], ['type'], ['price'], ['total'], ['quantity']],
  typeRules: SIDE_RULES,
  stablecoinsAsCash: 'everywhere',
  isExchangeExport: true,
  adjustCells: ({ pair = '', type, description: margin = '' }) => ({
    pair: pair.toUpperCase().replace(PREFIXED_PAIR_PATTERN, '$1$3$5/$2$4$6'),
    // A margin trade opens or closes a borrowed position and changes no holding.
    type: /[1-9]/.test(margin) ? 'margin' : type,
  }),
};

function adjustLedgerCells({
  asset = '',
  type = '',
  subtype,
  fee = '',
  description: ledgerId,
  balance,
}: RowCells): RowCells {
  const symbol = asset.toUpperCase().replace(BALANCE_SUFFIX_PATTERN, '').replace(PREFIXED_ASSET_PATTERN, '');
  const assetCells = { asset: symbol, feeAsset: symbol };
  // A row without a txid and a balance is the pending copy of another row.
  if (ledgerId === '' && !balance) return { ...assetCells, type: 'pending', subtype: '' };
  // Without a subtype, only Kraken's commission tells a reward from a move between wallets.
  return /^earn$/i.test(type) && !subtype && /[1-9]/.test(fee)
    ? { ...assetCells, subtype: 'reward' }
    : assetCells;
}

const ledgerFormat: CsvFormat = {
  name: 'kraken',
  columns: {
    // The refid of a trade's rows is that trade's txid in the list of trades.
    id: ['refid'],
    groupId: ['refid'],
    description: ['txid'],
    date: ['time'],
    type: ['type'],
    subtype: ['subtype'],
    asset: ['asset'],
    quantity: ['amount'],
    total: ['amountusd'],
    balance: ['balance'],
    fee: ['fee'],
  },
  requiredFields: [['groupId'], ['date'], ['type'], ['asset'], ['quantity']],
  typeRules: [
    [/^(trade|spend|receive|settled|sale|conversion)\b/, 'trade'],
    [/delistingconversion|^adjustment/, 'migration'],
    [/spot|allocat|migration|^pending$|^(hybrid)?earn(deposit|withdrawal)?$/, 'internal'],
    [/^(deposit|withdrawal)\b/, 'transfer'],
    [/reward|airdrop|bonus|^(staking|dividend|transfer|margin|rollover)\b/, 'reward'],
  ],
  stablecoinsAsCash: 'nowhere',
  isExchangeExport: true,
  isLedger: true,
  adjustCells: adjustLedgerCells,
};

export const krakenFormats = [tradesFormat, ledgerFormat];
