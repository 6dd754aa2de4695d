import { millisecondsInHour } from 'date-fns/constants';
import { createCoin } from './marketFactories';

export function createCoinDetail(coinFields = {}, statisticFields = {}) {
  const coin = createCoin(coinFields);
  const statistics = {
    change1hPct: 0.2,
    change7dPct: 5.18,
    change30dPct: -3.72,
    change1yPct: 41.6,
    low24hUsd: '58000',
    high24hUsd: '61000',
    fullyDilutedValueUsd: '1260000000000',
    volumeToMarketCapPct: 2.5,
    dominancePct: 56,
    circulatingSupply: '19800000',
    totalSupply: '19800000',
    maxSupply: '21000000',
    circulatingSharePct: 94.3,
    allTimeHigh: { priceUsd: '120000', time: '2025-10-06T12:00:00.000Z', distancePct: -50 },
    allTimeLow: { priceUsd: '60', time: '2013-07-06T12:00:00.000Z', distancePct: 99_900 },
    volatility30dPct: 42.7,
    volatilityLevel: 'medium',
    maxDrawdown1yPct: -31.2,
    bitcoinCorrelation30d: 1,
    ...statisticFields,
  };
  return {
    ...coin,
    priceSourceName: 'Example Feed',
    feedUpdatedAt: coin.updatedAt,
    isHistoryPending: false,
    statistics,
  };
}

/** One point and one flat candle per price, `intervalMs` apart, the last at `endTime`. */
export function createCoinChart(prices: number[], endTime: string, intervalMs = millisecondsInHour) {
  const points = prices.map((price, index) => ({
    time: new Date(Date.parse(endTime) - (prices.length - 1 - index) * intervalMs).toISOString(),
    priceUsd: String(price),
  }));
  return {
    points,
    candles: points.map(({ time, priceUsd }) => ({
      time,
      open: priceUsd,
      high: priceUsd,
      low: priceUsd,
      close: priceUsd,
    })),
    warmupCandles: [],
    candleIntervalMs: intervalMs,
    maxPointGapMs: 2 * intervalMs,
    isHistoryPending: false,
  };
}

/** The response of the candles route for `createCoinChart`'s candles. */
export function createCandleList(prices: number[], endTime: string, intervalMs = millisecondsInHour) {
  const { candles } = createCoinChart(prices, endTime, intervalMs);
  return {
    candles: candles.map((candle) => ({ ...candle, volumeUsd: null })),
    intervalMs,
    isHistoryPending: false,
  };
}
