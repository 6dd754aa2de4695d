import { createCluster } from '../../../test/newsFactories';
import { getDomain } from './getDomain';
import { getReadKey, hasNewClusters, isStillBreaking, orderClusters } from './clusters';

const createPage = (numbers: number[], nextCursor: string | null = 'next') => ({
  items: numbers.map((number) => createCluster(number)),
  nextCursor,
});

it('leads with the breaking cluster, once', () => {
  const items = [createCluster(1), createCluster(2, { breaking: true }), createCluster(3)];
  expect(orderClusters([{ items, nextCursor: null }]).map(({ title }) => title)).toEqual([
    'Story 2',
    'Story 1',
    'Story 3',
  ]);
});

it('ends the breaking state of a cached cluster after 60 minutes', () => {
  const cluster = createCluster(0, { breaking: true, publishedAt: '2027-01-06T12:00:00.000Z' });
  expect(isStillBreaking(cluster, Date.parse('2027-01-06T12:59:59Z'))).toBe(true);
  expect(isStillBreaking(cluster, Date.parse('2027-01-06T13:00:00Z'))).toBe(false);
});

it("treats the next day's digest at the same link as unread", () => {
  const [first, second] = ['2027-01-06', '2027-01-07'].map((date) =>
    createCluster(1, { publishedAt: `${date}T12:00:00.000Z` }),
  );
  expect(getReadKey(first)).not.toBe(getReadKey(second));
});

it.each([
  ['a newer story', [1, 2], true],
  ['a late arrival between listed stories', [2, 3], true],
  ['the same stories', [2, 4], false],
  ['only a story that belongs to the next page', [4, 5], false],
])('given %s in the latest page, reports new stories correctly', (_name, numbers, expected) => {
  expect(hasNewClusters([createPage([2, 4])], createPage(numbers))).toBe(expected);
});

it.each([
  ['https://www.Wire.example:8443/a?b=c@d', 'wire.example'],
  ['https://wire.example@other.example/', 'other.example'],
  ['https://other.example\\@wire.example/', 'other.example'],
  ['about:blank', ''],
])('reads the domain of %s', (url, expected) => {
  expect(getDomain(url)).toBe(expected);
});
