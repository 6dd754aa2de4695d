import { findPendingRows } from '../../dev/prices/findPendingRows.js';
import { MISSING_STATISTICS } from '../../dev/prices/missingStatistics.js';
import type { Dependencies } from '../../src/dependencies.js';
import { floorTimeMs } from '../../src/features/markets/historyRules.js';
import { publishSnapshot } from '../../src/features/markets/publishSnapshot.js';
import type { FeedCoin, FeedStatistics, PriceSample } from '../../src/gateways/priceSource.js';
import { loadFixtureCoins } from './fixturePriceSource.js';

type FeedCoinFields = Partial<Omit<FeedCoin, 'statistics'>> & { statistics?: Partial<FeedStatistics> };

const fixtureCoins = loadFixtureCoins(new Date(0));

/** A feed row updated at `now`. A coin of the fixture page keeps its name, symbol and market cap. */
export function createFeedCoin(id: string, now: Date, fields: FeedCoinFields = {}): FeedCoin {
  const {
    symbol = id.toUpperCase(),
    name = id,
    marketCapUsd = 1_000_000,
  } = fixtureCoins.find((coin) => coin.id === id) ?? {};
  const defaults = {
    id,
    symbol,
    name,
    marketCapUsd,
    logoUrl: null,
    priceUsd: '1',
    volume24hUsd: 100_000,
    change24hPct: 0,
    feedUpdatedAt: now,
  };
  return { ...defaults, ...fields, statistics: { ...MISSING_STATISTICS, ...fields.statistics } };
}

/** Publishes one row at the clock's time. A move of more than 50% stays unconfirmed. */
export function publishRow(
  { dependencies }: { dependencies: Dependencies },
  id: string,
  fields: FeedCoinFields,
): Promise<void> {
  const now = dependencies.clock.now();
  return publishSnapshot(dependencies, [createFeedCoin(id, now, fields)], now);
}

/**
 * Publishes one snapshot of these coins at the clock's time, creating unknown ones:
 * `{ bitcoin: '60000', ton: { priceUsd: '5', change24hPct: 12 } }`. It confirms a move of more than 50% at once.
 */
export async function publishPrices(
  { dependencies }: { dependencies: Dependencies },
  prices: Record<string, string | FeedCoinFields>,
): Promise<void> {
  const { clock, database, marketCache } = dependencies;
  const now = clock.now();
  const rows = Object.entries(prices).map(([id, fields]) =>
    createFeedCoin(id, now, typeof fields === 'string' ? { priceUsd: fields } : fields),
  );
  await publishSnapshot(dependencies, rows, now);
  const pendingRows = await findPendingRows(database, rows);
  const confirmingRows = pendingRows.map((row) => ({
    ...row,
    feedUpdatedAt: new Date(Number(row.feedUpdatedAt) + 1),
  }));
  if (confirmingRows.length > 0) await publishSnapshot(dependencies, confirmingRows, now);
  await marketCache.reloadValue();
}

/** `sampleCount` feed samples `intervalMs` apart, the last at or just before `now`. */
export function createHistory(
  now: Date,
  sampleCount: number,
  intervalMs: number,
  getPrice: (index: number) => number,
): PriceSample[] {
  const lastTimeMs = floorTimeMs(now.getTime(), intervalMs);
  return Array.from({ length: sampleCount }, (_, index) => ({
    timeMs: lastTimeMs - (sampleCount - 1 - index) * intervalMs,
    priceUsd: getPrice(index),
  }));
}
