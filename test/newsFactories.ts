import type { NewsItem } from '../src/api/generated';

/** The id follows from `number`, which also makes the cluster that many minutes old. */
export function createCluster(number: number, fields: Partial<NewsItem> = {}): NewsItem {
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  return {
    id,
    clusterId: id,
    title: `Story ${number}`,
    summary: `Summary ${number}`,
    source: 'Wire',
    url: `https://www.wire.example/${number}`,
    imageUrl: null,
    language: 'en',
    publishedAt: new Date(Date.now() - number * 60_000).toISOString(),
    coinTags: [],
    breaking: false,
    analysis: false,
    relatedItems: [],
    ...fields,
  };
}
