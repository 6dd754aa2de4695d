import { daysInWeek } from 'date-fns/constants';
import { clamp } from '../../../clamp.js';
import { addCalendarDays, getUtcDate, getWeekStartDate } from '../../../localDate.js';
import { LEAGUES, type League } from '../../../progressSummary.js';
import { DAILY_TASK_XP } from '../dailyTasks.js';
import type { XpAward } from '../progressRules.js';

export const MAX_GROUP_SIZE = 30;
export const MOVEMENTS = ['up', 'none', 'down'] as const;

const ZONE_SIZE = 5;
/** A UTC week overlaps eight local days, or nine with a change of time zone. */
const MAX_WEEK_TASK_XP = daysInWeek * DAILY_TASK_XP;

type Movement = (typeof MOVEMENTS)[number];

interface Member {
  userId: string;
  weekXp: number;
  /** When the member's `weekXp` last rose. */
  reachedAt: Date;
}

interface WeekScore {
  weekXp: number;
  /** The part of `weekXp` that comes from tasks. */
  taskXp: number;
}

export const EMPTY_WEEK_SCORE: WeekScore = { weekXp: 0, taskXp: 0 };

export function addWeekScore(score: WeekScore, awards: XpAward[]): WeekScore {
  let { weekXp, taskXp } = score;
  for (const award of awards) {
    const countedXp = award.taskType ? clamp(MAX_WEEK_TASK_XP - taskXp, 0, award.weekXp) : award.weekXp;
    weekXp += countedXp;
    if (award.taskType) taskXp += countedXp;
  }
  return { weekXp, taskXp };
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
