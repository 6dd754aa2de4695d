import { runMigrations } from 'graphile-worker';
import { expect, it } from 'vitest';
import { breakingNewsPushes } from '../../src/features/news/tables.js';
import { useUpgradedServer } from './useUpgradedServer.js';

const { server, getUser } = useUpgradedServer(async (pool) => {
  await runMigrations({ pgPool: pool });
  await pool.query("SELECT graphile_worker.add_job('send_notifications')");
  await pool.query('UPDATE notifications SET is_sent = false WHERE id = 1');
});

it("sends a notification that release 1 left unsent, to the user's stored session", async () => {
  await server.runJobs();
  expect(server.pushGateway.sends).toMatchObject([
    { notificationId: 1, sessionIds: expect.arrayContaining([getUser('ada').sessionId]) },
  ]);
});

it("removes release 1's send job, which no worker would run", async () => {
  const { rows } = await server.dependencies.pool.query('SELECT task_identifier FROM graphile_worker.jobs');
  expect(rows).toEqual([{ task_identifier: 'send_notification_batch' }]);
});

it('keeps the event of a breaking-news push', async () => {
  expect(await server.database.select().from(breakingNewsPushes)).toMatchObject([
    { eventKind: 'hack', coinIds: ['bitcoin'] },
  ]);
});
