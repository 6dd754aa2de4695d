import { toNumber, toSignedUsdt, toUsdt } from '../figures';
import type { Lesson } from '../lesson';

const EXAMPLE_PLAN = { entry: 100, stop: 95, target: 110 };
const QUESTION_PLAN = { entry: 50, stop: 45, target: 65 };
const LOSS_USDT = 100;
const TRADE_COUNT = 100;
const QUESTION_TRADES = { winCount: 4, lossCount: 6, winUsdt: 200 };

function measurePlan({ entry, stop, target }: typeof EXAMPLE_PLAN) {
  return { risk: entry - stop, reward: target - entry, ratio: (target - entry) / (entry - stop) };
}

const example = measurePlan(EXAMPLE_PLAN);
const question = measurePlan(QUESTION_PLAN);
const totalWinUsdt = QUESTION_TRADES.winCount * QUESTION_TRADES.winUsdt;
const totalLossUsdt = QUESTION_TRADES.lossCount * LOSS_USDT;

export const rewardRiskLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    entry: toUsdt(EXAMPLE_PLAN.entry),
    stop: toUsdt(EXAMPLE_PLAN.stop),
    target: toUsdt(EXAMPLE_PLAN.target),
    loss: toUsdt(LOSS_USDT),
    tradeCount: toNumber(TRADE_COUNT),
    questionEntry: toUsdt(QUESTION_PLAN.entry),
    questionStop: toUsdt(QUESTION_PLAN.stop),
    questionTarget: toUsdt(QUESTION_PLAN.target),
    questionRisk: toUsdt(question.risk),
    questionReward: toUsdt(question.reward),
    questionRatio: toNumber(question.ratio),
    rewardAsRatio: toNumber(question.reward),
    priceRatio: toNumber(QUESTION_PLAN.target / QUESTION_PLAN.entry),
    winCount: toNumber(QUESTION_TRADES.winCount),
    lossCount: toNumber(QUESTION_TRADES.lossCount),
    win: toUsdt(QUESTION_TRADES.winUsdt),
    totalWin: toUsdt(totalWinUsdt),
    totalLoss: toUsdt(totalLossUsdt),
    profit: toUsdt(totalWinUsdt - totalLossUsdt),
  },
  exampleRows: [
    { labelKey: 'label.reward', figure: toSignedUsdt(example.reward), color: 'positive' },
    { labelKey: 'label.risk', figure: toSignedUsdt(-example.risk), color: 'negative' },
    { labelKey: 'label.rewardToRisk', figure: toNumber(example.ratio) },
  ],
  picture: {
    slider: { min: 50, max: 500, step: 50, initialValue: 200, format: 'usdt' },
    calculate(winUsdt) {
      const requiredWinCount = Math.ceil((TRADE_COUNT * LOSS_USDT) / (winUsdt + LOSS_USDT));
      return {
        figures: { requiredWinCount: toNumber(requiredWinCount) },
        drawing: {
          kind: 'grid',
          columnCount: 20,
          cells: Array.from({ length: TRADE_COUNT }, (_, index) => index < requiredWinCount),
          highlighted: { labelKey: 'label.wins', figure: toNumber(requiredWinCount), color: 'positive' },
          remaining: {
            labelKey: 'label.losses',
            figure: toNumber(TRADE_COUNT - requiredWinCount),
            color: 'negative',
          },
        },
      };
    },
  },
  correctOptions: { question1: 'b', question2: 'c' },
};
