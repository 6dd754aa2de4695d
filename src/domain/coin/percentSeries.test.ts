import { createPercentSeries } from './percentSeries';

const createPoints = (valuesByTime) =>
  Object.entries(valuesByTime).map(([timeMs, value]) => ({ timeMs: Number(timeMs), value }));

const FULL_HISTORY = { points: createPoints({ 0: 100, 10: 200, 20: 300 }), opening: { price: 100 } };

it('measures each history from its own opening price', () => {
  const otherHistory = { points: createPoints({ 0: 8, 20: 2 }), opening: { price: 4 } };
  expect(createPercentSeries([FULL_HISTORY, otherHistory])).toEqual({
    series: [createPoints({ 0: 0, 10: 100, 20: 200 }), createPoints({ 0: 100, 20: -50 })],
  });
});

it('measures all histories from the start of the shortest', () => {
  const shortHistory = { points: createPoints({ 10: 4, 20: 5 }), opening: { price: 4, sinceMs: 10 } };
  expect(createPercentSeries([FULL_HISTORY, shortHistory])).toEqual({
    series: [createPoints({ 10: 0, 20: 50 }), createPoints({ 10: 0, 20: 25 })],
    sinceMs: 10,
  });
});
