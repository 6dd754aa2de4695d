import { inArray } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { mockOrders, type MockTradeRow } from '../trading/tables.js';
import type { AnalyzedBuy, AnalyzedTrade } from './tradeAnalyzer.js';

const toNumberOrNull = (decimal: string | null) => (decimal === null ? null : Number(decimal));

function selectOrders(database: Database, tradeIds: string[]) {
  const { tradeId, side, filledAt, quantity, priceUsd, amountUsdt, equityUsdt } = mockOrders;
  const { change24hPct, coinRank, bitcoinPriceUsd, fearGreedValue } = mockOrders;
  const marketContext = { change24hPct, coinRank, bitcoinPriceUsd, fearGreedValue };
  return database
    .select({ tradeId, side, filledAt, quantity, priceUsd, amountUsdt, equityUsdt, ...marketContext })
    .from(mockOrders)
    .where(inArray(tradeId, tradeIds))
    .orderBy(mockOrders.sequenceNumber);
}

type Order = Awaited<ReturnType<typeof selectOrders>>[number];

function toAnalyzedBuys(orders: Order[]): AnalyzedBuy[] {
  let heldQuantity = 0;
  return orders.map((order) => {
    heldQuantity += Number(order.quantity);
    return {
      filledAt: order.filledAt,
      amountUsdt: Number(order.amountUsdt),
      equityUsdt: Number(order.equityUsdt),
      positionValueUsdt: heldQuantity * Number(order.priceUsd),
      change24hPct: order.change24hPct,
      coinRank: order.coinRank,
      bitcoinPriceUsd: toNumberOrNull(order.bitcoinPriceUsd),
      fearGreedValue: order.fearGreedValue,
    };
  });
}

/** Joins each sold trade with the market context of its orders. */
export async function loadAnalyzedTrades(
  database: Database,
  trades: MockTradeRow[],
): Promise<AnalyzedTrade[]> {
  const orders = await selectOrders(
    database,
    trades.map(({ id }) => id),
  );
  return trades.map((trade) => {
    const tradeOrders = orders.filter(({ tradeId }) => tradeId === trade.id);
    const sell = tradeOrders.find(({ side }) => side === 'sell');
    if (!sell) throw new Error(`Trade ${trade.id} has no sell order`);
    return {
      id: trade.id,
      coinId: trade.coinId,
      costUsdt: Number(trade.costUsdt),
      pnlUsdt: Number(trade.pnlUsdt),
      entryAt: trade.entryAt,
      exitAt: sell.filledAt,
      exitBitcoinPriceUsd: toNumberOrNull(sell.bitcoinPriceUsd),
      maxFavorableExcursionUsdt: Number(trade.maxFavorableExcursionUsdt),
      buys: toAnalyzedBuys(tradeOrders.filter(({ side }) => side === 'buy')),
    };
  });
}
