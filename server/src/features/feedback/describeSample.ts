import { DAY_MS, HOUR_MS } from '../../durations.js';
import type { TradeAnalysis, TradingStyle } from './tradeAnalyzer.js';

const MIN_STYLE_TRADE_COUNT = 5;
const MIN_ESTABLISHED_TRADE_COUNT = 10;

function classifyStyle(medianHoldMs: number): TradingStyle {
  if (medianHoldMs < HOUR_MS) return 'scalper';
  if (medianHoldMs < DAY_MS) return 'day_trader';
  return medianHoldMs < 14 * DAY_MS ? 'swing_trader' : 'position_trader';
}

function findEarlySignReason({ statistics, habits }: TradeAnalysis) {
  if (statistics.tradeCount < MIN_ESTABLISHED_TRADE_COUNT) return 'few_trades' as const;
  // Chance alone triggers disposition_effect for about one trader in six, even over 20 trades.
  return habits[0]?.code === 'disposition_effect' ? ('chance_pattern' as const) : null;
}

/** The trading style, and how far the number of trades supports it and the findings. */
export function describeSample(analysis: TradeAnalysis) {
  const { medianHoldMs, tradeCount } = analysis.statistics;
  const earlySignReason = findEarlySignReason(analysis);
  return {
    style: classifyStyle(medianHoldMs),
    isStyleEstablished: tradeCount >= MIN_STYLE_TRADE_COUNT,
    isEarlySign: earlySignReason !== null,
    earlySignReason,
  };
}
