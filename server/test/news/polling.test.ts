import { runOnce } from 'graphile-worker';
import { expect, it } from 'vitest';
import { newsFeedJobs, scheduleNewsFeedsJob } from '../../src/features/news/ingestion/jobs.js';
import { createRunnerOptions } from '../../src/jobs/startJobRunner.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFeed, listTitles } from './publishArticles.js';

const server = useTestServer();
const feed = createFeed('wire');

const runQuery = async (text: string) => (await server.dependencies.pool.query(text)).rows;

/** What an instance does at start-up and each minute. */
async function runDuePolls() {
  await scheduleNewsFeedsJob.run(server.dependencies, {});
  await runOnce(createRunnerOptions({ ...server.dependencies, jobs: newsFeedJobs }));
}

it('imports the other feeds when one fails', async () => {
  const entry = { url: 'https://wire.example/fees', title: 'Fees fall', summary: '', imageUrl: null };
  server.newsSource.setFeed(createFeed('broken'), new Error('403'));
  server.newsSource.setFeed(feed, [{ ...entry, categories: [], publishedAt: server.clock.now() }]);
  await runDuePolls();
  expect(await listTitles(server)).toEqual(['Fees fall']);
});

it('doubles the delay after each failure up to an hour, and resets it after a success', async () => {
  const failure = new Error('503');
  const delaysMinutes = [];
  for (const response of [failure, failure, failure, failure, [], failure]) {
    server.newsSource.setFeed(feed, response);
    await runQuery('UPDATE graphile_worker._private_jobs SET run_at = now()');
    await runDuePolls();
    // The worker deletes the finished job, which is still locked, without waiting for the result.
    const jobs = await runQuery(
      'SELECT extract(epoch FROM run_at - created_at) / 60 AS minutes FROM graphile_worker.jobs WHERE locked_at IS NULL',
    );
    delaysMinutes.push(...jobs.map(({ minutes }) => Number(minutes)));
  }
  expect(delaysMinutes).toEqual([10, 20, 40, 60, 5, 10]);
});

it('requests a feed once when several instances poll together', async () => {
  server.newsSource.setFeed(feed, []);
  await Promise.all([1, 2, 3].map(() => scheduleNewsFeedsJob.run(server.dependencies, {})));
  await Promise.all(
    [1, 2, 3].map(() => runOnce(createRunnerOptions({ ...server.dependencies, jobs: newsFeedJobs }))),
  );
  expect(server.newsSource.requestedUrls).toHaveLength(1);
});

it('does not bring a waiting poll forward', async () => {
  server.newsSource.setFeed(feed, []);
  await runDuePolls();
  await runDuePolls();
  expect(server.newsSource.requestedUrls).toHaveLength(1);
});

it('resumes a feed whose poll a killed process has left locked', async () => {
  server.newsSource.setFeed(feed, []);
  await scheduleNewsFeedsJob.run(server.dependencies, {});
  await runQuery(
    "UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now(), attempts = 1",
  );
  await runDuePolls();
  expect(server.newsSource.requestedUrls).toHaveLength(1);
});

it('stops polling a feed that is no longer configured', async () => {
  server.newsSource.setFeed(feed, []);
  await scheduleNewsFeedsJob.run(server.dependencies, {});
  server.newsSource.feeds.pop();
  await runDuePolls();
  expect(await runQuery('SELECT FROM graphile_worker.jobs')).toEqual([]);
});
