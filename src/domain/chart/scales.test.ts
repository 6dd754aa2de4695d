import { findNearestIndex } from './scales';

describe('findNearestIndex', () => {
  it.each([
    [-5, 0],
    [4, 0],
    [6, 1],
    [80, 2],
    [500, 2],
  ])('maps position %p to index %p', (position, expectedIndex) => {
    expect(findNearestIndex([0, 10, 100], position)).toBe(expectedIndex);
  });
});
