import type { FinishedLessons, LessonCompletion, LessonId } from '../../api/generated';
import { zFinishedLessons, zLessonCompletion } from '../../api/generated/zod.gen';
import { api } from './api';

export const lessonsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFinishedLessons: build.query<FinishedLessons, void>({
      query: () => ({ url: '/v1/finished-lessons' }),
      responseSchema: zFinishedLessons,
    }),
    saveLessonCompletion: build.mutation<LessonCompletion, { id: string; lessonId: LessonId }>({
      query: ({ id, lessonId }) => ({
        url: `/v1/lesson-completions/${id}`,
        method: 'PUT',
        data: { lessonId },
      }),
      responseSchema: zLessonCompletion,
      invalidatesTags: (completion) => (completion ? ['Progress'] : []),
    }),
  }),
});

export const { useListFinishedLessonsQuery, useSaveLessonCompletionMutation } = lessonsApi;
