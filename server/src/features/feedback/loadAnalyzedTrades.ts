import type { Database } from '../../db/database.js';
import { POST_LOSS_WINDOW_MS } from '../trading/limits.js';
import { calculatePlannedRisk } from '../trading/planRules.js';
import { findMaxNextBuys, findOrdersOfTrades } from '../trading/soldTradeService.js';
import type { MockTradeRow } from '../trading/tables.js';
import type { AnalyzedBuy, AnalyzedTrade } from './tradeAnalyzer.js';

type Order = Awaited<ReturnType<typeof findOrdersOfTrades>>[number];

const toNumberOrNull = (decimal: string | null) => (decimal === null ? null : Number(decimal));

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

function toAnalyzedTrade(trade: MockTradeRow, orders: Order[], maxNextBuyUsdt: number): AnalyzedTrade {
  const sell = orders.find(({ side }) => side === 'sell');
  if (!sell) throw new Error(`Trade ${trade.id} has no sell order`);
  const costUsdt = Number(trade.costUsdt);
  const targetPriceUsd = toNumberOrNull(trade.targetPriceUsd);
  return {
    id: trade.id,
    coinId: trade.coinId,
    costUsdt,
    pnlUsdt: Number(trade.pnlUsdt),
    entryAt: trade.entryAt,
    exitAt: sell.filledAt,
    exitBitcoinPriceUsd: toNumberOrNull(sell.bitcoinPriceUsd),
    maxFavorableExcursionUsdt: Number(trade.maxFavorableExcursionUsdt),
    bestReturnPct: trade.maxFavorableReturnPct,
    worstReturnPct: trade.worstReturnPct,
    hasStop: trade.firstStopPriceUsd !== null,
    plannedRiskUsdt: toNumberOrNull(calculatePlannedRisk(trade)),
    isStopLowered: trade.wasStopLowered || trade.wasStopRemoved,
    isFirstStopReached: trade.wasFirstStopReached,
    targetPnlUsdt: targetPriceUsd === null ? null : targetPriceUsd * Number(trade.quantity) - costUsdt,
    isManualExit: trade.exitReason === 'manual',
    setupTag: trade.setupTag,
    hasEntryNote: Boolean(trade.entryNote?.trim()),
    hasExitNote: Boolean(trade.exitNote?.trim()),
    buys: toAnalyzedBuys(orders.filter(({ side }) => side === 'buy')),
    maxNextBuyUsdt,
  };
}

/** Joins each sold trade with the market context of its orders. */
export async function loadAnalyzedTrades(
  database: Database,
  trades: MockTradeRow[],
): Promise<AnalyzedTrade[]> {
  const tradeIds = trades.map(({ id }) => id);
  const orders = await findOrdersOfTrades(database, tradeIds);
  const maxNextBuysUsdt = await findMaxNextBuys(database, tradeIds, POST_LOSS_WINDOW_MS);
  return trades.map((trade) =>
    toAnalyzedTrade(
      trade,
      orders.filter(({ tradeId }) => tradeId === trade.id),
      maxNextBuysUsdt.get(trade.id) ?? 0,
    ),
  );
}
