import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import { NEWS_RETENTION_DAYS, pruneNewsJob } from '../../src/features/news/jobs.js';
import { MAX_SAVED_ITEM_COUNT } from '../../src/features/news/savedNews.js';
import type { NewsItem } from '../../src/features/news/schemas.js';
import { newsItems, savedNewsItems } from '../../src/features/news/tables.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { listClusters, listTitles, publishArticles } from './publishArticles.js';

const server = useTestServer();

const listSavedTitles = async (user: TestUser) =>
  (await user.get('/v1/saved-news')).body.items.map((item: NewsItem) => item.title);

async function publishArticle(title: string): Promise<string> {
  await publishArticles(server, [{ title }]);
  return `/v1/saved-news/${(await listClusters(server))[0]?.id}`;
}

it('lists an article once however often it is saved, and only for that user', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const path = await publishArticle('Fees fall');
  await user.put(path);
  await user.put(path);
  await otherUser.delete(path);
  expect(await listSavedTitles(user)).toEqual(['Fees fall']);
  expect(await listSavedTitles(otherUser)).toEqual([]);
});

it('removes a saved article', async () => {
  const user = await server.createUser();
  const path = await publishArticle('Fees fall');
  await user.put(path);
  await user.delete(path);
  expect(await listSavedTitles(user)).toEqual([]);
});

it('answers 404 for an unknown article', async () => {
  const user = await server.createUser();
  expect((await user.put(`/v1/saved-news/${crypto.randomUUID()}`)).status).toBe(404);
});

it('holds the limit under concurrent requests', async () => {
  const user = await server.createUser();
  await publishArticles(
    server,
    Array.from({ length: MAX_SAVED_ITEM_COUNT + 2 }, (_value, index) => ({ title: `Article ${index}` })),
  );
  const items = await server.database.select().from(newsItems);
  await server.database
    .insert(savedNewsItems)
    .values(
      items.slice(3).map(({ id }) => ({ userId: user.id, newsItemId: id, savedAt: server.clock.now() })),
    );
  const responses = await Promise.all(items.slice(0, 3).map(({ id }) => user.put(`/v1/saved-news/${id}`)));
  expect(responses.map((response) => response.status).sort()).toEqual([204, 409, 409]);
});

it('prunes old articles unless they are saved', async () => {
  const user = await server.createUser();
  await publishArticle('Old');
  await user.put(await publishArticle('Saved'));
  server.clock.advance(NEWS_RETENTION_DAYS * DAY_MS);
  await publishArticle('Recent');
  await pruneNewsJob.run(server.dependencies, {});
  expect(await listTitles(server)).toEqual(['Recent', 'Saved']);
});
