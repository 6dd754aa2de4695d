import { describe, expect, it } from 'vitest';
import type { League } from '../../../progressSummary.js';
import { addWeekScore, getLeagueWeekStart, rankMembers } from './leagueRules.js';

function listMovingRanks(league: League, memberCount: number) {
  const members = Array.from({ length: memberCount }, (_value, index) => ({
    userId: `${index}`,
    weekXp: index + 1,
    reachedAt: new Date(0),
  }));
  const rows = rankMembers(league, members);
  const listRanks = (direction: string) =>
    rows.filter(({ movement }) => movement === direction).map(({ rank }) => rank);
  return { up: listRanks('up'), down: listRanks('down') };
}

describe('addWeekScore', () => {
  const taskAward = { source: 'task', taskType: 'make_trade', xp: 25, weekXp: 25 } as const;
  const tradeAward = { source: 'trade', taskType: null, xp: 5, weekXp: 5 };

  it("counts task XP up to seven days' worth", () => {
    expect(addWeekScore({ weekXp: 400, taskXp: 340 }, [taskAward])).toEqual({ weekXp: 410, taskXp: 350 });
  });

  it('counts a closed trade after the limit on task XP', () => {
    expect(addWeekScore({ weekXp: 350, taskXp: 350 }, [tradeAward, taskAward])).toEqual({
      weekXp: 355,
      taskXp: 350,
    });
  });

  it('keeps task XP that was stored above the limit', () => {
    expect(addWeekScore({ weekXp: 500, taskXp: 500 }, [taskAward])).toEqual({ weekXp: 500, taskXp: 500 });
  });
});

describe('rankMembers', () => {
  it.each<[League, number, { up: number[]; down: number[] }]>([
    ['silver', 1, { up: [1], down: [] }],
    ['silver', 5, { up: [1, 2, 3, 4, 5], down: [] }],
    ['silver', 6, { up: [1, 2, 3, 4, 5], down: [6] }],
    ['silver', 10, { up: [1, 2, 3, 4, 5], down: [6, 7, 8, 9, 10] }],
    ['silver', 12, { up: [1, 2, 3, 4, 5], down: [8, 9, 10, 11, 12] }],
    ['iron', 12, { up: [1, 2, 3, 4, 5], down: [] }],
    ['challenger', 12, { up: [], down: [8, 9, 10, 11, 12] }],
    ['challenger', 6, { up: [], down: [6] }],
  ])('in a %s group of %i moves the ranks %j', (league, memberCount, expectedRanks) => {
    expect(listMovingRanks(league, memberCount)).toEqual(expectedRanks);
  });

  it('ranks by weekXp, then by who reached it first', () => {
    const members = [
      { userId: 'a', weekXp: 10, reachedAt: new Date(2) },
      { userId: 'b', weekXp: 10, reachedAt: new Date(1) },
      { userId: 'c', weekXp: 15, reachedAt: new Date(3) },
    ];
    expect(rankMembers('gold', members)).toMatchObject([
      { rank: 1, userId: 'c' },
      { rank: 2, userId: 'b' },
      { rank: 3, userId: 'a' },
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
