import { z } from 'zod';
import { defineRoute } from '../../../http/defineRoute.js';
import { refreshProgress } from '../progressService.js';
import { acknowledgeResult, getLeaderboard } from './leaderboard.js';
import { leaderboardSchema } from './schemas.js';

export const leagueRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/leaderboard',
    operationId: 'getLeaderboard',
    summary: "The ranked members of the user's league group, and the user's own standing",
    access: 'user',
    response: leaderboardSchema,
    async handle({ user }, dependencies) {
      const now = dependencies.clock.now();
      return getLeaderboard(dependencies.database, await refreshProgress(dependencies, user.id, now), now);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/leaderboard/acknowledgements',
    operationId: 'acknowledgeLeagueResult',
    summary: "Confirms that the user has seen a week's result",
    access: 'user',
    body: z.object({ groupId: z.uuid() }),
    handle: ({ body, user }, { database }) => acknowledgeResult(database, user.id, body.groupId),
  }),
];
