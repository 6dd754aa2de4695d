import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { runInUserTransaction } from '../accounts/userTransaction.js';
import { deleteCelebrations } from './celebrationRepository.js';
import { leagueRoutes } from './leagues/routes.js';
import { getProgressOverview } from './progressService.js';
import { progressOverviewSchema } from './schemas.js';

export const progressRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/progress',
    operationId: 'getProgress',
    summary: "Level, streak, today's tasks, achievements, statistics and league standing",
    access: 'user',
    response: progressOverviewSchema,
    handle: ({ user }, dependencies) => getProgressOverview(dependencies, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/progress/acknowledgements',
    operationId: 'acknowledgeCelebrations',
    summary: 'Confirms that the celebrations up to and including throughId were shown',
    access: 'user',
    body: z.object({ throughId: z.int().positive() }),
    handle: ({ body, user }, dependencies) =>
      runInUserTransaction(dependencies, user.id, (transaction) =>
        deleteCelebrations(transaction, user.id, body.throughId),
      ),
  }),
  ...leagueRoutes,
];
