import { readFileSync } from 'node:fs';
import path from 'node:path';

const HISTORY = readFileSync(path.join(__dirname, '../server/data/btc_usd_daily.csv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => {
    const [date, ...values] = line.split(',');
    const [open, high, low, close, volume] = values.map(Number);
    return { date, open, high, low, close, volume };
  });

/** The 150 real candles of a replay whose day 0 is `date`. */
export function getRealCandles(date: string) {
  const index = HISTORY.findIndex((candle) => candle.date === date);
  return HISTORY.slice(index - 59, index + 91);
}

/** 150 candles at 100, except the days in `changesByDay`. */
export function createFlatCandles(changesByDay = {}) {
  return getRealCandles('2020-01-10').map(({ date }, index) => ({
    date,
    open: 100,
    high: 100,
    low: 100,
    close: 100,
    volume: 1,
    ...changesByDay[index - 59],
  }));
}
