import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { createRssDocument, createRssItem } from '../../../test/support/rssDocuments.js';
import { MAX_SUMMARY_LENGTH, parseNewsFeed } from './parseNewsFeed.js';

const FEED_URL = 'https://publisher.example/feed';
const parseItems = (...items: string[]) => parseNewsFeed(Buffer.from(createRssDocument(items)), FEED_URL);
const parseItem = (...itemArguments: Parameters<typeof createRssItem>) =>
  parseItems(createRssItem(...itemArguments))[0];

describe('formats', () => {
  it('reads an RSS item', () => {
    expect(parseItem({ description: 'Calm trading.', category: 'Markets', guid: '42' })).toEqual({
      guid: '42',
      url: 'https://publisher.example/news/1',
      title: 'Bitcoin steadies',
      summary: 'Calm trading.',
      imageUrl: null,
      publishedAt: new Date('2027-01-06T11:30:00Z'),
      categories: ['Markets'],
    });
  });

  it('reads an RSS 1.0 item', () => {
    const xml = `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
      <channel><title>Publisher</title><items/></channel>
      <item rdf:about="/1"><title>Fees fall</title><link>/1</link><dc:date>2027-01-06T09:00:00Z</dc:date></item></rdf:RDF>`;
    expect(parseNewsFeed(Buffer.from(xml), FEED_URL)).toMatchObject([
      { title: 'Fees fall', publishedAt: new Date('2027-01-06T09:00:00Z') },
    ]);
  });

  it('reads an Atom entry by its alternate link and publication date', () => {
    const xml = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Publisher</title><entry>
      <title type="html">Fees &lt;b&gt;fall&lt;/b&gt;</title><id>urn:1</id>
      <link rel="self" href="/api/1"/><link href="/news/1"/><link rel="enclosure" type="image/png" href="/1.png"/>
      <updated>2027-01-06T11:00:00Z</updated><published>2027-01-06T10:00:00+01:00</published>
      <summary>Cheaper.</summary><category term="eth" label="Ethereum"/></entry></feed>`;
    expect(parseNewsFeed(Buffer.from(xml), FEED_URL)).toEqual([
      {
        guid: 'urn:1',
        url: 'https://publisher.example/news/1',
        title: 'Fees fall',
        summary: 'Cheaper.',
        imageUrl: 'https://publisher.example/1.png',
        publishedAt: new Date('2027-01-06T09:00:00Z'),
        categories: ['Ethereum'],
      },
    ]);
  });

  it.each(['', '<html><body>Access denied</body></html>', '{"error":"blocked"}'])(
    'throws on the non-feed "%s"',
    (body) => {
      expect(() => parseNewsFeed(Buffer.from(body), FEED_URL)).toThrow();
    },
  );

  it.each([
    ['ISO-8859-1', 'Señal für crédito'],
    ['windows-1254', 'Şişli’de ağ güncellemesi: İlk adım'],
    ['UTF-16', 'Şişli für crédito'],
  ])('keeps the letters of a feed in %s', (encoding, title) => {
    const body = iconv.encode(createRssDocument([createRssItem({ title })], encoding), encoding);
    expect(parseNewsFeed(body, FEED_URL)[0]?.title).toBe(title);
  });
});

describe('malformed XML', () => {
  it.each([
    '<item><title>Unclosed</item>',
    '<item><title>Unclosed</title>',
    createRssItem({}, '<x>'),
    createRssItem({}, '<!-- x'),
    createRssItem({ description: '<![CDATA[x' }),
  ])('keeps the items around %s', (item) => {
    const titles = parseItems(createRssItem({ title: 'First' }), item, createRssItem({ title: 'Last' })).map(
      (entry) => entry.title,
    );
    expect(titles[0]).toBe('First');
    expect(titles.at(-1)).toBe('Last');
  });

  it('reads an unescaped less-than sign', () => {
    expect(parseItem({ title: 'Fees < 1%' })?.title).toBe('Fees < 1%');
  });
});

describe('text', () => {
  it.each([
    ['plain text with a bare ampersand', 'S&P rates R&D', 'S&P rates R&D'],
    [
      'CDATA',
      '<![CDATA[<p>One &amp; <a href="/x">two</a></p><h2>Three</h2><ul><li>four</li></ul>]]>',
      'One & two Three four',
    ],
    ['escaped HTML', '&lt;p&gt;It&amp;#8217;s up&lt;/p&gt;', 'It’s up'],
    ['HTML escaped twice', '&amp;lt;p&amp;gt;It&amp;amp;#8217;s up&amp;lt;/p&amp;gt;', 'It’s up'],
    ['escaped CDATA markers', '&lt;![CDATA[Fund &lt;b&gt;files&lt;/b&gt;]]&gt;', 'Fund files'],
    ['CDATA markers escaped twice', '&amp;lt;![CDATA[Fund files]]&amp;gt;', 'Fund files'],
    ['a type parameter', 'Vec&lt;u8&gt; fails&lt;br&gt;again', 'Vec<u8> fails again'],
    ['a script', '<![CDATA[Up<script>alert(1)</script><style>p{}</style>]]>', 'Up'],
    ['comparison signs', 'ETH&lt;BTC and fees &lt; 1%', 'ETH<BTC and fees < 1%'],
    ['invisible characters', ' Bit\u200bcoin\0\u202e\n\t up&#160;', 'Bitcoin up'],
  ])('converts %s', (_name, html, expected) => {
    expect(parseItem({ title: html, description: html })).toMatchObject({
      title: expected,
      summary: expected,
    });
  });

  it('keeps the markup characters of an Atom text title', () => {
    const xml = `<feed xmlns="http://www.w3.org/2005/Atom"><entry><link href="/1"/>
      <title type="text">Vec&lt;u8&gt;, &lt;b&gt; and &amp;amp;</title></entry></feed>`;
    expect(parseNewsFeed(Buffer.from(xml), FEED_URL)[0]?.title).toBe('Vec<u8>, <b> and &amp;');
  });

  it('stores only the start of a full article', () => {
    const summary = parseItem({ description: 'A long paragraph. '.repeat(5000) })?.summary;
    expect(summary?.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
    expect(summary).toMatch(/^A long paragraph\..*(A|long|paragraph\.)…$/);
  });
});

describe('links', () => {
  it.each([
    ['https://a.example/x?utm_source=rss&amp;utm_medium=feed#ref=rss', 'https://a.example/x'],
    ['https://a.example/changes#wallet', 'https://a.example/changes#wallet'],
    ['https://a.example/?p=42&amp;utm_campaign=x&amp;q=a%20b', 'https://a.example/?p=42&q=a%20b'],
    ['<![CDATA[https://a.example/x?fbclid=1&amp;id=7]]>', 'https://a.example/x?id=7'],
    ['HTTPS://A.Example:443/Path', 'https://a.example/Path'],
  ])('canonicalizes %s', (link, expected) => {
    expect(parseItem({ link })?.url).toBe(expected);
  });

  it.each([
    `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://a.example/blog/">
      <entry xml:base="2027/"><title>Fees</title><link href="fees"/></entry></feed>`,
    `<rss xml:base="https://a.example/"><channel xml:base="blog/">
      <item xml:base="2027/"><title>Fees</title><link>fees</link></item></channel></rss>`,
  ])('resolves a link against each enclosing xml:base (%#)', (xml) => {
    expect(parseNewsFeed(Buffer.from(xml), FEED_URL)[0]?.url).toBe('https://a.example/blog/2027/fees');
  });

  it('uses a permalink guid when there is no link', () => {
    expect(parseItem({ link: undefined, guid: 'https://a.example/x' })?.url).toBe('https://a.example/x');
  });

  it.each([
    { link: 'javascript:alert(1)' },
    { link: ' JavaScript:alert(1)' },
    { link: 'data:text/html,x' },
    { link: 'file:///x' },
    { link: 'https://publisher.example@other.example/' },
    { link: `https://a.example/${'x'.repeat(3000)}` },
    { link: undefined },
    { title: '<![CDATA[<b> </b>]]>' },
  ])('drops an unusable item and keeps the next (%#)', (fields) => {
    expect(
      parseItems(createRssItem(fields), createRssItem({ title: 'Kept' })).map((entry) => entry.title),
    ).toEqual(['Kept']);
  });
});

describe('images', () => {
  it.each([
    '<media:content url="https://a.example/1.png?w=8&amp;h=4" medium="image"/>',
    '<media:content url="https://a.example/1.mp4" medium="video"/><media:thumbnail url="https://a.example/1.png?w=8&amp;h=4"/>',
    '<enclosure url="https://a.example/1.png?w=8&amp;h=4" type="image/png" length="1"/>',
    '<description><![CDATA[<img alt="" src="//a.example/1.png?w=8&amp;h=4">]]></description>',
  ])('finds the image in %s', (xml) => {
    expect(parseItem({}, xml)?.imageUrl).toBe('https://a.example/1.png?w=8&h=4');
  });

  it.each([
    '<enclosure url="https://a.example/1.mp3" type="audio/mpeg"/>',
    '<media:thumbnail url="file:///1.png"/>',
  ])('ignores %s', (xml) => {
    expect(parseItem({}, xml)?.imageUrl).toBeNull();
  });
});
