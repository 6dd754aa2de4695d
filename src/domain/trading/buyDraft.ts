import Big from 'big.js';
import type { LimitOrder, MockAccount } from '../../api/generated';
import type { BuyDraft } from '../../routes/routes';
import { getTradePlan } from './tradePlan';

export const createLimitOrderDraft = (order: LimitOrder): BuyDraft => ({
  amount: { value: order.amountUsdt, unit: 'usdt' },
  limitPriceUsd: order.limitPriceUsd,
  editedOrder: order,
  plan: getTradePlan(order),
});

/** The edit of a limit order can spend the cash that this order reserves. */
export function getSpendableCash(
  { availableUsdt, limitOrders }: MockAccount,
  limitOrderId: string | undefined,
): string {
  const editedOrder = limitOrders.find(({ id }) => id === limitOrderId);
  return Big(availableUsdt)
    .plus(editedOrder?.amountUsdt ?? '0')
    .toFixed();
}
