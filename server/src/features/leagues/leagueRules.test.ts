import { describe, expect, it } from 'vitest';
import { getLeagueWeekStart, rankMembers, type League } from './leagueRules.js';

function listMovements(league: League, memberCount: number): string {
  const members = Array.from({ length: memberCount }, (_value, index) => ({
    userId: `${index}`,
    weekXp: index + 1,
    reachedAt: new Date(0),
  }));
  return rankMembers(league, members)
    .map(({ movement }) => movement[0])
    .join('');
}

describe('rankMembers', () => {
  it.each<[League, number, string]>([
    ['silver', 1, 'u'],
    ['silver', 5, 'uuuuu'],
    ['silver', 6, 'uuuuud'],
    ['silver', 10, 'uuuuuddddd'],
    ['silver', 12, 'uuuuunnddddd'],
    ['iron', 12, 'uuuuunnnnnnn'],
    ['challenger', 12, 'nnnnnnnddddd'],
    ['challenger', 6, 'nnnnnd'],
  ])('moves a %s group of %i as %s (up, none, down)', (league, memberCount, expectedMovements) => {
    expect(listMovements(league, memberCount)).toBe(expectedMovements);
  });

  it('ranks by weekXp, then by who reached it first', () => {
    const members = [
      { userId: 'a', weekXp: 10, reachedAt: new Date(2) },
      { userId: 'b', weekXp: 10, reachedAt: new Date(1) },
      { userId: 'c', weekXp: 15, reachedAt: new Date(3) },
    ];
    expect(rankMembers('gold', members).map(({ userId, rank }) => `${rank}${userId}`)).toEqual([
      '1c',
      '2b',
      '3a',
    ]);
  });
});

describe('getLeagueWeekStart', () => {
  it.each([
    ['2027-01-10T23:59:59.999Z', '2027-01-04'],
    ['2027-01-11T00:00:00.000Z', '2027-01-11'],
  ])('puts %s in the week of %s', (time, expectedDate) => {
    expect(getLeagueWeekStart(new Date(time))).toBe(expectedDate);
  });
});
