import { MIN_PEAK_GAIN_PCT } from './rules/exitRules.js';
import { RISK_LIMIT_PCT } from './rules/planRules.js';
import { ADVISED_POSITION_PCT } from './rules/sizingRules.js';
import type { AnalyzedTrade, Counterfactual, Finding, FindingCode, Recommendation } from './tradeAnalyzer.js';
import {
  calculateBitcoinPnlUsdt,
  classifyResult,
  getMaxEquitySharePct,
  getRiskPct,
  hasReason,
  isWin,
} from './tradeMetrics.js';

interface Scenario extends Pick<Counterfactual, 'rule' | 'parameters'> {
  calculatePnlUsdt: (trade: AnalyzedTrade) => number;
}

const STOP_FINDING_CODES: FindingCode[] = [
  'disposition_effect',
  'large_loss',
  'negative_expectancy',
  'missing_stop',
];
/** One for each recommendation of a feedback that leads to a stop, so that no what-if appears twice. */
const STOP_DISTANCES_PCT = [5, 3, 10];
const TARGET_DISTANCE_PCT = 5;

const createStopScenario = (stopPct: number): Scenario => ({
  rule: 'stop',
  parameters: { stopPct },
  calculatePnlUsdt: (trade) =>
    trade.worstReturnPct <= -stopPct ? (-trade.costUsdt * stopPct) / 100 : trade.pnlUsdt,
});

const createTargetScenario = (targetPct: number): Scenario => ({
  rule: 'target',
  parameters: { targetPct },
  calculatePnlUsdt: (trade) =>
    trade.bestReturnPct >= targetPct ? (trade.costUsdt * targetPct) / 100 : trade.pnlUsdt,
});

const createCapScenario = (
  rule: 'size_cap' | 'risk_cap',
  capPct: number,
  getSharePct: (trade: AnalyzedTrade) => number,
): Scenario => ({
  rule,
  parameters: { capPct },
  calculatePnlUsdt: (trade) => trade.pnlUsdt * Math.min(1, capPct / getSharePct(trade)),
});

const createSkipScenario = (tradeIds: string[]): Scenario => ({
  rule: 'skip',
  parameters: {},
  calculatePnlUsdt: (trade) => (tradeIds.includes(trade.id) ? 0 : trade.pnlUsdt),
});

const firstStopScenario: Scenario = {
  rule: 'first_stop',
  parameters: {},
  calculatePnlUsdt: ({ isStopLowered, isFirstStopReached, plannedRiskUsdt, pnlUsdt }) =>
    isStopLowered && isFirstStopReached && plannedRiskUsdt !== null ? -plannedRiskUsdt : pnlUsdt,
};

/** The planned risk is the loss at a first stop only for a single buy above that stop. */
const isFirstStopOutcomeKnown = ({
  isStopLowered,
  isFirstStopReached,
  plannedRiskUsdt,
  buys,
}: AnalyzedTrade) => !isStopLowered || !isFirstStopReached || (plannedRiskUsdt !== null && buys.length === 1);

const reasonScenario: Scenario = {
  rule: 'reason_only',
  parameters: {},
  calculatePnlUsdt: (trade) => (hasReason(trade) ? trade.pnlUsdt : 0),
};

const bitcoinScenario: Scenario = {
  rule: 'bitcoin',
  parameters: {},
  calculatePnlUsdt: (trade) => calculateBitcoinPnlUsdt(trade) ?? trade.pnlUsdt,
};

function selectScenario(
  { code, tradeIds }: Finding,
  findings: Finding[],
  trades: AnalyzedTrade[],
): Scenario | null {
  const stopIndex = findings
    .filter((finding) => STOP_FINDING_CODES.includes(finding.code))
    .findIndex((finding) => finding.code === code);
  const stopPct = STOP_DISTANCES_PCT[stopIndex];
  if (stopPct !== undefined) return createStopScenario(stopPct);

  switch (code) {
    case 'stop_lowered':
      return trades.every(isFirstStopOutcomeKnown) ? firstStopScenario : null;
    case 'low_profit_capture':
      return createTargetScenario(MIN_PEAK_GAIN_PCT);
    case 'exit_efficiency':
      return createTargetScenario(TARGET_DISTANCE_PCT);
    case 'position_concentration':
    case 'position_size':
      return createCapScenario('size_cap', ADVISED_POSITION_PCT, getMaxEquitySharePct);
    case 'excessive_risk':
      return createCapScenario('risk_cap', RISK_LIMIT_PCT, getRiskPct);
    case 'post_loss_size_increase':
    case 'momentum_entry':
    case 'small_cap_exposure':
      return createSkipScenario(tradeIds);
    case 'frequent_losses':
    case 'overtrading':
      return trades.some(hasReason) ? reasonScenario : null;
    case 'benchmark_return':
      return bitcoinScenario;
    default:
      return null;
  }
}

function calculateCumulativeSums(values: number[]): number[] {
  let total = 0;
  return [0, ...values.map((value) => (total += value))];
}

/** Null when the scenario changes no trade. */
function calculateCounterfactual(scenario: Scenario, trades: AnalyzedTrade[]): Counterfactual | null {
  const outcomes = trades
    .toSorted((first, second) => first.exitAt.getTime() - second.exitAt.getTime())
    .map((trade) => ({ trade, pnlUsdt: scenario.calculatePnlUsdt(trade) }));
  if (outcomes.every(({ trade, pnlUsdt }) => classifyResult(pnlUsdt - trade.pnlUsdt) === 'even')) return null;

  const actualCurveUsdt = calculateCumulativeSums(outcomes.map(({ trade }) => trade.pnlUsdt));
  const curveUsdt = calculateCumulativeSums(outcomes.map(({ pnlUsdt }) => pnlUsdt));
  return {
    rule: scenario.rule,
    parameters: scenario.parameters,
    actualCurveUsdt,
    curveUsdt,
    differenceUsdt: (curveUsdt.at(-1) ?? 0) - (actualCurveUsdt.at(-1) ?? 0),
    lostWinCount: outcomes.filter(({ trade, pnlUsdt }) => isWin(trade) && pnlUsdt <= 0).length,
  };
}

export function addCounterfactuals(findings: Finding[], trades: AnalyzedTrade[]): Recommendation[] {
  return findings.map((finding) => {
    const scenario = selectScenario(finding, findings, trades);
    return { ...finding, counterfactual: scenario && calculateCounterfactual(scenario, trades) };
  });
}
