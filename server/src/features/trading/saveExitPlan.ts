import { ApiError } from '../../http/ApiError.js';
import { loadQuote } from './orderMarket.js';
import { checkExitPlan, readTradePlan, replaceExitPlan, type ExitPlan } from './planRules.js';
import { updateTrade } from './positionRepository.js';
import { applyPriceExtremes } from './priceExtremes.js';
import { recordTradePlan } from './recordTradePlan.js';
import { runAccountWrite } from './runAccountWrite.js';
import type { MockTrade } from './schemas.js';
import { serializeTrade } from './serializers.js';
import { findTradesByIds } from './tradeRepository.js';
import type { TradingDependencies } from './tradingTransaction.js';

/** A level that `changes` omits stays, so that an edit on one device keeps another device's edit of the other level. */
export function saveExitPlan(
  dependencies: TradingDependencies,
  userId: string,
  tradeId: string,
  changes: Partial<ExitPlan>,
): Promise<MockTrade> {
  return runAccountWrite(dependencies, userId, async (transaction) => {
    const [position] = await findTradesByIds(transaction, userId, [tradeId]);
    if (!position) throw new ApiError(404, 'not_found');
    if (position.status !== 'open') throw new ApiError(409, 'position_closed');

    const plan = readTradePlan({ ...position, ...changes });
    checkExitPlan(plan, (await loadQuote(transaction, position.coinId)).priceUsd);
    const [quotedPosition = position] = await applyPriceExtremes(
      transaction,
      [position],
      dependencies.clock.now(),
    );
    const trade = await updateTrade(transaction, position, replaceExitPlan(quotedPosition, plan));
    await recordTradePlan(transaction, trade, dependencies.clock.now());
    return serializeTrade(trade);
  });
}
