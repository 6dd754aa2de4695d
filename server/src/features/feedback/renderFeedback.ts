import type { Language } from '../../i18n/languages.js';
import { getTranslator } from '../../i18n/translator.js';
import { serializeTrade } from '../trading/serializers.js';
import type { MockTradeRow } from '../trading/tables.js';
import { describeSample } from './describeSample.js';
import { formatParameters } from './formatParameters.js';
import { GOAL_RULE_BY_FINDING } from './goals/goalRules.js';
import { renderGoalProgress, renderGoalTitle } from './goals/renderGoal.js';
import { renderCounterfactual } from './renderCounterfactual.js';
import type { ReadyFeedback } from './repository.js';
import type { TradeFeedback, TradeFeedbackSummary } from './schemas.js';
import type { Recommendation, TradeAnalysis } from './tradeAnalyzer.js';
import { classifyResult } from './tradeMetrics.js';

const serializeNetPnl = <Result extends { netPnlUsdt: number }>({ netPnlUsdt, ...result }: Result) => ({
  ...result,
  netPnlUsdt: netPnlUsdt.toFixed(2),
});

function renderSummary({ statistics, habits }: TradeAnalysis, language: Language): string {
  const translate = getTranslator(language);
  const { tradeCount, winCount, netPnlUsdt } = statistics;
  const parameters = formatParameters(
    { count: tradeCount, winCount, netUsdt: Math.abs(netPnlUsdt) },
    language,
  );
  const result = classifyResult(netPnlUsdt);
  const headlineKey = habits[0]?.code ?? (result === 'loss' ? 'unexplainedLoss' : 'none');
  return `${translate(`feedback.summary.${result}`, parameters)} ${translate(`feedback.headline.${headlineKey}`)}`;
}

function renderRecommendation(recommendation: Recommendation, language: Language) {
  const { code, evidenceKey, parameters, impactUsdt, tradeIds, counterfactual } = recommendation;
  const translate = getTranslator(language);
  const goalRule = GOAL_RULE_BY_FINDING[code];
  return {
    code,
    title: translate(`feedback.title.${code}`),
    evidence: translate(`feedback.evidence.${evidenceKey}`, formatParameters(parameters, language)),
    advice: translate(`feedback.advice.${code}`),
    impactUsdt: impactUsdt.toFixed(2),
    tradeIds,
    counterfactual: counterfactual && renderCounterfactual(counterfactual, language),
    goal: { rule: goalRule, title: renderGoalTitle(goalRule, language) },
  };
}

export function renderFeedbackSummary(feedback: ReadyFeedback, language: Language): TradeFeedbackSummary {
  const { id, tradeIds, status, createdAt, analysis } = feedback;
  return {
    id,
    tradeIds,
    status,
    createdAt: createdAt.toISOString(),
    summary: renderSummary(analysis, language),
  };
}

export function renderFeedback(
  feedback: ReadyFeedback,
  trades: MockTradeRow[],
  language: Language,
): TradeFeedback {
  const translate = getTranslator(language);
  const { analysis, goalProgress } = feedback;
  const { statistics, strength, planComparison, setupComparison, habitChanges } = analysis;
  const findings = analysis.recommendations.map((finding) => renderRecommendation(finding, language));
  return {
    ...renderFeedbackSummary(feedback, language),
    ...describeSample(analysis),
    recommendations: findings.map(({ evidence, advice }) => `${evidence} ${advice}`),
    findings,
    statistics: serializeNetPnl(statistics),
    strength:
      strength &&
      translate(`feedback.strength.${strength.code}`, formatParameters(strength.parameters, language)),
    planComparison: planComparison && {
      planned: serializeNetPnl(planComparison.planned),
      unplanned: serializeNetPnl(planComparison.unplanned),
    },
    setupComparison: setupComparison.map(serializeNetPnl),
    habitChanges,
    goalProgress: goalProgress && renderGoalProgress(goalProgress, language),
    trades: trades.map(serializeTrade),
    disclaimer: translate('feedback.disclaimer'),
  };
}
