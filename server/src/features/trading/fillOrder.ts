import type { Database } from '../../db/database.js';
import { recordActivity } from '../progress/recordActivity.js';
import { saveAccount } from './accountRepository.js';
import { fillBuy, fillSell, type BuyTerms } from './fills.js';
import { calculateEquity } from './orderArithmetic.js';
import { insertOrder } from './orderRepository.js';
import { recordTradePlan } from './recordTradePlan.js';
import type { MockOrderRow, MockTradeRow, PositionSnapshot } from './tables.js';
import type { TradingState } from './tradingState.js';

export type OrderTerms = Pick<MockOrderRow, 'id' | 'triggerPriceUsd' | 'isAtLastQuote' | 'filledAt'> &
  (
    | ({ side: 'buy'; type: 'market' | 'limit' } & BuyTerms)
    | { side: 'sell'; type: 'market' | 'stop' | 'target' }
  );

/** All of the user's positions, given `trade` in the ordered coin. */
function listPositions(
  { otherPositions, quote }: TradingState,
  trade: MockTradeRow | null,
): PositionSnapshot[] {
  if (trade?.status !== 'open') return otherPositions;
  return [...otherPositions, { coinId: quote.id, quantity: trade.quantity, priceUsd: quote.priceUsd }];
}

/**
 * Fills a manual or triggered order at `state.quote`: writes the position, the order, the cash and the XP.
 * `now` dates the XP, and is later than `terms.filledAt` for a trigger that waited.
 */
export async function fillOrder(
  transaction: Database,
  state: TradingState,
  terms: OrderTerms,
  now: Date,
): Promise<{ order: MockOrderRow; trade: MockTradeRow }> {
  const { id, side, type, triggerPriceUsd, isAtLastQuote, filledAt } = terms;
  const { account, position, quote, bitcoinPriceUsd, fearGreedValue } = state;
  const { userId, resetCount } = account;
  const equityUsdt = calculateEquity(account.cashUsdt, listPositions(state, position));

  const context = { ...state, equityUsdt, filledAt };
  const { trade, activity, ...fill } =
    terms.side === 'buy'
      ? await fillBuy(transaction, context, terms)
      : await fillSell(transaction, context, terms.type === 'market' ? 'manual' : terms.type);

  const sequenceNumber = account.orderCount + 1;
  await saveAccount(transaction, account, {
    cashUsdt: fill.cashAfterUsdt,
    orderCount: sequenceNumber,
    lastOrderAt: filledAt,
  });

  const order: MockOrderRow = {
    ...fill,
    userId,
    id,
    side,
    type,
    triggerPriceUsd,
    isNotificationPending: type !== 'market',
    tradeId: trade.id,
    resetCount,
    sequenceNumber,
    priceUsd: quote.priceUsd,
    filledAt,
    isAtLastQuote,
    equityUsdt,
    change24hPct: quote.change24hPct,
    coinRank: quote.rank,
    bitcoinPriceUsd,
    fearGreedValue,
    positionsAfter: listPositions(state, trade),
    xpLines: [
      ...(await recordActivity(transaction, userId, activity, now)),
      ...(await recordTradePlan(transaction, trade, now)),
    ],
  };
  await insertOrder(transaction, order);
  return { order, trade };
}
