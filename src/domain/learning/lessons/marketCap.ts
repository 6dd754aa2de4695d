import { toCompactUsd, toNumber, toUsdPrice } from '../figures';
import type { Lesson } from '../lesson';

const COIN_A = { price: 0.1, supply: 500_000_000 };
const COIN_B = { price: 200, supply: 100_000 };
const QUESTION_COIN = { price: 2, supply: 3_000_000 };
const MAX_SUPPLY = 600_000_000;
const LOW_PRICE = 0.01;
const PROMISED_PRICE = 1;

const calculateMarketCap = ({ price, supply }: typeof COIN_A) => toCompactUsd(price * supply);

export const marketCapLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    priceA: toUsdPrice(COIN_A.price),
    supplyA: toNumber(COIN_A.supply),
    priceB: toUsdPrice(COIN_B.price),
    supplyB: toNumber(COIN_B.supply),
    questionPrice: toUsdPrice(QUESTION_COIN.price),
    questionSupply: toNumber(QUESTION_COIN.supply),
    quotient: toCompactUsd(QUESTION_COIN.supply / QUESTION_COIN.price),
    supplyAsUsd: toCompactUsd(QUESTION_COIN.supply),
    product: calculateMarketCap(QUESTION_COIN),
    lowPrice: toUsdPrice(LOW_PRICE),
    promisedPrice: toUsdPrice(PROMISED_PRICE),
    multiple: toNumber(PROMISED_PRICE / LOW_PRICE),
  },
  exampleRows: [
    { labelKey: 'label.marketCapA', figure: calculateMarketCap(COIN_A), color: 'accent' },
    { labelKey: 'label.marketCapB', figure: calculateMarketCap(COIN_B), color: 'blue' },
  ],
  picture: {
    slider: {
      min: 20_000_000,
      max: MAX_SUPPLY,
      step: 20_000_000,
      initialValue: COIN_A.supply,
      format: 'number',
    },
    calculate(supply) {
      const marketCap = calculateMarketCap({ ...COIN_A, supply });
      return {
        figures: { supply: toNumber(supply), marketCap },
        drawing: {
          kind: 'bars',
          maxValue: COIN_A.price * MAX_SUPPLY,
          bars: [
            { labelKey: 'label.marketCapA', figure: marketCap, color: 'accent' },
            { labelKey: 'label.marketCapB', figure: calculateMarketCap(COIN_B), color: 'blue' },
          ],
        },
      };
    },
  },
  correctOptions: { question1: 'c', question2: 'a' },
};
