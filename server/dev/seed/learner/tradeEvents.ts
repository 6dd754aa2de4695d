import { randomUUID } from 'node:crypto';
import { desc, lte } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/durations.js';
import { sentimentReadings } from '../../../src/features/sentiment/tables.js';
import { trackExcursions } from '../../../src/features/trading/excursions.js';
import type { OrderMarketLoader } from '../../../src/features/trading/orderMarket.js';
import { placeOrder } from '../../../src/features/trading/placeOrder.js';
import { simulatedCoins } from '../../prices/catalog.js';
import { hashToUnit } from '../../prices/noise.js';
import { getSimulatedPrice } from '../../prices/simulatedPrices.js';
import { DEMO_USER_ID } from '../seedAccounts.js';
import type { PastEvent } from './replay.js';

const ROTATED_COIN_IDS = ['solana', 'bitcoin', 'dogecoin', 'ethereum', 'chainlink', 'ripple', 'sui'];
const LATEST_TRADE_COIN_ID = 'cardano';
export const TRADED_COIN_IDS = [...ROTATED_COIN_IDS, LATEST_TRADE_COIN_ID];

const ROUND_COUNT = 5;
const SAMPLE_INTERVAL_MS = 25 * MINUTE_MS;
// The habits that a review finds: gains are taken early, losses are held, and one position is far too large.
const TAKE_PROFIT_RATIO = 1.018;
const MAX_HOLD_MS = 72 * HOUR_MS;
const OVERSIZED_TRADE = { index: 27, amountUsdt: 22_000 };

const getPrice = (coinId: string, timeMs: number) => Number(getSimulatedPrice(coinId, new Date(timeMs)));

function createMarketLoader(time: Date): OrderMarketLoader {
  return async (database, coinIds) => {
    const [reading] = await database
      .select()
      .from(sentimentReadings)
      .where(lte(sentimentReadings.hour, time))
      .orderBy(desc(sentimentReadings.hour))
      .limit(1);
    const quotes = coinIds.map((id) => ({
      id,
      priceUsd: getSimulatedPrice(id, time),
      rank: simulatedCoins.findIndex((coin) => coin.id === id) + 1,
      change24hPct: (getPrice(id, time.getTime()) / getPrice(id, time.getTime() - DAY_MS) - 1) * 100,
      quotedAt: time,
      feedUpdatedAt: time,
      pendingFeedUpdatedAt: null,
    }));
    return { quotes, fearGreedValue: reading?.value ?? null };
  };
}

function createOrderEvent(
  coinId: string,
  timeMs: number,
  size: { side: 'sell' } | { side: 'buy'; amountUsdt: string },
): PastEvent {
  const time = new Date(timeMs);
  const request = { id: randomUUID(), coinId, quotedAt: time.toISOString(), ...size };
  return {
    timeMs,
    run: (dependencies) => placeOrder(dependencies, DEMO_USER_ID, request, createMarketLoader(time)),
  };
}

function listSampleTimes(fromMs: number, toMs: number): number[] {
  return Array.from(
    { length: Math.floor((toMs - fromMs) / SAMPLE_INTERVAL_MS) },
    (_value, index) => fromMs + (index + 1) * SAMPLE_INTERVAL_MS,
  );
}

/** The buy, and the snapshots at the lowest and highest price until `endMs`. */
function createHoldEvents(coinId: string, amountUsdt: number, entryMs: number, endMs: number): PastEvent[] {
  const samples = listSampleTimes(entryMs, endMs)
    .map((timeMs) => ({ timeMs, price: getPrice(coinId, timeMs) }))
    .sort((first, second) => first.price - second.price);
  const snapshots = [...samples.slice(0, 1), ...samples.slice(-1)].map(({ timeMs }): PastEvent => {
    const quotedAt = new Date(timeMs);
    const priceChanges = [{ coinId, priceUsd: getSimulatedPrice(coinId, quotedAt) }];
    return { timeMs, run: ({ database }) => trackExcursions(database, { quotedAt, priceChanges }) };
  });
  return [createOrderEvent(coinId, entryMs, { side: 'buy', amountUsdt: String(amountUsdt) }), ...snapshots];
}

function createClosedTradeEvents(
  coinId: string,
  amountUsdt: number,
  entryMs: number,
  exitMs: number,
): PastEvent[] {
  return [
    ...createHoldEvents(coinId, amountUsdt, entryMs, exitMs),
    createOrderEvent(coinId, exitMs, { side: 'sell' }),
  ];
}

function findExitTimeMs(coinId: string, entryMs: number, index: number): number {
  const targetPrice = getPrice(coinId, entryMs) * TAKE_PROFIT_RATIO;
  const lastExitMs = entryMs + Math.round(MAX_HOLD_MS * (0.5 + 0.5 * hashToUnit(index, 3)));
  return (
    listSampleTimes(entryMs, lastExitMs).find((timeMs) => getPrice(coinId, timeMs) >= targetPrice) ??
    lastExitMs
  );
}

/** 36 closed trades, of which the last closes at `nowMs` and so earns XP in the current week, and two open positions. */
export function createTradeEvents(startMs: number, nowMs: number): PastEvent[] {
  const coinIds = Array.from({ length: ROUND_COUNT }, () => ROTATED_COIN_IDS).flat();
  const entryIntervalMs = (nowMs - MAX_HOLD_MS - startMs) / coinIds.length;
  const rotatedTrades = coinIds.flatMap((coinId, index) => {
    const entryMs = Math.round(startMs + (index + 0.6 * hashToUnit(index, 1)) * entryIntervalMs);
    const amountUsdt =
      index === OVERSIZED_TRADE.index
        ? OVERSIZED_TRADE.amountUsdt
        : 2000 + 500 * Math.floor(7 * hashToUnit(index, 2));
    return createClosedTradeEvents(coinId, amountUsdt, entryMs, findExitTimeMs(coinId, entryMs, index));
  });
  return [
    ...rotatedTrades,
    ...createHoldEvents('bitcoin', 13_800, nowMs - 40 * HOUR_MS, nowMs),
    ...createHoldEvents('ethereum', 6200, nowMs - 5 * HOUR_MS, nowMs),
    ...createClosedTradeEvents(LATEST_TRADE_COIN_ID, 3000, nowMs - 3 * HOUR_MS, nowMs),
  ];
}
