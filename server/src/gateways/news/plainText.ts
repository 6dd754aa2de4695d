import { compile } from 'html-to-text';

/** Bounds the work on feeds that put a whole article in the description. */
const MAX_HTML_LENGTH = 20_000;
const MAX_ELEMENT_DEPTH = 50;
const BLOCK_SELECTORS = [
  'h1',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
  'ul',
  'ol',
  'li',
  'blockquote',
  'hr',
  'td',
  'th',
];

/** A `<` that opens no complete tag or comment, as in "ETH<BTC". */
const LITERAL_LESS_THAN_PATTERN = /<(?!\/?[a-z][^<>]*>|!--)/gi;
const BARE_TAG_PATTERN = /<([a-z]\w*)>/gi;
const END_TAG_NAME_PATTERN = /(?<=<\/)\w+/g;
/** Void elements, and those whose end tag is optional or is lost when a publisher truncates a summary. */
const UNCLOSED_ELEMENT_PATTERN =
  /^(w?br|hr|p|div|span|[uo]l|li|t[rdh]|table|tbody|h[1-6]|b|i|em|strong|blockquote|figure|script|style)$/i;
const CDATA_MARKER_PATTERN = /<!\[CDATA\[|\]\]>/g;
/** Control characters, lone surrogates, zero-width spaces and bidirectional overrides. */
const INVISIBLE_PATTERN = /(?!\s)[\p{Cc}\p{Cs}\u00ad\u200b\u202a-\u202e\u2066-\u2069]/gu;

const convertHtml = compile({
  wordwrap: false,
  // The default also turns a zero-width space into a space, which would split a word.
  whitespaceCharacters: ' \t\r\n\f',
  limits: { maxDepth: MAX_ELEMENT_DEPTH },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    { selector: 'figure', format: 'skip' },
    ...BLOCK_SELECTORS.map((selector) => ({ selector, format: 'block' })),
  ],
});

/** "<u8>" in "Vec<u8>" is text: it has no end tag, and is not an element that HTML leaves open. */
function escapeUnclosedTags(html: string): string {
  const closedNames = new Set(html.toLowerCase().match(END_TAG_NAME_PATTERN));
  return html.replace(BARE_TAG_PATTERN, (tag, name: string) =>
    closedNames.has(name.toLowerCase()) || UNCLOSED_ELEMENT_PATTERN.test(name) ? tag : `&lt;${name}>`,
  );
}

function stripMarkup(html: string): string {
  const content = html.replace(CDATA_MARKER_PATTERN, '');
  return convertHtml(escapeUnclosedTags(content).replace(LITERAL_LESS_THAN_PATTERN, '&lt;'));
}

/** Removes escaped CDATA markers, invisible characters and repeated whitespace. */
export function normalizeText(text: string): string {
  return text
    .slice(0, MAX_HTML_LENGTH)
    .replace(CDATA_MARKER_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Converts twice, because some publishers escape their HTML twice. */
export function convertToPlainText(html: string): string {
  return normalizeText(stripMarkup(stripMarkup(html.slice(0, MAX_HTML_LENGTH))));
}
