import type { Database } from '../../db/database.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.js';
import { calculateChangePct } from './changePct.js';
import { roundPercent } from './coinList.js';
import type { StoredCoin } from './coinRepository.js';
import { findNearestPrice } from './historyRepository.js';
import { getQuoteTime } from './quoteRules.js';
import type { HistoryResolution } from './tables.js';

/** A change that the feed omits is measured from the stored sample nearest to the period's start, within `toleranceMs`. */
const CHANGE_PERIODS = {
  change1hPct: { durationMs: HOUR_MS, toleranceMs: 10 * MINUTE_MS, resolution: 'fiveMinute' },
  change7dPct: { durationMs: 7 * DAY_MS, toleranceMs: 2 * HOUR_MS, resolution: 'hourly' },
  change30dPct: { durationMs: 30 * DAY_MS, toleranceMs: 12 * HOUR_MS, resolution: 'daily' },
  change1yPct: { durationMs: 365 * DAY_MS, toleranceMs: 2 * DAY_MS, resolution: 'daily' },
} as const;

type ChangeField = keyof typeof CHANGE_PERIODS;

const CHANGE_FIELDS: ChangeField[] = ['change1hPct', 'change7dPct', 'change30dPct', 'change1yPct'];

/** The history that `getPriceChanges` needs for this coin. */
export function getChangeResolutions({ statistics }: StoredCoin): HistoryResolution[] {
  return CHANGE_FIELDS.filter((field) => statistics[field] === null).map(
    (field) => CHANGE_PERIODS[field].resolution,
  );
}

export async function getPriceChanges(database: Database, coin: StoredCoin) {
  async function getChangePct(field: ChangeField): Promise<number | null> {
    const feedChangePct = coin.statistics[field];
    if (feedChangePct !== null) return roundPercent(feedChangePct);
    const { durationMs, toleranceMs } = CHANGE_PERIODS[field];
    const startPriceUsd = await findNearestPrice(
      database,
      coin.id,
      getQuoteTime(coin).getTime() - durationMs,
      toleranceMs,
    );
    return startPriceUsd === null
      ? null
      : roundPercent(calculateChangePct(Number(startPriceUsd), Number(coin.priceUsd)));
  }

  return {
    change1hPct: await getChangePct('change1hPct'),
    change7dPct: await getChangePct('change7dPct'),
    change30dPct: await getChangePct('change30dPct'),
    change1yPct: await getChangePct('change1yPct'),
  };
}
