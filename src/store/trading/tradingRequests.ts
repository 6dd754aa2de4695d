import type { LimitOrderRequest, MockOrderReceipt, MockOrderRequest } from '../../api/generated';
import { tradingApi } from '../api/tradingApi';
import type { RequestKind } from '../pendingRequests/requestKind';

type WithoutId<Request> = Request extends unknown ? Omit<Request, 'id'> : never;

export type OrderPayload = WithoutId<MockOrderRequest> | LimitOrderRequest;

/** A limit order and a reset have no receipt. */
type TradingRequestKind<Payload> = RequestKind<Payload, MockOrderReceipt | null>;

const { placeOrder, resetMockAccount, saveLimitOrder, settleMockRequest } = tradingApi.endpoints;
const UNTRACKED = { track: false };

const settleRequest: TradingRequestKind<never>['settle'] = (id) => async (dispatch) => {
  const { data } = await dispatch(settleMockRequest.initiate(id, UNTRACKED));
  return (
    data && (data.isExecuted ? { status: 'completed', result: data.receipt } : { status: 'notExecuted' })
  );
};

/** Market and limit orders are one kind, so that neither is sent while the other is unsettled. */
export const orderRequest: TradingRequestKind<OrderPayload> = {
  name: 'order',
  send: (id, payload) => async (dispatch) =>
    'limitPriceUsd' in payload
      ? { ...(await dispatch(saveLimitOrder.initiate({ ...payload, id }, UNTRACKED))), data: null }
      : dispatch(placeOrder.initiate({ ...payload, id }, UNTRACKED)),
  settle: settleRequest,
};

export const resetRequest: TradingRequestKind<void> = {
  name: 'reset',
  send: (id) => async (dispatch) => ({
    ...(await dispatch(resetMockAccount.initiate({ id }, UNTRACKED))),
    data: null,
  }),
  settle: settleRequest,
};
