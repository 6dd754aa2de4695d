import { min, sum } from 'd3-array';
import type { MarketCoin } from './marketData';

const TILE_GAP = 2;
const MIN_TILE_HEIGHT = 44;
// Fits a change such as "−12.3 %" at the smallest text size.
const MIN_TILE_WIDTH = 58;
const MIN_ASPECT_RATIO = 0.8;
const SYMBOL_CHARACTER_WIDTH = 9.5;
const SMALLEST_TILE_AREA = 62 * 50;
const MAX_TOTAL_HEIGHT = 1200;

export type HeatmapTile = { coin: MarketCoin; left: number; top: number; width: number; height: number };

type Cell = { coin: MarketCoin; area: number };

// On a linear scale the top coin takes half the map and most tiles are too small to read or tap.
const getWeight = (coin: MarketCoin) => Math.cbrt(Number(coin.marketCapUsd));

const getMinWidth = ({ symbol }: MarketCoin) =>
  Math.max(MIN_TILE_WIDTH, symbol.length * SYMBOL_CHARACTER_WIDTH) + TILE_GAP;

const sumAreas = (cells: Cell[]) => sum(cells, ({ area }) => area);

/** True when each cell of `row` is wide enough for its text, and not much higher than wide. */
function isRowReadable(row: Cell[], width: number): boolean {
  const height = sumAreas(row) / width;
  return row.every(
    ({ coin, area }) => area / height >= Math.max(getMinWidth(coin), MIN_ASPECT_RATIO * height),
  );
}

/** Rows are filled from the smallest cell, so that the incomplete row holds the largest coins. */
function splitIntoRows(cells: Cell[], width: number): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of [...cells].reverse()) {
    const [row] = rows;
    if (row && isRowReadable([cell, ...row], width)) row.unshift(cell);
    else rows.unshift([cell]);
  }
  // A first row much lower than the second would be stretched to the minimum height, which overstates its coins.
  const [firstRow = [], secondRow = []] = rows;
  while (secondRow.length > 2 && sumAreas(firstRow) < sumAreas(secondRow) / 2)
    firstRow.push(...secondRow.splice(0, 1));
  return rows;
}

/**
 * A strip treemap of `coins`, which are in rank order and have positive market caps. Unlike a squarified treemap it
 * guarantees each tile's minimum width and height.
 */
export function layOutHeatmap(
  coins: readonly MarketCoin[],
  width: number,
): { tiles: HeatmapTile[]; height: number } {
  const outerWidth = width + TILE_GAP;
  const areaPerWeight = Math.min(
    SMALLEST_TILE_AREA / (min(coins, getWeight) ?? 1),
    (MAX_TOTAL_HEIGHT * width) / sum(coins, getWeight),
  );
  const cells = coins.map((coin) => ({ coin, area: getWeight(coin) * areaPerWeight }));

  const tiles: HeatmapTile[] = [];
  let top = 0;
  for (const row of splitIntoRows(cells, outerWidth)) {
    const rowArea = sumAreas(row);
    const height = Math.max(MIN_TILE_HEIGHT, Math.round(rowArea / outerWidth) - TILE_GAP);
    const getLeft = (index: number) => Math.round((outerWidth * sumAreas(row.slice(0, index))) / rowArea);
    for (const [index, { coin }] of row.entries())
      tiles.push({
        coin,
        left: getLeft(index),
        top,
        width: getLeft(index + 1) - getLeft(index) - TILE_GAP,
        height,
      });
    top += height + TILE_GAP;
  }
  return { tiles, height: Math.max(0, top - TILE_GAP) };
}
