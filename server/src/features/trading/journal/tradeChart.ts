import type { Dependencies } from '../../../dependencies.js';
import { MINUTE_MS } from '../../../durations.js';
import { ApiError } from '../../../http/ApiError.js';
import { findPricePoints } from '../../markets/historyRepository.js';
import { findTradeOrders } from '../orderRepository.js';
import { findTradesByIds } from '../tradeRepository.js';

const INTERVAL_COUNT = 160;
const MAX_ORDER_POINT_COUNT = 100;
/** The chart extends the holding period on each side by this share of it, and by at least `MIN_MARGIN_MS`. */
const MARGIN_RATIO = 0.4;
const MIN_MARGIN_MS = 30 * MINUTE_MS;

/**
 * The stored prices around a closed trade. Its fills and its best and worst moments are points too, so the line
 * passes through them however coarse the stored samples have become.
 */
export async function getTradeChart(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  tradeId: string,
) {
  const [trade] = await findTradesByIds(database, userId, [tradeId]);
  if (!trade?.exitAt) throw new ApiError(404, 'not_found');

  const { entryAt, exitAt, exitPrice } = trade;
  const marginMs = Math.max(MARGIN_RATIO * (exitAt.getTime() - entryAt.getTime()), MIN_MARGIN_MS);
  const from = new Date(entryAt.getTime() - marginMs);
  const to = new Date(Math.min(exitAt.getTime() + marginMs, clock.now().getTime()));
  const intervalMs = Math.ceil((to.getTime() - from.getTime()) / INTERVAL_COUNT);
  const samples = await findPricePoints(database, trade.coinId, { from, to, intervalMs });
  const orders = await findTradeOrders(database, tradeId, MAX_ORDER_POINT_COUNT);

  // Of two prices at one time, the later entry counts.
  const pricesByTimeMs = new Map<number, string>([
    ...samples.map(({ timeMs, priceUsd }) => [Math.round(timeMs), priceUsd] as const),
    [trade.maxFavorableAt.getTime(), trade.maxFavorablePrice],
    [trade.maxAdverseAt.getTime(), trade.maxAdversePrice],
    ...orders.map(({ filledAt, priceUsd }) => [filledAt.getTime(), priceUsd] as const),
    ...(exitPrice === null ? [] : [[exitAt.getTime(), exitPrice] as const]),
  ]);
  return {
    points: [...pricesByTimeMs]
      .sort(([firstMs], [secondMs]) => firstMs - secondMs)
      .map(([timeMs, priceUsd]) => ({ time: new Date(timeMs).toISOString(), priceUsd })),
  };
}
