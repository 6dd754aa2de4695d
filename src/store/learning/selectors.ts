import { createSelector } from '@reduxjs/toolkit';
import { LESSON_IDS } from '../../domain/learning/lessonIds';
import type { RootState } from '../rootReducer';

/** Those of the signed-in user, or else of the guest, oldest first. */
export const selectUnsentResults = createSelector(
  [(state: RootState) => state.unsentResults, (state: RootState) => state.session.user?.id ?? null],
  (results, currentUserId) => results.filter(({ userId }) => userId === currentUserId),
);

export const selectFinishedLessonIds = createSelector(
  [(state: RootState) => state.savedLessonIds, selectUnsentResults],
  (savedIds, unsentResults) =>
    LESSON_IDS.filter(
      (id) =>
        savedIds.includes(id) ||
        unsentResults.some((result) => result.type === 'lesson' && result.lessonId === id),
    ),
);
