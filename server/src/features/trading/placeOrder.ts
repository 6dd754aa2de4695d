import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { BITCOIN_ID } from '../markets/marketOverview.js';
import { recordActivity } from '../progress/recordActivity.js';
import { getAccount, saveAccount } from './accountRepository.js';
import { fillBuy, fillSell } from './fills.js';
import { calculateEquity } from './orderArithmetic.js';
import { getMarketQuote, loadStoredMarket, type OrderMarket, type OrderMarketLoader } from './orderMarket.js';
import { findOrderWithTrade, insertOrder } from './orderRepository.js';
import { checkQuote } from './orderRules.js';
import { findPositions } from './positionRepository.js';
import type { OrderReceipt, OrderRequest } from './schemas.js';
import { serializeOrder, serializeTrade } from './serializers.js';
import type { MockOrderRow, MockTradeRow, PositionSnapshot } from './tables.js';

const createReceipt = (order: MockOrderRow, trade: MockTradeRow): OrderReceipt => ({
  order: serializeOrder(order),
  trade: serializeTrade(trade),
  cashUsdt: order.cashAfterUsdt,
  xpLines: order.xpLines,
});

const pricePositions = (trades: MockTradeRow[], market: OrderMarket): PositionSnapshot[] =>
  trades
    .filter(({ status }) => status === 'open')
    .map(({ coinId, quantity }) => ({ coinId, quantity, priceUsd: getMarketQuote(market, coinId).priceUsd }));

/** Fills an order, with its XP and task progress, in one SQL transaction. A repeated `request.id` changes nothing. */
export function placeOrder(
  dependencies: UserTransactionDependencies & Pick<Dependencies, 'clock'>,
  userId: string,
  request: OrderRequest,
  loadMarket: OrderMarketLoader = loadStoredMarket,
): Promise<OrderReceipt> {
  const { id, coinId, side } = request;
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const account = await getAccount(transaction, userId);
    const earlier = await findOrderWithTrade(transaction, userId, id);
    if (earlier) {
      if (earlier.order.side !== side || earlier.trade.coinId !== coinId)
        throw new ApiError(409, 'order_id_reused');
      return createReceipt(earlier.order, earlier.trade);
    }

    const positions = await findPositions(transaction, userId);
    const market = await loadMarket(transaction, [
      coinId,
      BITCOIN_ID,
      ...positions.map((trade) => trade.coinId),
    ]);
    const quote = getMarketQuote(market, coinId);
    const filledAt = dependencies.clock.now();
    const { isAtLastQuote } = checkQuote(request, quote, filledAt);
    const equityUsdt = calculateEquity(account.cashUsdt, pricePositions(positions, market));

    const context = { account, positions, quote, equityUsdt, filledAt };
    const { trade, activity, ...fill } =
      request.side === 'buy'
        ? await fillBuy(transaction, context, request)
        : await fillSell(transaction, context);

    const order: MockOrderRow = {
      ...fill,
      userId,
      id,
      side,
      type: 'market',
      triggerPriceUsd: null,
      tradeId: trade.id,
      resetCount: account.resetCount,
      sequenceNumber: account.orderCount + 1,
      priceUsd: quote.priceUsd,
      filledAt,
      isAtLastQuote,
      equityUsdt,
      change24hPct: quote.change24hPct,
      coinRank: quote.rank,
      bitcoinPriceUsd: market.quotes.find((candidate) => candidate.id === BITCOIN_ID)?.priceUsd ?? null,
      fearGreedValue: market.fearGreedValue,
      positionsAfter: pricePositions(
        [...positions.filter((position) => position.id !== trade.id), trade],
        market,
      ),
      xpLines: await recordActivity(transaction, userId, activity, filledAt),
    };
    await insertOrder(transaction, order);
    await saveAccount(transaction, {
      ...account,
      cashUsdt: order.cashAfterUsdt,
      orderCount: order.sequenceNumber,
    });
    return createReceipt(order, trade);
  });
}
