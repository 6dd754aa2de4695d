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

const stripMarkup = (html: string) => convertHtml(html.replace(LITERAL_LESS_THAN_PATTERN, '&lt;'));

/** Converts twice, because some publishers escape their HTML twice. */
export function convertToPlainText(html: string): string {
  return stripMarkup(stripMarkup(html.slice(0, MAX_HTML_LENGTH)))
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}
