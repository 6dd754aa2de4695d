export type { MarketCoin } from '../../domain/markets/marketData';
export { refreshMarket } from './marketThunks';
export { useCoin, useCoins, useIsCoinStale, useRankedCoinIds, useStaleCoinIds } from './useCoin';
export { useLiveQuotes } from './useLiveQuotes';
export { useIsQuoteStale, useQuoteAgeMs, useQuotedAt } from './useQuoteAge';
