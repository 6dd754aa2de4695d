import { beforeEach, expect, it } from 'vitest';
import { upsertRates } from '../../src/features/markets/exchangeRates/repository.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { publishBitcoinPrices, putAlert } from './alertRequests.js';

const server = useTestServer();
let user: TestUser;

const EURO_ALERT = { target: '60000', currency: 'EUR' } as const;

const setEuroRate = (unitsPerUsd: string) =>
  upsertRates(server.database, [{ currency: 'EUR', date: '2027-01-04', unitsPerUsd }]);
const getAlert = async () => (await user.get('/v1/alerts')).body.items[0];

beforeEach(async () => {
  await setEuroRate('0.8');
  await publishBitcoinPrices(server, ['59000']);
  user = await server.createUser();
});

it('does not fire a euro alert when only the USD price passes its number', async () => {
  await putAlert(user, EURO_ALERT);
  await publishBitcoinPrices(server, ['61000']);
  expect(await getAlert()).toMatchObject({ active: true, currency: 'EUR' });
});

it('fires a euro alert when the price in euros reaches its target', async () => {
  await putAlert(user, EURO_ALERT);
  await publishBitcoinPrices(server, ['75000']);
  expect(await getAlert()).toMatchObject({ active: false, firedPriceUsd: '75000' });
});

it('fires a euro alert when a new rate alone moves the price past its target', async () => {
  await putAlert(user, EURO_ALERT);
  await publishBitcoinPrices(server, ['74000']);
  await setEuroRate('0.82');
  await publishBitcoinPrices(server, ['74000']);
  expect((await getAlert()).active).toBe(false);
});

it('does not fire a USD alert when a rate changes', async () => {
  await putAlert(user, { target: '59500' });
  await setEuroRate('0.82');
  await publishBitcoinPrices(server, ['59000']);
  expect((await getAlert()).active).toBe(true);
});

it('writes the notification in euros, with the price rounded away from the target', async () => {
  await putAlert(user, EURO_ALERT);
  await publishBitcoinPrices(server, ['75000.001']);
  const [{ title, body }] = (await user.get('/v1/notifications')).body.items;
  expect(title).toMatch(/€60,000\.00/);
  expect(body).toMatch(/€60,000\.01/);
});

it("keeps the currency when the first release's app switches the alert off", async () => {
  const { id } = (await putAlert(user, EURO_ALERT)).body;
  await putAlert(user, { target: '60000', active: false }, id);
  expect(await getAlert()).toMatchObject({ active: false, currency: 'EUR' });
});

it('refuses a currency that the feed has no rate for', async () => {
  expect((await putAlert(user, { currency: 'TRY' })).body.code).toBe('exchange_rate_unavailable');
});
