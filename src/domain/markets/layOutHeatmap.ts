import { min, sum } from 'd3-array';
import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy';
import type { MarketCoin } from './marketData';

const TILE_GAP = 2;
const TARGET_MIN_TILE_AREA = 50 * 50;
const MIN_HEIGHT = 360;
const MAX_HEIGHT = 1200;

export type HeatmapTile = { coin: MarketCoin; left: number; top: number; width: number; height: number };

type HeatmapNode = { coin?: MarketCoin; children?: HeatmapNode[] };

// On a linear scale the top coin takes half the map and most tiles are too small to read or tap.
const getWeight = (coin: MarketCoin) => Math.cbrt(Number(coin.marketCapUsd));

/** Lays out `coins`, which must have positive market caps. The map is tall enough for its smallest tile to be tappable. */
export function layOutHeatmap(
  coins: readonly MarketCoin[],
  width: number,
): { tiles: HeatmapTile[]; height: number } {
  const requiredArea = (TARGET_MIN_TILE_AREA * sum(coins, getWeight)) / (min(coins, getWeight) ?? 1);
  const height = Math.round(Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, requiredArea / width)));
  const root = hierarchy<HeatmapNode>({ children: coins.map((coin) => ({ coin })) }).sum(({ coin }) =>
    coin ? getWeight(coin) : 0,
  );
  const layOut = treemap<HeatmapNode>()
    .tile(treemapSquarify.ratio(1))
    .size([width, height])
    .paddingInner(TILE_GAP)
    .round(true);
  const tiles = layOut(root)
    .leaves()
    .flatMap(({ data: { coin }, x0, x1, y0, y1 }) =>
      coin ? [{ coin, left: x0, top: y0, width: x1 - x0, height: y1 - y0 }] : [],
    );
  return { tiles, height };
}
