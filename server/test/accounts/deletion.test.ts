import { describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { sessionSchema } from '../../src/features/accounts/schemas.js';
import { evaluateAlerts } from '../../src/features/alerts/evaluateAlerts.js';
import { priceAlerts } from '../../src/features/alerts/tables.js';
import { lockQuoteStates } from '../../src/features/markets/snapshotRepository.js';
import { publishBitcoinPrices, putAlert } from '../alerts/alertRequests.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitForBlockedQuery } from '../support/waitForBlockedQuery.js';
import { createAccountClient } from './accountHelpers.js';

/** Tables without a row that belongs to one user. Every other table must be emptied by deleting `users`. */
const SHARED_TABLES = [
  'alert_evaluated_rates',
  'categories',
  'coin_profiles',
  'coins',
  'daily_volumes',
  'deleted_account_tokens',
  'exchange_rate_requests',
  'exchange_rates',
  'feed_requests',
  'history_backfills',
  'league_free_slots',
  'league_groups',
  'mock_price_extremes',
  'news_clusters',
  'news_feed_states',
  'news_items',
  'price_points',
  'rate_limit_counters',
  'redenominations',
  'sentiment_readings',
  'sparklines',
];
/** Keyed by email, so `deleteAccount` deletes from it explicitly. */
const EMAIL_KEYED_TABLES = ['sign_in_links'];

const server = useTestServer();
const client = createAccountClient(server);

async function selectNames(query: string): Promise<string[]> {
  const { rows } = await server.dependencies.pool.query<{ name: string }>(query);
  return rows.map(({ name }) => name);
}

const listTables = () => selectNames("SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'");

describe('the schema', () => {
  it('cascades the deletion of a user to every table that is not declared shared', async () => {
    const cascadedTables = await selectNames(`
      WITH RECURSIVE cascaded(table_id) AS (
        SELECT 'users'::regclass::oid
        UNION
        SELECT conrelid FROM pg_constraint
        JOIN cascaded ON confrelid = table_id
        JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
        WHERE confdeltype = 'c' AND attnotnull
      )
      SELECT table_id::regclass::text AS name FROM cascaded`);
    const accountedTables = [...cascadedTables, ...SHARED_TABLES, ...EMAIL_KEYED_TABLES];
    expect((await listTables()).filter((name) => !accountedTables.includes(name))).toEqual([]);
  });

  it('has no user id or email column in a shared table', async () => {
    const personalTables = await selectNames(
      "SELECT table_name AS name FROM information_schema.columns WHERE column_name ~ 'user_id|email'",
    );
    expect(SHARED_TABLES.filter((name) => personalTables.includes(name))).toEqual([]);
  });
});

describe('DELETE /v1/me', () => {
  const deleteAccount = (accessToken: string) =>
    server.guest.delete('/v1/me').auth(accessToken, { type: 'bearer' });

  it("leaves the user's id, email and name in no row of any table", async () => {
    const { accessToken, user } = await client.createSession({ displayName: 'Ada Lovelace' });
    await client.obtainLinkCode();
    expect((await deleteAccount(accessToken)).status).toBe(204);
    const selects = (await listTables()).map((name) => `SELECT record::text AS name FROM "${name}" record`);
    const remainingRows = (await selectNames(selects.join(' UNION ALL '))).join('\n');
    for (const value of [user.id, user.email, user.displayName]) expect(remainingRows).not.toContain(value);
  });

  it('revokes the live tokens of every session at once', async () => {
    const { accessToken, refreshToken } = await client.createSession();
    const otherSession = sessionSchema.parse((await client.signIn()).body);
    await deleteAccount(accessToken);
    expect((await client.getProfile(otherSession.accessToken)).status).toBe(401);
    expect((await client.refreshSession(refreshToken)).status).toBe(401);
  });

  it('tells another device at its next refresh that the account was deleted', async () => {
    const { accessToken } = await client.createSession();
    const otherSession = sessionSchema.parse((await client.signIn()).body);
    await deleteAccount(accessToken);
    expect((await client.refreshSession(otherSession.refreshToken)).body.code).toBe('account_deleted');
  });

  it('cancels an email that is still queued', async () => {
    await deleteAccount((await client.createSession()).accessToken);
    await server.runJobs();
    expect(server.mailer.emails).toEqual([]);
  });

  it("does not deadlock with a snapshot that fires the user's alert", async () => {
    await publishBitcoinPrices(server, ['69900']);
    const user = await server.createUser();
    await putAlert(user);

    const { deletion } = await runInTransaction(server.dependencies.pool, async (transaction) => {
      await lockQuoteStates(transaction);
      await transaction.select().from(priceAlerts).for('no key update');
      const deletion = user.delete('/v1/me');
      await waitForBlockedQuery(server.database);
      await evaluateAlerts(transaction, {
        tradableQuotes: [],
        quotedAt: server.clock.now(),
        priceChanges: [{ coinId: 'bitcoin', previousPriceUsd: '69900', priceUsd: '70100' }],
      });
      return { deletion };
    });
    expect((await deletion).status).toBe(204);
  });

  it('is settled only after a running deletion has ended', async () => {
    const user = await server.createUser();
    const consumeLimit = vi.spyOn(server.dependencies.rateLimiter, 'consume');
    const { settlement } = await runInTransaction(server.dependencies.pool, async (transaction) => {
      await lockQuoteStates(transaction);
      void Promise.resolve(user.delete('/v1/me'));
      await waitForBlockedQuery(server.database);
      const settlement = Promise.resolve(user.post('/v1/me/deletion-settlement'));
      // Each request consumes the write limit once it is authenticated.
      await vi.waitUntil(() => consumeLimit.mock.calls.length === 2, { timeout: 20_000 });
      return { settlement };
    });
    expect((await settlement).status).toBe(401);
  });

  it('is settled as not executed while the account exists', async () => {
    const user = await server.createUser();
    expect((await user.post('/v1/me/deletion-settlement')).status).toBe(204);
  });

  it('leaves other accounts untouched', async () => {
    const otherUser = await server.createUser();
    await (await server.createUser()).delete('/v1/me');
    expect((await otherUser.get('/v1/me')).status).toBe(200);
  });
});
