import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { defineRoute } from '../../../http/defineRoute.js';
import { idParamsSchema } from '../../../http/schemas.js';
import { listReplayResults, saveReplayResult } from './resultService.js';
import { getNamedScenario, getRandomScenario } from './scenarios.js';
import {
  replayResultInputSchema,
  replayResultPageSchema,
  replayResultQuerySchema,
  replayScenarioIdSchema,
  replayScenarioSchema,
} from './schemas.js';

export const replayRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/replay-scenarios/random',
    operationId: 'getRandomReplayScenario',
    summary: 'A rising, falling or sideways period of Bitcoin; the same seed gives the same period',
    access: 'public',
    query: z.object({ seed: z.coerce.number().int().optional() }),
    response: replayScenarioSchema,
    handle: ({ query }) => ({ candles: getRandomScenario(query.seed ?? randomInt(2 ** 32)) }),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/replay-scenarios/{scenarioId}',
    operationId: 'getNamedReplayScenario',
    summary: 'A named period of Bitcoin',
    access: 'public',
    isCacheable: true,
    params: z.object({ scenarioId: replayScenarioIdSchema }),
    response: replayScenarioSchema,
    handle: ({ params }) => ({ candles: getNamedScenario(params.scenarioId) }),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/replay-results/{id}',
    operationId: 'saveReplayResult',
    summary: "Stores a finished replay once, and counts it toward today's tasks",
    access: 'user',
    params: idParamsSchema,
    body: replayResultInputSchema,
    handle: ({ user, params, body }, dependencies) =>
      saveReplayResult(dependencies, user.id, { ...body, id: params.id }),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/replay-results',
    operationId: 'listReplayResults',
    summary: "The user's finished replays, newest first",
    access: 'user',
    query: replayResultQuerySchema,
    response: replayResultPageSchema,
    handle: ({ user, query }, { database }) => listReplayResults(database, user.id, query),
  }),
];
