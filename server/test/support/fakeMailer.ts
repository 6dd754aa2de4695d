import type { Email } from '../../src/gateways/mailer.js';

export function createFakeMailer() {
  const emails: Email[] = [];
  return {
    emails,
    send(email: Email) {
      emails.push(email);
      return Promise.resolve();
    },
  };
}
