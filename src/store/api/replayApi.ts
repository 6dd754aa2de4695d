import type {
  ReplayResultInput,
  ReplayResultPage,
  ReplayScenario,
  ReplayScenarioId,
} from '../../api/generated';
import { zReplayResultPage, zReplayScenario } from '../../api/generated/zod.gen';
import { api } from './api';

export const replayApi = api.enhanceEndpoints({ addTagTypes: ['ReplayResult'] }).injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because a random period must not come from the cache or be fetched again on focus.
    loadReplayScenario: build.mutation<ReplayScenario, ReplayScenarioId | null>({
      query: (scenarioId) => ({ url: `/v1/replay-scenarios/${scenarioId ?? 'random'}` }),
      responseSchema: zReplayScenario,
    }),
    saveReplayResult: build.mutation<void, { id: string; result: ReplayResultInput }>({
      query: ({ id, result }) => ({ url: `/v1/replay-results/${id}`, method: 'PUT', data: result }),
      invalidatesTags: (_result, error) => (error ? [] : ['ReplayResult', 'Progress']),
    }),
    getReplayResults: build.infiniteQuery<ReplayResultPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        refetchCachedPages: false,
      },
      query: ({ pageParam }) => ({ url: '/v1/replay-results', params: { cursor: pageParam } }),
      responseSchema: zReplayResultPage,
      providesTags: ['ReplayResult'],
    }),
  }),
});

export const { useGetReplayResultsInfiniteQuery } = replayApi;
