import { randomUUID } from 'node:crypto';
import { desc, eq, lte } from 'drizzle-orm';
import type { Database } from '../../../src/db/database.js';
import { DAY_MS } from '../../../src/durations.js';
import { BITCOIN_ID } from '../../../src/features/markets/marketOverview.js';
import { sentimentReadings } from '../../../src/features/sentiment/tables.js';
import { fillOrder } from '../../../src/features/trading/fillOrder.js';
import type { BuyTerms } from '../../../src/features/trading/fills.js';
import { updateTrade } from '../../../src/features/trading/positionRepository.js';
import { mockOrders } from '../../../src/features/trading/tables.js';
import { loadTradingState, type TradingState } from '../../../src/features/trading/tradingState.js';
import { runInTradingTransaction } from '../../../src/features/trading/tradingTransaction.js';
import { simulatedCoins } from '../../prices/catalog.js';
import { getSimulatedPrice } from '../../prices/simulatedPrices.js';
import { DEMO_USER_ID } from '../seedAccounts.js';
import type { PastEvent } from './replay.js';

export type PastSell = {
  side: 'sell';
  type: 'market' | 'stop' | 'target';
  triggerPriceUsd: string | null;
  exitNote?: string;
};
type PastBuy = { side: 'buy'; type: 'market'; triggerPriceUsd: null } & BuyTerms;

export const getPrice = (coinId: string, timeMs: number) =>
  Number(getSimulatedPrice(coinId, new Date(timeMs)));

/** `state` with the market as it was at `time`. */
async function applyPastMarket(database: Database, state: TradingState, time: Date): Promise<TradingState> {
  const [reading] = await database
    .select()
    .from(sentimentReadings)
    .where(lte(sentimentReadings.hour, time))
    .orderBy(desc(sentimentReadings.hour))
    .limit(1);
  const { id } = state.quote;
  return {
    ...state,
    quote: {
      ...state.quote,
      priceUsd: getSimulatedPrice(id, time),
      rank: simulatedCoins.findIndex((coin) => coin.id === id) + 1,
      change24hPct: (getPrice(id, time.getTime()) / getPrice(id, time.getTime() - DAY_MS) - 1) * 100,
      quotedAt: time,
    },
    otherPositions: state.otherPositions.map((position) => ({
      ...position,
      priceUsd: getSimulatedPrice(position.coinId, time),
    })),
    bitcoinPriceUsd: getSimulatedPrice(BITCOIN_ID, time),
    fearGreedValue: reading?.value ?? null,
  };
}

/** Fills an order of the demo learner at the simulated prices of `timeMs`, without a notification. */
export function createOrderEvent(coinId: string, timeMs: number, terms: PastBuy | PastSell): PastEvent {
  const filledAt = new Date(timeMs);
  return {
    timeMs,
    run: (dependencies) =>
      runInTradingTransaction(dependencies, DEMO_USER_ID, async (transaction) => {
        const currentState = await loadTradingState(transaction, DEMO_USER_ID, coinId);
        const state = await applyPastMarket(transaction, currentState, filledAt);
        const order = { ...terms, id: randomUUID(), isAtLastQuote: false, filledAt };
        const { trade } = await fillOrder(transaction, state, order, filledAt);
        await transaction
          .update(mockOrders)
          .set({ isNotificationPending: false })
          .where(eq(mockOrders.tradeId, trade.id));
        if (terms.side === 'sell' && terms.exitNote)
          await updateTrade(transaction, trade, { ...trade, exitNote: terms.exitNote });
      }),
  };
}
