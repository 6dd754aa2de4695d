import { api } from './api';
import type { Leaderboard, ProgressOverview } from '../../api/generated';
import { zLeaderboard, zProgressOverview } from '../../api/generated/zod.gen';

export const progressApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProgress: build.query<ProgressOverview, void>({
      query: () => ({ url: '/v1/progress' }),
      responseSchema: zProgressOverview,
      providesTags: ['Progress'],
    }),
    getLeaderboard: build.query<Leaderboard, void>({
      query: () => ({ url: '/v1/leaderboard' }),
      responseSchema: zLeaderboard,
      providesTags: ['Progress'],
    }),
    acknowledgeCelebrations: build.mutation<void, number>({
      query: (throughId) => ({ url: '/v1/progress/acknowledgements', method: 'POST', data: { throughId } }),
    }),
    acknowledgeLeagueResult: build.mutation<void, string>({
      query: (groupId) => ({ url: '/v1/leaderboard/acknowledgements', method: 'POST', data: { groupId } }),
    }),
  }),
});

export const {
  useGetProgressQuery,
  useGetLeaderboardQuery,
  useAcknowledgeCelebrationsMutation,
  useAcknowledgeLeagueResultMutation,
} = progressApi;
