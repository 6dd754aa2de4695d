import type { Database } from '../../db/database.js';
import { BITCOIN_ID } from '../markets/marketOverview.js';
import { recordActivity } from '../progress/recordActivity.js';
import { getAccount, saveAccount } from './accountRepository.js';
import { fillBuy, fillSell, type BuyTerms } from './fills.js';
import { calculateEquity } from './orderArithmetic.js';
import { getMarketQuote, loadOrderMarket, type OrderMarket } from './orderMarket.js';
import { insertOrder } from './orderRepository.js';
import { findPositions } from './positionRepository.js';
import { recordTradePlan } from './recordTradePlan.js';
import type { MockAccountRow, MockOrderRow, MockTradeRow, PositionSnapshot } from './tables.js';

export interface TradingState {
  account: MockAccountRow;
  positions: MockTradeRow[];
  /** The quotes of the ordered coin, of Bitcoin and of each position. */
  market: OrderMarket;
}

export type OrderTerms = Pick<MockOrderRow, 'id' | 'triggerPriceUsd' | 'isAtLastQuote' | 'filledAt'> & {
  coinId: string;
} & (
    | ({ side: 'buy'; type: 'market' | 'limit' } & BuyTerms)
    | { side: 'sell'; type: 'market' | 'stop' | 'target' }
  );

export async function loadTradingState(
  transaction: Database,
  userId: string,
  coinId: string,
): Promise<TradingState> {
  const account = await getAccount(transaction, userId);
  const positions = await findPositions(transaction, userId);
  const market = await loadOrderMarket(transaction, [
    coinId,
    BITCOIN_ID,
    ...positions.map((position) => position.coinId),
  ]);
  return { account, positions, market };
}

const pricePositions = (trades: MockTradeRow[], market: OrderMarket): PositionSnapshot[] =>
  trades
    .filter(({ status }) => status === 'open')
    .map(({ coinId, quantity }) => ({ coinId, quantity, priceUsd: getMarketQuote(market, coinId).priceUsd }));

/**
 * Fills a manual or triggered order at the quote in `market`: writes the position, the order, the cash and the XP.
 * `now` dates the XP, and is later than `terms.filledAt` for a trigger that waited.
 */
export async function fillOrder(
  transaction: Database,
  { account, positions, market }: TradingState,
  terms: OrderTerms,
  now: Date,
): Promise<{ order: MockOrderRow; trade: MockTradeRow }> {
  const { id, side, type, triggerPriceUsd, isAtLastQuote, filledAt } = terms;
  const { userId, resetCount } = account;
  const quote = getMarketQuote(market, terms.coinId);
  const equityUsdt = calculateEquity(account.cashUsdt, pricePositions(positions, market));

  const context = { account, positions, quote, equityUsdt, filledAt };
  const { trade, activity, ...fill } =
    terms.side === 'buy'
      ? await fillBuy(transaction, context, terms)
      : await fillSell(transaction, context, terms.type === 'market' ? 'manual' : terms.type);

  const sequenceNumber = account.orderCount + 1;
  await saveAccount(transaction, {
    ...account,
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
    bitcoinPriceUsd: market.quotes.find((candidate) => candidate.id === BITCOIN_ID)?.priceUsd ?? null,
    fearGreedValue: market.fearGreedValue,
    positionsAfter: pricePositions(
      [...positions.filter((position) => position.id !== trade.id), trade],
      market,
    ),
    xpLines: [
      ...(await recordActivity(transaction, userId, activity, now)),
      ...(await recordTradePlan(transaction, trade, now)),
    ],
  };
  await insertOrder(transaction, order);
  return { order, trade };
}
