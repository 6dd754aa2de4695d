import Big from 'big.js';
import type { MockAccount, MockTrade } from '../../api/generated';

export type TradeSize = Pick<MockTrade, 'quantity' | 'costUsdt'>;

export const calculateReturnPct = (pnlUsdt: string, costUsdt: string) =>
  (100 * Number(pnlUsdt)) / Number(costUsdt);

export function valuePosition({ quantity, costUsdt }: TradeSize, priceUsd: string) {
  const valueUsdt = Big(quantity).times(priceUsd);
  const pnlUsdt = valueUsdt.minus(costUsdt).toFixed();
  return { valueUsdt: valueUsdt.toFixed(), pnlUsdt, returnPct: calculateReturnPct(pnlUsdt, costUsdt) };
}

type AccountValuation = { equityUsdt: string; returnPct: number };

/** Null while a position's price is unknown: a partial total would look like a loss. */
export function valueAccount(
  { cashUsdt, initialCashUsdt, positions }: MockAccount,
  coinsById: Record<string, { priceUsd: string } | undefined>,
): AccountValuation | null {
  let equityUsdt = Big(cashUsdt);
  for (const position of positions) {
    const coin = coinsById[position.coinId];
    if (!coin) return null;
    equityUsdt = equityUsdt.plus(valuePosition(position, coin.priceUsd).valueUsdt);
  }
  return {
    equityUsdt: equityUsdt.toFixed(),
    returnPct: calculateReturnPct(equityUsdt.minus(initialCashUsdt).toFixed(), initialCashUsdt),
  };
}

export const getHoldMs = ({ entryAt, exitAt }: Pick<MockTrade, 'entryAt' | 'exitAt'>, nowMs: number) =>
  Math.max(0, (exitAt === null ? nowMs : Date.parse(exitAt)) - Date.parse(entryAt));
