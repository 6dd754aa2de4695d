import { Router } from 'express';
import type { Email } from '../../src/gateways/mailer.js';
import { extractLinkUrl } from './smtpOutbox.js';

/** GET /dev/outbox lists the received emails, newest first, each with the code of its link. */
export function createOutboxRouter(emails: Email[]): Router {
  return Router().get('/dev/outbox', (_request, response) => {
    response.json(
      emails.map((email) => ({ ...email, code: extractLinkUrl(email).searchParams.get('code') })),
    );
  });
}
