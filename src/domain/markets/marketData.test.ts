import {
  createCoin,
  createCoinList,
  createNumberedCoins,
  createQuoteList,
} from '../../../test/marketFactories';
import type { Coin } from '../../api/generated';
import {
  applyCoinList,
  applyQuotes,
  applyUnlistedCoins,
  INITIAL_MARKET_DATA,
  getQuotedAt,
} from './marketData';

const FIRST_TIME = '2027-01-10T12:00:00.000Z';
const SECOND_TIME = '2027-01-10T12:00:30.000Z';
const WEEK_OLD_TIME = '2027-01-03T12:00:00.000Z';

const createList = (coins: Partial<Coin>[]) => createCoinList(coins, SECOND_TIME);
const loaded = applyCoinList(INITIAL_MARKET_DATA, createCoinList([{ id: 'a' }, { id: 'b' }], FIRST_TIME));

describe.each([
  ['a list', (...coins: Partial<Coin>[]) => applyCoinList(loaded, createList(coins))],
  ['quotes', (...coins: Partial<Coin>[]) => applyQuotes(loaded, createQuoteList(createList(coins)))],
])('applying %s', (_name, applyUpdate) => {
  it('replaces only the coins whose numbers changed', () => {
    const { coinsById } = applyUpdate({ id: 'a' }, { id: 'b', priceUsd: '7' });
    expect(coinsById.a).toBe(loaded.coinsById.a);
    expect(coinsById.b?.priceUsd).toBe('7');
  });

  it('advances the quote time of an unchanged coin', () => {
    expect(getQuotedAt(applyUpdate({ id: 'a' }, { id: 'b' }), 'a')).toBe(SECOND_TIME);
  });

  it('keeps the own quote time of a stale coin', () => {
    expect(getQuotedAt(applyUpdate({ id: 'a', updatedAt: WEEK_OLD_TIME }, { id: 'b' }), 'a')).toBe(
      WEEK_OLD_TIME,
    );
  });

  it('follows the new rank order', () => {
    const data = applyUpdate({ id: 'b' }, { id: 'a' });
    expect(data).toMatchObject({ rankedIds: ['b', 'a'], coinsById: { a: { rank: 2 } } });
  });

  it('keeps a coin that left the list, unranked and with its last quote time', () => {
    const data = applyUpdate({ id: 'a' });
    expect(data).toMatchObject({ rankedIds: ['a'], coinsById: { b: { rank: null } } });
    expect(getQuotedAt(data, 'b')).toBe(FIRST_TIME);
  });
});

it('skips the quote of a coin whose name is not known', () => {
  expect(applyQuotes(loaded, createQuoteList(createList([{ id: 'a' }, { id: 'new' }]))).rankedIds).toEqual([
    'a',
  ]);
});

it('stores a coin requested by id without listing it', () => {
  const data = applyUnlistedCoins(loaded, [createCoin({ id: 'c', rank: 999, updatedAt: SECOND_TIME })]);
  expect(data).toMatchObject({ rankedIds: ['a', 'b'], coinsById: { c: { rank: null } } });
  expect(getQuotedAt(data, 'c')).toBe(SECOND_TIME);
});

it('keeps at most 300 unlisted coins', () => {
  const large = applyCoinList(INITIAL_MARKET_DATA, createCoinList(createNumberedCoins(400)));
  expect(Object.keys(applyCoinList(large, createCoinList()).coinsById)).toHaveLength(301);
});
