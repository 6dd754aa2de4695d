import {
  ANALYSIS_VERSION,
  type EvidenceKey,
  type Finding,
  type TextParameters,
  type TradeAnalysis,
} from './tradeAnalyzer.js';

interface FindingVersion1 extends Omit<Finding, 'evidenceKey'> {
  evidenceKey: EvidenceKey | 'bestGainKept';
}

interface AnalysisVersion1 extends Pick<
  TradeAnalysis,
  'statistics' | 'habits' | 'strength' | 'habitChanges'
> {
  version?: undefined;
  recommendations: FindingVersion1[];
}

export type StoredAnalysis = TradeAnalysis | AnalysisVersion1;

/** Version 1 stores `capturePct` under the key `keptPct`. */
function convertParameters({ keptPct: capturePct, ...parameters }: TextParameters): TextParameters {
  return capturePct === undefined ? parameters : { ...parameters, capturePct };
}

function convertFinding({ evidenceKey, ...finding }: FindingVersion1, netPnlUsdt: number): Finding {
  if (evidenceKey !== 'bestGainKept') {
    return { ...finding, evidenceKey, parameters: convertParameters(finding.parameters) };
  }
  const peakGainUsdt = finding.parameters.bestGainUsdt ?? 0;
  return {
    ...finding,
    evidenceKey: 'peakGain',
    parameters: { peakGainUsdt, netPnlUsdt },
    impactUsdt: peakGainUsdt - Math.max(netPnlUsdt, 0),
  };
}

export function readStoredAnalysis(stored: StoredAnalysis): TradeAnalysis {
  if (stored.version === ANALYSIS_VERSION) return stored;
  const { statistics, habits, recommendations, strength, habitChanges } = stored;
  return {
    version: ANALYSIS_VERSION,
    statistics,
    habits,
    recommendations: recommendations.map((finding) => ({
      ...convertFinding(finding, statistics.netPnlUsdt),
      counterfactual: null,
    })),
    strength: strength && { code: strength.code, parameters: convertParameters(strength.parameters) },
    planComparison: null,
    setupComparison: [],
    habitChanges,
  };
}
