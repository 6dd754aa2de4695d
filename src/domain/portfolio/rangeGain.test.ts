import { createBuy, createSell, getValuedHolding } from '../../../test/holdingFactories';
import type { Transaction } from '../../api/generated';
import { createCurrencyConverter, USD_CONVERTER } from '../currency/currencyConverter';
import { groupByAffectedCoin } from './holdings';
import { calculateOpeningHoldings, calculateRangeGain } from './rangeGain';

/** The range opens on 4 March, when Ethereum costs 100 USD and no other coin has a price. */
function getGain(transactions: Transaction[], priceUsd: string, converter = USD_CONVERTER) {
  const transactionsByCoinId = groupByAffectedCoin(transactions);
  const opening = {
    time: '2024-03-04T12:00:00Z',
    localTime: '2024-03-04T12:00:00',
    prices: [{ coinId: 'ethereum', priceUsd: 100 }],
  };
  const result = calculateRangeGain(
    Array.from(transactionsByCoinId.values(), (items) => getValuedHolding(items, { priceUsd, converter })),
    calculateOpeningHoldings(transactionsByCoinId, opening, converter),
  );
  return { ...result, gain: result.gain?.toFixed() };
}

const earlierBuy = createBuy(1, '2', '10');

it('measures an earlier holding from the opening price, not from its cost', () => {
  expect(getGain([earlierBuy], '110')).toMatchObject({ gain: '20', gainPct: 10 });
});

it('does not count a buy within the range as gain', () => {
  expect(getGain([earlierBuy, createBuy(6, '50', '100')], '100').gain).toBe('0');
});

it.each([
  ['after the opening from the price paid', '23:59:00', '2'],
  ['before the opening from the opening price', '00:00:00', '10'],
])("measures a buy on the opening's date %s", (_name, time, expectedGain) => {
  expect(getGain([createBuy(4, '1', '108', { time })], '110').gain).toBe(expectedGain);
});

it('measures a sell without a time together with the later buy that covers it', () => {
  const transactions = [createSell(4, '1', '120'), createBuy(4, '3', '108', { time: '23:59:00' })];
  expect(getGain(transactions, '110')).toMatchObject({ gain: '16', excludedCoinIds: [] });
});

it('does not count a deposit within the range as gain', () => {
  expect(getGain([earlierBuy, createBuy(6, '50', '100', { kind: 'transfer' })], '100').gain).toBe('0');
});

it('counts what a sell within the range gained since the opening', () => {
  expect(getGain([earlierBuy, createSell(6, '2', '120')], '500').gain).toBe('40');
});

it('does not count a withdrawal to someone else as loss', () => {
  expect(
    getGain([earlierBuy, createSell(6, '1', '100', { kind: 'transfer', isExternal: true })], '100').gain,
  ).toBe('0');
});

it('counts a reward as gain', () => {
  expect(getGain([earlierBuy, createBuy(6, '0.1', '100', { kind: 'reward' })], '100').gain).toBe('10');
});

it('counts a fee as loss', () => {
  expect(getGain([createBuy(6, '1', '100', { fee: '3', feeUsd: '3' })], '100').gain).toBe('-3');
});

it('is +25% in lira for a flat coin while the lira falls from 40 to 50', () => {
  const lira = createCurrencyConverter(
    'TRY',
    { dates: ['2024-03-01', '2024-03-09'], rates: [40, 50] },
    '2024-03-09',
  );
  expect(getGain([earlierBuy], '100', lira)).toMatchObject({ gain: '2000', gainPct: 25 });
});

it('excludes a coin that was held at the opening without a price', () => {
  expect(getGain([earlierBuy, createBuy(1, '1', '1', { coinId: 'bitcoin' })], '110')).toMatchObject({
    gain: '20',
    excludedCoinIds: ['bitcoin'],
  });
});

it('is unknown when every coin is excluded', () => {
  expect(getGain([createBuy(1, '1', '1', { coinId: 'bitcoin' })], '110').gain).toBeUndefined();
});
