import { describe, expect, it } from 'vitest';
import { nearMissHistories, triggeringHistories } from '../../../test/feedback/habitHistories.js';
import { createHistory, type TradeFields } from '../../../test/feedback/analyzedTrades.js';
import { LANGUAGES, type Language } from '../../i18n/languages.js';
import { formatParameters } from './formatParameters.js';
import { renderFeedback } from './renderFeedback.js';
import { analyzeTradesByRules } from './ruleBasedAnalyzer.js';

function renderHistory(trades: TradeFields[], language: Language) {
  const analysis = analyzeTradesByRules(createHistory(trades), null);
  const row = { id: 'id', userId: 'user', tradeIds: [], createdAt: new Date(0), localDate: '1970-01-01' };
  // The JSON round trip matches storage, which turns NaN and Infinity into null.
  return renderFeedback(
    { ...row, status: 'ready', analysis: JSON.parse(JSON.stringify(analysis)) },
    [],
    language,
  );
}

describe('renderFeedback', () => {
  const histories = [
    ...triggeringHistories.map(({ trades }) => trades),
    ...nearMissHistories.map(([, , trades]) => trades),
    [{ pnlUsdt: 0, holdMinutes: 0 }],
  ];

  it.each(LANGUAGES)('fills every placeholder of every history in %s', (language) => {
    for (const trades of histories) {
      const { summary, recommendations, strength, findings } = renderHistory(trades, language);
      const text = [summary, ...recommendations, strength, ...findings.map(({ title }) => title)].join(' ');
      expect(text).not.toMatch(/\{\{|feedback\.|NaN|∞/);
    }
  });

  it("quotes the user's own numbers", () => {
    const trades = [{}, {}, {}, ...[300, 480, 900].map((holdMinutes) => ({ pnlUsdt: -5, holdMinutes }))];
    expect(renderHistory(trades, 'en').findings[0]?.evidence).toBe(
      'You typically held a loss for 8\u00a0h and a win for 2\u00a0h, a ratio of 4 to 1.',
    );
  });
});

describe('formatParameters', () => {
  it('formats each value by the suffix of its name', () => {
    const parameters = {
      netUsdt: -3140.4,
      smallUsdt: -0.001,
      keptPct: 41.26,
      holdMs: 5_400_000,
      count: 1200,
    };
    expect(formatParameters(parameters, 'tr')).toEqual({
      netUsdt: '−3.140\u00a0USDT',
      smallUsdt: '0,00\u00a0USDT',
      keptPct: '%41,3',
      holdMs: '1\u00a0sa\u00a030\u00a0dk',
      count: 1200,
    });
  });
});
