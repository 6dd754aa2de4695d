import { ApiError } from '../../http/ApiError.js';
import { loadQuote } from './orderQuote.js';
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
    const { priceUsd, quotedAt } = await loadQuote(transaction, position.coinId);
    checkExitPlan(plan, priceUsd);
    // The quotes so far are recorded under the previous plan, so that none of them reaches a stop that is set now.
    const [quotedPosition = position] = await applyPriceExtremes(transaction, [position], quotedAt);
    const trade = await updateTrade(transaction, position, {
      ...replaceExitPlan(quotedPosition, plan),
      excursionsQuotedAt: quotedAt,
    });
    await recordTradePlan(transaction, trade, dependencies.clock.now());
    return serializeTrade(trade);
  });
}
