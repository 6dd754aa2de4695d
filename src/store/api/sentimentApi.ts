import { api } from './api';
import type { Sentiment } from '../../api/generated';
import { zSentiment } from '../../api/generated/zod.gen';

export const sentimentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSentiment: build.query<Sentiment, void>({
      query: () => ({ url: '/v1/sentiment' }),
      responseSchema: zSentiment,
    }),
  }),
});

export const { useGetSentimentQuery } = sentimentApi;
