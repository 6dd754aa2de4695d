import { SIDE_RULES } from './commonTypeRules.js';
import type { CsvFormat, RowCells } from './csvFormat.js';

function adjustCells({ type = '', subtype = '', description = '' }: RowCells): RowCells {
  // A stock can share its ticker with a coin.
  if (!/^(crypto|fiat|$)/i.test(subtype)) return { type: subtype, subtype: '' };
  const isReward = /deposit/i.test(type) && /dividend|airdrop|mining|fork|staking/i.test(description);
  return { type: isReward ? 'reward' : type, subtype: '' };
}

export const deltaFormat: CsvFormat = {
  name: 'delta',
  columns: {
    date: ['Date'],
    type: ['Way', 'Type'],
    subtype: ['Base type'],
    asset: ['Base currency (name)', 'Base currency'],
    quantity: ['Base amount'],
    total: ['Quote amount'],
    currency: ['Quote currency', 'Quote currency (name)'],
    fee: ['Fee amount', 'Fee'],
    feeAsset: ['Fee currency (name)', 'Fee currency'],
    description: ['Sent/Received from'],
    note: ['Notes'],
  },
  requiredFields: [['date'], ['type'], ['quantity'], ['asset'], ['total'], ['currency']],
  typeRules: [
    ...SIDE_RULES,
    [/^deposit$/, 'deposit'],
    [/^withdraw/, 'withdrawal'],
    [/^reward$/, 'reward'],
    [/^transfer$/, 'internal'],
  ],
  stablecoinsAsCash: 'nowhere',
  isExchangeExport: false,
  adjustCells,
};
