import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { MAX_ACTIVE_ALERT_COUNT } from '../../src/features/alerts/alertService.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { publishBitcoinPrices, putAlert } from './alertRequests.js';

const server = useTestServer();
const id = randomUUID();
let user: TestUser;

const createCondition = (target: string) => ({ coinId: 'bitcoin', direction: 'above', target });
const patchAlert = (body: object) => user.patch(`/v1/alerts/${id}`, body);
const listAlerts = async () => (await user.get('/v1/alerts')).body.items;

beforeEach(async () => {
  await publishBitcoinPrices(server, ['69900']);
  user = await server.createUser();
  await putAlert(user, { target: '70000' }, id);
});

it("keeps another device's target when the alert is switched", async () => {
  await patchAlert({ condition: createCondition('80000') });
  expect((await patchAlert({ active: false })).body).toMatchObject({ target: '80000', active: false });
});

it('does not restore a deleted alert', async () => {
  await user.delete(`/v1/alerts/${id}`);
  expect((await patchAlert({ active: true })).body.code).toBe('alert_not_found');
  expect(await listAlerts()).toEqual([]);
});

it('refuses to replace a condition that another device has changed', async () => {
  await patchAlert({ condition: createCondition('80000') });
  const response = await patchAlert({
    condition: createCondition('90000'),
    expectedCondition: createCondition('70000'),
  });
  expect(response).toMatchObject({ status: 409, body: { code: 'alert_changed' } });
  expect(await listAlerts()).toMatchObject([{ target: '80000' }]);
});

it('accepts the same edit again after a lost response', async () => {
  const edit = { condition: createCondition('90000'), expectedCondition: createCondition('70000') };
  await patchAlert(edit);
  expect(await patchAlert(edit)).toMatchObject({ status: 200, body: { target: '90000' } });
});

it.each([
  [{ active: true }, null],
  [{ condition: createCondition('90000') }, null],
  [{ active: false }, '70100'],
])('after %j a fired alert has the firedPriceUsd %j', async (body, firedPriceUsd) => {
  await publishBitcoinPrices(server, ['70100']);
  expect((await patchAlert(body)).body).toMatchObject({ firedPriceUsd });
});

it('counts an alert that is switched on toward the limit', async () => {
  await patchAlert({ active: false });
  for (let index = 0; index < MAX_ACTIVE_ALERT_COUNT; index++) await putAlert(user);
  expect((await patchAlert({ active: true })).body.code).toBe('active_alert_limit_reached');
});
