import { least } from 'd3-array';
import { getQuotedAt } from '../../domain/markets/marketData';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { useIsQuoteStale } from '../../store/market';
import { StaleBanner } from '../common';
import { StalePricesBanner } from '../markets/StalePricesBanner';

type CachedQuery = { error?: unknown; fulfilledTimeStamp?: number; refetch: () => unknown };

type CoinStaleBannerProps = { coinIds: string[]; queries: CachedQuery[] };

/** The banner of the oldest quote of `coinIds` if it is stale, or else that of the oldest result among `queries` whose refresh has failed. */
export function CoinStaleBanner({ coinIds, queries }: CoinStaleBannerProps) {
  const isOnline = useIsOnline();
  const coinId = useAppSelector(({ marketData }) => least(coinIds, (id) => getQuotedAt(marketData, id)));
  const isQuoteStale = useIsQuoteStale(coinId);
  const failedQueries = queries.filter(({ error }) => error);
  const timesMs = failedQueries.flatMap(({ fulfilledTimeStamp }) => fulfilledTimeStamp ?? []);
  if (!isOnline || isQuoteStale || timesMs.length === 0) return <StalePricesBanner coinId={coinId} />;
  return (
    <StaleBanner
      subject="data"
      onlineReason="failed"
      updatedAt={Math.min(...timesMs)}
      onRetry={() => failedQueries.forEach((query) => query.refetch())}
    />
  );
}
