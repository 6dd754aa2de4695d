import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../../src/gateways/mailer.js';

const MAX_STORED_EMAIL_COUNT = 200;

/** A real SMTP server on a loopback port that stores what it receives, newest first, and relays nothing. */
export async function startSmtpOutbox() {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        emails.unshift({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          html: html || '',
        });
        emails.splice(MAX_STORED_EMAIL_COUNT);
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    emails,
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

export function findLinkUrl(email: Email): URL | undefined {
  const url = /^https?:\S+$/m.exec(email.text)?.[0];
  return url ? new URL(url) : undefined;
}
