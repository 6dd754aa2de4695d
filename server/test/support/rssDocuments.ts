/** An RSS item. A field given as undefined is left out. */
export function createRssItem(fields: Record<string, string | undefined> = {}, additionalXml = ''): string {
  const defaults = {
    title: 'Bitcoin steadies',
    link: 'https://publisher.example/news/1',
    pubDate: 'Wed, 06 Jan 2027 11:30:00 +0000',
  };
  const elements = Object.entries({ ...defaults, ...fields }).map(([name, value]) =>
    value === undefined ? '' : `<${name}>${value}</${name}>`,
  );
  return `<item>${elements.join('')}${additionalXml}</item>`;
}

export function createRssDocument(items: string[], encoding = 'UTF-8'): string {
  return `<?xml version="1.0" encoding="${encoding}"?>
<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel><title>Publisher</title>${items.join('\n')}</channel></rss>`;
}
