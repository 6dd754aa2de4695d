import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createRssDocument, createRssItem } from '../../../test/support/rssDocuments.js';
import type { FeedEntry } from './newsSource.js';
import { MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH, parseNewsFeed } from './parseNewsFeed.js';

const FEED_URL = 'https://publisher.example/feed';
const RUN_OPTIONS = { seed: 20270110, numRuns: 250 };

const fragmentArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.constantFrom(
    '<',
    '>',
    '&',
    '&amp;',
    '&lt;p&gt;',
    '&#0;',
    '&#xD800;',
    '&#99999999;',
    '<!--',
    '-->',
    '<![CDATA[',
    ']]>',
    '<item>',
    '</item>',
    '<img src="',
    '"',
    '<script>',
    '<div>'.repeat(2000),
    '\0',
    '😀'.repeat(200),
    'javascript:',
    'https://',
    '//',
    '?utm_x=1',
    '2027-01-06',
    'T25:61',
    '31 Dec 9999 23:59 -1200',
  ),
);
const textArbitrary = fc.array(fragmentArbitrary, { maxLength: 6 }).map((fragments) => fragments.join(''));

function expectStorable(entry: FeedEntry) {
  expect(entry.url).toMatch(/^https?:\/\/[!-~]+$/);
  expect(entry.imageUrl ?? 'https://').toMatch(/^https?:\/\//);
  expect(entry.title).not.toBe('');
  expect(entry.title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
  expect(entry.summary.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
  expect([entry.title, entry.summary, ...entry.categories].join('')).not.toMatch(/[\p{Cc}\p{Cs}]/u);
  expect(entry.publishedAt?.toISOString() ?? '2027-').toMatch(/^\d{4}-/);
}

it('keeps the other items whatever text the fields of one item hold', () => {
  const fieldArbitrary = textArbitrary.map((text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'));
  const fieldsArbitrary = fc.record(
    {
      title: fieldArbitrary,
      link: fieldArbitrary,
      description: fieldArbitrary,
      pubDate: fieldArbitrary,
      category: fieldArbitrary,
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const xml = createRssDocument([createRssItem(fields), createRssItem({ title: 'Last' })]);
      const entries = parseNewsFeed(Buffer.from(xml), FEED_URL);
      entries.forEach(expectStorable);
      expect(entries.at(-1)?.title).toBe('Last');
    }),
    RUN_OPTIONS,
  );
});

it('keeps the other items however the XML of one item is corrupted', () => {
  const item = createRssItem({
    description: '<![CDATA[<p><img src="/1.png">Text</p>]]>',
    category: 'Markets',
  });
  fc.assert(
    fc.property(fc.nat(item.length), fc.nat(40), textArbitrary, (startIndex, deletedCount, insertedText) => {
      const corruptedItem = item.slice(0, startIndex) + insertedText + item.slice(startIndex + deletedCount);
      const xml = createRssDocument([
        createRssItem({ title: 'First' }),
        corruptedItem,
        createRssItem({ title: 'Last' }),
      ]);
      const entries = parseNewsFeed(Buffer.from(xml), FEED_URL);
      entries.forEach(expectStorable);
      expect(entries[0]?.title).toBe('First');
      expect(entries.at(-1)?.title).toBe('Last');
    }),
    RUN_OPTIONS,
  );
});
