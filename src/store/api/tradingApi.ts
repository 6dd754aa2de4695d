import { api } from './api';
import type {
  EquityCurve,
  MockAccount,
  MockOrderReceipt,
  MockOrderRequest,
  MockTradeDetail,
  MockTradePage,
} from '../../api/generated';
import {
  zEquityCurve,
  zMockAccount,
  zMockOrderReceipt,
  zMockTradeDetail,
  zMockTradePage,
} from '../../api/generated/zod.gen';

// A failed write can still have taken effect, so it refreshes the same data as a successful one.
const ACCOUNT_WRITE_TAGS = ['MockAccount', 'MockTrade', 'Progress', 'Me'] as const;

export const tradingApi = api
  .enhanceEndpoints({ addTagTypes: ['MockAccount', 'MockTrade'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getMockAccount: build.query<MockAccount, void>({
        query: () => ({ url: '/v1/mock/account' }),
        responseSchema: zMockAccount,
        providesTags: ['MockAccount'],
      }),
      getEquityCurve: build.query<EquityCurve, void>({
        query: () => ({ url: '/v1/mock/equity' }),
        responseSchema: zEquityCurve,
        providesTags: ['MockAccount'],
      }),
      getClosedTrades: build.infiniteQuery<MockTradePage, { archived: boolean }, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
          // A refresh loads the first page only, however far the user has scrolled.
          refetchCachedPages: false,
        },
        query: ({ queryArg, pageParam }) => ({
          url: '/v1/mock/trades',
          params: { ...queryArg, cursor: pageParam },
        }),
        responseSchema: zMockTradePage,
        providesTags: ['MockAccount'],
      }),
      getMockTrade: build.query<MockTradeDetail, string>({
        query: (tradeId) => ({ url: `/v1/mock/trades/${tradeId}` }),
        responseSchema: zMockTradeDetail,
        providesTags: ['MockTrade'],
      }),
      placeOrder: build.mutation<MockOrderReceipt, MockOrderRequest>({
        query: (data) => ({ url: '/v1/mock/orders', method: 'POST', data }),
        responseSchema: zMockOrderReceipt,
        invalidatesTags: ACCOUNT_WRITE_TAGS,
      }),
      resetMockAccount: build.mutation<MockAccount, void>({
        query: () => ({ url: '/v1/mock/reset', method: 'POST' }),
        responseSchema: zMockAccount,
        invalidatesTags: ACCOUNT_WRITE_TAGS,
      }),
    }),
  });

export const {
  useGetMockAccountQuery,
  useGetEquityCurveQuery,
  useGetClosedTradesInfiniteQuery,
  useGetMockTradeQuery,
  usePlaceOrderMutation,
  useResetMockAccountMutation,
} = tradingApi;
