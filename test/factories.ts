import uuid from 'react-native-uuid';
import type { User } from '../src/api/generated';

export function createUser(overrides: Partial<User> = {}): User {
  const id = uuid.v4();
  return {
    id,
    email: `${id}@example.com`,
    isEmailConfirmed: true,
    hasPassword: true,
    displayName: 'Ada',
    language: 'en',
    timeZone: 'Europe/London',
    createdAt: '2026-01-05T09:00:00.000Z',
    xp: 0,
    level: 1,
    league: 'iron',
    leagueGroupId: null,
    streakDays: 0,
    lastTaskDate: null,
    ...overrides,
  };
}
