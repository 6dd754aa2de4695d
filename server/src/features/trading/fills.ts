import type { Database } from '../../db/database.js';
import { Big } from '../../decimal.js';
import { ApiError } from '../../http/ApiError.js';
import type { Activity } from '../progress/activity.js';
import { recordExcursion } from './excursions.js';
import { calculateBuy, calculateSell, type BuySize } from './orderArithmetic.js';
import { checkBuyLimits } from './orderRules.js';
import { mergeTradePlan, type TradePlan } from './planRules.js';
import { insertTrade, updateTrade } from './positionRepository.js';
import { applyPriceExtremes } from './priceExtremes.js';
import type { MockTradeRow } from './tables.js';
import type { TradingState } from './tradingState.js';

interface FillContext extends TradingState {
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

export interface BuyTerms {
  size: BuySize;
  plan: TradePlan;
  /** The cash that the user's other limit orders reserve. */
  reservedUsdt: string;
}

/** `position` with its excursions up to and including the order's quote. */
async function applyQuotes(transaction: Database, position: MockTradeRow, { quote, filledAt }: FillContext) {
  const [quotedPosition = position] = await applyPriceExtremes(transaction, [position], quote.quotedAt);
  return recordExcursion(quotedPosition, quote.priceUsd, filledAt);
}

/** A refusal is thrown before the first write. */
export async function fillBuy(
  transaction: Database,
  context: FillContext,
  { size, plan, reservedUsdt }: BuyTerms,
): Promise<Fill> {
  const { account, position, quote, equityUsdt, filledAt } = context;
  const { id: coinId, priceUsd } = quote;
  checkBuyLimits(context);
  const { quantity, costUsdt } = calculateBuy(
    size,
    priceUsd,
    Big(account.cashUsdt).minus(reservedUsdt).toFixed(),
  );

  const trade = position
    ? await updateTrade(transaction, position, {
        ...mergeTradePlan(await applyQuotes(transaction, position, context), plan),
        quantity: Big(position.quantity).plus(quantity).toFixed(),
        costUsdt: Big(position.costUsdt).plus(costUsdt).toFixed(),
        excursionsQuotedAt: quote.quotedAt,
      })
    : await insertTrade(transaction, {
        ...plan,
        userId: account.userId,
        coinId,
        resetCount: account.resetCount,
        status: 'open',
        quantity,
        costUsdt,
        entryAt: filledAt,
        excursionsQuotedAt: quote.quotedAt,
        firstStopPriceUsd: plan.stopPriceUsd,
        maxFavorablePrice: priceUsd,
        maxFavorableAt: filledAt,
        maxAdversePrice: priceUsd,
        maxAdverseAt: filledAt,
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

export async function fillSell(
  transaction: Database,
  context: FillContext,
  exitReason: 'manual' | 'stop' | 'target',
): Promise<Fill> {
  const { account, position, quote, filledAt } = context;
  if (!position) throw new ApiError(409, 'no_open_position');

  const { id: tradeId, coinId, quantity, costUsdt, entryAt } = position;
  const { proceedsUsdt, pnlUsdt } = calculateSell(position, quote.priceUsd);
  const trade = await updateTrade(transaction, position, {
    ...(await applyQuotes(transaction, position, context)),
    status: 'closed',
    exitReason,
    exitPrice: quote.priceUsd,
    exitAt: filledAt,
    pnlUsdt,
  });
  const holdMs = filledAt.getTime() - entryAt.getTime();
  return {
    trade,
    quantity,
    amountUsdt: proceedsUsdt,
    cashAfterUsdt: Big(account.cashUsdt).plus(proceedsUsdt).toFixed(),
    activity: { type: 'trade_closed', tradeId, coinId, pnlUsdt, costUsdt, holdMs },
  };
}
