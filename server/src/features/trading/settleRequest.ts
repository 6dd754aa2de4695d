import { getAccount } from './accountRepository.js';
import { insertCanceledRequest } from './canceledRequests.js';
import { findLimitOrder } from './limitOrders/limitOrderRepository.js';
import { findOrderWithTrade } from './orderRepository.js';
import type { RequestSettlement } from './schemas.js';
import { serializeReceipt } from './serializers.js';
import { runInTradingTransaction, type TradingDependencies } from './tradingTransaction.js';

/** The final outcome of the order, limit order or reset with this `id`. One that has not arrived yet is canceled. */
export function settleRequest(
  dependencies: TradingDependencies,
  userId: string,
  id: string,
): Promise<RequestSettlement> {
  return runInTradingTransaction(dependencies, userId, async (transaction) => {
    const fill = await findOrderWithTrade(transaction, userId, id);
    if (fill) return { isExecuted: true, receipt: serializeReceipt(fill) };

    const { resetRequestId } = await getAccount(transaction, userId);
    const isExecuted = resetRequestId === id || (await findLimitOrder(transaction, userId, id)) !== undefined;
    if (!isExecuted) await insertCanceledRequest(transaction, userId, id, dependencies.clock.now());
    return { isExecuted, receipt: null };
  });
}
