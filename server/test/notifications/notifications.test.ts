import { describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import { priceAlertNotification } from '../../src/features/alerts/priceAlertNotification.js';
import { breakingNewsNotification } from '../../src/features/news/breaking/breakingNewsNotification.js';
import { deleteOldNotificationsJob } from '../../src/features/notifications/jobs.js';
import { parseNotification } from '../../src/features/notifications/notificationKind.js';
import { insertNotifications } from '../../src/features/notifications/notificationService.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { publishBitcoinPrices, putAlert } from '../alerts/alertRequests.js';

const server = useTestServer();

function insertHeadlines(user: TestUser, count: number) {
  const rows = Array.from({ length: count }, (_value, index) => ({
    userId: user.id,
    parameters: { newsItemId: 'id', title: `Story ${index}`, source: 'Wire' },
  }));
  return insertNotifications(server.database, breakingNewsNotification, rows, server.clock.now());
}

function renderPriceAlert(parameters: object) {
  const row = { content: { code: 'price_alert', parameters }, createdAt: new Date(0) };
  return parseNotification([priceAlertNotification], row).render({ language: 'en', timeZone: 'UTC' });
}

describe('rendering', () => {
  it("uses the user's language and time zone, and the time of the crossing", async () => {
    await publishBitcoinPrices(server, ['69900']);
    await putAlert(await server.createUser({ language: 'de', timeZone: 'Europe/Berlin' }));
    await publishBitcoinPrices(server, ['70100.5']);
    server.clock.advance(DAY_MS);
    await server.runJobs();
    expect(server.pushGateway.sends).toMatchObject([
      { title: 'BTC über 70.000,00\u00a0$', body: 'Bitcoin stand bei 70.100,50\u00a0$ (6. Jan., 13:00).' },
    ]);
  });

  it('writes a tiny price in full', () => {
    const parameters = {
      coinId: 'x',
      symbol: 'X',
      name: 'X',
      direction: 'below',
      target: '0.000000000172',
      priceUsd: '0.00000000017',
    } as const;
    const { title } = renderPriceAlert(parameters);
    expect(title).toBe('X is below $0.000000000172');
  });

  it("keeps a publisher's or feed's text as text", () => {
    const text = '$t(errors.not_found) {{price}} <b>';
    const parameters = {
      coinId: 'x',
      symbol: 'X',
      name: text,
      direction: 'below',
      target: '2',
      priceUsd: '1',
    } as const;
    const { body } = renderPriceAlert(parameters);
    expect(body).toBe(`${text} traded at $1.00 on 1 Jan, 00:00.`);
  });
});

describe('send_notification_batch', () => {
  const listSentBodies = () => server.pushGateway.sends.map(({ body }) => body).sort();

  async function failFirstOfThreeSends() {
    await insertHeadlines(await server.createUser(), 3);
    vi.spyOn(server.pushGateway, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'));
    await server.runJobs();
  }

  it('sends each of several batches once when two workers overlap', async () => {
    await insertHeadlines(await server.createUser(), 450);
    await Promise.all([server.runJobs(), server.runJobs()]);
    await server.runDelayedJobs();
    expect(listSentBodies()).toHaveLength(450);
    expect(new Set(listSentBodies()).size).toBe(450);
  });

  it('sends the others when one send fails', async () => {
    await failFirstOfThreeSends();
    expect(listSentBodies()).toEqual(['Story 1', 'Story 2']);
  });

  it('retries only the send that failed', async () => {
    await failFirstOfThreeSends();
    await server.runDelayedJobs();
    expect(listSentBodies()).toEqual(['Story 0', 'Story 1', 'Story 2']);
  });
});

describe('GET /v1/notifications', () => {
  it("pages through the user's own notifications, newest first", async () => {
    const user = await server.createUser();
    await insertHeadlines(user, 3);
    await insertHeadlines(await server.createUser(), 1);
    const firstPage = (await user.get('/v1/notifications?limit=2')).body;
    const secondPage = (await user.get(`/v1/notifications?limit=2&cursor=${firstPage.nextCursor}`)).body;
    expect(firstPage).toMatchObject({ items: [{ body: 'Story 2' }, { body: 'Story 1' }], unreadCount: 3 });
    expect(secondPage).toMatchObject({ items: [{ body: 'Story 0' }], nextCursor: null });
  });

  it('keeps a notification that arrived after throughId unread', async () => {
    const user = await server.createUser();
    await insertHeadlines(user, 2);
    const { items } = (await user.get('/v1/notifications')).body;
    await insertHeadlines(user, 1);
    await user.post('/v1/notifications/reads', { throughId: items[0].id });
    expect((await user.get('/v1/notifications')).body.unreadCount).toBe(1);
  });

  it('drops notifications after 30 days', async () => {
    const user = await server.createUser();
    await insertHeadlines(user, 2);
    server.clock.advance(30 * DAY_MS + 1);
    await insertHeadlines(user, 1);
    await deleteOldNotificationsJob.run(server.dependencies, {});
    expect((await user.get('/v1/notifications')).body.items).toHaveLength(1);
  });
});
