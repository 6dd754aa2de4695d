import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LESSON_IDS } from '../../domain/learning/lessonIds';
import { lessonsApi } from '../api/lessonsApi';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';

const { listFinishedLessons, saveLessonCompletion } = lessonsApi.endpoints;

export const savedLessonIdsSchema = z.array(z.string());

/**
 * The lessons that the server has confirmed for the signed-in user. Responses only add to it, so a list that was
 * read before a completion was saved cannot remove that lesson.
 */
export const savedLessonIdsSlice = createSlice({
  name: 'savedLessonIds',
  initialState: [] as string[],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(listFinishedLessons.matchFulfilled, (ids, { payload }) => [
        ...new Set([...ids, ...payload.lessonIds]),
      ])
      .addMatcher(saveLessonCompletion.matchFulfilled, (ids, { payload }) => [
        ...new Set([...ids, payload.lessonId]),
      ]),
});

/** `userId` is null for a guest. */
const unsentCompletionSchema = z.object({
  id: z.string(),
  lessonId: z.enum(LESSON_IDS),
  userId: z.string().nullable(),
});

export const unsentLessonCompletionsSchema = z.array(unsentCompletionSchema);

type UnsentCompletion = z.infer<typeof unsentCompletionSchema>;

/** A guest's completions pass to the next user who signs in. A user's own outlast a sign-out, hidden from others. */
export const unsentLessonCompletionsSlice = createSlice({
  name: 'unsentLessonCompletions',
  initialState: [] as UnsentCompletion[],
  reducers: {
    lessonFinished: (completions, { payload }: PayloadAction<UnsentCompletion>) => [
      ...completions.filter(
        ({ lessonId, userId }) => lessonId !== payload.lessonId || userId !== payload.userId,
      ),
      payload,
    ],
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (completions, { payload }) => {
        for (const completion of completions) completion.userId ??= payload.user.id;
      })
      .addCase(sessionEnded, (completions, { payload }) =>
        payload.reason === 'deleted'
          ? completions.filter(({ userId }) => userId !== payload.userId)
          : completions,
      )
      .addMatcher(saveLessonCompletion.matchFulfilled, (completions, { meta }) =>
        completions.filter(({ id }) => id !== meta.arg.originalArgs.id),
      ),
});

export const { lessonFinished } = unsentLessonCompletionsSlice.actions;
