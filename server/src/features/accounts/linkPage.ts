import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { renderBrandedHtml } from './brandedHtml.js';
import { linkCodeSchema } from './schemas.js';
import { LINK_PURPOSES } from './tables.js';

export const LINK_PAGE_PATH = '/sign-in';

const PHONE_USER_AGENT_PATTERN = /Android|iPhone|iPad/;

/** Reads no table: mail scanners open links, and that must neither consume nor validate a code. */
export const linkPageRoute = defineRoute({
  method: 'get',
  path: LINK_PAGE_PATH,
  operationId: 'getLinkPage',
  summary: "The emailed link's page, which passes the code to the app",
  access: 'public',
  query: linkCodeSchema.extend({ purpose: z.enum(LINK_PURPOSES).optional() }),
  response: z.string(),
  responseContentType: 'text/html',
  handle({ query, language, request }) {
    const translate = getTranslator(language);
    const deepLink = `paperwick://sign-in?code=${encodeURIComponent(query.code)}${query.purpose ? `&purpose=${query.purpose}` : ''}`;
    const device = PHONE_USER_AGENT_PATTERN.test(request.get('User-Agent') ?? '') ? 'phone' : 'computer';
    const html = renderBrandedHtml({
      language,
      title: translate(`linkPage.${device}.title`),
      body: translate(`linkPage.${device}.body`),
      action: { label: translate(`linkPage.${device}.action`), url: deepLink },
      footnote: translate('linkPage.footnote'),
    });
    return (response) => {
      if (device === 'phone') response.set('Refresh', `0; url=${deepLink}`);
      response.type('html').send(html);
    };
  },
});
