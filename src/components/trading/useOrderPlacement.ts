import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { parseApiError, translateError } from '../../api/apiError';
import type { LimitOrder, LimitOrderRequest, MockOrderReceipt } from '../../api/generated';
import { useServices } from '../../services/useServices';
import { useSaveLimitOrderMutation } from '../../store/api/tradingApi';
import { useAppDispatch } from '../../store/hooks';
import { refreshMarket } from '../../store/market';
import type { RequestOutcome } from '../../store/pendingRequests/requestKind';
import { usePendingRequest } from '../../store/pendingRequests/usePendingRequest';
import { applyFillPrice } from '../../store/trading/applyFillPrice';
import { orderRequest, type OrderPayload } from '../../store/trading/tradingRequests';
import { useOnlineGuard } from '../common';

const QUOTE_REFUSAL_CODES = [
  'order_quote_expired',
  'coin_not_tradable',
  'price_moved',
  'limit_not_below_price',
  'stop_not_below_price',
  'target_not_above_price',
];

type OrderField = 'amount' | 'limit' | 'plan';

const FIELDS_BY_ERROR_CODE: Record<string, OrderField> = {
  insufficient_balance: 'amount',
  order_below_minimum: 'amount',
  order_quantity_too_small: 'amount',
  limit_not_below_price: 'limit',
  stop_not_below_price: 'plan',
  target_not_above_price: 'plan',
};

type OrderFailure =
  | { type: 'notFilled' | 'priceMoved' }
  | { type: 'refused'; message: string }
  | { type: 'invalidField'; field: OrderField; message: string };

/** `onPlaced` receives a market order's receipt, or null for a limit order. It is called only while the screen is focused. */
export function useOrderPlacement(onPlaced: (receipt: MockOrderReceipt | null) => void) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  const [failure, setFailure] = useState<OrderFailure>();
  const [isRefreshingQuote, setIsRefreshingQuote] = useState(false);
  const [saveLimitOrder, { isLoading: isSavingEdit }] = useSaveLimitOrderMutation();

  /** Resolves to whether the refresh succeeded. */
  async function refreshQuote(): Promise<boolean> {
    setIsRefreshingQuote(true);
    const error = await dispatch(refreshMarket());
    setIsRefreshingQuote(false);
    return error === null;
  }

  async function showRefusal(error: unknown) {
    const code = parseApiError(error)?.code ?? '';
    const hasNewQuote = QUOTE_REFUSAL_CODES.includes(code) && (await refreshQuote());
    if (code === 'price_moved' && hasNewQuote) return setFailure({ type: 'priceMoved' });
    const field = FIELDS_BY_ERROR_CODE[code];
    const message = translateError(error, t);
    setFailure(field ? { type: 'invalidField', field, message } : { type: 'refused', message });
  }

  function handleOutcome(outcome: RequestOutcome<MockOrderReceipt | null>) {
    haptics.trigger(outcome.status === 'completed' ? 'success' : 'error');
    if (outcome.status === 'notExecuted') return setFailure({ type: 'notFilled' });
    if (outcome.status === 'refused') return void showRefusal(outcome.error);
    if (outcome.result) dispatch(applyFillPrice(outcome.result));
    onPlaced(outcome.result);
  }

  const { submit, isPending, isChecking } = usePendingRequest(
    orderRequest,
    useIsFocused() ? handleOutcome : undefined,
  );

  function placeOrder(payload: OrderPayload) {
    if (!checkOnline(t('trading.order.offline'))) return;
    Keyboard.dismiss();
    setFailure(undefined);
    submit(payload);
  }

  /** An edit repeats the order's id, so the user can simply save it again after a lost response. */
  async function editLimitOrder(previous: LimitOrder, request: LimitOrderRequest) {
    if (!checkOnline(t('trading.order.offline'))) return;
    Keyboard.dismiss();
    setFailure(undefined);
    const { error } = await saveLimitOrder({ ...request, id: previous.id, previous });
    if (error) await showRefusal(error);
    else onPlaced(null);
  }

  return {
    placeOrder,
    editLimitOrder,
    isPlacing: (isPending && !isChecking) || isSavingEdit || isRefreshingQuote,
    isChecking,
    failure,
    getFieldError: (field: OrderField) =>
      failure?.type === 'invalidField' && failure.field === field ? failure.message : undefined,
    clearFailure: () => setFailure(undefined),
  };
}

export type OrderPlacement = ReturnType<typeof useOrderPlacement>;
