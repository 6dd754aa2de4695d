export type { MarketCoin } from '../../domain/markets/marketData';
export { refreshMarket } from './marketThunks';
export { useCoin, useCoins, useRankedCoinIds } from './useCoin';
export { useLiveQuotes } from './useLiveQuotes';
export { useIsQuoteStale, useQuoteAgeMs, useQuotedAt } from './useQuoteAge';
