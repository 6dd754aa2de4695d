import type { ReplayCandle } from '../../api/generated';
import { getCandle, LAST_DAY } from './candles';

// Amounts are doubles: prices are rescaled, and no amount reaches an account.
export const REPLAY_CASH_USDT = 10_000;
export const MIN_BUY_USDT = 1;

export interface ReplayPlan {
  stopPrice: number | null;
  targetPrice: number | null;
}

/** Each takes effect at the close of `day`. */
export type ReplayDecision = { day: number } & (
  { type: 'buy'; amountUsdt: number } | { type: 'sell' } | ({ type: 'plan' } & ReplayPlan)
);

export interface ReplayPosition extends ReplayPlan {
  buys: { day: number; price: number; amountUsdt: number }[];
  quantity: number;
  costUsdt: number;
  /** The equity before the first buy. */
  entryEquityUsdt: number;
}

export interface ReplayExit {
  day: number;
  price: number;
  reason: 'manual' | 'stop' | 'target' | 'end';
}

export interface ReplayTrade extends ReplayPosition {
  exit: ReplayExit;
  pnlUsdt: number;
}

export interface ReplayAccount {
  cashUsdt: number;
  position: ReplayPosition | null;
  trades: ReplayTrade[];
}

interface ReplayState extends ReplayAccount {
  equityUsdt: number;
  /** The equity at each close, from day 0. */
  dailyEquitiesUsdt: number[];
}

/** A candle does not say whether its low or its high came first, so the stop counts when it reaches both. */
function findPlannedExit({ stopPrice, targetPrice }: ReplayPlan, { open, high, low }: ReplayCandle) {
  if (stopPrice !== null && low <= stopPrice)
    return { price: Math.min(open, stopPrice), reason: 'stop' as const };
  if (targetPrice !== null && high >= targetPrice)
    return { price: Math.max(open, targetPrice), reason: 'target' as const };
  return undefined;
}

function closePosition(account: ReplayAccount, exit: ReplayExit): ReplayAccount {
  const { cashUsdt, position, trades } = account;
  if (!position) return account;
  const proceedsUsdt = position.quantity * exit.price;
  return {
    cashUsdt: cashUsdt + proceedsUsdt,
    position: null,
    trades: [...trades, { ...position, exit, pnlUsdt: proceedsUsdt - position.costUsdt }],
  };
}

function addToPosition(account: ReplayAccount, day: number, price: number, requestedUsdt: number) {
  const amountUsdt = Math.min(requestedUsdt, account.cashUsdt);
  if (amountUsdt <= 0) return account;
  const position = account.position ?? {
    buys: [],
    quantity: 0,
    costUsdt: 0,
    entryEquityUsdt: account.cashUsdt,
    stopPrice: null,
    targetPrice: null,
  };
  return {
    ...account,
    cashUsdt: account.cashUsdt - amountUsdt,
    position: {
      ...position,
      buys: [...position.buys, { day, price, amountUsdt }],
      quantity: position.quantity + amountUsdt / price,
      costUsdt: position.costUsdt + amountUsdt,
    },
  };
}

function applyDecision(account: ReplayAccount, decision: ReplayDecision, price: number): ReplayAccount {
  switch (decision.type) {
    case 'buy':
      return addToPosition(account, decision.day, price, decision.amountUsdt);
    case 'sell':
      return closePosition(account, { day: decision.day, price, reason: 'manual' });
    case 'plan': {
      const { stopPrice, targetPrice } = decision;
      return { ...account, position: account.position && { ...account.position, stopPrice, targetPrice } };
    }
  }
}

/** The state at the close of `currentDay`. It reads no later candle. */
export function simulateReplay(
  candles: readonly ReplayCandle[],
  decisions: readonly ReplayDecision[],
  currentDay: number,
): ReplayState {
  let account: ReplayAccount = { cashUsdt: REPLAY_CASH_USDT, position: null, trades: [] };
  let equityUsdt = REPLAY_CASH_USDT;
  const dailyEquitiesUsdt = [];
  for (let day = 0; day <= currentDay; day += 1) {
    const candle = getCandle(candles, day);
    const plannedExit = account.position && findPlannedExit(account.position, candle);
    if (plannedExit) account = closePosition(account, { ...plannedExit, day });
    for (const decision of decisions)
      if (decision.day === day) account = applyDecision(account, decision, candle.close);
    if (day === LAST_DAY) account = closePosition(account, { day, price: candle.close, reason: 'end' });
    equityUsdt = account.cashUsdt + (account.position?.quantity ?? 0) * candle.close;
    dailyEquitiesUsdt.push(equityUsdt);
  }
  return { ...account, equityUsdt, dailyEquitiesUsdt };
}
