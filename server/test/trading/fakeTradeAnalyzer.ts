import { analyzeTradesByRules } from '../../src/features/feedback/ruleBasedAnalyzer.js';
import type { ReviewedTrade, TradeAnalyzer } from '../../src/features/feedback/tradeAnalyzer.js';

/** Records its input. A test replaces `state.beforeAnalysis` to make an analysis fail or wait. */
export function createFakeTradeAnalyzer() {
  const state = {
    receivedTrades: [] as ReviewedTrade[][],
    beforeAnalysis: () => Promise.resolve(),
  };
  const analyzer: TradeAnalyzer = {
    async analyzeTrades(trades, previousAnalysis) {
      state.receivedTrades.push(trades);
      await state.beforeAnalysis();
      return analyzeTradesByRules(trades, previousAnalysis);
    },
  };
  return { ...analyzer, state };
}
