/** Keeps the URL's UTF-8 form below the size limit of a PostgreSQL B-tree entry. */
const MAX_URL_LENGTH = 2000;
const TRACKING_PARAMETER_PATTERN =
  /^(utm_[^=]*|at_(medium|campaign)|mc_[ce]id|fbclid|gclid|dclid|msclkid|yclid|igshid|xtor|_hsenc|_hsmi)(=|$)/i;

/** Returns null unless `text` resolves to an http or https URL without credentials. */
export function parseWebUrl(text: string, baseUrl: string): URL | null {
  if (text.trim() === '' || !URL.canParse(text, baseUrl)) return null;
  const url = new URL(text, baseUrl);
  const isWebUrl = url.protocol === 'http:' || url.protocol === 'https:';
  const hasCredentials = url.username !== '' || url.password !== '';
  return isWebUrl && !hasCredentials && url.href.length <= MAX_URL_LENGTH ? url : null;
}

/** Applies nested xml:base values, outermost first, to `documentUrl`. An unusable value is ignored. */
export function resolveBaseUrl(documentUrl: string, xmlBases: (string | undefined)[]): string {
  return xmlBases.reduce<string>(
    (baseUrl, xmlBase) => parseWebUrl(xmlBase ?? '', baseUrl)?.href ?? baseUrl,
    documentUrl,
  );
}

/** Removes tracking parameters, also from the fragment. Other parameters and anchors can identify the article. */
export function canonicalizeArticleUrl(link: string, baseUrl: string): string | null {
  const url = parseWebUrl(link, baseUrl);
  if (!url) return null;
  if (url.hash.includes('=')) url.hash = '';
  // URLSearchParams would re-encode the parameters that are kept.
  url.search = url.search
    .slice(1)
    .split(/&(?:amp;|#0?38;)?/)
    .filter((parameter) => parameter !== '' && !TRACKING_PARAMETER_PATTERN.test(parameter))
    .join('&');
  return url.href;
}
