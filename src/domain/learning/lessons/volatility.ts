import { toNumber, toPercent, toSignedUsdt, toUsdPrice, toUsdt } from '../figures';
import type { Lesson, Point } from '../lesson';
import { applyChange, calculateShare } from '../percentages';

const AMOUNT_USDT = 1_000;
const SMALL_MOVE_PCT = 2;
const LARGE_MOVE_PCT = 10;
const QUESTION_AMOUNT_USDT = 2_000;
const QUESTION_MOVE_PCT = 5;
// prettier-ignore
const DAILY_DIRECTIONS = [
  1, 1, -1, 1, 1, 1, -1, -1, 1, -1, -1, -1, 1, -1, -1,
  -1, 1, -1, -1, 1, 1, -1, 1, 1, 1, -1, 1, -1, 1, -1,
];

function calculateDailyValues(dailyMovePct: number): number[] {
  let value = AMOUNT_USDT;
  return [
    value,
    ...DAILY_DIRECTIONS.map((direction) => (value = applyChange(value, direction * dailyMovePct))),
  ];
}

const widestValues = calculateDailyValues(LARGE_MOVE_PCT);

export const volatilityLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    amount: toUsdt(AMOUNT_USDT),
    smallMove: toPercent(SMALL_MOVE_PCT),
    largeMove: toPercent(LARGE_MOVE_PCT),
    dayCount: toNumber(DAILY_DIRECTIONS.length),
    peg: toUsdPrice(1),
    questionAmount: toUsdt(QUESTION_AMOUNT_USDT),
    questionMove: toPercent(QUESTION_MOVE_PCT),
    questionLoss: toUsdt(calculateShare(QUESTION_AMOUNT_USDT, QUESTION_MOVE_PCT)),
    moveAsUsdt: toUsdt(QUESTION_MOVE_PCT),
  },
  exampleRows: [
    {
      labelKey: 'label.smallFall',
      figure: toSignedUsdt(-calculateShare(AMOUNT_USDT, SMALL_MOVE_PCT)),
      color: 'negative',
    },
    {
      labelKey: 'label.largeFall',
      figure: toSignedUsdt(-calculateShare(AMOUNT_USDT, LARGE_MOVE_PCT)),
      color: 'negative',
    },
  ],
  picture: {
    slider: { min: 0, max: LARGE_MOVE_PCT, step: 0.5, initialValue: 5, format: 'percent' },
    calculate(dailyMovePct) {
      const values = calculateDailyValues(dailyMovePct);
      return {
        figures: { lowest: toUsdt(Math.min(...values)), highest: toUsdt(Math.max(...values)) },
        drawing: {
          kind: 'lines',
          valueRange: [Math.min(...widestValues), Math.max(...widestValues)],
          series: [
            {
              labelKey: 'label.endValue',
              figure: toUsdt(values.at(-1) ?? AMOUNT_USDT),
              color: 'accent',
              points: values.map((value, day): Point => [day, value]),
            },
          ],
          level: { labelKey: 'label.start', figure: toUsdt(AMOUNT_USDT), color: 'textTertiary' },
        },
      };
    },
  },
  correctOptions: { question1: 'b', question2: 'a' },
};
