import { z } from 'zod';
import { LANGUAGES } from '../i18n/languages.js';
import { convertToPlainText } from './news/plainText.js';
import { truncateText } from '../text.js';
import { parseWebUrl } from './news/webUrl.js';
import type { CoinLink, FeedProfile } from './priceSource.js';

const MAX_HTML_LENGTH = 20_000;
const MAX_DESCRIPTION_LENGTH = 4000;
const PARAGRAPH_BREAK_PATTERN = /\r?\n\s*\n|<\/p>|(?:<br\s*\/?>\s*){2,}/i;
const ABSOLUTE_URL_PATTERN = /^https?:\/\//i;

const urlsSchema = z.preprocess((value) => [value].flat(), z.array(z.string().catch('')));

/** An invalid field is a missing one. */
const coinSchema = z.object({
  description: z.record(z.string(), z.string().catch('')).catch({}),
  links: z
    .object({
      homepage: urlsSchema,
      whitepaper: urlsSchema,
      blockchain_site: urlsSchema,
      repos_url: z.object({ github: urlsSchema }).catch({ github: [] }),
      official_forum_url: urlsSchema,
      subreddit_url: urlsSchema,
    })
    .partial()
    .catch({}),
});

/** Paragraphs are separated by an empty line. */
function convertDescription(html: string): string {
  const paragraphs = html.slice(0, MAX_HTML_LENGTH).split(PARAGRAPH_BREAK_PATTERN).map(convertToPlainText);
  return truncateText(paragraphs.filter(Boolean).join('\n\n'), MAX_DESCRIPTION_LENGTH);
}

/** The first valid http or https URL of `urls`, if there is one. */
function createLinks(kind: CoinLink['kind'], urls: string[] = []): CoinLink[] {
  return urls
    .flatMap((text) => (ABSOLUTE_URL_PATTERN.test(text) ? (parseWebUrl(text, text) ?? []) : []))
    .slice(0, 1)
    .map(({ href }) => ({ kind, url: href }));
}

/** Throws when `body` is not an object. */
export function parseCoinProfile(body: unknown): FeedProfile {
  const { description, links } = coinSchema.parse(body);
  const englishHtml = description.en ?? '';
  const descriptions = LANGUAGES.flatMap((language) => {
    const html = description[language] ?? '';
    // Feeds repeat the English text for a language that they have no translation for.
    const text = language !== 'en' && html === englishHtml ? '' : convertDescription(html);
    return text ? [[language, text] as const] : [];
  });
  return {
    descriptions: Object.fromEntries(descriptions),
    links: [
      ...createLinks('website', links.homepage),
      ...createLinks('whitepaper', links.whitepaper),
      ...createLinks('explorer', links.blockchain_site),
      ...createLinks('sourceCode', links.repos_url?.github),
      ...createLinks('community', [...(links.official_forum_url ?? []), ...(links.subreddit_url ?? [])]),
    ],
  };
}
