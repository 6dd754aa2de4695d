import { expect, it, onTestFinished, vi } from 'vitest';
import { findLinkUrl, startSmtpOutbox } from '../../dev/mail/smtpOutbox.js';
import { sendLinkEmailJob } from '../../src/features/accounts/jobs.js';
import { signInLinks } from '../../src/features/accounts/tables.js';
import { createSmtpMailer } from '../../src/gateways/mailer.js';
import { useTestServer } from '../support/useTestServer.js';
import { createAccountClient } from './accountHelpers.js';

const server = useTestServer();
const client = createAccountClient(server);

it('delivers a redeemable link as HTML and text through a real SMTP server', async () => {
  const outbox = await startSmtpOutbox();
  onTestFinished(outbox.stop);
  server.dependencies.mailer = createSmtpMailer(outbox.url, 'no-reply@paperwick.example');
  await client.requestLink().set('Accept-Language', 'tr');
  await server.runJobs();

  expect(outbox.emails).toMatchObject([{ to: 'ada@example.com', subject: 'Paperwick’e giriş yapın' }]);
  const [linkUrl] = outbox.emails.map(findLinkUrl);
  expect(linkUrl?.origin).toBe('https://paperwick.example');
  expect(outbox.emails[0]?.html).toContain(`href="${linkUrl?.href}"`);
  const code = linkUrl?.searchParams.get('code') ?? '';
  expect((await client.redeemLink({ code, displayName: 'Ada' })).status).toBe(200);
});

it('delivers nothing while SMTP fails', async () => {
  vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('421 Service not available'));
  await client.requestLink();
  await server.runJobs();
  expect(server.mailer.emails).toEqual([]);
});

it('retries after an SMTP failure, and the link lasts 15 minutes from the delivery', async () => {
  vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('421 Service not available'));
  await client.requestLink();
  await server.runJobs();
  server.clock.advance(10 * 60_000);
  await server.runDelayedJobs();
  const code = await client.receiveLinkCode();
  server.clock.advance(14 * 60_000);
  expect((await client.redeemLink({ code, displayName: 'Ada' })).status).toBe(200);
});

it('sends nothing when the job of a delivered link runs again', async () => {
  await client.obtainLinkCode();
  const [link] = await server.database.select().from(signInLinks);
  await sendLinkEmailJob.run(server.dependencies, { linkId: link?.id });
  expect(server.mailer.emails).toHaveLength(1);
});

it('stores only the hash of the code', async () => {
  const code = await client.obtainLinkCode();
  expect(JSON.stringify(await server.database.select().from(signInLinks))).not.toContain(code);
});
