import { SIDE_RULES } from './commonTypeRules.js';
import type { CsvFormat, RowCells } from './csvFormat.js';

// A number and the ticker after it, as in `0,01 BTC` or `1.200,00 € EUR`, whatever the sentence's language.
const AMOUNT_PATTERN =
  /(?<![\p{L}\d.,])(\d[\d.,'’]*(?:\s\d{3}\b[\d.,]*)*)\s(?:\p{Sc}\s?)?(\d*[A-Z][A-Z\d]*)/gu;
const PAIR_PATTERN = /\b([A-Z\d]+)-([A-Z\d]+)\b/;
const REWARD_SENDER_PATTERN = /COINBASE (EARN|REWARD|REFERRAL|CARD)/;

/** Only the note names the other coin of a conversion or of a trade on a pair such as ETH-BTC. */
function readNote({
  type = '',
  asset = '',
  quantity = '',
  currency = '',
  description = '',
}: RowCells): RowCells {
  const note = description.toUpperCase();
  if (/^receive$/i.test(type) && REWARD_SENDER_PATTERN.test(note)) return { type: 'Reward' };
  const isConversion = /convert|dust/i.test(type);
  const [source, target] = Array.from(note.matchAll(AMOUNT_PATTERN), ([, quantity, symbol]) => ({
    quantity,
    symbol,
  }));
  if (!source || !target || !(isConversion || /buy|sell/i.test(type))) return {};

  if (isConversion) {
    const isTargetRow = source.symbol !== asset.toUpperCase() && target.symbol === asset.toUpperCase();
    const [own, counter] = isTargetRow ? [target, source] : [source, target];
    return {
      quantity: (isTargetRow ? '' : '-') + quantity.replace(/^[-−]/, ''),
      groupId: note,
      describedQuantity: own.quantity,
      counterQuantity: counter.quantity,
      counterAsset: counter.symbol,
    };
  }
  // A short word after the amount is a currency's sign, as in `6500 kr`.
  const isPaidInMoney =
    String(target.symbol).length < 3 || note.split(/[^A-Z\d]+/).includes(currency.toUpperCase());
  const [, base, quote] = PAIR_PATTERN.exec(note) ?? [];
  const counterAsset = base === source.symbol ? quote : isPaidInMoney ? '' : target.symbol;
  // An older note states the value in money although the pair's quote is a coin.
  const isCounterDescribed = counterAsset === target.symbol;
  return {
    counterAsset,
    counterQuantity: isCounterDescribed ? target.quantity : '',
    describedQuantity: isCounterDescribed ? source.quantity : target.quantity,
  };
}

const historyFormat: CsvFormat = {
  name: 'coinbase',
  columns: {
    id: ['ID'],
    date: ['Timestamp'],
    type: ['Transaction Type'],
    asset: ['Asset'],
    quantity: ['Quantity Transacted'],
    currency: ['Price Currency', 'Spot Price Currency'],
    price: ['Price at Transaction', 'Spot Price at Transaction'],
    total: ['Subtotal'],
    fee: ['Fees and/or Spread', 'Fees'],
    description: ['Notes'],
  },
  requiredFields: [['date'], ['type'], ['asset'], ['quantity'], ['price']],
  typeRules: [
    ...SIDE_RULES,
    [/^(advanced? trade|retail mgx dex) buy$|^credit$/, 'buy'],
    [/^(advanced? trade|retail mgx dex) sell$|^(card spend|subscription)$/, 'sell'],
    [/^convert$|dust/, 'conversion'],
    [/^(wrap|unwrap) asset$|^raise offering (pooling|distribution)$/, 'trade'],
    [/migration|deprecation/, 'migration'],
    [/reward|income|earn|interest|rebate|airdrop|card ?back/, 'reward'],
    [/^(pro|prime|exchange|vault|raise offering) |transfer|savings/, 'internal'],
    [/^(receive|deposit)$/, 'deposit'],
    [/send$|^withdrawal$/, 'withdrawal'],
    [/^(donation|admin debit)$/, 'payment'],
  ],
  stablecoinsAsCash: 'nowhere',
  isExchangeExport: true,
  adjustCells: readNote,
};

const proFillsFormat: CsvFormat = {
  name: 'coinbase',
  columns: {
    id: ['trade id'],
    date: ['created at'],
    type: ['side'],
    pair: ['product'],
    quantity: ['size'],
    price: ['price'],
    fee: ['fee'],
  },
  requiredFields: [['date'], ['type'], ['pair'], ['quantity'], ['price']],
  typeRules: SIDE_RULES,
  stablecoinsAsCash: 'everywhere',
  isExchangeExport: true,
};

const proAccountFormat: CsvFormat = {
  name: 'coinbase',
  columns: {
    id: ['trade id'],
    groupId: ['trade id'],
    date: ['time'],
    type: ['type'],
    asset: ['amount/balance unit'],
    quantity: ['amount'],
  },
  requiredFields: [['date'], ['type'], ['asset'], ['quantity']],
  typeRules: [
    [/^(match|conversion)$/, 'trade'],
    [/^fee$/, 'fee'],
    [/^rebate$/, 'reward'],
    [/^(deposit|withdrawal)$/, 'transfer'],
  ],
  stablecoinsAsCash: 'nowhere',
  isExchangeExport: true,
  isLedger: true,
};

export const coinbaseFormats = [historyFormat, proFillsFormat, proAccountFormat];
