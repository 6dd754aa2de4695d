import { subHours } from 'date-fns/subHours';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { getLocalDate, getStartOfDate } from '../../../localDate.js';
import { users } from '../../accounts/tables.js';
import { findMajorEvent } from '../classification.js';
import { newsPreferences, type NewsItemRow } from '../tables.js';

const MAX_DAILY_PUSH_COUNT = 3;
const TRANSLATION_WINDOW_HOURS = 6;

/** Clusters are per language, so the kind of event and its main coin stand for a story across languages. */
function getTopicKey({ title, language, coinTags: [coinId] }: NewsItemRow): string | null {
  return coinId ? `${findMajorEvent(title, language) ?? 'other'}:${coinId}` : null;
}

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
 * Records a push of `item` for each user who has switched news alerts on, reads its language, is
 * below the daily limit and has not had the story in another language. Returns those users' ids.
 */
export async function claimRecipientIds(
  transaction: Database,
  item: NewsItemRow,
  now: Date,
): Promise<string[]> {
  const topicKey = getTopicKey(item);
  const dayStarts = await listLocalDayStarts(transaction, now);
  const { rows } = await transaction.execute<{ user_id: string }>(sql`
    INSERT INTO breaking_news_pushes (user_id, cluster_id, language, topic_key, pushed_at)
    SELECT users.id, ${item.clusterId}, ${item.language}, ${topicKey}, ${now}
    FROM users
    JOIN json_to_recordset(${JSON.stringify(dayStarts)}) AS local_days (time_zone text, day_start timestamptz) USING (time_zone)
    JOIN news_preferences ON news_preferences.user_id = users.id
    WHERE news_preferences.alerts_enabled
      AND ${item.language} = ANY (coalesce(news_preferences.languages, ARRAY[users.language, 'en']))
      AND (
        SELECT count(*) FROM breaking_news_pushes pushes
        WHERE pushes.user_id = users.id AND pushes.pushed_at >= local_days.day_start
      ) < ${MAX_DAILY_PUSH_COUNT}
      AND NOT EXISTS (
        SELECT FROM breaking_news_pushes pushes
        WHERE pushes.user_id = users.id AND pushes.topic_key = ${topicKey} AND pushes.language <> ${item.language}
          AND pushes.pushed_at > ${subHours(now, TRANSLATION_WINDOW_HOURS)}
      )
    -- An account that is being deleted is skipped instead of failing the foreign key.
    FOR KEY SHARE OF users
    ON CONFLICT DO NOTHING
    RETURNING user_id`);
  return rows.map((row) => row.user_id);
}
