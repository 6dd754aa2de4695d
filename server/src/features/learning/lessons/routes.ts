import { z } from 'zod';
import { defineRoute } from '../../../http/defineRoute.js';
import { idParamsSchema } from '../../../http/schemas.js';
import { findFinishedLessonIds, saveLessonCompletion } from './completionService.js';
import { finishedLessonsSchema, lessonCompletionSchema, lessonIdSchema } from './schemas.js';

export const lessonRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/finished-lessons',
    operationId: 'listFinishedLessons',
    summary: 'The lessons that the user has finished at least once',
    access: 'user',
    response: finishedLessonsSchema,
    handle: async ({ user }, { database }) => ({ lessonIds: await findFinishedLessonIds(database, user.id) }),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/lesson-completions/{id}',
    operationId: 'saveLessonCompletion',
    summary: "Marks a lesson as finished, and counts it once toward today's tasks",
    access: 'user',
    params: idParamsSchema,
    body: z.object({ lessonId: lessonIdSchema }),
    response: lessonCompletionSchema,
    handle: ({ user, params, body }, dependencies) =>
      saveLessonCompletion(dependencies, user.id, { ...body, id: params.id }),
  }),
];
