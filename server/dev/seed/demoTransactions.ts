import { subDays } from 'date-fns';
import { toDecimal } from '../../src/decimal.js';
import type { TransactionFields } from '../../src/features/portfolio/schemas.js';
import { createPlainTrade } from '../../src/features/portfolio/transactionFields.js';
import { getLocalDate } from '../../src/localDate.js';
import { getSimulatedPrice, roundPriceUsd } from '../prices/simulatedPrices.js';

interface DemoTransaction extends Pick<TransactionFields, 'coinId' | 'side' | 'quantity'> {
  daysAgo: number;
  kind?: TransactionFields['kind'];
  /** In USD. */
  fee?: string;
  note?: string;
  /** The price as a multiple of the current one. Without it, the price is the simulated one of the date. */
  priceRatio?: number;
}

// The large buys predate the year that the charts show. Their ratios keep the portfolio in profit in any market.
const DEMO_TRANSACTIONS: DemoTransaction[] = [
  { daysAgo: 690, coinId: 'bitcoin', side: 'buy', quantity: '0.15', priceRatio: 0.66, note: 'First buy' },
  { daysAgo: 610, coinId: 'ethereum', side: 'buy', quantity: '2.3', priceRatio: 0.82 },
  { daysAgo: 520, coinId: 'solana', side: 'buy', quantity: '30', priceRatio: 0.74 },
  { daysAgo: 400, coinId: 'chainlink', side: 'buy', quantity: '76', priceRatio: 1.14 },
  { daysAgo: 120, coinId: 'bitcoin', side: 'buy', quantity: '0.02', note: 'Monthly plan' },
  { daysAgo: 90, coinId: 'bitcoin', side: 'buy', quantity: '0.015', note: 'Monthly plan' },
  { daysAgo: 70, coinId: 'solana', side: 'sell', quantity: '6', fee: '2.4', note: 'Rebalancing' },
  { daysAgo: 55, coinId: 'solana', side: 'buy', kind: 'reward', quantity: '0.45', note: 'Staking' },
  { daysAgo: 40, coinId: 'ethereum', side: 'buy', quantity: '0.3' },
];

export function createDemoTransactions(now: Date): TransactionFields[] {
  return DEMO_TRANSACTIONS.map(({ daysAgo, priceRatio, note = '', kind = 'trade', fee = '0', ...fields }) => {
    const time = subDays(now, daysAgo);
    const priceUsd = priceRatio
      ? toDecimal(roundPriceUsd(priceRatio * Number(getSimulatedPrice(fields.coinId, now))))
      : getSimulatedPrice(fields.coinId, time);
    const trade = createPlainTrade({ ...fields, note, priceUsd, date: getLocalDate(time, 'UTC') });
    return { ...trade, kind, fee, feeUsd: fee };
  });
}
