import type {
  PracticeGoalRequest,
  PracticeGoalState,
  TradeFeedback,
  TradeFeedbackPage,
  TradeFeedbackQuota,
  TradeFeedbackRequest,
  TradeFeedbackResponse,
  TradeFeedbackSettlement,
} from '../../api/generated';
import {
  zPracticeGoalState,
  zTradeFeedback,
  zTradeFeedbackPage,
  zTradeFeedbackQuota,
  zTradeFeedbackResponse,
  zTradeFeedbackSettlement,
} from '../../api/generated/zod.gen';
import { tradingApi } from './tradingApi';

const FEEDBACK_WRITE_TAGS = ['Feedback', 'PracticeGoal', 'MockTrade', 'Progress'] as const;

/** The server writes its texts in the request's language, so `language` is part of each cache key. */
export const feedbackApi = tradingApi
  .enhanceEndpoints({ addTagTypes: ['Feedback', 'PracticeGoal'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getFeedbackQuota: build.query<TradeFeedbackQuota, void>({
        query: () => ({ url: '/v1/feedback/quota' }),
        responseSchema: zTradeFeedbackQuota,
        providesTags: ['Feedback'],
      }),
      getFeedback: build.query<TradeFeedback, { feedbackId: string; language: string }>({
        query: ({ feedbackId }) => ({ url: `/v1/feedback/${feedbackId}` }),
        responseSchema: zTradeFeedback,
      }),
      getFeedbackHistory: build.infiniteQuery<TradeFeedbackPage, { language: string }, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
          refetchCachedPages: false,
        },
        query: ({ pageParam }) => ({ url: '/v1/feedback', params: { cursor: pageParam } }),
        responseSchema: zTradeFeedbackPage,
        providesTags: ['Feedback'],
      }),
      requestFeedback: build.mutation<TradeFeedbackResponse, TradeFeedbackRequest>({
        query: (data) => ({ url: '/v1/feedback', method: 'POST', data }),
        responseSchema: zTradeFeedbackResponse,
        invalidatesTags: FEEDBACK_WRITE_TAGS,
      }),
      settleFeedbackRequest: build.mutation<TradeFeedbackSettlement, string>({
        query: (id) => ({ url: `/v1/feedback/${id}/settlement`, method: 'POST' }),
        responseSchema: zTradeFeedbackSettlement,
        invalidatesTags: (settlement) => (settlement ? FEEDBACK_WRITE_TAGS : []),
      }),
      getPracticeGoal: build.query<PracticeGoalState, { language: string }>({
        query: () => ({ url: '/v1/practice-goal' }),
        responseSchema: zPracticeGoalState,
        providesTags: ['PracticeGoal', 'MockTrade'],
      }),
      setPracticeGoal: build.mutation<PracticeGoalState, PracticeGoalRequest>({
        query: (data) => ({ url: '/v1/practice-goal', method: 'PUT', data }),
        responseSchema: zPracticeGoalState,
        invalidatesTags: ['PracticeGoal'],
      }),
      deletePracticeGoal: build.mutation<unknown, void>({
        query: () => ({ url: '/v1/practice-goal', method: 'DELETE' }),
        invalidatesTags: ['PracticeGoal'],
      }),
    }),
  });

export const {
  useGetFeedbackQuotaQuery,
  useGetFeedbackQuery,
  useGetFeedbackHistoryInfiniteQuery,
  useGetPracticeGoalQuery,
  useSetPracticeGoalMutation,
  useDeletePracticeGoalMutation,
} = feedbackApi;
