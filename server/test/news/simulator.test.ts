import { expect, it } from 'vitest';
import { createSimulatedNewsSource } from '../../dev/news/simulatedNewsSource.js';
import { importFeed } from '../../src/features/news/ingestion/importFeed.js';
import { LANGUAGES } from '../../src/i18n/languages.js';
import { createFakeClock } from '../support/fakeClock.js';
import { useTestServer } from '../support/useTestServer.js';
import { listClusters } from './publishArticles.js';

const server = useTestServer(() => ({
  newsSource: createSimulatedNewsSource(createFakeClock(), 'http://127.0.0.1'),
}));

it('gives every language one breaking cluster, grouped clusters and analysis pieces', async () => {
  for (const feed of server.dependencies.newsSource.feeds) await importFeed(server.dependencies, feed);
  for (const language of LANGUAGES) {
    const clusters = await listClusters(server, { language, limit: 100 });
    expect(
      clusters.filter((cluster) => cluster.breaking),
      language,
    ).toHaveLength(1);
    expect(clusters.filter((cluster) => cluster.relatedItems.length > 0).length, language).toBeGreaterThan(5);
    expect(clusters.filter((cluster) => cluster.analysis).length, language).toBeGreaterThan(5);
  }
});
