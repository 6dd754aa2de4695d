import { calculateChangePct } from '../../changePct';
import { toPercent, toSignedPercent, toUsdt } from '../figures';
import type { Lesson, Point } from '../lesson';
import { applyChange } from '../percentages';

const START_PRICE = 100;
const PEAK_PRICE = 150;
const END_PRICE = 120;
// prettier-ignore
const DAILY_PRICES = [
  START_PRICE, 101, 99, 102, 104, 103, 110, 118, 129, 142,
  PEAK_PRICE, 141, 144, 132, 126, 129, 121, 117, 122, END_PRICE,
];
const QUESTION_RISE_PCT = 40;

const calculateReturn = (entryPrice: number) => toSignedPercent(calculateChangePct(entryPrice, END_PRICE));

export const chasingLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    startPrice: toUsdt(START_PRICE),
    peakPrice: toUsdt(PEAK_PRICE),
    endPrice: toUsdt(END_PRICE),
    questionRise: toPercent(QUESTION_RISE_PCT),
    doubledPrice: toUsdt(2 * START_PRICE),
    questionFall: toPercent(-calculateChangePct(2 * START_PRICE, PEAK_PRICE)),
    questionGain: toPercent(calculateChangePct(START_PRICE, PEAK_PRICE)),
    halvedPrice: toUsdt(applyChange(2 * START_PRICE, -calculateChangePct(START_PRICE, PEAK_PRICE))),
  },
  exampleRows: [
    { labelKey: 'label.earlyBuyer', figure: calculateReturn(START_PRICE), color: 'positive' },
    { labelKey: 'label.lateBuyer', figure: calculateReturn(PEAK_PRICE), color: 'negative' },
  ],
  picture: {
    slider: {
      min: 1,
      max: DAILY_PRICES.length - 1,
      step: 1,
      initialValue: DAILY_PRICES.indexOf(PEAK_PRICE) + 1,
      format: 'number',
    },
    calculate(entryDay) {
      const points = DAILY_PRICES.map((price, index): Point => [index, price]);
      const entryIndex = entryDay - 1;
      const entryPrice = DAILY_PRICES[entryIndex] ?? END_PRICE;
      const result = calculateReturn(entryPrice);
      return {
        figures: { entry: toUsdt(entryPrice), result },
        drawing: {
          kind: 'lines',
          valueRange: [Math.min(...DAILY_PRICES), PEAK_PRICE],
          series: [
            {
              labelKey: 'label.result',
              figure: result,
              color: result.value < 0 ? 'negative' : 'positive',
              points: points.slice(entryIndex),
              inactivePoints: points.slice(0, entryIndex + 1),
              marker: [entryIndex, entryPrice],
            },
          ],
          level: { labelKey: 'label.buyPrice', figure: toUsdt(entryPrice), color: 'textTertiary' },
        },
      };
    },
  },
  correctOptions: { question1: 'c', question2: 'a' },
};
