import { daysInWeek } from 'date-fns/constants';
import { addCalendarDays, getUtcDate, getWeekStartDate } from '../../localDate.js';
import { LEAGUES } from '../accounts/tables.js';

export const MAX_GROUP_SIZE = 30;
export const MOVEMENTS = ['up', 'none', 'down'] as const;

const ZONE_SIZE = 5;

export type League = (typeof LEAGUES)[number];
type Movement = (typeof MOVEMENTS)[number];

interface Member {
  userId: string;
  weekXp: number;
  /** When the member's `weekXp` last rose. */
  reachedAt: Date;
}

export function getLeagueWeekStart(now: Date): string {
  return getWeekStartDate(getUtcDate(now));
}

export function getNextWeekStart(weekStart: string): string {
  return addCalendarDays(weekStart, daysInWeek);
}

export function getLeagueAfter(league: League, movement: Movement): League {
  const offset = { up: 1, none: 0, down: -1 }[movement];
  return LEAGUES[LEAGUES.indexOf(league) + offset] ?? league;
}

function decideMovement(league: League, rank: number, rankedCount: number): Movement {
  const zone = rank <= ZONE_SIZE ? 'up' : rank > rankedCount - ZONE_SIZE ? 'down' : 'none';
  return getLeagueAfter(league, zone) === league ? 'none' : zone;
}

function compareMembers(first: Member, second: Member): number {
  return (
    second.weekXp - first.weekXp ||
    first.reachedAt.getTime() - second.reachedAt.getTime() ||
    (first.userId < second.userId ? -1 : 1)
  );
}

/** The leaderboard shows this result and the rollover applies it, so the two cannot disagree. */
export function rankMembers<GroupMember extends Member>(league: League, members: GroupMember[]) {
  return members.toSorted(compareMembers).map((member, index) => ({
    ...member,
    rank: index + 1,
    movement: decideMovement(league, index + 1, members.length),
  }));
}
