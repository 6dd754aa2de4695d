import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFeed, listStories, publishArticles } from './publishArticles.js';

const server = useTestServer();
const HACK_TITLE = 'Acme Bridge hacked through validator keys';

const listBreakingFlags = async () => (await listStories(server)).map((story) => story.breaking);

async function publishTwice(title: string) {
  await publishArticles(server, [{ title }]);
  await publishArticles(server, [{ title }], createFeed('ledger'));
}

it('marks an item that its publisher labels, until it is 60 minutes old', async () => {
  await publishArticles(server, [{ title: 'BREAKING: Fees fall', ageMinutes: 59 }]);
  expect(await listBreakingFlags()).toEqual([true]);
  server.clock.advance(MINUTE_MS);
  expect(await listBreakingFlags()).toEqual([false]);
});

it('marks a major event only once a second publisher carries it', async () => {
  await publishArticles(server, [{ title: HACK_TITLE }]);
  expect(await listBreakingFlags()).toEqual([false]);
  await publishArticles(server, [{ title: HACK_TITLE }], createFeed('ledger'));
  expect(await listBreakingFlags()).toEqual([true]);
});

it('shows a story by its breaking article when the first one is too old', async () => {
  await publishArticles(server, [{ title: HACK_TITLE, ageMinutes: 120 }]);
  await publishArticles(server, [{ title: HACK_TITLE }], createFeed('ledger'));
  expect(await listStories(server)).toMatchObject([{ source: 'ledger', breaking: true }]);
});

it.each([
  [5, true],
  [-5, true],
  [4.9, false],
])(
  "given an hourly move of %d%%, marks two publishers' story on a top coin: %s",
  async (change1hPct, expected) => {
    await publishPrices(server, { bitcoin: { statistics: { change1hPct } } });
    await publishTwice('Bitcoin order books thin out');
    expect(await listBreakingFlags()).toEqual([expected]);
  },
);

it('ignores the move of a coin outside the top 20', async () => {
  const topCoins = Object.fromEntries(
    Array.from({ length: 20 }, (_value, index) => [`top-${index}`, { marketCapUsd: 1e9 }]),
  );
  await publishPrices(server, {
    ...topCoins,
    minorium: { marketCapUsd: 1, statistics: { change1hPct: 30 } },
  });
  await publishTwice('Minorium order books thin out');
  expect(await listStories(server)).toMatchObject([{ coinTags: ['minorium'], breaking: false }]);
});
