import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFeed, listClusters, publishArticles } from './publishArticles.js';

const server = useTestServer();
const HACK_TITLE = 'Acme Bridge hacked through validator keys';

const listBreakingFlags = async () => (await listClusters(server)).map((cluster) => cluster.breaking);

/** Publishes `prices` between two publishers' articles, so that they are fresh when the rule is applied. */
async function publishAroundPrices(title: string, prices: Parameters<typeof publishPrices>[1]) {
  await publishArticles(server, [{ title }]);
  await publishPrices(server, prices);
  await publishArticles(server, [{ title }], createFeed('ledger'));
}

it.each([
  [0, true],
  [1, false],
])('%i minutes after it was 59 minutes old, a labeled item is breaking: %s', async (minutes, expected) => {
  await publishArticles(server, [{ title: 'BREAKING: Fees fall', ageMinutes: 59 }]);
  server.clock.advance(minutes * MINUTE_MS);
  expect(await listBreakingFlags()).toEqual([expected]);
});

it.each([
  [['wire'], false],
  [['wire', 'ledger'], true],
])('a major event carried by %j is breaking: %s', async (publishers, expected) => {
  for (const publisher of publishers)
    await publishArticles(server, [{ title: HACK_TITLE }], createFeed(publisher));
  expect(await listBreakingFlags()).toEqual([expected]);
});

it('shows a cluster by its breaking article when the first one is too old', async () => {
  await publishArticles(server, [{ title: HACK_TITLE, ageMinutes: 120 }]);
  await publishArticles(server, [{ title: HACK_TITLE }], createFeed('ledger'));
  expect(await listClusters(server)).toMatchObject([{ source: 'ledger', breaking: true }]);
});

it.each([
  [5, true],
  [-5, true],
  [4.9, false],
])(
  "given an hourly move of %d%%, marks two publishers' cluster on a top coin: %s",
  async (change1hPct, expected) => {
    await publishAroundPrices('Bitcoin order books thin out', { bitcoin: { statistics: { change1hPct } } });
    expect(await listBreakingFlags()).toEqual([expected]);
  },
);

it('ignores the move of a coin outside the top 20', async () => {
  const topCoins = Object.fromEntries(
    Array.from({ length: 20 }, (_value, index) => [`top-${index}`, { marketCapUsd: 1e9 }]),
  );
  await publishAroundPrices('Minorium order books thin out', {
    ...topCoins,
    minorium: { marketCapUsd: 1, statistics: { change1hPct: 30 } },
  });
  expect(await listClusters(server)).toMatchObject([{ coinTags: ['minorium'], breaking: false }]);
});

it("leaves the publisher's label out of a breaking cluster's title", async () => {
  await publishArticles(server, [{ title: 'BREAKING: Fees fall' }]);
  expect(await listClusters(server)).toMatchObject([{ title: 'Fees fall', breaking: true }]);
});
