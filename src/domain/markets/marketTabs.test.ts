import { createCoinList } from '../../../test/marketFactories';
import { USD_CONVERTER } from '../currency/currencyConverter';
import type { ChangePeriod } from './changePeriods';
import { applyCoinList, INITIAL_MARKET_DATA } from './marketData';
import { getHeatmapCoins, getTabCoins, type MarketTab } from './marketTabs';

const data = applyCoinList(
  INITIAL_MARKET_DATA,
  createCoinList(
    [
      { id: 'rising', change24hPct: 4, change7dPct: -9, volume24hUsd: '50000' },
      { id: 'falling', change24hPct: -4, change7dPct: 9 },
      { id: 'flat', change24hPct: 0, change7dPct: null },
      { id: 'stablecoin', change24hPct: 0.03, change7dPct: -0.05, sparkline: [8, 8, 8] },
      { id: 'unknown', change24hPct: null, volume24hUsd: null, marketCapUsd: null },
      { id: 'illiquid', change24hPct: 90, volume24hUsd: '49999' },
      { id: 'stale', change24hPct: -90, updatedAt: '2027-01-10T11:40:00.000Z' },
    ],
    '2027-01-10T12:00:00.000Z',
  ),
);

it.each<[MarketTab, ChangePeriod, string]>([
  ['gainers', '24h', 'rising'],
  ['losers', '24h', 'falling'],
  ['gainers', '7d', 'falling'],
  ['losers', '7d', 'rising'],
])('lists as %s over %s only the live, liquid coin that moved', (tab, period, expectedId) => {
  expect(getTabCoins(data, tab, period, USD_CONVERTER).map((coin) => coin.id)).toEqual([expectedId]);
});

it('leaves coins without a market cap out of the heatmap', () => {
  expect(getHeatmapCoins(data).map((coin) => coin.id)).toEqual([
    'rising',
    'falling',
    'flat',
    'stablecoin',
    'illiquid',
    'stale',
  ]);
});
