import { api } from './api';
import { waitForResponseData } from './waitForResponseData';
import type {
  EquityCurve,
  ExitPlanRequest,
  LimitOrderRequest,
  MockRequestSettlement,
  MockTrade,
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
  zMockRequestSettlement,
  zMockTrade,
  zMockTradeDetail,
  zMockTradePage,
} from '../../api/generated/zod.gen';
import { applyReceipt } from '../../domain/trading/applyReceipt';
import type { AppThunk } from '../createStore';

const FILL_TAGS = ['MockHistory', 'MockTrade', 'Progress', 'Me'] as const;
// A failed write can still have taken effect, so it refreshes the same data as a successful one.
const ACCOUNT_WRITE_TAGS = ['MockAccount', ...FILL_TAGS] as const;

// Each write also applies its response to the cache, so that the next screen is current before the refetch has ended.
export const tradingApi = api
  .enhanceEndpoints({ addTagTypes: ['MockAccount', 'MockHistory', 'MockTrade'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getMockAccount: build.query<MockAccount, void>({
        query: () => ({ url: '/v1/mock/account' }),
        responseSchema: zMockAccount,
        providesTags: ['MockAccount'],
        // The server or another device may have filled an order or reset the account.
        async onQueryStarted(_argument, { dispatch, getCacheEntry, queryFulfilled }) {
          const previous = getCacheEntry().data;
          const next = await waitForResponseData(queryFulfilled);
          if (
            previous &&
            next &&
            (previous.orderCount !== next.orderCount || previous.resetCount !== next.resetCount)
          )
            dispatch(tradingApi.util.invalidateTags([...FILL_TAGS]));
        },
      }),
      getEquityCurve: build.query<EquityCurve, void>({
        query: () => ({ url: '/v1/mock/equity' }),
        responseSchema: zEquityCurve,
        providesTags: ['MockHistory'],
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
        providesTags: ['MockHistory'],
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
        onQueryStarted: (_request, { dispatch, queryFulfilled }) => dispatch(cacheReceipt(queryFulfilled)),
      }),
      resetMockAccount: build.mutation<MockAccount, { id: string }>({
        query: (data) => ({ url: '/v1/mock/reset', method: 'POST', data }),
        responseSchema: zMockAccount,
        invalidatesTags: ACCOUNT_WRITE_TAGS,
        onQueryStarted: (_request, { dispatch, queryFulfilled }) => dispatch(cacheAccount(queryFulfilled)),
      }),
      settleMockRequest: build.mutation<MockRequestSettlement, string>({
        query: (id) => ({ url: `/v1/mock/requests/${id}/settlement`, method: 'POST' }),
        responseSchema: zMockRequestSettlement,
        invalidatesTags: (settlement) => (settlement ? ACCOUNT_WRITE_TAGS : []),
      }),
      saveExitPlan: build.mutation<MockTrade, ExitPlanRequest & { tradeId: string }>({
        query: ({ tradeId, ...data }) => ({
          url: `/v1/mock/trades/${tradeId}/exit-plan`,
          method: 'PUT',
          data,
        }),
        responseSchema: zMockTrade,
        invalidatesTags: ['MockAccount', 'MockTrade', 'Progress'],
        onQueryStarted: ({ tradeId }, { dispatch, queryFulfilled }) =>
          dispatch(cacheTradeFields(tradeId, queryFulfilled)),
      }),
      saveLimitOrder: build.mutation<MockAccount, LimitOrderRequest & { id: string }>({
        query: ({ id, ...data }) => ({ url: `/v1/mock/limit-orders/${id}`, method: 'PUT', data }),
        responseSchema: zMockAccount,
        invalidatesTags: ['MockAccount'],
        onQueryStarted: (_request, { dispatch, queryFulfilled }) => dispatch(cacheAccount(queryFulfilled)),
      }),
      cancelLimitOrder: build.mutation<MockAccount, string>({
        query: (id) => ({ url: `/v1/mock/limit-orders/${id}`, method: 'DELETE' }),
        responseSchema: zMockAccount,
        invalidatesTags: ['MockAccount'],
        onQueryStarted: (_request, { dispatch, queryFulfilled }) => dispatch(cacheAccount(queryFulfilled)),
      }),
    }),
  });

function cacheReceipt(queryFulfilled: Promise<{ data: MockOrderReceipt }>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const receipt = await waitForResponseData(queryFulfilled);
    if (!receipt) return;
    const { trade } = receipt;
    dispatch(
      tradingApi.util.updateQueryData('getMockAccount', undefined, (account) =>
        applyReceipt(account, receipt),
      ),
    );
    if (trade.status === 'open') return;
    dispatch(
      tradingApi.util.updateQueryData('getClosedTrades', { archived: false }, ({ pages: [page] }) => {
        if (page && !page.items.some(({ id }) => id === trade.id)) page.items.unshift(trade);
      }),
    );
  };
}

function cacheAccount(queryFulfilled: Promise<{ data: MockAccount }>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const account = await waitForResponseData(queryFulfilled);
    if (!account) return;
    // The cached counts stay, because `getMockAccount` detects a fill or a reset by their change.
    dispatch(
      tradingApi.util.updateQueryData('getMockAccount', undefined, ({ orderCount, resetCount }) => ({
        ...account,
        orderCount,
        resetCount,
      })),
    );
  };
}

/** Applies the fields in a write's response to each cached copy of the trade `tradeId`. */
export function cacheTradeFields(
  tradeId: string,
  queryFulfilled: Promise<{ data: Partial<MockTrade> }>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const fields = await waitForResponseData(queryFulfilled);
    if (!fields) return;
    const updateTrade = (trade: MockTrade | undefined) => void (trade && Object.assign(trade, fields));
    dispatch(
      tradingApi.util.updateQueryData('getMockAccount', undefined, ({ positions }) =>
        updateTrade(positions.find(({ id }) => id === tradeId)),
      ),
    );
    dispatch(tradingApi.util.updateQueryData('getMockTrade', tradeId, ({ trade }) => updateTrade(trade)));
  };
}

export const {
  useGetMockAccountQuery,
  useGetEquityCurveQuery,
  useGetClosedTradesInfiniteQuery,
  useGetMockTradeQuery,
  useSaveExitPlanMutation,
  useSaveLimitOrderMutation,
  useCancelLimitOrderMutation,
} = tradingApi;
