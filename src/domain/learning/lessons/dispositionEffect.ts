import { toNumber, toSignedUsdt, toUsdt } from '../figures';
import type { Lesson } from '../lesson';

const WIN_COUNT = 7;
const WIN_USDT = 50;
const LOSS_COUNT = 3;
const LOSS_USDT = 200;
const MAX_LOSS_USDT = 300;
const QUESTION_TRADES = { winCount: 9, winUsdt: 10, lossUsdt: 150 };

function calculateTotals(lossUsdt: number) {
  return {
    wins: { labelKey: 'label.allWins', figure: toSignedUsdt(WIN_COUNT * WIN_USDT), color: 'positive' },
    losses: { labelKey: 'label.allLosses', figure: toSignedUsdt(-LOSS_COUNT * lossUsdt), color: 'negative' },
    result: toSignedUsdt(WIN_COUNT * WIN_USDT - LOSS_COUNT * lossUsdt),
  } as const;
}

const example = calculateTotals(LOSS_USDT);
const questionTotalWinUsdt = QUESTION_TRADES.winCount * QUESTION_TRADES.winUsdt;

export const dispositionEffectLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    winCount: toNumber(WIN_COUNT),
    win: toUsdt(WIN_USDT),
    lossCount: toNumber(LOSS_COUNT),
    loss: toUsdt(LOSS_USDT),
    questionWinCount: toNumber(QUESTION_TRADES.winCount),
    questionWin: toUsdt(QUESTION_TRADES.winUsdt),
    questionLoss: toUsdt(QUESTION_TRADES.lossUsdt),
    questionTotalWin: toSignedUsdt(questionTotalWinUsdt),
    questionTotalLoss: toSignedUsdt(-QUESTION_TRADES.lossUsdt),
    questionResult: toSignedUsdt(questionTotalWinUsdt - QUESTION_TRADES.lossUsdt),
  },
  exampleRows: [example.wins, example.losses, { labelKey: 'label.result', figure: example.result }],
  picture: {
    slider: { min: 25, max: MAX_LOSS_USDT, step: 25, initialValue: LOSS_USDT, format: 'usdt' },
    calculate(lossUsdt) {
      const { wins, losses, result } = calculateTotals(lossUsdt);
      return {
        figures: { result },
        drawing: { kind: 'bars', maxValue: LOSS_COUNT * MAX_LOSS_USDT, bars: [wins, losses] },
      };
    },
  },
  correctOptions: { question1: 'a', question2: 'b' },
};
