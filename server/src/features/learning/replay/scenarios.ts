import { createHash } from 'node:crypto';
import { readBitcoinCandles } from '../../markets/bitcoinCandles.js';
import type { ReplayCandle, ReplayScenarioId } from './schemas.js';

const SHOWN_CANDLE_COUNT = 60;
const PLAYED_CANDLE_COUNT = 90;
const TREND_THRESHOLD = 0.1;

/** The first played day of each named period. */
const START_DATES: Record<ReplayScenarioId, string> = {
  peak_2017: '2017-11-01',
  capitulation_2018: '2018-10-01',
  recovery_2019: '2019-03-20',
  covid_crash_2020: '2020-01-11',
  breakout_2020: '2020-10-05',
  may_crash_2021: '2021-03-20',
  ftx_collapse_2022: '2022-09-25',
  sideways_summer_2025: '2025-06-28',
};

interface History {
  candles: ReplayCandle[];
  /** The index of the first played day of each rising, each falling and each sideways period. */
  startIndicesByTrend: number[][];
}

let history: History | undefined;

function readHistory(): History {
  const candles = readBitcoinCandles();
  const getClose = (index: number) => Number(candles[index]?.close);
  const getChange = (startIndex: number) =>
    getClose(startIndex + PLAYED_CANDLE_COUNT - 1) / getClose(startIndex - 1) - 1;
  const startIndices = [...candles.keys()].slice(SHOWN_CANDLE_COUNT, 1 - PLAYED_CANDLE_COUNT);
  return {
    candles,
    startIndicesByTrend: [
      startIndices.filter((index) => getChange(index) > TREND_THRESHOLD),
      startIndices.filter((index) => getChange(index) < -TREND_THRESHOLD),
      startIndices.filter((index) => Math.abs(getChange(index)) <= TREND_THRESHOLD),
    ],
  };
}

const getHistory = () => (history ??= readHistory());

const sliceCandles = (startIndex: number) =>
  getHistory().candles.slice(startIndex - SHOWN_CANDLE_COUNT, startIndex + PLAYED_CANDLE_COUNT);

export function getNamedScenario(scenarioId: ReplayScenarioId): ReplayCandle[] {
  return sliceCandles(getHistory().candles.findIndex(({ date }) => date === START_DATES[scenarioId]));
}

/** Draws the three trends equally often, because most periods of Bitcoin's history rise. */
export function getRandomScenario(seed: number): ReplayCandle[] {
  const { startIndicesByTrend } = getHistory();
  const hash = createHash('sha256').update(String(seed)).digest();
  const startIndices = startIndicesByTrend[hash.readUInt32BE(0) % startIndicesByTrend.length] ?? [];
  return sliceCandles(Number(startIndices[hash.readUInt32BE(4) % startIndices.length]));
}
