import { calculateChangePct } from '../../changePct';
import { toNumber, toSignedPercent, toUsdPrice } from '../figures';
import type { Lesson } from '../lesson';

const OPEN_PRICE = 100;
// prettier-ignore
const HOURLY_PRICES = [
  OPEN_PRICE, 102, 103, 101, 98, 99, 96, 94, 95, 97, 96, 99, 102,
  101, 105, 107, 106, 110, 112, 109, 110, 107, 105, 106, 108,
];
const HOUR_COUNT = HOURLY_PRICES.length - 1;

function buildCandle(prices: number[]) {
  return {
    open: OPEN_PRICE,
    high: Math.max(...prices),
    low: Math.min(...prices),
    close: prices.at(-1) ?? OPEN_PRICE,
  };
}

const dayCandle = buildCandle(HOURLY_PRICES);

export const candlesLesson: Lesson = {
  cardOrder: ['concept', 'picture', 'example', 'takeaway'],
  figures: {
    open: toUsdPrice(dayCandle.open),
    high: toUsdPrice(dayCandle.high),
    low: toUsdPrice(dayCandle.low),
    close: toUsdPrice(dayCandle.close),
    questionOpen: toUsdPrice(50),
    questionHigh: toUsdPrice(55),
    questionClose: toUsdPrice(46),
  },
  exampleRows: [
    { labelKey: 'label.open', figure: toUsdPrice(dayCandle.open) },
    { labelKey: 'label.high', figure: toUsdPrice(dayCandle.high) },
    { labelKey: 'label.low', figure: toUsdPrice(dayCandle.low) },
    { labelKey: 'label.close', figure: toUsdPrice(dayCandle.close), color: 'positive' },
  ],
  picture: {
    slider: { min: 1, max: HOUR_COUNT, step: 1, initialValue: HOUR_COUNT, format: 'number' },
    calculate(hourCount) {
      const elapsedPrices = HOURLY_PRICES.slice(0, hourCount + 1);
      const candle = buildCandle(elapsedPrices);
      return {
        figures: {
          hour: toNumber(hourCount),
          change: toSignedPercent(calculateChangePct(candle.open, candle.close)),
        },
        drawing: { kind: 'candle', prices: HOURLY_PRICES, elapsedPrices, candle },
      };
    },
  },
  correctOptions: { question1: 'b', question2: 'c' },
};
