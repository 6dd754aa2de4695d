import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/durations.js';
import { sessions } from '../../src/features/accounts/tables.js';
import { coins } from '../../src/features/markets/tables.js';
import { pushBreakingNews } from '../../src/features/news/breaking/pushBreakingNews.js';
import type { NewsPreferences } from '../../src/features/news/schemas.js';
import type { Language } from '../../src/i18n/languages.js';
import { publishPrices } from '../support/prices.js';
import type { TestUser, TestUserFields } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFeed, listClusters, publishArticles } from './publishArticles.js';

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

it('pushes a breaking cluster, with its article as the target, only to users who switched it on', async () => {
  const subscriber = await createSubscriber();
  const others = [await server.createUser(), await createSubscriber({}, { alertsEnabled: false })];
  await publishTitles([TITLE, 'Fees fall']);
  const cluster = (await listClusters(server)).find((item) => item.breaking);
  expect(await listSends(subscriber)).toMatchObject([
    {
      body: 'Acme Bridge hacked through validator keys',
      target: { type: 'article', newsItemId: cluster?.id },
    },
  ]);
  for (const user of others) expect(await listSends(user)).toEqual([]);
});

it("pushes nothing from a feed's first import", async () => {
  const user = await createSubscriber();
  await publishArticles(server, [{ title: TITLE }]);
  await publishArticles(server, [{ title: TITLE }]);
  expect(await listSends(user)).toEqual([]);
});

it('pushes a cluster once, whatever the number of publishers and instances', async () => {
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
  'given a German cluster, a user in %s who reads %j gets %d push',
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

it("pushes a headline only to the devices in its language, whichever set the account's", async () => {
  const user = await createSubscriber({ language: 'fr' });
  const germanSession = { id: randomUUID(), userId: user.id, language: 'de', timeZone: 'UTC' } as const;
  await server.database.insert(sessions).values({ ...germanSession, createdAt: server.clock.now() });
  await publishTitles(['Eilmeldung: Gebühren sinken'], 'kurier', 'de');
  expect(await listSends(user)).toMatchObject([{ sessionIds: [germanSession.id] }]);
});

describe('the daily limit', () => {
  const FOUR_TITLES = ['BREAKING: A', 'BREAKING: B', 'BREAKING: C', 'BREAKING: D'];

  it('is 3 pushes', async () => {
    const user = await createSubscriber();
    await publishTitles(FOUR_TITLES);
    expect(await listSends(user)).toHaveLength(3);
  });

  it.each([
    ['Europe/Istanbul', 4],
    ['UTC', 3],
  ])('at midnight in Istanbul leaves a user in %s with %i pushes', async (timeZone, expectedCount) => {
    const user = await createSubscriber({ timeZone });
    server.clock.set('2027-01-06T20:00:00Z');
    await publishTitles(FOUR_TITLES);
    server.clock.set('2027-01-06T21:00:00Z');
    await publishTitles(['BREAKING: E']);
    expect(await listSends(user)).toHaveLength(expectedCount);
  });
});

describe('with Bitcoin and Solana in the top 20 and Chainlink outside it', () => {
  const CHAINLINK_TITLE = 'BREAKING: Chainlink hacked';

  beforeEach(async () => {
    await publishPrices(server, { bitcoin: '60000', solana: '200', chainlink: '20' });
    await server.database.update(coins).set({ rank: 20 }).where(eq(coins.id, 'solana'));
    await server.database.update(coins).set({ rank: 21 }).where(eq(coins.id, 'chainlink'));
  });

  async function publishSequentially(titles: string[]) {
    for (const title of titles) await publishTitles([title]);
  }

  it.each([
    [
      1,
      [
        'BREAKING: Solana suffers major outage',
        'BREAKING: Validators say Solana goes offline',
        'BREAKING: Solana is down',
      ],
    ],
    [1, ['BREAKING: Acme halts withdrawals', 'BREAKING: Outage hits large exchange']],
    [2, ['BREAKING: Solana suffers major outage', 'BREAKING: Solana wallet hacked']],
    [2, ['BREAKING: Solana wallet hacked', 'BREAKING: Bitcoin custodian drained']],
  ])('sends %i pushes for %j', async (expectedCount, titles) => {
    const user = await createSubscriber();
    await publishSequentially(titles);
    expect(await listSends(user)).toHaveLength(expectedCount);
  });

  it('pushes the same kind of event and coin again after 6 hours', async () => {
    const user = await createSubscriber();
    await publishTitles(['BREAKING: Solana suffers major outage']);
    server.clock.advance(6 * HOUR_MS);
    await publishTitles(['BREAKING: Solana halted again']);
    expect(await listSends(user)).toHaveLength(2);
  });

  it('pushes a coin outside the top 20 only to those who watch or hold it', async () => {
    const [watcher, holder, other] = [
      await createSubscriber(),
      await createSubscriber(),
      await createSubscriber(),
    ];
    await watcher.put('/v1/watchlist/items/chainlink');
    const buy = {
      coinId: 'chainlink',
      side: 'buy',
      quantity: '1',
      priceUsd: '20',
      date: '2027-01-01',
      note: '',
    };
    await holder.put(`/v1/transactions/${randomUUID()}`, buy);
    await publishTitles([CHAINLINK_TITLE]);
    expect(await listSends(watcher)).toHaveLength(1);
    expect(await listSends(holder)).toHaveLength(1);
    expect(await listSends(other)).toEqual([]);
  });

  it("keeps one of the day's pushes for a followed coin", async () => {
    const user = await createSubscriber();
    await user.put('/v1/watchlist/items/chainlink');
    await publishSequentially([
      'BREAKING: A',
      'BREAKING: Solana halted',
      'BREAKING: Bitcoin banned',
      CHAINLINK_TITLE,
    ]);
    expect((await listSends(user)).map(({ body }) => body)).toEqual([
      'A',
      'Solana halted',
      'Chainlink hacked',
    ]);
  });
});

it('changes only the preferences that a request names', async () => {
  const user = await createSubscriber();
  await user.patch('/v1/news/preferences', { languages: ['tr'] });
  expect((await user.get('/v1/news/preferences')).body).toEqual({ alertsEnabled: true, languages: ['tr'] });
});
