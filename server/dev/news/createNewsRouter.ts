import express, { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../src/dependencies.js';
import { importFeed } from '../../src/features/news/ingestion/importFeed.js';
import { ApiError } from '../../src/http/ApiError.js';
import { parseInput } from '../../src/http/parseInput.js';
import { languageSchema } from '../../src/i18n/languages.js';
import { renderArticlePage } from './renderArticlePage.js';
import type { SimulatedNewsSource } from './simulatedNewsSource.js';
import { createClusterArticles, CLUSTER_KINDS } from './simulatedClusters.js';

const articleParamsSchema = z.object({
  language: languageSchema,
  kind: z.enum(CLUSTER_KINDS),
  timeMs: z.coerce.number().int().min(0).max(1e13),
  articleIndex: z.coerce.number().int(),
});
const breakingClusterSchema = z.object({ language: languageSchema.default('en') });

/** Serves the simulated articles, and publishes a breaking cluster on request. */
export function createNewsRouter(dependencies: Dependencies, newsSource: SimulatedNewsSource): Router {
  const router = Router();

  router.get('/dev/news/:language/:kind/:timeMs/:articleIndex', (request, response) => {
    const { articleIndex, ...key } = parseInput(articleParamsSchema, request.params, 'path');
    const article = createClusterArticles(key)[articleIndex];
    if (!article) throw new ApiError(404, 'news_item_not_found');
    // The preview shows articles in a frame, from another origin.
    response.set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'");
    response.send(renderArticlePage(article, key.language));
  });

  // The cluster is stored and pushed before the response, without waiting for the next poll.
  router.post('/dev/news/breaking', express.json(), async (request, response) => {
    const { language } = parseInput(breakingClusterSchema, request.body ?? {}, 'body');
    newsSource.publishBreakingCluster(language);
    for (const feed of newsSource.feeds.filter((candidate) => candidate.language === language))
      await importFeed(dependencies, feed);
    response.status(204).end();
  });

  return router;
}
