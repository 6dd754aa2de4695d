import type { Leaderboard, LeagueMovement, LeagueStanding, ProgressOverview } from '../src/api/generated';

export function createStanding(fields: Partial<LeagueStanding> = {}): LeagueStanding {
  const weekEndsAt = new Date(Date.now() + 9.5 * 3_600_000).toISOString();
  return { league: 'silver', weekEndsAt, weekXp: 410, rank: 3, rankedCount: 30, movement: 'up', ...fields };
}

export function createLeaderboard(
  movements: LeagueMovement[],
  standing: Partial<LeagueStanding> = {},
): Leaderboard {
  return {
    standing: createStanding(standing),
    rows: movements.map((movement, index) => ({
      rank: index + 1,
      displayName: `player${index + 1}`,
      weekXp: 100 - index,
      movement,
    })),
  };
}

export function createProgress(fields: Partial<ProgressOverview> = {}): ProgressOverview {
  const task = { date: '2027-01-06', progress: 0, target: 1, xpReward: 10, done: false };
  return {
    xp: 1240,
    level: 4,
    levelStartXp: 900,
    nextLevelXp: 1600,
    streakDays: 12,
    streakWeek: [
      { date: '2027-01-05', done: true },
      { date: '2027-01-06', done: false },
    ],
    taskDate: task.date,
    tasksEndAt: new Date(Date.now() + 6.5 * 3_600_000).toISOString(),
    tasks: [
      { ...task, id: '1', type: 'check_watchlist' },
      { ...task, id: '2', type: 'read_news', progress: 2, target: 3 },
      { ...task, id: '3', type: 'close_profit' },
    ],
    achievements: [
      {
        code: 'first_trade',
        metric: 'buyCount',
        progress: 1,
        target: 1,
        unlockedAt: '2027-01-02T12:00:00.000Z',
      },
      { code: 'league_gold', metric: 'leagueIndex', progress: 2, target: 3, unlockedAt: null },
    ],
    statistics: {
      closedTradeCount: 20,
      winRatePct: 60,
      averageHoldMs: 11_400_000,
      profitFactor: 1.42,
      currentWinStreak: 2,
      bestWinStreak: 5,
      bestTrade: { id: '00000000-0000-4000-8000-000000000001', coinId: 'bitcoin', pnlUsdt: '3000' },
    },
    standing: createStanding(),
    leagueResult: null,
    celebrations: [],
    ...fields,
  };
}
