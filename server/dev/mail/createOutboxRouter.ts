import { Router } from 'express';
import type { Email } from '../../src/gateways/mailer.js';
import { findLinkUrl } from './smtpOutbox.js';

function getDeepLink(email: Email) {
  const url = findLinkUrl(email);
  return {
    code: url?.searchParams.get('code') ?? null,
    deepLink: url ? `paperwick://sign-in${url.search}` : null,
  };
}

/** GET /dev/outbox lists the received emails, newest first, each with the code and deep link that it holds. */
export function createOutboxRouter(emails: Email[]): Router {
  return Router().get('/dev/outbox', (_request, response) => {
    response.json(emails.map((email) => ({ ...email, ...getDeepLink(email) })));
  });
}
