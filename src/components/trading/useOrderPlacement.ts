import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { translateError, isRefusalError, parseApiError } from '../../api/apiError';
import type { MockOrderReceipt } from '../../api/generated';
import { usePlaceOrderMutation } from '../../store/api/tradingApi';
import { useServices } from '../../services/useServices';
import { useAppDispatch } from '../../store/hooks';
import { refreshMarket, useQuotedAt } from '../../store/market';
import { useOnlineGuard } from '../common';

type OrderDetails =
  { side: 'buy'; amountUsdt: string } | { side: 'buy'; quantity: string } | { side: 'sell' };

const QUOTE_REFUSAL_CODES = ['order_quote_expired', 'coin_not_tradable'];

export function useOrderPlacement(coinId: string, onFilled: (receipt: MockOrderReceipt) => void) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  const quotedAt = useQuotedAt(coinId);
  const [sendOrder, { isLoading }] = usePlaceOrderMutation();
  const [failure, setFailure] = useState<{ coinId: string; message: string }>();
  // The id is kept until the server answers, so a double tap or a retry after a lost response fills once.
  const unansweredOrder = useRef<{ key: string; id: string }>(null);

  async function placeOrder(details: OrderDetails) {
    if (!checkOnline(t('trading.order.offline')) || quotedAt === null) return;
    const key = JSON.stringify({ coinId, ...details });
    if (unansweredOrder.current?.key !== key) unansweredOrder.current = { key, id: uuid.v4() };
    setFailure(undefined);

    const { data: receipt, error } = await sendOrder({
      id: unansweredOrder.current.id,
      coinId,
      quotedAt,
      ...details,
    });
    if (receipt || isRefusalError(error)) unansweredOrder.current = null;
    haptics.trigger(receipt ? 'success' : 'error');
    if (receipt) return onFilled(receipt);

    setFailure({ coinId, message: translateError(error, t) });
    if (QUOTE_REFUSAL_CODES.includes(parseApiError(error)?.code ?? '')) void dispatch(refreshMarket());
  }

  return {
    placeOrder,
    isPlacing: isLoading,
    errorMessage: failure?.coinId === coinId ? failure.message : undefined,
    clearError: () => setFailure(undefined),
  };
}
