import { describe, expect, it } from 'vitest';
import { createFeedCoin } from '../../../test/support/prices.js';
import {
  decideQuote,
  isQuoteExpired,
  isQuoteStale,
  removeDuplicateCoins,
  type QuoteState,
} from './quoteRules.js';

const createTimestamp = (seconds: number) => new Date(Date.UTC(2027, 0, 6, 12, 0, seconds));

/** Applies one row every 15 s, each as [price, second of its feed update], and returns the state after each. */
function replayPolls(rows: [string, number | null][]): QuoteState[] {
  let state: QuoteState;
  return rows.map(([priceUsd, updatedSecond], index) => {
    const now = createTimestamp(index * 15);
    const row = createFeedCoin('bitcoin', now, {
      priceUsd,
      feedUpdatedAt: updatedSecond === null ? null : createTimestamp(updatedSecond),
    });
    const decision = decideQuote(state, row, now);
    state = decision.isAccepted ? decision.state : { ...state, ...decision };
    return state;
  });
}

const replayPrices = (...rows: [string, number | null][]) =>
  replayPolls(rows).map(({ priceUsd }) => priceUsd);

describe('decideQuote', () => {
  it('never accepts a spike that the next row takes back', () => {
    expect(replayPrices(['60000', 0], ['6000000', 15], ['60010', 30])).toEqual(['60000', '60000', '60010']);
  });

  it.each(['150', '50'])('accepts a move of exactly 50%% to %s at once', (priceUsd) => {
    expect(replayPrices(['100', 0], [priceUsd, 15])).toEqual(['100', priceUsd]);
  });

  it.each(['151', '49'])('accepts a move to %s when a later row confirms it', (priceUsd) => {
    expect(replayPrices(['100', 0], [priceUsd, 15], [priceUsd, 30])).toEqual(['100', '100', priceUsd]);
  });

  it.each([15, 3600])('does not let a repeated row updated at second %i confirm itself', (second) => {
    expect(replayPrices(['100', 0], ['900', second], ['900', second], ['900', second]).at(-1)).toBe('100');
  });

  it('confirms a move whose first row was dated in the future', () => {
    expect(replayPrices(['100', 0], ['900', 86_400], ['900', 30], ['900', 45]).at(-1)).toBe('900');
  });

  it('does not let a different outlier confirm a spike', () => {
    expect(replayPrices(['100', 0], ['900', 15], ['1', 30]).at(-1)).toBe('100');
  });

  it('discards a spike once a normal row follows it', () => {
    expect(replayPrices(['100', 0], ['900', 15], ['101', 30], ['900', 45]).at(-1)).toBe('101');
  });

  it('keeps the last fresh price as the previous one across stale rows', () => {
    const states = replayPolls([
      ['69900', 0],
      ['70100', -1000],
      ['70150', -1000],
      ['70200', 45],
    ]);
    expect(states.at(-1)).toMatchObject({
      previousPriceUsd: '69900',
      priceUsd: '70200',
      quotedSince: createTimestamp(45),
    });
  });

  it('treats an update time in the future as now', () => {
    expect(replayPolls([['100', 86_400]])[0]?.feedUpdatedAt).toEqual(createTimestamp(0));
  });

  it('dates a row without an update time by its last price change', () => {
    const states = replayPolls([
      ['100', null],
      ['101', null],
      ['101', null],
    ]);
    expect(states.at(-1)?.feedUpdatedAt).toEqual(createTimestamp(15));
  });
});

describe('staleness', () => {
  it.each([
    [60, 300, false],
    [61, 61, true],
    [0, 301, true],
  ])('a quote %i s old from a feed row %i s old has isStale %s', (quoteAge, feedAge, expected) => {
    expect(
      isQuoteStale(
        { quotedAt: createTimestamp(-quoteAge), feedUpdatedAt: createTimestamp(-feedAge) },
        createTimestamp(0),
      ),
    ).toBe(expected);
  });

  it.each([
    [86_400, false],
    [86_401, true],
  ])('a feed row %i s old has isExpired %s', (feedAge, expected) => {
    expect(
      isQuoteExpired(
        {
          quotedAt: createTimestamp(0),
          feedUpdatedAt: createTimestamp(-feedAge),
          pendingFeedUpdatedAt: null,
        },
        createTimestamp(0),
      ),
    ).toBe(expected);
  });
});

describe('removeDuplicateCoins', () => {
  it('keeps the most recently updated row of an id', () => {
    const rows = [10, 30, 20].map((second) => createFeedCoin('bitcoin', createTimestamp(second)));
    expect(removeDuplicateCoins(rows)).toEqual([rows[1]]);
  });
});
