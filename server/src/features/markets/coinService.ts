import type { Dependencies } from '../../dependencies.js';
import { roundPercent, toCoin } from './coinList.js';
import { findCoins, getCoin } from './coinRepository.js';
import { deriveFeedStatistics, mapNullable } from './feedStatistics.js';
import { findDailyPrices } from './historyRepository.js';
import { getMarketState } from './marketCache.js';
import { BITCOIN_ID } from './marketOverview.js';
import { getChangeResolutions, getPriceChanges } from './priceChanges.js';
import {
  calculateAnnualizedVolatilityPct,
  calculateCorrelation,
  calculateDailyReturns,
  calculatePriceDrawdownPct,
  getVolatilityLevel,
} from './riskStatistics.js';
import type { CoinDetail, CoinList } from './schemas.js';

const RETURN_DAY_COUNT = 30;
const DRAWDOWN_DAY_COUNT = 365;

/** Unknown ids are left out. */
export async function getSelectedCoins(
  { database, marketCache, priceSource }: Dependencies,
  coinIds: string[],
): Promise<CoinList> {
  const { quotedAt } = await getMarketState(marketCache);
  const coins = await findCoins(database, coinIds);
  return { quotedAt: quotedAt.toISOString(), priceSourceName: priceSource.name, coins: coins.map(toCoin) };
}

async function calculateRiskStatistics({ database, clock }: Dependencies, coinId: string) {
  const now = clock.now();
  const [dailyPrices, bitcoinPrices] = await Promise.all([
    findDailyPrices(database, coinId, DRAWDOWN_DAY_COUNT, now),
    findDailyPrices(database, BITCOIN_ID, RETURN_DAY_COUNT, now),
  ]);
  const returns = calculateDailyReturns(dailyPrices, RETURN_DAY_COUNT, now);
  const volatility30dPct = mapNullable(calculateAnnualizedVolatilityPct(returns), roundPercent);
  const correlation = calculateCorrelation(
    returns,
    calculateDailyReturns(bitcoinPrices, RETURN_DAY_COUNT, now),
  );
  return {
    volatility30dPct,
    volatilityLevel: mapNullable(volatility30dPct, getVolatilityLevel),
    maxDrawdown1yPct: mapNullable(calculatePriceDrawdownPct(dailyPrices), roundPercent),
    bitcoinCorrelation30d: mapNullable(correlation, (value) => Number(value.toFixed(4))),
  };
}

export async function getCoinDetail(
  dependencies: Dependencies,
  coinId: string,
  feedClient: string,
): Promise<CoinDetail> {
  const { database, marketCache, historyBackfill, priceSource } = dependencies;
  const coin = await getCoin(database, coinId);
  const storedHistories = await Promise.all([
    historyBackfill.ensureWindows(coinId, ['daily', ...getChangeResolutions(coin)], feedClient),
    historyBackfill.ensureWindows(BITCOIN_ID, ['daily'], feedClient),
  ]);
  const { overview } = await getMarketState(marketCache);
  return {
    ...toCoin(coin),
    priceSourceName: priceSource.name,
    feedUpdatedAt: coin.feedUpdatedAt.toISOString(),
    statistics: {
      ...(await getPriceChanges(database, coin)),
      ...deriveFeedStatistics(coin, overview.totalMarketCapUsd),
      ...(await calculateRiskStatistics(dependencies, coinId)),
    },
    isHistoryPending: storedHistories.includes(false),
  };
}
