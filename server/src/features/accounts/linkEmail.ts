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
  const url = `${publicUrl.replace(/\/$/, '')}${LINK_PAGE_PATH}?code=${code}`;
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
