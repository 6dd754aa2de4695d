import { calculateLineGeometry, interpolateValue, sampleValues } from './lineGeometry';

const options = { xRange: [0, 100], yRange: [100, 0], baselineY: 100, maxGapMs: 10 };
const createPoints = (values) => values.map((value, index) => ({ timeMs: index * 10, value }));

describe('calculateLineGeometry', () => {
  it('spans the plot from the lowest to the highest value', () => {
    expect(calculateLineGeometry(createPoints([10, 30, 20]), options).linePath).toBe('M0,100L50,0L100,50');
  });

  it.each([0, 1, 1.72e-10])('centers a line that is flat at %p', (value) => {
    expect(calculateLineGeometry(createPoints([value, value, value]), options).linePath).toBe(
      'M0,50L50,50L100,50',
    );
  });

  it('puts a single point at the center', () => {
    expect(calculateLineGeometry(createPoints([5]), options).linePath).toBe('M50,50Z');
  });

  it("keeps a stablecoin's noise of 0.02% within a tenth of the plot", () => {
    const [firstY, secondY] = calculateLineGeometry(createPoints([0.9999, 1.0001]), options).yPositions;
    expect(firstY - secondY).toBeLessThan(10);
  });

  it('interrupts the line where samples are more than maxGapMs apart', () => {
    const points = [0, 10, 90, 100].map((timeMs) => ({ timeMs, value: timeMs }));
    expect(calculateLineGeometry(points, options).linePath).toBe('M0,100L10,90M90,10L100,0');
  });

  it('finds the highest and the lowest point', () => {
    expect(calculateLineGeometry(createPoints([2, 3, 1]), options)).toMatchObject({
      highPoint: { value: 3 },
      lowPoint: { value: 1 },
    });
  });
});

describe('interpolateValue', () => {
  it.each([
    [5, 20],
    [-10, 10],
    [99, 30],
  ])('gives the value at time %p as %p', (timeMs, expectedValue) => {
    expect(interpolateValue(createPoints([10, 30]), timeMs)).toBe(expectedValue);
  });
});

describe('sampleValues', () => {
  it('takes the latest earlier value, and null before the first point', () => {
    const points = [
      { timeMs: 5, value: 1 },
      { timeMs: 20, value: 2 },
    ];
    expect(sampleValues(points, createPoints([0, 0, 0]))).toEqual([null, 1, 2]);
  });
});
