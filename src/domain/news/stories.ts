import { millisecondsInHour } from 'date-fns/constants';
import type { NewsItem, NewsPage } from '../../api/generated';

/** A cached story keeps the server's flag after its hour has passed. */
export function isStillBreaking(story: NewsItem, nowMs: number): boolean {
  return story.breaking && nowMs - Date.parse(story.publishedAt) < millisecondsInHour;
}

/** Includes the date, because a publisher can reuse one link for a new digest each day. */
export function getReadKey({ clusterId, publishedAt }: NewsItem): string {
  return `${clusterId}:${publishedAt.slice(0, 10)}`;
}

/** The stories of all pages, led by the first page's newest breaking story if it has one. */
export function orderStories(pages: NewsPage[]): NewsItem[] {
  const breakingStory = pages[0]?.items.find((story) => story.breaking);
  const otherStories = pages.flatMap((page) => page.items).filter((story) => story !== breakingStory);
  return breakingStory ? [breakingStory, ...otherStories] : otherStories;
}

/** Whether `latestPage` has a story that a refresh would add above the end of `pages`. */
export function hasNewStories(pages: NewsPage[], latestPage: NewsPage): boolean {
  const stories = pages.flatMap((page) => page.items);
  const clusterIds = new Set(stories.map((story) => story.clusterId));
  const oldestTime = pages.at(-1)?.nextCursor ? (stories.at(-1)?.publishedAt ?? '') : '';
  return latestPage.items.some((story) => !clusterIds.has(story.clusterId) && story.publishedAt > oldestTime);
}

/** Each publisher's article on `story`, starting with the one that represents it. */
export function listStoryArticles(story: NewsItem): NewsItem[] {
  const { id, title, source, url, publishedAt, relatedItems } = story;
  const articles = [{ id, title, source, url, publishedAt }, ...relatedItems];
  return articles.map((article) => ({
    ...story,
    ...article,
    summary: article.id === id ? story.summary : '',
    relatedItems: articles.filter((other) => other !== article),
  }));
}
