import { millisecondsInHour } from 'date-fns/constants';
import type { NewsItem, NewsPage } from '../../api/generated';

/** A cached cluster keeps the server's flag after its hour has passed. */
export function isStillBreaking(cluster: NewsItem, nowMs: number): boolean {
  return cluster.breaking && nowMs - Date.parse(cluster.publishedAt) < millisecondsInHour;
}

/** Includes the date, because a publisher can reuse one link for a new digest each day. */
export function getReadKey({ clusterId, publishedAt }: NewsItem): string {
  return `${clusterId}:${publishedAt.slice(0, 10)}`;
}

/** The clusters of all pages, led by the first page's newest breaking cluster if it has one. */
export function orderClusters(pages: NewsPage[]): NewsItem[] {
  const breakingCluster = pages[0]?.items.find((cluster) => cluster.breaking);
  const otherClusters = pages.flatMap((page) => page.items).filter((cluster) => cluster !== breakingCluster);
  return breakingCluster ? [breakingCluster, ...otherClusters] : otherClusters;
}

/** Whether `latestPage` has a cluster that a refresh would add above the end of `pages`. */
export function hasNewClusters(pages: NewsPage[], latestPage: NewsPage): boolean {
  const clusters = pages.flatMap((page) => page.items);
  const clusterIds = new Set(clusters.map((cluster) => cluster.clusterId));
  const oldestTime = pages.at(-1)?.nextCursor ? (clusters.at(-1)?.publishedAt ?? '') : '';
  return latestPage.items.some(
    (cluster) => !clusterIds.has(cluster.clusterId) && cluster.publishedAt > oldestTime,
  );
}

/** Each publisher's article on `cluster`, starting with the one that represents it. */
export function listClusterArticles(cluster: NewsItem): NewsItem[] {
  const { id, title, source, url, publishedAt, relatedItems } = cluster;
  const articles = [{ id, title, source, url, publishedAt }, ...relatedItems];
  return articles.map((article) => ({
    ...cluster,
    ...article,
    summary: article.id === id ? cluster.summary : '',
    relatedItems: articles.filter((other) => other !== article),
  }));
}
