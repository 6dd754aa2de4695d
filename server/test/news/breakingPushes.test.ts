import { expect, it } from 'vitest';
import { pushBreakingNews } from '../../src/features/news/breaking/pushBreakingNews.js';
import type { NewsPreferences } from '../../src/features/news/schemas.js';
import type { Language } from '../../src/i18n/languages.js';
import { publishPrices } from '../support/prices.js';
import type { TestUser, TestUserFields } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFeed, listStories, publishArticles } from './publishArticles.js';

const server = useTestServer();
const TITLE = 'BREAKING: Acme Bridge hacked through validator keys';

async function createSubscriber(fields?: TestUserFields, preferences?: Partial<NewsPreferences>) {
  const user = await server.createUser(fields);
  await user.patch('/v1/news/preferences', { alertsEnabled: true, ...preferences });
  return user;
}

/** Publishes after an empty first import. */
async function publishTitles(titles: string[], feedName = 'wire', language: Language = 'en') {
  await publishArticles(server, [], createFeed(feedName, language));
  await publishArticles(
    server,
    titles.map((title) => ({ title })),
    createFeed(feedName, language),
  );
}

async function listSends(user: TestUser) {
  await server.runJobs();
  return server.pushGateway.sends.filter((send) => send.userId === user.id);
}

it('pushes a breaking story, with its article as the target, only to users who switched it on', async () => {
  const subscriber = await createSubscriber();
  const others = [await server.createUser(), await createSubscriber({}, { alertsEnabled: false })];
  await publishTitles([TITLE, 'Fees fall']);
  const story = (await listStories(server)).find((item) => item.breaking);
  expect(await listSends(subscriber)).toMatchObject([
    { body: expect.stringContaining(TITLE), target: { type: 'article', newsItemId: story?.id } },
  ]);
  for (const user of others) expect(await listSends(user)).toEqual([]);
});

it("pushes nothing from a feed's first import", async () => {
  const user = await createSubscriber();
  await publishArticles(server, [{ title: TITLE }]);
  await publishArticles(server, [{ title: TITLE }]);
  expect(await listSends(user)).toEqual([]);
});

it('pushes a story once, whatever the number of publishers and instances', async () => {
  const user = await createSubscriber();
  await publishTitles([TITLE]);
  await publishTitles([TITLE], 'ledger');
  await Promise.all([pushBreakingNews(server.dependencies), pushBreakingNews(server.dependencies)]);
  expect(await listSends(user)).toHaveLength(1);
});

it.each<[Language, Language[] | null, number]>([
  ['de', null, 1],
  ['en', null, 0],
  ['en', ['de'], 1],
  ['de', ['en', 'tr'], 0],
])(
  'given a German story, a user in %s who reads %j gets %d push',
  async (language, languages, expectedCount) => {
    const user = await createSubscriber({ language }, { languages });
    await publishTitles(['Eilmeldung: Gebühren sinken'], 'kurier', 'de');
    expect(await listSends(user)).toHaveLength(expectedCount);
  },
);

it('does not push the same event again in a second language', async () => {
  await publishPrices(server, { bitcoin: '60000' });
  const [bilingualUser, germanUser] = [
    await createSubscriber({ language: 'de' }),
    await createSubscriber({}, { languages: ['de'] }),
  ];
  await publishTitles(['BREAKING: Exchange halts Bitcoin withdrawals']);
  await publishTitles(['Eilmeldung: Börse stoppt Bitcoin-Auszahlungen'], 'kurier', 'de');
  expect(await listSends(bilingualUser)).toHaveLength(1);
  expect(await listSends(germanUser)).toHaveLength(1);
});

it("pushes at most 3 stories in the user's local day", async () => {
  const [istanbulUser, utcUser] = [
    await createSubscriber({ timeZone: 'Europe/Istanbul' }),
    await createSubscriber(),
  ];
  server.clock.set('2027-01-06T20:00:00Z');
  await publishTitles(['BREAKING: A', 'BREAKING: B', 'BREAKING: C', 'BREAKING: D']);
  expect(await listSends(istanbulUser)).toHaveLength(3);

  // Midnight in Istanbul.
  server.clock.set('2027-01-06T21:00:00Z');
  await publishTitles(['BREAKING: E']);
  expect(await listSends(istanbulUser)).toHaveLength(4);
  expect(await listSends(utcUser)).toHaveLength(3);
});

it('changes only the preferences that a request names', async () => {
  const user = await createSubscriber();
  await user.patch('/v1/news/preferences', { languages: ['tr'] });
  expect((await user.get('/v1/news/preferences')).body).toEqual({ alertsEnabled: true, languages: ['tr'] });
});
