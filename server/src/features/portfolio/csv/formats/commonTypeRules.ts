import type { TypeRule } from './csvFormat.js';

export const SIDE_RULES: TypeRule[] = [
  [
    /^(buy|bought|purchase|kauf(en)?|compra(r)?|achat|acheter|acquist[oa]|(aan)?koop|kopen|al(is|im)?)$/,
    'buy',
  ],
  [/^(sell|sold|sale|verkauf(en)?|vent[ae]|vend(a|er|re|i|ita)|verko(op|pen)|sat(is|im)?)$/, 'sell'],
];

/** For files that people or other programs write, in the app's languages. */
export const COMMON_TYPE_RULES: TypeRule[] = [
  ...SIDE_RULES,
  [/\b(margin|futures?|short|cancel\w*)\b/, 'internal'],
  [/\b(buy|bought|purchase)\b/, 'buy'],
  [/\b(sell|sold|spend)\b/, 'sell'],
  [
    /reward|interest|airdrop|income|cashback|bonus|mining|^staking$|belohnung|recompens|ricompens|beloning|odul/,
    'reward',
  ],
  [/^(payment|gift sent|donation|lost)$/, 'payment'],
  [/deposit|receive|transfer in|einzahlung|depot|storting|yatirma/, 'deposit'],
  [/withdraw|sen[dt]\b|transfer out|auszahlung|retiro|retrait|prelievo|saque|opname|cekme/, 'withdrawal'],
  [/^(trade|swap|convert|conversion|exchange)$/, 'trade'],
];
