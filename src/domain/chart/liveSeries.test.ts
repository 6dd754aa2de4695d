import { appendLivePoint, applyLiveQuote } from './liveSeries';

describe('appendLivePoint', () => {
  const points = [{ timeMs: 10, value: 1 }];

  it('appends a newer quote', () => {
    expect(appendLivePoint(points, { timeMs: 20, value: 2 })).toEqual([...points, { timeMs: 20, value: 2 }]);
  });

  it('ignores a quote that is older than the history', () => {
    expect(appendLivePoint(points, { timeMs: 5, value: 2 })).toEqual(points);
  });

  it('drops the points after a quote that is within the history', () => {
    const quote = { timeMs: 15, value: 2 };
    expect(appendLivePoint([...points, { timeMs: 20, value: 3 }], quote)).toEqual([...points, quote]);
  });

  it('creates no history from a quote alone', () => {
    expect(appendLivePoint([], { timeMs: 5, value: 2 })).toEqual([]);
  });
});

describe('applyLiveQuote', () => {
  const candle = { timeMs: 100, open: 5, high: 6, low: 4, close: 5 };

  it('extends the open candle', () => {
    expect(applyLiveQuote([candle], { timeMs: 109, value: 7 }, 10)).toEqual([
      { ...candle, high: 7, close: 7 },
    ]);
  });

  it('drops a candle that opens after the quote', () => {
    expect(applyLiveQuote([candle, { ...candle, timeMs: 110 }], { timeMs: 109, value: 5 }, 10)).toEqual([
      candle,
    ]);
  });

  it("starts a candle at the beginning of the quote's interval once the last has closed", () => {
    expect(applyLiveQuote([candle], { timeMs: 125, value: 7 }, 10)).toEqual([
      candle,
      { timeMs: 120, open: 7, high: 7, low: 7, close: 7 },
    ]);
  });
});
