import { resolveDeepLink } from './deepLinks';

it('resolves a path to its route and params', () => {
  expect(resolveDeepLink('paperwick://coins/usd%2Dcoin')).toEqual({
    name: 'CoinDetail',
    params: { coinId: 'usd-coin' },
  });
});

it.each([
  'paperwick://',
  'paperwick://unknown',
  'paperwick://coins/%E0%A4%A',
  'https://example.com/coins/bitcoin',
  '',
])('resolves %j to no route', (url) => {
  expect(resolveDeepLink(url)).toBeUndefined();
});
