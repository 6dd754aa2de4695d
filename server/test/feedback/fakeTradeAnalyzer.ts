import { analyzeTradesByRules } from '../../src/features/feedback/ruleBasedAnalyzer.js';
import type { AnalyzedTrade, TradeAnalyzer } from '../../src/features/feedback/tradeAnalyzer.js';

/** Records its input. A test replaces `state.beforeAnalysis` to make an analysis fail or wait. */
export function createFakeTradeAnalyzer() {
  const state = {
    receivedTrades: [] as AnalyzedTrade[][],
    beforeAnalysis: () => Promise.resolve(),
  };
  const analyzer: TradeAnalyzer = {
    async analyzeTrades(trades, previous) {
      state.receivedTrades.push(trades);
      await state.beforeAnalysis();
      return analyzeTradesByRules(trades, previous);
    },
  };
  return { ...analyzer, state };
}
