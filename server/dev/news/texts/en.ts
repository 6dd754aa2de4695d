import type { DemoText } from './demoText.js';

export const en: DemoText = {
  publishers: ['Demo Wire', 'Demo Ledger', 'Demo Markets'],
  rises: [
    [
      '{coin} climbs {change} to {price} as fund inflows pick up',
      '{coin} rises to {price} after a day of steady buying',
    ],
    ['{coin} gains {change} and outpaces its weekly average'],
    ['Buyers return to {coin}, lifting it to {price}'],
    ['{coin} jumps {change} in a broad advance'],
  ],
  falls: [
    ['{coin} slips {change} to {price} as traders take profit', '{coin} falls to {price} in thin trading'],
    ['{coin} gives back {change} after a strong run'],
    ['Sellers press {coin} down to {price}'],
    ['{coin} drops {change} as risk appetite fades'],
  ],
  reports: [
    [
      '{coin} fees fall by a third after the latest network upgrade',
      'Network upgrade cuts {coin} fees by a third',
    ],
    ['Active {coin} addresses reach their highest level this quarter'],
    [
      'Payments firm Examplepay adds {coin} at online checkouts',
      'Examplepay brings {coin} payments to online checkouts',
    ],
    ['{coin} developers set a date for the next public testnet'],
    ['Long-dormant {coin} wallet moves its balance to a new address'],
    ['Custody bank opens {coin} accounts to pension funds'],
  ],
  analyses: [
    ['Analysis: what shrinking exchange balances say about demand for {coin}'],
    ['{coin} price analysis: the levels that matter around {price}'],
    ['Opinion: {coin} needs users more than it needs headlines'],
  ],
  incident: [
    'Demo Exchange halts {coin} withdrawals after wallet breach',
    '{coin} withdrawals halted at Demo Exchange following wallet breach',
  ],
  summary: '{coin} was quoted at {price}, a move of {change} over 24 hours.',
  paragraphs: [
    'Trading desks described conditions as orderly, with most of the volume in spot markets rather than in derivatives.',
    'A single day says little about where {coin} goes next. Crypto prices can move sharply in either direction.',
  ],
  notice: 'This is a demo article. The publisher, the events and the prices are simulated.',
};
