import type { TradeChart, TradeExport, TradeJournal, TradeJournalChanges } from '../../api/generated';
import { zTradeChart, zTradeExport, zTradeJournal } from '../../api/generated/zod.gen';
import { cacheTradeFields, tradingApi } from './tradingApi';

export const journalApi = tradingApi.injectEndpoints({
  endpoints: (build) => ({
    getTradeChart: build.query<TradeChart, string>({
      query: (tradeId) => ({ url: `/v1/mock/trades/${tradeId}/chart` }),
      responseSchema: zTradeChart,
    }),
    saveTradeJournal: build.mutation<TradeJournal, { tradeId: string; changes: TradeJournalChanges }>({
      query: ({ tradeId, changes }) => ({
        url: `/v1/mock/trades/${tradeId}/journal`,
        method: 'PATCH',
        data: changes,
      }),
      responseSchema: zTradeJournal,
      invalidatesTags: ['MockAccount', 'MockTrade'],
      onQueryStarted: ({ tradeId }, { dispatch, queryFulfilled }) =>
        dispatch(cacheTradeFields(tradeId, queryFulfilled)),
    }),
    exportTrades: build.mutation<TradeExport, void>({
      query: () => ({ url: '/v1/mock/trade-export' }),
      responseSchema: zTradeExport,
    }),
  }),
});

export const { useGetTradeChartQuery, useSaveTradeJournalMutation, useExportTradesMutation } = journalApi;
