import { subHours } from 'date-fns/subHours';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import type { Language } from '../../../i18n/languages.js';
import { getLocalDate, getStartOfDate } from '../../../localDate.js';
import { users } from '../../accounts/tables.js';
import { newsPreferences } from '../tables.js';

const MAX_DAILY_PUSH_COUNT = 3;
/** For a user who follows coins, on clusters that name none of them. */
const MAX_DAILY_UNFOLLOWED_PUSH_COUNT = 2;
const EVENT_WINDOW_HOURS = 6;

/** Selects one column: ids of coins that the user follows. The composition root supplies these. */
export type FollowedCoinQuery = (userId: SQLWrapper) => SQL;

export interface BreakingEvent {
  clusterId: string;
  language: Language;
  /** The result of `findMajorEvent`. */
  kind: string | null;
  coinIds: string[];
  /** True if it names no coin or a top-ranked one. Otherwise only the followers of its coins receive it. */
  isOfGeneralInterest: boolean;
}

// A type, since the row of `execute` needs an index signature.
type Recipient = {
  userId: string;
  /** Set when the user has chosen no news languages, and so each device reads its own language and English. */
  deviceLanguage: Language | null;
};

async function listLocalDayStarts(database: Database, now: Date) {
  const rows = await database
    .selectDistinct({ timeZone: users.timeZone })
    .from(users)
    .innerJoin(newsPreferences, eq(newsPreferences.userId, users.id))
    .where(eq(newsPreferences.alertsEnabled, true));
  return rows.map(({ timeZone }) => ({
    time_zone: timeZone,
    day_start: getStartOfDate(getLocalDate(now, timeZone), timeZone),
  }));
}

/**
 * Matches an earlier `push` of the same kind and coin. A headline of unknown kind counts as another wording of any
 * event of its coins; with neither a kind nor a coin it matches nothing.
 */
function matchSameEvent({ kind, coinIds }: BreakingEvent): SQL {
  const coinCondition =
    coinIds.length > 0 ? sql`push.coin_ids && ${sql.param(coinIds)}` : sql`push.coin_ids = '{}'`;
  if (kind !== null) return sql`push.event_kind = ${kind} AND ${coinCondition}`;
  return coinIds.length > 0 ? coinCondition : sql`false`;
}

/** Records a push of `event` for each subscriber who reads its language and whose limits allow it. */
export async function claimRecipients(
  transaction: Database,
  event: BreakingEvent,
  followedCoinQueries: FollowedCoinQuery[],
  now: Date,
): Promise<Recipient[]> {
  const { clusterId, language, kind, isOfGeneralInterest } = event;
  const coinIds = sql`${sql.param(event.coinIds)}::text[]`;
  const dayStarts = await listLocalDayStarts(transaction, now);
  const followedCoinIds = sql.join(
    followedCoinQueries.map((createQuery) => createQuery(sql`users.id`)),
    sql` UNION `,
  );
  const { rows } = await transaction.execute<Recipient>(sql`
    WITH subscriber AS (
      SELECT users.id, local_day.day_start, ARRAY(${followedCoinIds}) AS followed_coin_ids,
        CASE WHEN preferences.languages IS NULL THEN nullif(${language}, 'en') END AS device_language
      FROM users
      JOIN json_to_recordset(${JSON.stringify(dayStarts)}) AS local_day (time_zone text, day_start timestamptz) USING (time_zone)
      JOIN news_preferences AS preferences ON preferences.user_id = users.id
      WHERE preferences.alerts_enabled AND ${language} = ANY (
        coalesce(preferences.languages, ARRAY(SELECT language FROM sessions WHERE user_id = users.id) || ARRAY['en']))
      -- An account that is being deleted is skipped instead of failing the foreign key.
      FOR KEY SHARE OF users
    ), inserted AS (
      INSERT INTO breaking_news_pushes (user_id, cluster_id, event_kind, coin_ids, is_followed, pushed_at)
      SELECT id, ${clusterId}, ${kind}, ${coinIds}, followed_coin_ids && ${coinIds}, ${now}
      FROM subscriber, LATERAL (
        SELECT count(*) FILTER (WHERE pushed_at >= day_start) AS daily_count,
          count(*) FILTER (WHERE pushed_at >= day_start AND NOT is_followed) AS daily_unfollowed_count,
          count(*) FILTER (WHERE pushed_at > ${subHours(now, EVENT_WINDOW_HOURS)} AND ${matchSameEvent(event)}) AS same_event_count
        FROM breaking_news_pushes AS push WHERE push.user_id = subscriber.id
      ) AS history
      WHERE daily_count < ${MAX_DAILY_PUSH_COUNT} AND same_event_count = 0 AND (
        followed_coin_ids && ${coinIds}
        OR (${isOfGeneralInterest} AND (followed_coin_ids = '{}' OR daily_unfollowed_count < ${MAX_DAILY_UNFOLLOWED_PUSH_COUNT})))
      ON CONFLICT DO NOTHING
      RETURNING user_id
    )
    SELECT id AS "userId", device_language AS "deviceLanguage" FROM inserted JOIN subscriber ON id = user_id`);
  return rows;
}
