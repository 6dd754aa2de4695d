import { defineRoute } from '../../../http/defineRoute.js';
import { getGoalState, removeGoal, setGoal } from './goalService.js';
import { goalRequestSchema, goalStateSchema } from './schemas.js';

export const goalRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/practice-goal',
    operationId: 'getPracticeGoal',
    summary: "Get the user's goal and its progress",
    access: 'user',
    response: goalStateSchema,
    handle: ({ user, language }, dependencies) => getGoalState(dependencies, user.id, language),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/practice-goal',
    operationId: 'setPracticeGoal',
    summary: "Make a recommendation the user's one goal",
    access: 'user',
    body: goalRequestSchema,
    response: goalStateSchema,
    handle: ({ user, body, language }, dependencies) => setGoal(dependencies, user.id, body, language),
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/practice-goal',
    operationId: 'deletePracticeGoal',
    summary: "End the user's goal without a grade",
    access: 'user',
    handle: ({ user }, dependencies) => removeGoal(dependencies, user.id),
  }),
];
