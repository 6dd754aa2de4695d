import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { sendNotifications } from '../../src/features/notifications/sendNotifications.js';
import { createOutboxPushGateway } from '../../src/features/notifications/outboxPushGateway.js';
import { deviceTokens, notifications, pushMessages } from '../../src/features/notifications/tables.js';
import { publishPrices } from '../support/prices.js';
import { startTestInstance, type TestInstance } from '../support/testInstance.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { publishBitcoinPrices, putAlert } from '../alerts/alertRequests.js';

const CREDENTIALS = { email: 'owner@example.com', password: 'a long password' };

const server = useTestServer();

function installProductionGateway({ dependencies }: TestInstance) {
  dependencies.pushGateway = createOutboxPushGateway(dependencies.pool);
}

beforeEach(() => installProductionGateway(server));

const registerDevice = (user: TestUser, token: string = randomUUID()) =>
  user.put('/v1/push/device', { token, platform: 'android' });
const listMessages = async (user: TestUser) => (await user.get('/v1/push/messages')).body.items;

async function fireAlert(user: TestUser) {
  await publishBitcoinPrices(server, ['69900']);
  await putAlert(user);
  await publishBitcoinPrices(server, ['70100']);
  await server.runJobs();
}

async function createRegisteredUser(token?: string) {
  const user = await server.createUser();
  await registerDevice(user, token);
  return user;
}

/** A registered device with its own session of the account of `CREDENTIALS`. */
async function openDeviceSession(path: string) {
  const profile = { displayName: 'owner', language: 'en', timeZone: 'UTC' };
  const session = (await server.guest.post(path).send({ ...CREDENTIALS, ...profile })).body;
  const client = supertest.agent(server.url).auth(session.accessToken, { type: 'bearer' });
  await client.put('/v1/push/device').send({ token: randomUUID(), platform: 'ios' }).expect(204);
  return { client, refreshToken: session.refreshToken };
}

async function fireAlertOf(client: supertest.Agent) {
  await publishBitcoinPrices(server, ['69900']);
  await client
    .put(`/v1/alerts/${randomUUID()}`)
    .send({ coinId: 'bitcoin', direction: 'above', target: '70000', active: true });
  await publishBitcoinPrices(server, ['70100']);
  await server.runJobs();
}

describe('two devices with different locales', () => {
  it.each(['/v1/push/messages', '/v1/notifications'])('each read their own from %s', async (path) => {
    const phone = await openDeviceSession('/v1/auth/sign-up');
    const tablet = await openDeviceSession('/v1/auth/sign-in');
    await tablet.client.patch('/v1/me').send({ language: 'de', timeZone: 'Asia/Tokyo' });
    await fireAlertOf(phone.client);
    expect((await phone.client.get(path)).body.items).toMatchObject([
      { body: 'Bitcoin traded at $70,100.00 on 6 Jan, 12:00.' },
    ]);
    expect((await tablet.client.get(path).set('Accept-Language', 'de')).body.items).toMatchObject([
      { body: 'Bitcoin stand bei 70.100,00\u00a0$ (6. Jan., 21:00).' },
    ]);
  });
});

describe('the production gateway', () => {
  it('acceptance check 8: keeps a push sent while the app is closed until it is acknowledged', async () => {
    const user = await createRegisteredUser();
    await fireAlert(user);
    const messages = await listMessages(user);
    expect(messages).toMatchObject([
      { title: 'BTC is above $70,000.00', target: { type: 'coin', coinId: 'bitcoin' } },
    ]);
    expect(await listMessages(user)).toEqual(messages);
    await user.post('/v1/push/acknowledgements', { ids: [messages[0].id] });
    expect(await listMessages(user)).toEqual([]);
  });

  it('does not deliver again when a crash repeats the send', async () => {
    const user = await createRegisteredUser();
    await fireAlert(user);
    await user.post('/v1/push/acknowledgements', { ids: [(await listMessages(user))[0].id] });
    const rows = await server.database.update(notifications).set({ isSent: false }).returning();
    await sendNotifications(
      server.dependencies,
      rows.map(({ id }) => id),
    );
    expect(await listMessages(user)).toEqual([]);
  });

  it('delivers nothing from before the registration', async () => {
    const user = await server.createUser();
    await fireAlert(user);
    await registerDevice(user);
    expect(await listMessages(user)).toEqual([]);
  });

  it('keeps pending messages when a device registers again', async () => {
    const token = randomUUID();
    const user = await createRegisteredUser(token);
    await fireAlert(user);
    await registerDevice(user, token);
    expect(await listMessages(user)).toHaveLength(1);
  });

  it("gives the next user of a phone none of the previous user's pushes", async () => {
    const token = randomUUID();
    const previousUser = await createRegisteredUser(token);
    await fireAlert(previousUser);
    const nextUser = await createRegisteredUser(token);
    await fireAlert(previousUser);
    expect(await listMessages(nextUser)).toEqual([]);
    expect((await previousUser.get('/v1/push/messages')).body.code).toBe('device_not_registered');
  });

  it('delivers to each device of a user separately', async () => {
    const phone = await openDeviceSession('/v1/auth/sign-up');
    const tablet = await openDeviceSession('/v1/auth/sign-in');
    await fireAlertOf(phone.client);
    const { items } = (await phone.client.get('/v1/push/messages')).body;
    await phone.client.post('/v1/push/acknowledgements').send({ ids: [items[0].id] });
    expect((await tablet.client.get('/v1/push/messages')).body.items).toEqual(items);
  });

  it('unregisters the device at sign-out', async () => {
    const { refreshToken } = await openDeviceSession('/v1/auth/sign-up');
    await server.guest.post('/v1/auth/sign-out').send({ refreshToken });
    expect(await server.database.$count(deviceTokens)).toBe(0);
  });

  it('delivers one push from two instances to a request that waits on one of them', async () => {
    const secondInstance = await startTestInstance(server.dependencies.config.DATABASE_URL, {
      clock: server.clock,
    });
    onTestFinished(() => secondInstance.stop());
    installProductionGateway(secondInstance);
    await publishBitcoinPrices(server, ['69900']);
    const user = await createRegisteredUser();
    await putAlert(user);

    const subscribe = vi.spyOn(secondInstance.dependencies.eventBus, 'subscribe');
    const waitingRequest = secondInstance.guest
      .get('/v1/push/messages?waitSeconds=25')
      .auth(await user.getAccessToken(), { type: 'bearer' })
      .then(({ body }) => body.items);
    await vi.waitFor(() => expect(subscribe).toHaveBeenCalled(), { timeout: 20_000 });
    server.clock.advance(15_000);
    await Promise.all(
      [server, secondInstance].map((instance) => publishPrices(instance, { bitcoin: '70100' })),
    );
    await Promise.all([server, secondInstance].map((instance) => instance.runJobs()));

    expect(await waitingRequest).toHaveLength(1);
    expect(await server.database.$count(pushMessages)).toBe(1);
  });
});
