import { parseFeed, type AtomFeed, type MediaNs, type RssFeed } from 'feedsmith';

export interface RawText {
  value?: string;
  /** "text" when the feed declares plain text. Anything else can contain HTML. */
  type?: string;
}

/** The fields of an RSS item or Atom entry under common names, not yet cleaned or validated. */
export interface RawEntry {
  guid: string | undefined;
  xmlBase: string | undefined;
  link: string | undefined;
  title: RawText | undefined;
  summary: RawText | undefined;
  /** In order of preference. */
  dates: (string | undefined)[];
  categories: (string | undefined)[];
  /** In order of preference. */
  imageUrls: (string | undefined)[];
}

const IMAGE_SOURCE_PATTERN = /<img\b[^<>]*?\ssrc=["']([^"'<>]+)["']/i;

const isImage = ({ type, medium }: { type?: string; medium?: string }) =>
  (medium ?? type ?? 'image').startsWith('image');

function listMediaImageUrls(media: MediaNs.ItemOrFeed | undefined) {
  return [media, ...(media?.groups ?? [])].flatMap((group) =>
    [...(group?.contents?.filter(isImage) ?? []), ...(group?.thumbnails ?? [])].map(({ url }) => url),
  );
}

const findInlineImageUrl = (html: string | undefined) =>
  html?.match(IMAGE_SOURCE_PATTERN)?.[1]?.replace(/&(amp|#0?38);/g, '&');

function readRssItem(item: RssFeed.Item<string>): RawEntry {
  const { guid } = item;
  const isGuidLink = guid?.isPermaLink !== false && guid?.value?.startsWith('http');
  return {
    guid: guid?.value,
    xmlBase: item.xml?.base,
    link: item.feedburner?.origLink ?? item.link ?? (isGuidLink ? guid?.value : undefined),
    title: { value: item.title },
    summary: { value: item.description ?? item.content?.encoded },
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.updated],
    categories: item.categories?.map(({ name }) => name) ?? item.dc?.subjects ?? [],
    imageUrls: [
      ...listMediaImageUrls(item.media),
      item.enclosures?.find(isImage)?.url,
      findInlineImageUrl(item.description),
      findInlineImageUrl(item.content?.encoded),
    ],
  };
}

function readAtomEntry(entry: AtomFeed.Entry<string>): RawEntry {
  const links = entry.links ?? [];
  return {
    guid: entry.id,
    xmlBase: entry.xml?.base,
    link: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    title: entry.title,
    summary: entry.summary ?? entry.content,
    dates: [entry.published, entry.updated],
    categories: entry.categories?.map(({ label, term }) => label ?? term) ?? [],
    imageUrls: [
      ...listMediaImageUrls(entry.media),
      links.find((link) => link.rel === 'enclosure' && isImage(link))?.href,
      findInlineImageUrl(entry.summary?.value),
      findInlineImageUrl(entry.content?.value),
    ],
  };
}

/** Returns no entries when `xml` is malformed. */
export function readRawEntries(xml: string): RawEntry[] {
  try {
    const { format, feed } = parseFeed(xml);
    if (format === 'atom') return feed.entries?.map(readAtomEntry) ?? [];
    return format === 'json' ? [] : (feed.items?.map(readRssItem) ?? []);
  } catch {
    return [];
  }
}
