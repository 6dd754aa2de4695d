import type {
  TradeFeedback,
  TradeFeedbackPage,
  TradeFeedbackQuota,
  TradeFeedbackRequest,
} from '../../api/generated';
import { zTradeFeedback, zTradeFeedbackPage, zTradeFeedbackQuota } from '../../api/generated/zod.gen';
import { tradingApi } from './tradingApi';

/** The server writes a review in the request's language, so `language` is part of each cache key. */
export const feedbackApi = tradingApi.enhanceEndpoints({ addTagTypes: ['Feedback'] }).injectEndpoints({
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
    requestFeedback: build.mutation<TradeFeedback, TradeFeedbackRequest>({
      query: (data) => ({ url: '/v1/feedback', method: 'POST', data }),
      responseSchema: zTradeFeedback,
      invalidatesTags: ['Feedback', 'MockTrade', 'Progress'],
    }),
  }),
});

export const {
  useGetFeedbackQuotaQuery,
  useGetFeedbackQuery,
  useGetFeedbackHistoryInfiniteQuery,
  useRequestFeedbackMutation,
} = feedbackApi;
