import type { Email } from '../../gateways/mailer.js';
import type { Language } from '../../i18n/languages.js';
import { getTranslator } from '../../i18n/translator.js';
import { renderBrandedHtml } from './brandedHtml.js';
import { LINK_PAGE_PATH } from './linkPage.js';
import type { LINK_PURPOSES } from './tables.js';

const LINK_LIFETIME_MINUTES = 15;
export const LINK_LIFETIME_MS = LINK_LIFETIME_MINUTES * 60_000;

interface LinkEmailOptions {
  language: Language;
  purpose: (typeof LINK_PURPOSES)[number];
  code: string;
  publicUrl: string;
}

export function renderLinkEmail({ language, purpose, code, publicUrl }: LinkEmailOptions): Omit<Email, 'to'> {
  const translate = getTranslator(language);
  // With `purpose` the app can renew an expired link, whose row has been deleted.
  const query = new URLSearchParams(purpose === 'sign_in' ? { code } : { code, purpose });
  const url = `${publicUrl.replace(/\/$/, '')}${LINK_PAGE_PATH}?${query.toString()}`;
  const subject = translate(`linkEmail.${purpose}.subject`);
  const body = translate(`linkEmail.${purpose}.body`);
  const footnote = translate('linkEmail.footnote', { minutes: LINK_LIFETIME_MINUTES });
  const action = { label: translate(`linkEmail.${purpose}.action`), url };
  return {
    subject,
    text: [subject, body, url, footnote].join('\n\n'),
    html: renderBrandedHtml({ language, title: subject, body, action, footnote }),
  };
}

/** Answers a password reset for an email that has no account. It holds no link. */
export function renderNoAccountEmail(language: Language): Omit<Email, 'to'> {
  const translate = getTranslator(language);
  const subject = translate('noAccountEmail.subject');
  const body = translate('noAccountEmail.body');
  const footnote = translate('noAccountEmail.footnote');
  return {
    subject,
    text: [subject, body, footnote].join('\n\n'),
    html: renderBrandedHtml({ language, title: subject, body, footnote }),
  };
}
