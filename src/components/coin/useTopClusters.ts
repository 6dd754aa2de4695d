import type { ChartRange } from '../../api/generated';
import type { ChartPoint } from '../../domain/chart/lineGeometry';
import { RANGE_DAY_COUNTS } from '../../domain/chart/rangeOpening';
import { selectSpacedItems } from '../../domain/coin/selectSpacedItems';
import { useListTopClustersQuery } from '../../store/api/coinApi';
import { useNewsLanguages } from '../news/useNewsLanguages';
import { useHistoryPolling } from './useHistoryPolling';

// One touch target on the narrowest chart.
const MIN_MARKER_DISTANCE_RATIO = 0.15;

/** The coin's top clusters within the time of `points`, the most important first, far enough apart to be markers. */
export function useTopClusters(coinId: string, range: ChartRange, points: readonly ChartPoint[]) {
  const { languages } = useNewsLanguages();
  const query = useListTopClustersQuery({
    coinId,
    dayCount: RANGE_DAY_COUNTS[range],
    language: languages.join(','),
  });
  useHistoryPolling(query);
  const [startMs = 0, endMs = 0] = [points[0]?.timeMs, points.at(-1)?.timeMs];
  const items = (query.currentData?.items ?? []).map((cluster) => ({
    cluster,
    timeMs: Date.parse(cluster.publishedAt),
  }));
  return selectSpacedItems(items, [startMs, endMs], MIN_MARKER_DISTANCE_RATIO * (endMs - startMs));
}

export type TopCluster = ReturnType<typeof useTopClusters>[number];
