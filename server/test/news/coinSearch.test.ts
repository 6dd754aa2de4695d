import { expect, it } from 'vitest';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { listTitles, publishArticles } from './publishArticles.js';

const BITCOIN_FEES = 'Bitcoin fees fall';
const BITCOIN_FUND = 'Fund buys Bitcoin';
const XRP = 'XRP gains a custodian';
const SHIB = 'SHIB supply shrinks';

const server = useTestServer();

it.each([
  ['BTC', [BITCOIN_FEES, BITCOIN_FUND]],
  ['$btc', [BITCOIN_FEES, BITCOIN_FUND]],
  ['btc fees', [BITCOIN_FEES]],
  ['Ripple', [XRP]],
  ['Shiba Inu', [SHIB]],
  ['btc custodian', []],
])('a search for %j matches coin tags', async (search, expectedTitles) => {
  await publishPrices(server, {
    bitcoin: '60000',
    ripple: { name: 'XRP', symbol: 'XRP' },
    'shiba-inu': { name: 'Shiba Inu', symbol: 'SHIB' },
  });
  await publishArticles(
    server,
    [BITCOIN_FEES, BITCOIN_FUND, XRP, SHIB].map((title) => ({ title })),
  );
  expect((await listTitles(server, { search })).sort()).toEqual(expectedTitles);
});
