import { HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import type { AnalyzedBuy, AnalyzedTrade } from '../../src/features/feedback/tradeAnalyzer.js';

const START_TIME_MS = Date.parse('2027-01-01T00:00:00Z');
const EQUITY_USDT = 50_000;

export const NO_STOP = { hasStop: false, plannedRiskUsdt: null };

export interface TradeFields {
  pnlUsdt?: number;
  costUsdt?: number;
  holdMinutes?: number;
  /** From the previous trade's exit to this trade's entry. */
  gapMinutes?: number;
  bestPnlUsdt?: number;
  worstPnlUsdt?: number;
  plan?: Partial<
    Pick<
      AnalyzedTrade,
      | 'hasStop'
      | 'plannedRiskUsdt'
      | 'isStopLowered'
      | 'isFirstStopReached'
      | 'targetPnlUsdt'
      | 'isManualExit'
      | 'setupTag'
      | 'hasEntryNote'
    >
  >;
  coinId?: string;
  exitBitcoinPriceUsd?: number | null;
  buy?: Partial<AnalyzedBuy>;
}

/** Consecutive trades with ids `trade-0`, `trade-1` and so on. The defaults trigger no rule. */
export function createHistory(tradeFields: TradeFields[]): AnalyzedTrade[] {
  let timeMs = START_TIME_MS;
  const trades = tradeFields.map((fields, index) => {
    const { pnlUsdt = 10, costUsdt = 1000, holdMinutes = 120, exitBitcoinPriceUsd = 60_000 } = fields;
    timeMs += fields.gapMinutes === undefined ? 48 * HOUR_MS : fields.gapMinutes * MINUTE_MS;
    const entryAt = new Date(timeMs);
    const { bestPnlUsdt = Math.max(pnlUsdt, 0), worstPnlUsdt = Math.min(pnlUsdt, 0) } = fields;
    timeMs += holdMinutes * MINUTE_MS;
    return {
      id: `trade-${index}`,
      coinId: fields.coinId ?? 'ethereum',
      costUsdt,
      pnlUsdt,
      entryAt,
      exitAt: new Date(timeMs),
      exitBitcoinPriceUsd,
      maxFavorableExcursionUsdt: bestPnlUsdt,
      bestReturnPct: (100 * bestPnlUsdt) / costUsdt,
      worstReturnPct: (100 * worstPnlUsdt) / costUsdt,
      hasStop: true,
      plannedRiskUsdt: 500,
      isStopLowered: false,
      isFirstStopReached: false,
      targetPnlUsdt: null,
      isManualExit: true,
      setupTag: null,
      hasEntryNote: false,
      hasExitNote: false,
      ...fields.plan,
      buys: [
        {
          filledAt: entryAt,
          amountUsdt: costUsdt,
          equityUsdt: EQUITY_USDT,
          positionValueUsdt: costUsdt,
          change24hPct: 0,
          coinRank: 2,
          bitcoinPriceUsd: 60_000,
          fearGreedValue: 50,
          ...fields.buy,
        },
      ],
    };
  });
  return trades.map((trade, index) => {
    const nextTrades = trades
      .slice(index + 1)
      .filter(({ entryAt }) => entryAt.getTime() - trade.exitAt.getTime() <= 30 * MINUTE_MS);
    return { ...trade, maxNextBuyUsdt: Math.max(0, ...nextTrades.map(({ costUsdt }) => costUsdt)) };
  });
}

export const repeatTrade = (count: number, fields: TradeFields = {}): TradeFields[] =>
  Array.from({ length: count }, () => fields);
