import { isNotNull, sql, type SQL } from 'drizzle-orm';
import { sum } from 'simple-statistics';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { DAY_MS } from '../../durations.js';
import type { ChartRange, MarketMove } from './chartSchemas.js';
import { selectStatistic } from './coinRepository.js';
import { getMarketState, type MarketState } from './marketCache.js';
import { calculateMarketCapChangePct } from './marketOverview.js';
import { floorTimeMs } from './historyRules.js';
import { coins } from './tables.js';

const MIN_KNOWN_MARKET_CAP_SHARE = 0.8;
const THREE_MONTHS_MS = 90 * DAY_MS;

const movesByState = new WeakMap<MarketState, Map<ChartRange, MarketMove>>();

/** The feed has no three-month change, so it is measured from the sample that the 3M chart starts at. */
function selectThreeMonthChangePct(quotedAt: Date): SQL<number | null> {
  const startMs = floorTimeMs(quotedAt.getTime() - THREE_MONTHS_MS, DAY_MS);
  return sql`(
    SELECT (coins.price_usd / sample.price_usd - 1)::float8 * 100 FROM price_points AS sample
    WHERE sample.coin_id = coins.id AND sample.time >= ${new Date(startMs)} AND sample.time < ${new Date(startMs + DAY_MS)}
    ORDER BY sample.time LIMIT 1)`;
}

async function calculateMarketMove(database: Database, range: ChartRange, quotedAt: Date) {
  const changeColumns = {
    '1D': coins.change24hPct,
    '7D': selectStatistic('change7dPct'),
    '1M': selectStatistic('change30dPct'),
    '3M': selectThreeMonthChangePct(quotedAt),
    '1Y': selectStatistic('change1yPct'),
  };
  const rows = await database
    .select({ marketCapUsd: coins.marketCapUsd, changePct: changeColumns[range] })
    .from(coins)
    .where(isNotNull(coins.rank));
  const changes = rows.flatMap(({ changePct }) => changePct ?? []);
  const knownMarketCapUsd = sum(rows.map((row) => (row.changePct === null ? 0 : Number(row.marketCapUsd))));
  const totalMarketCapUsd = sum(rows.map((row) => Number(row.marketCapUsd)));
  return {
    quotedAt: quotedAt.toISOString(),
    changePct:
      knownMarketCapUsd >= MIN_KNOWN_MARKET_CAP_SHARE * totalMarketCapUsd
        ? calculateMarketCapChangePct(rows, (row) => row.changePct)
        : null,
    coinCount: rows.length,
    risingCount: changes.filter((changePct) => changePct > 0).length,
    fallingCount: changes.filter((changePct) => changePct < 0).length,
  };
}

/** The move of the listed coins over `range`, calculated once per snapshot. */
export async function getMarketMove(
  { database, marketCache }: Dependencies,
  range: ChartRange,
): Promise<MarketMove> {
  const state = await getMarketState(marketCache);
  const moves = movesByState.get(state) ?? new Map<ChartRange, MarketMove>();
  movesByState.set(state, moves);
  const move = moves.get(range) ?? (await calculateMarketMove(database, range, state.quotedAt));
  moves.set(range, move);
  return move;
}
