import type { Clock } from '../../src/clock.js';
import { MINUTE_MS } from '../../src/durations.js';
import { floorTimeMs } from '../../src/features/markets/historyRules.js';
import type { NewsSource } from '../../src/gateways/news/newsSource.js';
import { LANGUAGES, type Language } from '../../src/i18n/languages.js';
import { createClusterArticles, CLUSTER_INTERVAL_MS, type ClusterKey } from './simulatedClusters.js';
import { DEMO_TEXTS } from './texts/demoTexts.js';

const SCHEDULED_CLUSTER_COUNT = 72;
const INITIAL_CLUSTER_STEP_MS = 20 * MINUTE_MS;

export interface SimulatedNewsSource extends NewsSource {
  /** Adds a breaking cluster to the feeds of `language`, dated now. */
  publishBreakingCluster(language: Language): void;
}

/** Invented publishers whose articles are pages under `publicUrl`. */
export function createSimulatedNewsSource(clock: Clock, publicUrl: string): SimulatedNewsSource {
  // A recent breaking cluster at start-up shows that state of the feed. Rounding keeps restarts from adding more.
  const initialTimeMs = floorTimeMs(clock.now().getTime(), INITIAL_CLUSTER_STEP_MS);
  const breakingClusterKeys = LANGUAGES.map((language): ClusterKey => ({
    kind: 'breaking',
    language,
    // A reader of English and another language then gets a lead cluster in that language.
    timeMs: language === 'en' ? initialTimeMs - MINUTE_MS : initialTimeMs,
  }));

  function listClusterKeys(language: Language): ClusterKey[] {
    const latestTimeMs = floorTimeMs(clock.now().getTime(), CLUSTER_INTERVAL_MS);
    const scheduledKeys = Array.from(
      { length: SCHEDULED_CLUSTER_COUNT },
      (_value, clusterIndex): ClusterKey => ({
        kind: 'scheduled',
        language,
        timeMs: latestTimeMs - clusterIndex * CLUSTER_INTERVAL_MS,
      }),
    );
    return [...breakingClusterKeys.filter((key) => key.language === language), ...scheduledKeys];
  }

  return {
    feeds: LANGUAGES.flatMap((language) =>
      DEMO_TEXTS[language].publishers.map((name, publisherIndex) => ({
        name,
        language,
        url: `simulated:${language}/${publisherIndex}`,
      })),
    ),
    fetchFeed(feed, validators) {
      const entries = listClusterKeys(feed.language)
        .flatMap(createClusterArticles)
        .filter((article) => article.publisher === feed.name)
        .map(({ path, title, summary, publishedAt }) => ({
          guid: path,
          url: new URL(path, publicUrl).href,
          title,
          summary,
          publishedAt,
          imageUrl: null,
          categories: [],
        }));
      return Promise.resolve({ entries, validators });
    },
    publishBreakingCluster(language) {
      breakingClusterKeys.push({ kind: 'breaking', language, timeMs: clock.now().getTime() });
    },
  };
}
