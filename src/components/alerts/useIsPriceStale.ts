import { useIsCoinStale, useIsQuoteStale } from '../../store/market';

/** True when the feed's row or the phone's copy of it is too old to compare with a target. */
export function useIsPriceStale(coinId: string): boolean {
  const isCoinStale = useIsCoinStale(coinId);
  const isQuoteStale = useIsQuoteStale(coinId);
  return isCoinStale || isQuoteStale;
}
