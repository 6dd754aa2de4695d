import type { Dependencies } from '../../dependencies.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.js';
import { aggregateCandles, getCandleTimeMs, selectWarmupCandles } from './candles.js';
import { appendQuote, formatCandle } from './candleService.js';
import type { ChartRange } from './chartSchemas.js';
import { findClosingPrices } from './closingPrices.js';
import { getCoin } from './coinRepository.js';
import { findPricePeriods, type PricePoint } from './historyRepository.js';
import { downsampleSeries, floorTimeMs, SAMPLE_INTERVAL_MS } from './historyRules.js';
import type { CoinChart } from './schemas.js';
import type { HistoryResolution } from './tables.js';

// MA 25 needs 24 earlier closes; the smoothing of RSI 14 converges with more.
const WARMUP_CANDLE_COUNT = 40;

interface RangeSettings {
  durationMs: number;
  pointIntervalMs: number;
  maxPointGapMs: number;
  candleIntervalMs: number;
  resolutions: HistoryResolution[];
}

const RANGE_SETTINGS: Record<ChartRange, RangeSettings> = {
  '1D': {
    durationMs: DAY_MS,
    pointIntervalMs: SAMPLE_INTERVAL_MS,
    maxPointGapMs: 90 * MINUTE_MS,
    candleIntervalMs: 30 * MINUTE_MS,
    resolutions: ['fiveMinute'],
  },
  '7D': {
    durationMs: 7 * DAY_MS,
    pointIntervalMs: HOUR_MS,
    maxPointGapMs: 6 * HOUR_MS,
    candleIntervalMs: 4 * HOUR_MS,
    resolutions: ['hourly'],
  },
  '1M': {
    durationMs: 30 * DAY_MS,
    pointIntervalMs: 4 * HOUR_MS,
    maxPointGapMs: 36 * HOUR_MS,
    candleIntervalMs: DAY_MS,
    resolutions: ['hourly', 'daily'],
  },
  '3M': {
    durationMs: 90 * DAY_MS,
    pointIntervalMs: DAY_MS,
    maxPointGapMs: 4 * DAY_MS,
    candleIntervalMs: DAY_MS,
    resolutions: ['hourly', 'daily'],
  },
  '1Y': {
    durationMs: 365 * DAY_MS,
    pointIntervalMs: DAY_MS,
    maxPointGapMs: 4 * DAY_MS,
    candleIntervalMs: 7 * DAY_MS,
    resolutions: ['daily'],
  },
};

const formatPoint = ({ timeMs, priceUsd }: PricePoint) => ({
  time: new Date(timeMs).toISOString(),
  priceUsd,
});

export async function getChart(
  { database, clock, historyBackfill }: Dependencies,
  coinId: string,
  range: ChartRange,
  feedClient: string,
): Promise<CoinChart> {
  const { durationMs, pointIntervalMs, maxPointGapMs, candleIntervalMs, resolutions } = RANGE_SETTINGS[range];
  const [coin, isHistoryStored] = await Promise.all([
    getCoin(database, coinId),
    historyBackfill.ensureWindows(coinId, resolutions, feedClient),
  ]);

  const now = clock.now();
  const startMs = floorTimeMs(now.getTime() - durationMs, pointIntervalMs);
  const firstCandleMs = getCandleTimeMs(startMs, candleIntervalMs);
  const from = new Date(firstCandleMs - WARMUP_CANDLE_COUNT * candleIntervalMs);
  const samples = await findPricePeriods(database, coinId, { from, to: now, maxSourceIntervalMs: DAY_MS });

  const points = appendQuote(
    downsampleSeries(samples, () => pointIntervalMs),
    coin,
    startMs,
  ).filter(({ timeMs }) => timeMs >= startMs);
  const candles = aggregateCandles(appendQuote(samples, coin, startMs), candleIntervalMs);
  const visibleCandles = candles.filter(({ timeMs }) => timeMs >= firstCandleMs);
  return {
    points: points.map(formatPoint),
    candles: visibleCandles.map(formatCandle),
    warmupCandles: selectWarmupCandles(
      candles,
      visibleCandles[0]?.timeMs ?? firstCandleMs,
      candleIntervalMs,
    ).map(formatCandle),
    candleIntervalMs,
    maxPointGapMs,
    isHistoryPending: !isHistoryStored,
  };
}

/** The closing price of a past UTC date, or the current quote for today, which in some time zones is already tomorrow. */
export async function getPriceOnDate(
  { database, clock, historyBackfill }: Dependencies,
  coinId: string,
  date: string,
  feedClient: string,
): Promise<string | null> {
  const coin = await getCoin(database, coinId);
  const daysAgo = (floorTimeMs(clock.now().getTime(), DAY_MS) - Date.parse(date)) / DAY_MS;
  if (daysAgo <= 0) return daysAgo >= -1 ? coin.priceUsd : null;
  await historyBackfill.ensureWindows(coinId, ['daily'], feedClient);
  const [closingPrice] = await findClosingPrices(database, [{ coinId, date }]);
  return closingPrice?.priceUsd ?? null;
}
