import { calculateIndicators } from './indicators';

// The expected values were calculated in Python from the textbook formulas.
const CLOSES = [
  44.34, 44.09, 44.15, 43.61, 44.33, 44.83, 45.1, 45.42, 45.84, 46.08, 45.89, 46.03, 45.61, 46.28, 46.28, 46,
  46.03, 46.41, 46.22, 45.64,
];
const createSequence = (length) => Array.from({ length }, (_, index) => index + 1);

describe('calculateIndicators', () => {
  it('starts the short average at the seventh close when there is no warm-up', () => {
    expect(calculateIndicators([], createSequence(8)).shortAverage).toEqual([
      null,
      null,
      null,
      null,
      null,
      null,
      4,
      5,
    ]);
  });

  it('has a long average at the first visible close after 24 warm-up closes', () => {
    expect(calculateIndicators(createSequence(24), [25, 26]).longAverage).toEqual([13, 14]);
  });

  it('sets the Bollinger bands two population standard deviations from the 20-close mean', () => {
    const { upperBand, lowerBand } = calculateIndicators([], CLOSES);
    expect([upperBand[19], lowerBand[19]]).toEqual([expect.closeTo(47.1153, 3), expect.closeTo(43.7027, 3)]);
  });

  it("smooths RSI by Wilder's method", () => {
    const { rsi } = calculateIndicators([], CLOSES);
    expect([rsi[13], rsi[14], rsi[19]]).toEqual([null, 70.46, 57.92]);
  });

  it('has no RSI for a price that never moved', () => {
    expect(calculateIndicators(Array(30).fill(1), [1]).rsi).toEqual([null]);
  });

  it('keeps the precision of a price of 1.72e-10', () => {
    const [average] = calculateIndicators(Array(6).fill(1.72e-10), [1.72e-10]).shortAverage;
    expect(average / 1.72e-10).toBeCloseTo(1, 9);
  });
});
