import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { lessonsApi } from '../api/lessonsApi';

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
