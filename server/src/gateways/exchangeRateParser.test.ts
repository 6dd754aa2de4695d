import { expect, it } from 'vitest';
import { parseExchangeRates } from './exchangeRateParser.js';

it('divides the units per Bitcoin by those of USD', () => {
  const body = { rates: { usd: { value: 100_000 }, eur: { value: 94_500 } } };
  expect(parseExchangeRates(body).get('EUR')).toBe(0.945);
});

it.each([{ value: null }, { value: 0 }, { value: '94500' }, 'text'])('drops the rate %j', (eur) => {
  expect([...parseExchangeRates({ rates: { usd: { value: 100_000 }, eur } }).keys()]).toEqual(['USD']);
});

it.each([undefined, '<html>', { error: 'not found' }, { rates: { eur: { value: 94_500 } } }])(
  'has no rates for the body %j',
  (body) => {
    expect(parseExchangeRates(body).size).toBe(0);
  },
);
