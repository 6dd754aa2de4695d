import type { Achievement } from '../api/generated';
import { groupAchievements } from './achievements';

const achievements: Achievement[] = [
  { code: 'first_trade', metric: 'buyCount', progress: 1, target: 1, unlockedAt: '2027-01-02T12:00:00.000Z' },
  { code: 'articles_100', metric: 'articleCount', progress: 20, target: 100, unlockedAt: null },
  { code: 'first_win', metric: 'winCount', progress: 1, target: 1, unlockedAt: '2027-01-03T12:00:00.000Z' },
  { code: 'streak_3', metric: 'streakDays', progress: 2, target: 3, unlockedAt: null },
];

it('lists the newest unlocked achievement first', () => {
  expect(groupAchievements(achievements).unlocked).toMatchObject([
    { code: 'first_win' },
    { code: 'first_trade' },
  ]);
});

it('lists the locked achievement that is closest to its target first', () => {
  expect(groupAchievements(achievements).locked).toMatchObject([
    { code: 'streak_3' },
    { code: 'articles_100' },
  ]);
});
