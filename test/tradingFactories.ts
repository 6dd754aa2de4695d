import type {
  LimitOrder,
  MockAccount,
  MockOrderReceipt,
  MockTrade,
  TradeFeedback,
} from '../src/api/generated';

const ENTRY_TIME = '2027-01-05T10:00:00.000Z';
const EXIT_TIME = '2027-01-05T13:10:00.000Z';

export const createUuid = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** 0.5 BTC bought at 60,000. */
export function createPosition(fields: Partial<MockTrade> = {}): MockTrade {
  return {
    id: createUuid(1),
    coinId: 'bitcoin',
    side: 'long',
    status: 'open',
    quantity: '0.5',
    costUsdt: '30000',
    entryPrice: '60000',
    entryAt: ENTRY_TIME,
    exitPrice: null,
    exitAt: null,
    pnlUsdt: null,
    maxFavorableExcursion: {
      pnlUsdt: '4500',
      returnPct: 15,
      priceUsd: '69000',
      time: '2027-01-05T12:00:00.000Z',
    },
    maxAdverseExcursion: {
      pnlUsdt: '-600',
      returnPct: -2,
      priceUsd: '58800',
      time: '2027-01-05T11:00:00.000Z',
    },
    exitReason: null,
    stopPriceUsd: null,
    targetPriceUsd: null,
    setupTag: null,
    entryNote: null,
    exitNote: null,
    firstStopPriceUsd: null,
    wasStopLowered: false,
    wasStopRemoved: false,
    isPlanFollowed: false,
    plannedRiskUsdt: null,
    rMultiple: null,
    ...fields,
  };
}

export function createClosedTrade(fields: Partial<MockTrade> = {}): MockTrade {
  return createPosition({
    status: 'closed',
    exitReason: 'manual',
    exitPrice: '66000',
    exitAt: EXIT_TIME,
    pnlUsdt: '3000',
    ...fields,
  });
}

/** 5,000 USDT of BTC at 54,000. */
export function createLimitOrder(fields: Partial<LimitOrder> = {}): LimitOrder {
  return {
    id: createUuid(5),
    coinId: 'bitcoin',
    limitPriceUsd: '54000',
    amountUsdt: '5000',
    stopPriceUsd: null,
    targetPriceUsd: null,
    setupTag: null,
    entryNote: null,
    createdAt: ENTRY_TIME,
    expiresAt: '2027-02-04T10:00:00.000Z',
    ...fields,
  };
}

export function createMockAccount(fields: Partial<MockAccount> = {}): MockAccount {
  return {
    cashUsdt: '50000',
    availableUsdt: fields.cashUsdt ?? '50000',
    limitOrders: [],
    initialCashUsdt: '50000',
    minBuyUsdt: '1',
    positions: [],
    orderCount: 0,
    resetCount: 0,
    resetIntervalHours: 168,
    resetAt: null,
    nextResetAt: null,
    concentrationLimitPct: 40,
    postLossCaution: null,
    ...fields,
  };
}

export function createReceipt(order: Partial<MockOrderReceipt['order']> = {}): MockOrderReceipt {
  return {
    order: {
      id: createUuid(2),
      side: 'buy',
      type: 'market',
      triggerPriceUsd: null,
      quantity: '0.5',
      priceUsd: '60000',
      amountUsdt: '30000',
      filledAt: ENTRY_TIME,
      isAtLastQuote: false,
      equityUsdt: '50000',
      change24hPct: 2.5,
      coinRank: 1,
      fearGreedValue: 60,
      ...order,
    },
    trade: createPosition(),
    cashUsdt: '20000',
    xpLines: [],
  };
}

export function createFeedback(fields: Partial<TradeFeedback> = {}): TradeFeedback {
  const trades = [createClosedTrade(), createClosedTrade({ id: createUuid(3), pnlUsdt: '-500' })];
  const codes = ['large_loss', 'position_size', 'holding_time'] as const;
  return {
    id: createUuid(4),
    tradeIds: trades.map(({ id }) => id),
    status: 'ready',
    createdAt: EXIT_TIME,
    summary: 'The summary.',
    recommendations: [...codes],
    findings: codes.map((code) => ({
      code,
      title: code,
      evidence: 'Evidence.',
      advice: 'Advice.',
      impactUsdt: '500.00',
      tradeIds: [createUuid(3)],
      counterfactual: null,
      goal: { rule: 'set_stop', title: 'Set a stop' },
    })),
    isEarlySign: true,
    earlySignReason: 'few_trades',
    style: 'day_trader',
    isStyleEstablished: false,
    statistics: {
      tradeCount: 2,
      winCount: 1,
      lossCount: 1,
      netPnlUsdt: '2500.00',
      profitFactor: 6,
      medianHoldMs: 11_400_000,
      medianWinHoldMs: 11_400_000,
      medianLossHoldMs: 11_400_000,
    },
    strength: null,
    habitChanges: null,
    planComparison: null,
    setupComparison: [],
    goalProgress: null,
    trades,
    disclaimer: 'The disclaimer.',
    ...fields,
  };
}
