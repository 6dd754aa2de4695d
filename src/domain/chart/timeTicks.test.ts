import { calculateTimeTicks } from './timeTicks';

const getTickDates = (start, end) =>
  calculateTimeTicks([start.getTime(), end.getTime()], (end - start) / 5).map(
    (tick) => new Date(tick.timeMs),
  );

describe('calculateTimeTicks', () => {
  it('marks every sixth local hour over a day', () => {
    const dates = getTickDates(new Date(2027, 0, 9, 14, 5), new Date(2027, 0, 10, 14, 5));
    expect(dates.map((date) => date.getHours())).toEqual([18, 0, 6, 12]);
  });

  it('marks every second midnight over a week', () => {
    const dates = getTickDates(new Date(2027, 0, 3, 14), new Date(2027, 0, 10, 14));
    expect(dates).toEqual([5, 7, 9].map((day) => new Date(2027, 0, day)));
  });

  it('marks the quarters over a year', () => {
    const dates = getTickDates(new Date(2026, 0, 10), new Date(2027, 0, 10));
    expect(dates.map((date) => date.getMonth())).toEqual([3, 6, 9, 0]);
  });
});
