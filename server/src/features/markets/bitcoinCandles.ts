import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

const CANDLES_URL = new URL('../../../data/btc_usd_daily.csv', import.meta.url);

/** Bitstamp's BTC/USD candle of each UTC day in the shipped table, oldest first. Each call reads the file. */
export function readBitcoinCandles() {
  return parse<Record<string, string>>(readFileSync(CANDLES_URL), { columns: true }).map((row) => ({
    date: String(row.date),
    open: Number(row.open),
    high: Number(row.high),
    low: Number(row.low),
    close: Number(row.close),
    volume: Number(row.volume_btc),
  }));
}
