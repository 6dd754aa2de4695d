const MAX_ENTRY_COUNT = 500;
const ROOT_TAG_PATTERN = /<(rss|feed|rdf:RDF)(?:\s[^<>]{0,5000})?>/i;
const CHANNEL_TAG_PATTERN = /<channel(?:\s[^<>]{0,5000})?>/i;
const XML_BASE_PATTERN = /\sxml:base\s*=\s*["']([^"']*)/;
const ENTRY_START_PATTERN = /(?=<(?:item|entry)[\s>])/i;
const ENTRY_PATTERN = /^<(?:item|entry)[^]*?<\/(?:item|entry)\s*>/i;
/** A `<` that cannot start a tag, as in an unescaped "fees < 1%". */
const BARE_LESS_THAN_PATTERN = /<(?![a-z_/!?])/gi;

/**
 * Returns one small feed document per item or entry. An XML parser fails on a whole document, or
 * skips the rest of it, after one unclosed tag; this confines the loss to that item.
 */
export function splitFeed(xml: string): string[] {
  const [rootTag, rootName] = ROOT_TAG_PATTERN.exec(xml) ?? [];
  if (!rootTag || !rootName)
    throw new Error('Expected an RSS or Atom document, found no rss, feed or rdf:RDF element');

  const isAtom = rootName.toLowerCase() === 'feed';
  return xml
    .split(ENTRY_START_PATTERN, MAX_ENTRY_COUNT + 1)
    .flatMap((text) => ENTRY_PATTERN.exec(text)?.[0] ?? [])
    .map((entry) => entry.replace(BARE_LESS_THAN_PATTERN, '&lt;'))
    .map((entry) => `${rootTag}${isAtom ? entry : `<channel>${entry}</channel>`}</${rootName}>`);
}

/** The xml:base values of the root and channel elements, outermost first. */
export function listFeedBases(xml: string): (string | undefined)[] {
  return [ROOT_TAG_PATTERN, CHANNEL_TAG_PATTERN].map(
    (pattern) => pattern.exec(xml)?.[0].match(XML_BASE_PATTERN)?.[1],
  );
}
