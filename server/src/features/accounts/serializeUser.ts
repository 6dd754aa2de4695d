import { calculateLevel } from '../progress/level.js';
import type { User } from './schemas.js';
import type { UserRow } from './tables.js';

export function serializeUser(user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    isEmailConfirmed: user.emailConfirmedAt !== null,
    hasPassword: user.passwordHash !== null,
    displayName: user.displayName,
    language: user.language,
    timeZone: user.timeZone,
    createdAt: user.createdAt.toISOString(),
    xp: user.xp,
    level: calculateLevel(user.xp),
    league: user.league,
    leagueGroupId: user.leagueGroupId,
    streakDays: user.streakDays,
    lastTaskDate: user.lastTaskDate,
  };
}
