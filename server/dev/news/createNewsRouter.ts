import express, { Router } from 'express';
import { z } from 'zod';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import type { Dependencies } from '../../src/dependencies.js';
import { pushBreakingNews } from '../../src/features/news/breaking/pushBreakingNews.js';
import { loadCoinIndex } from '../../src/features/news/coinRepository.js';
import { storeEntries } from '../../src/features/news/ingestion/storeEntries.js';
import { ApiError } from '../../src/http/ApiError.js';
import { parseInput } from '../../src/http/parseInput.js';
import { languageSchema } from '../../src/i18n/languages.js';
import { renderArticlePage } from './renderArticlePage.js';
import type { SimulatedNewsSource } from './simulatedNewsSource.js';
import { createStoryArticles, STORY_KINDS } from './simulatedStories.js';

const articleParamsSchema = z.object({
  language: languageSchema,
  kind: z.enum(STORY_KINDS),
  timeMs: z.coerce.number().int().min(0).max(1e13),
  articleIndex: z.coerce.number().int(),
});
const breakingStorySchema = z.object({ language: languageSchema.default('en') });

/** Serves the simulated articles, and publishes a breaking story on request. */
export function createNewsRouter(dependencies: Dependencies, newsSource: SimulatedNewsSource): Router {
  const { database, pool, clock } = dependencies;
  const router = Router();

  router.get('/dev/news/:language/:kind/:timeMs/:articleIndex', (request, response) => {
    const { articleIndex, ...key } = parseInput(articleParamsSchema, request.params, 'path');
    const article = createStoryArticles(key)[articleIndex];
    if (!article) throw new ApiError(404, 'news_item_not_found');
    // The preview shows articles in a frame, from another origin.
    response.set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'");
    response.send(renderArticlePage(article, key.language));
  });

  // The story is stored and pushed before the response, without waiting for the next poll.
  router.post('/dev/news/breaking', express.json(), async (request, response) => {
    const { language } = parseInput(breakingStorySchema, request.body ?? {}, 'body');
    newsSource.publishBreakingStory(language);
    const coinIndex = await loadCoinIndex(database);
    for (const feed of newsSource.feeds.filter((candidate) => candidate.language === language)) {
      const { entries } = await newsSource.fetchFeed(feed, { etag: null, lastModified: null });
      await runInTransaction(pool, (transaction) =>
        storeEntries(transaction, entries, { feed, coinIndex, isFirstImport: false, now: clock.now() }),
      );
    }
    await pushBreakingNews(dependencies);
    response.status(204).end();
  });

  return router;
}
