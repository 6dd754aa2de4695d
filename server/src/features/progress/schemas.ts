import { z } from 'zod';
import { decimalSchema, timestampSchema } from '../../http/schemas.js';
import { leagueResultSchema, leagueStandingSchema } from './leagues/schemas.js';
import { ACHIEVEMENTS } from './achievements.js';
import { TASK_TYPES } from './dailyTasks.js';

const taskTypeSchema = z.enum(TASK_TYPES).meta({ id: 'TaskType' });

const achievementCodeSchema = z.enum(ACHIEVEMENTS.map(({ code }) => code)).meta({ id: 'AchievementCode' });

export const xpLineSchema = z
  .object({
    taskType: taskTypeSchema.nullable().describe('The completed task, or null for the XP of a closed trade'),
    xp: z.int(),
  })
  .meta({ id: 'XpLine' });

const dailyTaskSchema = z
  .object({
    id: z.string(),
    date: z.iso.date(),
    type: taskTypeSchema,
    target: z.int(),
    progress: z.int(),
    xpReward: z.int(),
    done: z.boolean(),
  })
  .meta({ id: 'DailyTask' });

const achievementSchema = z
  .object({
    code: achievementCodeSchema,
    metric: z.enum(ACHIEVEMENTS.map(({ metric }) => metric)),
    progress: z.int(),
    target: z.int(),
    unlockedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Achievement' });

const streakDaySchema = z.object({ date: z.iso.date(), done: z.boolean() }).meta({ id: 'StreakDay' });

const statisticsSchema = z
  .object({
    closedTradeCount: z.int(),
    winRatePct: z.number().nullable(),
    averageHoldMs: z.int().nullable(),
    profitFactor: z.number().nullable(),
    currentWinStreak: z.int(),
    bestWinStreak: z.int(),
    bestTrade: z.object({ id: z.uuid(), coinId: z.string(), pnlUsdt: decimalSchema }).nullable(),
  })
  .meta({ id: 'ProgressStatistics' });

const celebrationSchema = z
  .discriminatedUnion('kind', [
    z.object({
      id: z.int(),
      kind: z.literal('task'),
      taskType: taskTypeSchema,
      target: z.int(),
      xp: z.int(),
    }),
    z.object({ id: z.int(), kind: z.literal('level'), level: z.int() }),
    z.object({ id: z.int(), kind: z.literal('achievement'), code: achievementCodeSchema }),
  ])
  .meta({ id: 'Celebration' });

export const progressOverviewSchema = z
  .object({
    xp: z.int(),
    level: z.int(),
    levelStartXp: z.int(),
    nextLevelXp: z.int(),
    streakDays: z.int(),
    streakWeek: z.array(streakDaySchema).describe('Monday to Sunday of the week of taskDate'),
    taskDate: z.iso.date(),
    tasksEndAt: timestampSchema,
    tasks: z.array(dailyTaskSchema),
    achievements: z.array(achievementSchema),
    statistics: statisticsSchema,
    standing: leagueStandingSchema,
    leagueResult: leagueResultSchema.nullable().describe('The last finished week, until it is acknowledged'),
    celebrations: z.array(celebrationSchema).describe('Not yet acknowledged, oldest first'),
  })
  .meta({ id: 'ProgressOverview' });

export type XpLine = z.infer<typeof xpLineSchema>;
export type ProgressOverview = z.infer<typeof progressOverviewSchema>;
