import { api } from './api';

/** The watchlist itself is read and written through the write queue. */
const watchlistApi = api.injectEndpoints({
  endpoints: (build) => ({
    recordWatchlistVisit: build.mutation<unknown, void>({
      query: () => ({ url: '/v1/watchlist/visits', method: 'POST' }),
      invalidatesTags: (_result, error) => (error ? [] : ['Progress']),
    }),
  }),
});

export const { useRecordWatchlistVisitMutation } = watchlistApi;
