import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpOutbox } from '../../dev/mail/smtpOutbox.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { FEED_FAULTS, TWO_PAGES_OF_ROWS } from './feedFaults.js';
import { useDeployment, waitUntil } from './useDeployment.js';

const deployment = useDeployment();

describe.each(Object.entries(FEED_FAULTS))('a feed that %s', (_name, fault) => {
  /** Starts a server that accepts orders, injects `fault` and waits until an order is refused. */
  async function startFeedFault() {
    const { feed, observer } = deployment;
    feed.state.rows = TWO_PAGES_OF_ROWS;
    const server = await deployment.startServer();
    const user = await observer.createUser();

    async function sendBuy() {
      const order = {
        id: randomUUID(),
        coinId: 'bitcoin',
        side: 'buy',
        amountUsdt: '1',
        quotedAt: new Date().toISOString(),
      };
      const response = await supertest(server.url)
        .post('/v1/mock/orders')
        .auth(await user.getAccessToken(), { type: 'bearer' })
        .send(order);
      return response.status;
    }

    await waitUntil(async () => expect(await sendBuy()).toBe(200));
    feed.state.fault = fault;
    await waitUntil(async () => expect(await sendBuy()).toBe(409));
    return { server, sendBuy };
  }

  it('leaves the last quotes readable while orders are refused', async () => {
    const { server } = await startFeedFault();
    expect((await server.getQuotes()).quotes).toHaveLength(TWO_PAGES_OF_ROWS.length);
  });

  it('lets orders resume when it recovers', async () => {
    const { sendBuy } = await startFeedFault();
    deployment.feed.state.fault = undefined;
    await waitUntil(async () => expect(await sendBuy()).toBe(200));
  });
});

it('delivers a link once when SMTP returns', async () => {
  const outbox = await startSmtpOutbox();
  const smtpProxy = await startTcpProxy(outbox.url);
  onTestFinished(async () => {
    smtpProxy.stop();
    await outbox.stop();
  });
  smtpProxy.stop();
  const server = await deployment.startServer({ SMTP_URL: smtpProxy.url });
  const selectJobErrors = async () =>
    (
      await deployment.pool.query(
        "SELECT last_error FROM graphile_worker.jobs WHERE task_identifier = 'send_link_email'",
      )
    ).rows;

  expect((await supertest(server.url).post('/v1/auth/links').send({ email: 'learner@example.com' })).ok).toBe(
    true,
  );
  await waitUntil(async () => expect(await selectJobErrors()).toEqual([{ last_error: expect.any(String) }]));
  await smtpProxy.restart();
  await waitUntil(async () => expect(await selectJobErrors()).toEqual([]));
  expect(outbox.emails.map(({ to }) => to)).toEqual(['learner@example.com']);
});
