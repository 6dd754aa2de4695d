import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { findUnacknowledgedResult, getLeaderboard } from '../leagues/leaderboard.js';
import { acknowledgeCelebrations, refreshProgress } from './progressService.js';
import { progressOverviewSchema } from './schemas.js';
import { serializeProgress } from './serializeProgress.js';

export const progressRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/progress',
    operationId: 'getProgress',
    summary: "Level, streak, today's tasks, achievements, statistics and league standing",
    access: 'user',
    response: progressOverviewSchema,
    async handle({ user }, dependencies) {
      const { clock, database } = dependencies;
      const now = clock.now();
      const progress = await refreshProgress(dependencies, user.id, now);
      const { standing } = await getLeaderboard(database, progress.user, now);
      return {
        ...serializeProgress(progress),
        standing,
        leagueResult: await findUnacknowledgedResult(database, user.id),
      };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/progress/acknowledgements',
    operationId: 'acknowledgeCelebrations',
    summary: 'Confirms that the celebrations up to and including throughId were shown',
    access: 'user',
    body: z.object({ throughId: z.int().positive() }),
    handle: ({ body, user }, dependencies) =>
      acknowledgeCelebrations(dependencies, user.id, body.throughId, dependencies.clock.now()),
  }),
];
