import { formatUsdtAmount } from '../../i18n/formats.js';
import type { Language } from '../../i18n/languages.js';
import { getTranslator } from '../../i18n/translator.js';
import { formatParameters } from './formatParameters.js';
import type { Counterfactual } from './tradeAnalyzer.js';
import { classifyResult } from './tradeMetrics.js';

const ASSUMPTION_KEYS = {
  stop: 'feedback.whatIf.assumesStopFill',
  first_stop: 'feedback.whatIf.assumesStopFill',
  target: 'feedback.whatIf.assumesTargetFill',
} as const;

export function renderCounterfactual(counterfactual: Counterfactual, language: Language) {
  const { rule, parameters, differenceUsdt, lostWinCount, actualCurveUsdt, curveUsdt } = counterfactual;
  const translate = getTranslator(language);
  const differenceText = formatUsdtAmount(Math.abs(differenceUsdt), language);
  const result = classifyResult(differenceUsdt);
  const sentences = [
    translate(`feedback.whatIf.${result}`, {
      condition: translate(`feedback.whatIf.condition.${rule}`, formatParameters(parameters, language)),
      difference: differenceText,
    }),
    ...(lostWinCount > 0 ? [translate('feedback.whatIf.lostWins', { count: lostWinCount })] : []),
  ];
  const hasAssumption = rule === 'stop' || rule === 'first_stop' || rule === 'target';
  return {
    rule,
    sentence: sentences.join(' '),
    differenceText,
    differenceUsdt: result === 'even' ? '0.00' : differenceUsdt.toFixed(2),
    assumption: hasAssumption ? translate(ASSUMPTION_KEYS[rule]) : null,
    actualCurveUsdt,
    curveUsdt,
  };
}
