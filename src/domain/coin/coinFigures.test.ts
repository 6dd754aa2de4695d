import { createCoinDetail } from '../../../test/coinFactories';
import { createCoin } from '../../../test/marketFactories';
import { getCoinFigures } from './coinFigures';

const DETAIL = createCoinDetail(
  { priceUsd: '60000', updatedAt: '2027-01-10T12:00:00.000Z' },
  { change7dPct: 20, change1yPct: null, fullyDilutedValueUsd: '1260000000000' },
);
const QUOTE = createCoin({
  priceUsd: '66000',
  marketCapUsd: '1320000000000',
  updatedAt: '2027-01-10T12:01:00.000Z',
});

const getStatistics = (quoteFields = {}) => getCoinFigures(DETAIL, { ...QUOTE, ...quoteFields }).statistics;

it('measures a change from the same past price to the newer quote', () => {
  expect(getStatistics().change7dPct).toBeCloseTo(32);
});

it('measures the distance from a record to the newer quote', () => {
  expect(getStatistics().allTimeHigh.distancePct).toBeCloseTo(-45);
});

it.each([
  ['allTimeHigh', '900000'],
  ['allTimeLow', '0.01'],
])('makes a quote beyond %s the new record', (recordName, priceUsd) => {
  expect(getStatistics({ priceUsd })[recordName]).toEqual({
    priceUsd,
    time: QUOTE.updatedAt,
    distancePct: 0,
  });
});

it('leaves an unknown change unknown', () => {
  expect(getStatistics().change1yPct).toBeNull();
});

it('values the fully diluted supply at the newer quote', () => {
  expect(Number(getStatistics().fullyDilutedValueUsd) / 1e9).toBeCloseTo(1386);
});

it('raises the fully diluted value to a larger market cap', () => {
  expect(getStatistics({ marketCapUsd: '1400000000000' }).fullyDilutedValueUsd).toBe('1400000000000');
});

it("divides the quote's volume by the quote's market cap", () => {
  expect(getStatistics({ volume24hUsd: '66000000000' }).volumeToMarketCapPct).toBeCloseTo(5);
});

it.each([
  ['high24hUsd', '66000'],
  ['low24hUsd', '50000'],
])('widens %s to the quote', (boundName, priceUsd) => {
  expect(getStatistics({ priceUsd })[boundName]).toBe(priceUsd);
});

it.each(['2027-01-10T12:05:01.000Z', '2027-01-10T11:54:59.000Z'])(
  'keeps the price, market cap and changes of the detail for a quote of %s',
  (updatedAt) => {
    expect(getCoinFigures(DETAIL, { ...QUOTE, updatedAt })).toMatchObject({
      isCurrent: false,
      coin: { priceUsd: '60000', marketCapUsd: '1200000000000', updatedAt: DETAIL.updatedAt },
      statistics: { change7dPct: 20 },
    });
  },
);
