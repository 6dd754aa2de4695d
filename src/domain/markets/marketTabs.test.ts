import { createCoinList } from '../../../test/marketFactories';
import { applyCoinList, INITIAL_MARKET_DATA } from './marketData';
import { getTabCoins, type MarketTab } from './marketTabs';

const data = applyCoinList(
  INITIAL_MARKET_DATA,
  createCoinList(
    [
      { id: 'rising', change24hPct: 4, volume24hUsd: '50000' },
      { id: 'falling', change24hPct: -4, volume24hUsd: '900000' },
      { id: 'flat', change24hPct: 0, volume24hUsd: '800000' },
      { id: 'unknown', change24hPct: null, volume24hUsd: null, marketCapUsd: null },
      { id: 'illiquid', change24hPct: 90, volume24hUsd: '49999' },
      { id: 'stale', change24hPct: -90, volume24hUsd: '700000', updatedAt: '2027-01-10T11:40:00.000Z' },
    ],
    '2027-01-10T12:00:00.000Z',
  ),
);

const getTabIds = (tab: MarketTab) => getTabCoins(data, tab).map((coin) => coin.id);

it('leaves stale, barely traded and unchanged coins out of gainers and losers', () => {
  expect([getTabIds('gainers'), getTabIds('losers')]).toEqual([['rising'], ['falling']]);
});

it('orders the most traded coins by volume', () => {
  expect(getTabIds('mostTraded')).toEqual(['falling', 'flat', 'stale', 'rising', 'illiquid']);
});

it('leaves coins without a market cap out of the heatmap', () => {
  expect(getTabIds('heatmap')).toEqual(['rising', 'falling', 'flat', 'illiquid', 'stale']);
});
