import { toDecimal } from '../../decimal.js';
import type { Dependencies } from '../../dependencies.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.js';
import { aggregateCandles, getCandleTimeMs, sumDailyVolumes, type Candle } from './candles.js';
import type { CandleInterval, CandleList } from './chartSchemas.js';
import { getCoin, type StoredCoin } from './coinRepository.js';
import { findDailyVolumes } from './dailyVolumes.js';
import { findPricePeriods, type PricePoint } from './historyRepository.js';
import { RETENTION_TIERS } from './historyRules.js';
import { getQuoteTime } from './quoteRules.js';
import type { HistoryResolution } from './tables.js';

const INTERVAL_SETTINGS: Record<CandleInterval, { intervalMs: number; resolutions: HistoryResolution[] }> = {
  '30m': { intervalMs: 30 * MINUTE_MS, resolutions: ['fiveMinute'] },
  '4h': { intervalMs: 4 * HOUR_MS, resolutions: ['hourly'] },
  '1d': { intervalMs: DAY_MS, resolutions: ['hourly', 'daily'] },
  '1w': { intervalMs: 7 * DAY_MS, resolutions: ['hourly', 'daily'] },
};

export const formatCandle = ({ timeMs, open, high, low, close }: Candle) => ({
  time: new Date(timeMs).toISOString(),
  open,
  high,
  low,
  close,
});

/** Ends `points` at the quote that the list shows, unless that quote is older than the last point or than `startMs`. */
export function appendQuote<Point extends PricePoint>(
  points: Point[],
  coin: StoredCoin,
  startMs: number,
): (Point | PricePoint)[] {
  const quote = { timeMs: getQuoteTime(coin).getTime(), priceUsd: coin.priceUsd };
  if (quote.timeMs < (points.at(-1)?.timeMs ?? startMs)) return points;
  return [...points.filter(({ timeMs }) => timeMs < quote.timeMs), quote];
}

/** The start of the oldest candle whose samples have not been downsampled to a longer interval than `intervalMs`. */
function getFirstCandleTimeMs(intervalMs: number, now: Date): number {
  const tier = RETENTION_TIERS.findLast((candidate) => candidate.intervalMs > intervalMs);
  return tier ? getCandleTimeMs(now.getTime() - tier.minAgeMs, intervalMs) + intervalMs : 0;
}

/** The candles of all stored history that is dense enough for `interval`. */
export async function listCandles(
  { database, clock, historyBackfill }: Dependencies,
  coinId: string,
  interval: CandleInterval,
  feedClient: string,
): Promise<CandleList> {
  const { intervalMs, resolutions } = INTERVAL_SETTINGS[interval];
  const [coin, isHistoryStored] = await Promise.all([
    getCoin(database, coinId),
    historyBackfill.ensureWindows(coinId, resolutions, feedClient),
  ]);

  const now = clock.now();
  const startMs = getFirstCandleTimeMs(intervalMs, now);
  const [samples, volumesByDayMs] = await Promise.all([
    findPricePeriods(database, coinId, { from: new Date(startMs), to: now, maxSourceIntervalMs: intervalMs }),
    intervalMs >= DAY_MS ? findDailyVolumes(database, coinId) : new Map<number, number>(),
  ]);
  const candles = aggregateCandles(appendQuote(samples, coin, startMs), intervalMs).map((candle) => {
    const endMs = Math.min(candle.timeMs + intervalMs, now.getTime());
    const volumeUsd = sumDailyVolumes(volumesByDayMs, candle.timeMs, endMs);
    return {
      ...formatCandle(candle),
      volumeUsd: volumeUsd === null ? null : toDecimal(Math.round(volumeUsd)),
    };
  });
  return { candles, intervalMs, isHistoryPending: !isHistoryStored };
}
