import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LESSON_IDS } from '../../domain/learning/lessonIds';
import { scenarioIdSchema } from '../replay/replaySlice';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';

/** `id` makes a repeated upload harmless. `userId` is null for a guest. */
const identitySchema = z.object({ id: z.string(), userId: z.string().nullable() });

const unsentResultSchema = z.discriminatedUnion('type', [
  identitySchema.extend({ type: z.literal('lesson'), lessonId: z.enum(LESSON_IDS) }),
  identitySchema.extend({
    type: z.literal('replay'),
    result: z.object({
      scenarioId: scenarioIdSchema.nullable(),
      startDate: z.string(),
      returnPct: z.number(),
      holdingReturnPct: z.number(),
      tradeCount: z.number(),
      randomBaselinePercentile: z.number().nullable(),
    }),
  }),
]);

export const unsentResultsSchema = z.array(unsentResultSchema);

export type UnsentResult = z.infer<typeof unsentResultSchema>;

const isSameLesson = (first: UnsentResult, second: UnsentResult) =>
  first.type === 'lesson' &&
  second.type === 'lesson' &&
  first.lessonId === second.lessonId &&
  first.userId === second.userId;

/**
 * Finished lessons and replays that the server has not answered for. A guest's pass to the next user who signs in. A
 * user's own outlast a sign-out, hidden from others.
 */
export const unsentResultsSlice = createSlice({
  name: 'unsentResults',
  initialState: [] as UnsentResult[],
  reducers: {
    resultQueued: (results, { payload }: PayloadAction<UnsentResult>) => [
      ...results.filter((result) => !isSameLesson(result, payload)),
      payload,
    ],
    resultSettled: (results, { payload: settledId }: PayloadAction<string>) =>
      results.filter(({ id }) => id !== settledId),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (results, { payload }) => {
        for (const result of results) result.userId ??= payload.user.id;
      })
      .addCase(sessionEnded, (results, { payload }) =>
        payload.reason === 'deleted' ? results.filter(({ userId }) => userId !== payload.userId) : results,
      ),
});

export const { resultQueued, resultSettled } = unsentResultsSlice.actions;
