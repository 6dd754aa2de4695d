import type { Database } from '../../db/database.js';
import { Big } from '../../decimal.js';
import { ApiError } from '../../http/ApiError.js';
import type { Activity } from '../progress/activity.js';
import { calculateBuy, calculateSell, type BuySize } from './orderArithmetic.js';
import type { OrderQuote } from './orderMarket.js';
import { checkBuyLimits } from './orderRules.js';
import { addToPosition, closePosition } from './positionRepository.js';
import type { MockAccountRow, MockTradeRow } from './tables.js';

interface FillContext {
  account: MockAccountRow;
  positions: MockTradeRow[];
  quote: OrderQuote;
  equityUsdt: string;
  filledAt: Date;
}

interface Fill {
  trade: MockTradeRow;
  quantity: string;
  amountUsdt: string;
  cashAfterUsdt: string;
  activity: Activity;
}

export async function fillBuy(transaction: Database, context: FillContext, size: BuySize): Promise<Fill> {
  const { account, positions, quote, equityUsdt, filledAt } = context;
  const { id: coinId, priceUsd } = quote;
  checkBuyLimits(account, positions, coinId);
  const { quantity, costUsdt } = calculateBuy(size, priceUsd, account.cashUsdt);
  const { userId, resetCount } = account;
  const trade = await addToPosition(transaction, {
    userId,
    coinId,
    resetCount,
    quantity,
    costUsdt,
    priceUsd,
    filledAt,
  });
  return {
    trade,
    quantity,
    amountUsdt: costUsdt,
    cashAfterUsdt: Big(account.cashUsdt).minus(costUsdt).toFixed(),
    activity: {
      type: 'buy_filled',
      amountUsdt: costUsdt,
      positionShare: (Number(trade.quantity) * Number(priceUsd)) / Number(equityUsdt),
    },
  };
}

export async function fillSell(transaction: Database, context: FillContext): Promise<Fill> {
  const { account, positions, quote, filledAt } = context;
  const position = positions.find(({ coinId }) => coinId === quote.id);
  if (!position) throw new ApiError(409, 'no_open_position');

  const { id: tradeId, coinId, quantity, costUsdt, entryAt } = position;
  const { proceedsUsdt, pnlUsdt } = calculateSell(position, quote.priceUsd);
  const trade = await closePosition(transaction, { tradeId, pnlUsdt, priceUsd: quote.priceUsd, filledAt });
  const holdMs = filledAt.getTime() - entryAt.getTime();
  return {
    trade,
    quantity,
    amountUsdt: proceedsUsdt,
    cashAfterUsdt: Big(account.cashUsdt).plus(proceedsUsdt).toFixed(),
    activity: { type: 'trade_closed', tradeId, coinId, pnlUsdt, costUsdt, holdMs },
  };
}
