import { toNumber, toPercent, toSignedUsdt, toUsdt } from '../figures';
import type { Lesson } from '../lesson';

const BALANCE_USDT = 50_000;
const FIRST_LOSS_USDT = 500;
const EXAMPLE_LOSS_COUNT = 4;
const MAX_LOSS_COUNT = 6;
const PAUSE_MINUTES = 30;
const QUESTION_LOSS_COUNT = 3;
const WIN_CHANCE_PCT = 50;

const sumDoubledLosses = (lossCount: number) => FIRST_LOSS_USDT * (2 ** lossCount - 1);

function compareSizing(lossCount: number) {
  return [
    { labelKey: 'label.sameSize', figure: toSignedUsdt(-FIRST_LOSS_USDT * lossCount), color: 'blue' },
    { labelKey: 'label.doubling', figure: toSignedUsdt(-sumDoubledLosses(lossCount)), color: 'negative' },
  ] as const;
}

export const revengeTradingLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    balance: toUsdt(BALANCE_USDT),
    firstLoss: toUsdt(FIRST_LOSS_USDT),
    lossCount: toNumber(EXAMPLE_LOSS_COUNT),
    pauseMinutes: toNumber(PAUSE_MINUTES),
    questionLossCount: toNumber(QUESTION_LOSS_COUNT),
    winChance: toPercent(WIN_CHANCE_PCT),
  },
  exampleRows: [...compareSizing(EXAMPLE_LOSS_COUNT)],
  picture: {
    slider: { min: 1, max: MAX_LOSS_COUNT, step: 1, initialValue: 5, format: 'number' },
    calculate: (lossCount) => ({
      figures: { lostShare: toPercent((100 * sumDoubledLosses(lossCount)) / BALANCE_USDT) },
      drawing: {
        kind: 'bars',
        maxValue: sumDoubledLosses(MAX_LOSS_COUNT),
        bars: [...compareSizing(lossCount)],
      },
    }),
  },
  correctOptions: { question1: 'b', question2: 'c' },
};
