import { expect, it } from 'vitest';
import { createHistory, type TradeFields } from '../../../test/feedback/analyzedTrades.js';
import { addCounterfactuals } from './counterfactuals.js';
import type { Finding, FindingCode } from './tradeAnalyzer.js';

const REACHED_LOWERED_STOP = { isStopLowered: true, isFirstStopReached: true };

/** The finding flags the first trade. */
const createFinding = (code: FindingCode): Finding => ({
  code,
  evidenceKey: 'positionSize',
  parameters: {},
  tradeIds: ['trade-0'],
  impactUsdt: 0,
});

/** The trades are passed newest first, as the repository returns them. */
function getCounterfactuals(codes: FindingCode[], trades: TradeFields[]) {
  const findings = codes.map(createFinding);
  return addCounterfactuals(findings, createHistory(trades).reverse()).map((item) => item.counterfactual);
}

it('turns each trade whose worst return reached −5% into a 5% loss', () => {
  const trades = [{ pnlUsdt: -200 }, { pnlUsdt: 30, worstPnlUsdt: -50 }, { pnlUsdt: 40, worstPnlUsdt: -49 }];
  expect(getCounterfactuals(['large_loss'], trades)).toEqual([
    {
      rule: 'stop',
      parameters: { stopPct: 5 },
      actualCurveUsdt: [0, -200, -170, -130],
      curveUsdt: [0, -50, -100, -60],
      differenceUsdt: 70,
      lostWinCount: 1,
    },
  ]);
});

it('gives two recommendations that both lead to a stop different distances', () => {
  expect(getCounterfactuals(['large_loss', 'missing_stop'], [{ pnlUsdt: -200 }])).toMatchObject([
    { parameters: { stopPct: 5 } },
    { parameters: { stopPct: 3 } },
  ]);
});

it.each<[FindingCode, string, TradeFields[], number[]]>([
  [
    'position_concentration',
    'scales a 50% position to 20%',
    [{ costUsdt: 25_000, pnlUsdt: 1000 }, {}],
    [0, 400, 410],
  ],
  [
    'excessive_risk',
    'scales a risk of 4% to 2%',
    [{ costUsdt: 10_000, pnlUsdt: -2000, plan: { plannedRiskUsdt: 2000 } }, {}],
    [0, -1000, -990],
  ],
  [
    'stop_lowered',
    'sells at the first stop',
    [
      { pnlUsdt: -200, plan: { ...REACHED_LOWERED_STOP, plannedRiskUsdt: 40 } },
      { pnlUsdt: -90, plan: { isFirstStopReached: true, plannedRiskUsdt: 40 } },
    ],
    [0, -40, -130],
  ],
  ['low_profit_capture', 'sells at +2%', [{ pnlUsdt: -10, bestPnlUsdt: 20 }, { pnlUsdt: 90 }], [0, 20, 40]],
  ['momentum_entry', 'omits the flagged trade', [{ pnlUsdt: -70 }, {}], [0, 0, 10]],
  [
    'frequent_losses',
    'omits the trades without a reason',
    [{ pnlUsdt: -70 }, { plan: { setupTag: 'dip' } }],
    [0, 0, 10],
  ],
  ['benchmark_return', 'holds Bitcoin', [{ exitBitcoinPriceUsd: 90_000 }], [0, 500]],
])('for %s %s', (code, _description, trades, curveUsdt) => {
  expect(getCounterfactuals([code], trades)).toMatchObject([{ curveUsdt }]);
});

it('gives no first-stop what-if when a lowered stop was above the entry price', () => {
  const trades = [
    { pnlUsdt: 300, worstPnlUsdt: -50, plan: { ...REACHED_LOWERED_STOP, plannedRiskUsdt: 40 } },
    { pnlUsdt: -900, plan: { ...REACHED_LOWERED_STOP, plannedRiskUsdt: null } },
  ];
  expect(getCounterfactuals(['stop_lowered'], trades)).toEqual([null]);
});

it('gives no first-stop what-if when a trade with a lowered stop has a second buy', () => {
  const [trade] = createHistory([{ pnlUsdt: -200, plan: { ...REACHED_LOWERED_STOP, plannedRiskUsdt: 40 } }]);
  const trades = [{ ...trade, buys: [...trade.buys, ...trade.buys] }];
  expect(addCounterfactuals([createFinding('stop_lowered')], trades)).toMatchObject([
    { counterfactual: null },
  ]);
});

it('is null when the rule changes no trade', () => {
  expect(getCounterfactuals(['position_size'], [{}])).toEqual([null]);
});
