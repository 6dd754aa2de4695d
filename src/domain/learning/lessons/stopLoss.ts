import { calculateChangePct } from '../../changePct';
import { toSignedPercent, toSignedUsdt, toUsdt } from '../figures';
import type { Lesson, Point } from '../lesson';
import { applyChange } from '../percentages';

const ENTRY_PRICE = 100;
const STOP_PRICE = 95;
const CRASH_PRICE = 70;
const GAP_PRICE = 92;
const QUANTITY = 10;
const RECOVERING_PRICES = [
  ENTRY_PRICE,
  101,
  98,
  99,
  95,
  93.5,
  97,
  96,
  101,
  104,
  102,
  107,
  106,
  110,
  109,
  112,
];
const FALLING_PRICES = [ENTRY_PRICE, 103, 105, 102, 103, 99, 94, 90, 91, 86, 82, 84, 78, 74, 75, CRASH_PRICE];

/** Holds from the first price until the line between two prices reaches `stopPrice`, or else to the last price. */
function simulateStop(prices: number[], stopPrice: number) {
  const points = prices.map((price, index): Point => [index, price]);
  const stopIndex = prices.findIndex((price) => price <= stopPrice);
  const [previousPrice, nextPrice] = [prices[stopIndex - 1], prices[stopIndex]];
  if (previousPrice === undefined || nextPrice === undefined) {
    return { points, figure: toSignedPercent(calculateChangePct(ENTRY_PRICE, prices.at(-1) ?? ENTRY_PRICE)) };
  }
  const marker: Point = [stopIndex - (stopPrice - nextPrice) / (previousPrice - nextPrice), stopPrice];
  return {
    points: [...points.slice(0, stopIndex), marker],
    inactivePoints: [marker, ...points.slice(stopIndex)],
    marker,
    figure: toSignedPercent(calculateChangePct(ENTRY_PRICE, stopPrice)),
  };
}

const calculatePnl = (exitPrice: number) => toSignedUsdt(QUANTITY * (exitPrice - ENTRY_PRICE));

export const stopLossLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    amount: toUsdt(QUANTITY * ENTRY_PRICE),
    entry: toUsdt(ENTRY_PRICE),
    stop: toUsdt(STOP_PRICE),
    crashPrice: toUsdt(CRASH_PRICE),
    gapPrice: toUsdt(GAP_PRICE),
  },
  exampleRows: [
    { labelKey: 'label.withStop', figure: calculatePnl(STOP_PRICE), color: 'negative' },
    { labelKey: 'label.withoutStop', figure: calculatePnl(CRASH_PRICE), color: 'negative' },
  ],
  picture: {
    slider: { min: 1, max: 25, step: 1, initialValue: 10, format: 'percent' },
    calculate(stopDistancePct) {
      const stopPrice = applyChange(ENTRY_PRICE, -stopDistancePct);
      const recovering = simulateStop(RECOVERING_PRICES, stopPrice);
      const falling = simulateStop(FALLING_PRICES, stopPrice);
      return {
        figures: { resultA: recovering.figure, resultB: falling.figure },
        drawing: {
          kind: 'lines',
          valueRange: [CRASH_PRICE, Math.max(...RECOVERING_PRICES)],
          series: [
            { ...recovering, labelKey: 'label.coinA', color: 'accent' },
            { ...falling, labelKey: 'label.coinB', color: 'blue' },
          ],
          level: { labelKey: 'label.stop', figure: toUsdt(stopPrice), color: 'negative' },
        },
      };
    },
  },
  correctOptions: { question1: 'a', question2: 'c' },
};
