import type { Language } from '../../i18n/languages.js';
import { getTranslator } from '../../i18n/translator.js';
import { serializeTrade } from '../trading/serializers.js';
import type { MockTradeRow } from '../trading/tables.js';
import { formatParameters } from './formatParameters.js';
import type { ReadyFeedback } from './repository.js';
import type { TradeFeedback, TradeFeedbackSummary } from './schemas.js';
import type { Finding, TradeAnalysis } from './tradeAnalyzer.js';

function renderSummary({ statistics, habits }: TradeAnalysis, language: Language): string {
  const translate = getTranslator(language);
  const { tradeCount, winCount, netPnlUsdt, medianHoldMs } = statistics;
  const parameters = formatParameters(
    { count: tradeCount, winCount, netUsdt: Math.abs(netPnlUsdt), medianHoldMs },
    language,
  );
  const result = Math.abs(netPnlUsdt) < 0.005 ? 'even' : netPnlUsdt > 0 ? 'gain' : 'loss';
  const outcome = translate(`feedback.summary.${result}`, parameters);
  return `${outcome} ${translate(`feedback.headline.${habits[0]?.code ?? 'none'}`)}`;
}

function renderFinding({ code, evidenceKey, parameters, impactUsdt, tradeIds }: Finding, language: Language) {
  const translate = getTranslator(language);
  return {
    code,
    title: translate(`feedback.title.${code}`),
    evidence: translate(`feedback.evidence.${evidenceKey}`, formatParameters(parameters, language)),
    advice: translate(`feedback.advice.${code}`),
    impactUsdt: impactUsdt.toFixed(2),
    tradeIds,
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
  const { statistics, style, isEarlySign, strength, recommendations, habitChanges } = feedback.analysis;
  const findings = recommendations.map((finding) => renderFinding(finding, language));
  return {
    ...renderFeedbackSummary(feedback, language),
    recommendations: findings.map(({ evidence, advice }) => `${evidence} ${advice}`),
    findings,
    isEarlySign,
    style,
    statistics: { ...statistics, netPnlUsdt: statistics.netPnlUsdt.toFixed(2) },
    strength:
      strength &&
      translate(`feedback.strength.${strength.code}`, formatParameters(strength.parameters, language)),
    habitChanges,
    trades: trades.map(serializeTrade),
    disclaimer: translate('feedback.disclaimer'),
  };
}
