import { randomUUID } from 'node:crypto';
import { toDecimal } from '../../../src/decimal.js';
import { HOUR_MS, MINUTE_MS } from '../../../src/durations.js';
import { upsertLimitOrder } from '../../../src/features/trading/limitOrders/limitOrderRepository.js';
import { LIMIT_ORDER_LIFETIME_MS } from '../../../src/features/trading/limits.js';
import { findReachedExit, readTradePlan, type TradePlan } from '../../../src/features/trading/planRules.js';
import { recordPriceExtremes } from '../../../src/features/trading/priceExtremes.js';
import { hashToUnit } from '../../prices/noise.js';
import { getSimulatedPrice } from '../../prices/simulatedPrices.js';
import { DEMO_USER_ID } from '../seedAccounts.js';
import { createOrderEvent, getPrice, type PastSell } from './pastOrders.js';
import type { PastEvent } from './replay.js';

const ROTATED_COIN_IDS = ['solana', 'bitcoin', 'dogecoin', 'ethereum', 'chainlink', 'ripple', 'sui'];
const LATEST_TRADE_COIN_ID = 'cardano';
export const TRADED_COIN_IDS = [...ROTATED_COIN_IDS, LATEST_TRADE_COIN_ID];

const ROUND_COUNT = 5;
const SAMPLE_INTERVAL_MS = 25 * MINUTE_MS;
// The habits that feedback finds in the unplanned trades: early sells of gains, long-held losses and one oversized position.
const TAKE_PROFIT_RATIO = 1.018;
const MAX_HOLD_MS = 72 * HOUR_MS;
const OVERSIZED_TRADE = { index: 27, amountUsdt: 22_000 };

const REASONS = [
  { setupTag: 'breakout', entryNote: 'Closed above last week’s high.' },
  { setupTag: 'dip', entryNote: 'Back at the level that held twice this month.' },
  { setupTag: 'trend', entryNote: 'Higher lows for five days in a row.' },
] as const;

const EXIT_NOTES = {
  stop: 'The whole market was falling. Check that first next time.',
  target: 'Left it alone and let the plan work.',
};

const MANUAL_SELL: PastSell = { side: 'sell', type: 'market', triggerPriceUsd: null };

interface PastEntry {
  coinId: string;
  amountUsdt: number;
  entryMs: number;
  plan: TradePlan;
}

const roundLevel = (price: number) => toDecimal(Number(price.toPrecision(4)));

const createPlan = (stopPrice: number, targetPrice: number, reasonIndex: number) =>
  readTradePlan({
    stopPriceUsd: roundLevel(stopPrice),
    targetPriceUsd: roundLevel(targetPrice),
    ...REASONS[reasonIndex % REASONS.length],
  });

function listSampleTimes(fromMs: number, toMs: number): number[] {
  return Array.from(
    { length: Math.floor((toMs - fromMs) / SAMPLE_INTERVAL_MS) },
    (_value, index) => fromMs + (index + 1) * SAMPLE_INTERVAL_MS,
  );
}

/** The buy, and the snapshots at the lowest and highest price until `endMs`. */
function createHoldEvents({ coinId, amountUsdt, entryMs, plan }: PastEntry, endMs: number): PastEvent[] {
  const samples = listSampleTimes(entryMs, endMs)
    .map((timeMs) => ({ timeMs, price: getPrice(coinId, timeMs) }))
    .sort((first, second) => first.price - second.price);
  const snapshots = [...samples.slice(0, 1), ...samples.slice(-1)].map(({ timeMs }): PastEvent => {
    const quotedAt = new Date(timeMs);
    const priceChanges = [{ coinId, priceUsd: getSimulatedPrice(coinId, quotedAt) }];
    return { timeMs, run: ({ database }) => recordPriceExtremes(database, { quotedAt, priceChanges }) };
  });
  const size = { amountUsdt: String(amountUsdt) };
  return [
    createOrderEvent(coinId, entryMs, {
      side: 'buy',
      type: 'market',
      triggerPriceUsd: null,
      size,
      plan,
      reservedUsdt: '0',
    }),
    ...snapshots,
  ];
}

