import { createCoinList, createNumberedCoins } from '../../../test/marketFactories';
import { layOutHeatmap } from './layOutHeatmap';

const createCoins = (getFields: (index: number) => object = () => ({})) =>
  createCoinList(createNumberedCoins(50).map((coin, index) => ({ ...coin, ...getFields(index) }))).coins;

const MARKETS = {
  'a gradual fall in market cap': createCoins(),
  'a steep fall in market cap': createCoins((index) => ({
    marketCapUsd: String(Math.round(2e12 / (index + 1) ** 3)),
  })),
  'equal market caps': createCoins(() => ({ marketCapUsd: '1000000' })),
};

describe.each(Object.entries(MARKETS))('with %s', (_name, coins) => {
  it.each([288, 358, 398])('fits a readable tile for each coin into a width of %s', (width) => {
    const { tiles, height } = layOutHeatmap(coins, width);
    expect(tiles.map(({ coin }) => coin)).toEqual(coins);
    for (const tile of tiles) {
      expect(tile.left + tile.width).toBeLessThanOrEqual(width);
      expect(tile.top + tile.height).toBeLessThanOrEqual(height);
      expect(tile.width).toBeGreaterThanOrEqual(57);
      expect(tile.height).toBeGreaterThanOrEqual(44);
    }
  });
});

it('widens the tile of a long symbol', () => {
  const coins = createCoins((index) => (index === 45 ? { symbol: 'FIGR_HELOC' } : {}));
  expect(layOutHeatmap(coins, 358).tiles[45].width).toBeGreaterThanOrEqual(94);
});

it('gives eight times the market cap twice the area', () => {
  const areas = layOutHeatmap(createCoins(), 358).tiles.map((tile) => tile.width * tile.height);
  expect(areas[0] / areas[7]).toBeCloseTo(2, 0);
});

it('has no tiles without coins', () => {
  expect(layOutHeatmap([], 358).tiles).toEqual([]);
});
