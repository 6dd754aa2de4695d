import { createSelector } from '@reduxjs/toolkit';
import { LESSON_IDS } from '../../domain/learning/lessonIds';
import type { RootState } from '../rootReducer';

/** Those of the signed-in user, or else of the guest, oldest first. */
export const selectUnsentCompletions = createSelector(
  [(state: RootState) => state.unsentLessonCompletions, (state: RootState) => state.session.user?.id ?? null],
  (completions, currentUserId) => completions.filter(({ userId }) => userId === currentUserId),
);

export const selectFinishedLessonIds = createSelector(
  [(state: RootState) => state.savedLessonIds, selectUnsentCompletions],
  (savedIds, unsentCompletions) =>
    LESSON_IDS.filter(
      (id) => savedIds.includes(id) || unsentCompletions.some(({ lessonId }) => lessonId === id),
    ),
);
