import type { Clock } from '../../src/clock.js';
import { MINUTE_MS } from '../../src/durations.js';
import { floorTimeMs } from '../../src/features/markets/historyRules.js';
import type { NewsSource } from '../../src/gateways/news/newsSource.js';
import { LANGUAGES, type Language } from '../../src/i18n/languages.js';
import { createStoryArticles, STORY_INTERVAL_MS, type StoryKey } from './simulatedStories.js';
import { DEMO_TEXTS } from './texts/demoTexts.js';

const SCHEDULED_STORY_COUNT = 72;
const INITIAL_STORY_STEP_MS = 20 * MINUTE_MS;

export interface SimulatedNewsSource extends NewsSource {
  /** Adds a breaking story to the feeds of `language`, dated now. */
  publishBreakingStory(language: Language): void;
}

/** Invented publishers whose articles are pages under `publicUrl`. */
export function createSimulatedNewsSource(clock: Clock, publicUrl: string): SimulatedNewsSource {
  // A recent breaking story at start-up shows that state of the feed. Rounding keeps restarts from adding more.
  const initialTimeMs = floorTimeMs(clock.now().getTime(), INITIAL_STORY_STEP_MS);
  const breakingStoryKeys = LANGUAGES.map((language): StoryKey => ({
    kind: 'breaking',
    language,
    // A reader of English and another language then gets a lead story in that language.
    timeMs: language === 'en' ? initialTimeMs - MINUTE_MS : initialTimeMs,
  }));

  function listStoryKeys(language: Language): StoryKey[] {
    const latestTimeMs = floorTimeMs(clock.now().getTime(), STORY_INTERVAL_MS);
    const scheduledKeys = Array.from({ length: SCHEDULED_STORY_COUNT }, (_value, storyIndex): StoryKey => ({
      kind: 'scheduled',
      language,
      timeMs: latestTimeMs - storyIndex * STORY_INTERVAL_MS,
    }));
    return [...breakingStoryKeys.filter((key) => key.language === language), ...scheduledKeys];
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
      const entries = listStoryKeys(feed.language)
        .flatMap(createStoryArticles)
        .filter((article) => article.publisher === feed.name)
        .map(({ path, title, summary, publishedAt }) => ({
          url: new URL(path, publicUrl).href,
          title,
          summary,
          publishedAt,
          imageUrl: null,
          categories: [],
        }));
      return Promise.resolve({ entries, validators });
    },
    publishBreakingStory(language) {
      breakingStoryKeys.push({ kind: 'breaking', language, timeMs: clock.now().getTime() });
    },
  };
}
