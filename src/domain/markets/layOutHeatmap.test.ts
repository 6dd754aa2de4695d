import { createCoinList, createNumberedCoins } from '../../../test/marketFactories';
import { layOutHeatmap } from './layOutHeatmap';

const { coins } = createCoinList(createNumberedCoins(50));

it.each([288, 358, 398])('fits a tappable tile for each coin into a width of %s', (width) => {
  const { tiles, height } = layOutHeatmap(coins, width);
  expect(tiles).toHaveLength(50);
  for (const tile of tiles) {
    expect(tile.left + tile.width).toBeLessThanOrEqual(width);
    expect(tile.top + tile.height).toBeLessThanOrEqual(height);
    expect(tile.width * tile.height).toBeGreaterThanOrEqual(44 * 44);
  }
});

it('gives eight times the market cap twice the area', () => {
  const areas = layOutHeatmap(coins, 358).tiles.map((tile) => tile.width * tile.height);
  expect(Number(areas[0]) / Number(areas[7])).toBeCloseTo(2, 0);
});

it('has no tiles without coins', () => {
  expect(layOutHeatmap([], 358).tiles).toEqual([]);
});