/** A planned trade ends at its stop or target, an unplanned one at a small gain, and either at `lastExitMs`. */
function findExit(
  { coinId, entryMs, plan }: PastEntry,
  lastExitMs: number,
): { exitMs: number; sell: PastSell } {
  const takeProfitPrice = getPrice(coinId, entryMs) * TAKE_PROFIT_RATIO;
  for (const exitMs of listSampleTimes(entryMs, lastExitMs)) {
    const exit = findReachedExit(plan, getSimulatedPrice(coinId, new Date(exitMs)));
    if (exit) return { exitMs, sell: { side: 'sell', ...exit, exitNote: EXIT_NOTES[exit.type] } };
    if (plan.targetPriceUsd === null && getPrice(coinId, exitMs) >= takeProfitPrice)
      return { exitMs, sell: MANUAL_SELL };
  }
  return { exitMs: lastExitMs, sell: MANUAL_SELL };
}

function createRotatedTradeEvents(coinId: string, entryMs: number, index: number): PastEvent[] {
  const price = getPrice(coinId, entryMs);
  const entry = {
    coinId,
    entryMs,
    amountUsdt:
      index === OVERSIZED_TRADE.index
        ? OVERSIZED_TRADE.amountUsdt
        : 2000 + 500 * Math.floor(7 * hashToUnit(index, 2)),
    plan: index % 2 === 0 ? createPlan(price * 0.975, price * 1.04, index / 2) : readTradePlan({}),
  };
  const { exitMs, sell } = findExit(
    entry,
    entryMs + Math.round(MAX_HOLD_MS * (0.5 + 0.5 * hashToUnit(index, 3))),
  );
  return [...createHoldEvents(entry, exitMs), createOrderEvent(coinId, exitMs, sell)];
}

/** Its levels lie outside the prices since the entry, so no quote has reached them. */
function createPlannedPositionEvents(
  coinId: string,
  amountUsdt: number,
  entryMs: number,
  nowMs: number,
): PastEvent[] {
  const prices = [entryMs, ...listSampleTimes(entryMs, nowMs), nowMs].map((timeMs) =>
    getPrice(coinId, timeMs),
  );
  const plan = createPlan(Math.min(...prices) * 0.96, Math.max(...prices) * 1.07, 0);
  return createHoldEvents({ coinId, amountUsdt, entryMs, plan }, nowMs);
}

function createWaitingOrderEvent(coinId: string, amountUsdt: string, timeMs: number): PastEvent {
  const limitPrice = getPrice(coinId, timeMs) * 0.9;
  return {
    timeMs,
    run: ({ database }) =>
      upsertLimitOrder(database, {
        ...createPlan(limitPrice * 0.94, limitPrice * 1.12, 1),
        userId: DEMO_USER_ID,
        id: randomUUID(),
        coinId,
        status: 'waiting',
        limitPriceUsd: roundLevel(limitPrice),
        amountUsdt,
        createdAt: new Date(timeMs),
        expiresAt: new Date(timeMs + LIMIT_ORDER_LIFETIME_MS),
      }),
  };
}

/**
 * 36 closed trades, half of them planned, two open positions and one limit order. The last trade closes at `nowMs`,
 * and so earns XP in the current week.
 */
export function createTradeEvents(startMs: number, nowMs: number): PastEvent[] {
  const coinIds = Array.from({ length: ROUND_COUNT }, () => ROTATED_COIN_IDS).flat();
  const entryIntervalMs = (nowMs - MAX_HOLD_MS - startMs) / coinIds.length;
  const plan = readTradePlan({});
  return [
    ...coinIds.flatMap((coinId, index) =>
      createRotatedTradeEvents(
        coinId,
        Math.round(startMs + (index + 0.6 * hashToUnit(index, 1)) * entryIntervalMs),
        index,
      ),
    ),
    ...createPlannedPositionEvents('bitcoin', 13_800, nowMs - 40 * HOUR_MS, nowMs),
    ...createHoldEvents({ coinId: 'ethereum', amountUsdt: 6200, entryMs: nowMs - 5 * HOUR_MS, plan }, nowMs),
    createWaitingOrderEvent('solana', '4000', nowMs - HOUR_MS),
    ...createHoldEvents(
      { coinId: LATEST_TRADE_COIN_ID, amountUsdt: 3000, entryMs: nowMs - 3 * HOUR_MS, plan },
      nowMs,
    ),
    createOrderEvent(LATEST_TRADE_COIN_ID, nowMs, MANUAL_SELL),
  ];
}
