import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const [, ...lines] = readFileSync(join(__dirname, '../server/data/btc_usd_daily.csv'), 'utf8')
  .trim()
  .split('\n');

/** The real daily candles that the server ships, oldest first. */
export const BITCOIN_DAILY_CANDLES = lines.map((line) => {
  const [date, ...fields] = line.split(',');
  const [open, high, low, close, volume] = fields.map(Number);
  return { timeMs: Date.parse(date), open, high, low, close, volume };
});
