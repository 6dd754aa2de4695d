import { describe, expect, it } from 'vitest';
import { nearMissHistories, triggeringHistories } from '../../../test/feedback/habitHistories.js';
import { createHistory, repeatTrade, type TradeFields } from '../../../test/feedback/analyzedTrades.js';
import analysesVersion1 from '../../../test/fixtures/analysesVersion1.json' with { type: 'json' };
import { LANGUAGES, type Language } from '../../i18n/languages.js';
import { formatParameters } from './formatParameters.js';
import { renderFeedback } from './renderFeedback.js';
import { analyzeTradesByRules } from './ruleBasedAnalyzer.js';
import { readStoredAnalysis } from './storedAnalysis.js';

const UNFILLED_TEXT = /\{\{|feedback\.|NaN|∞/;

function renderAnalysis(analysis: object, language: Language) {
  const row = { id: 'id', userId: 'user', tradeIds: [], createdAt: new Date(0), localDate: '1970-01-01' };
  // The JSON round trip matches storage, which turns NaN and Infinity into null.
  return renderFeedback(
    {
      ...row,
      status: 'ready',
      goalProgress: null,
      analysis: readStoredAnalysis(JSON.parse(JSON.stringify(analysis))),
    },
    [],
    language,
  );
}

const renderHistory = (trades: TradeFields[], language: Language = 'en') =>
  renderAnalysis(analyzeTradesByRules(createHistory(trades), null), language);

describe('renderFeedback', () => {
  const histories = [
    ...triggeringHistories.map(({ trades }) => trades),
    ...nearMissHistories.map(([, , trades]) => trades),
    [{ pnlUsdt: 0, holdMinutes: 0 }],
  ];

  it.each(LANGUAGES)('fills every placeholder of every history in %s', (language) => {
    for (const trades of histories) {
      expect(JSON.stringify(renderHistory(trades, language))).not.toMatch(UNFILLED_TEXT);
    }
  });

  it.each(LANGUAGES)('fills every placeholder of the stored version 1 analyses in %s', (language) => {
    for (const analysis of analysesVersion1) {
      expect(JSON.stringify(renderAnalysis(analysis, language))).not.toMatch(UNFILLED_TEXT);
    }
  });

  it('does not call a losing history free of costly habits', () => {
    expect(renderHistory(repeatTrade(4, { pnlUsdt: -80 })).summary).toBe(
      'You won 0 of 4 trades and lost 320\u00a0USDT overall. No single habit explains the loss.',
    );
  });

  it('words a what-if that would have cost money like any other', () => {
    const trades = [{ pnlUsdt: -100 }, { pnlUsdt: 300, worstPnlUsdt: -60 }];
    expect(renderHistory(trades).findings[0]?.counterfactual).toMatchObject({
      sentence:
        'With a stop 5% below each entry, your result would have been 300\u00a0USDT worse. You would have missed 1 win.',
      assumption: 'This assumes a sale exactly at the stop. In a fast fall, the sale price is lower.',
      differenceUsdt: '-300.00',
    });
  });

  it("quotes the user's own numbers", () => {
    const trades = [{}, {}, {}, ...[300, 480, 900].map((holdMinutes) => ({ pnlUsdt: -5, holdMinutes }))];
    expect(renderHistory(trades, 'en').findings[0]?.evidence).toBe(
      'You typically held a losing trade for 8\u00a0h and a winning one for 2\u00a0h, a ratio of 4 to 1.',
    );
  });
});

describe('formatParameters', () => {
  it('formats each value by the suffix of its name', () => {
    const parameters = {
      netUsdt: -3140.4,
      smallUsdt: -0.001,
      capturePct: 41.26,
      holdMs: 5_400_000,
      count: 1200,
    };
    expect(formatParameters(parameters, 'tr')).toEqual({
      netUsdt: '−3.140\u00a0USDT',
      smallUsdt: '0,00\u00a0USDT',
      capturePct: '%41,3',
      holdMs: '1\u00a0sa\u00a030\u00a0dk',
      count: 1200,
    });
  });
});
