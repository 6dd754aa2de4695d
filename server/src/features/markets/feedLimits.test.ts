import { describe, expect, it } from 'vitest';
import { calculateFeedLimits } from './feedLimits.js';

describe('calculateFeedLimits', () => {
  it.each([
    [undefined, 15, 10],
    [30, 15, 10],
    [500, 15, 480],
    [30, 25, 15],
    [undefined, 1, 10],
  ])(
    'with %s requests a minute and a poll every %i s allows %i optional ones',
    (limit, seconds, expected) => {
      const config = { PRICE_FEED_REQUESTS_PER_MINUTE: limit, PRICE_POLL_INTERVAL_SECONDS: seconds };
      expect(calculateFeedLimits(config).maxOptionalRequestCount).toBe(expected);
    },
  );

  it('rejects a limit that cannot cover the polls', () => {
    const config = { PRICE_FEED_REQUESTS_PER_MINUTE: 30, PRICE_POLL_INTERVAL_SECONDS: 5 };
    expect(() => calculateFeedLimits(config)).toThrow('PRICE_FEED_REQUESTS_PER_MINUTE must be 62 or more');
  });
});
