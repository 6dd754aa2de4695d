const CSV_BASE64 = btoa('Date,Side,Symbol,Quantity,Price USD,Note\n2027-01-02,buy,BTC,1,100,');
const MAX_ID = Number.MAX_SAFE_INTEGER;

/** A well-formed request for every operation that takes input, naming the records in `ids` wherever it can. */
export function createExampleRequests(ids, now) {
  const coin = { coinId: 'bitcoin' };
  const write = { writeId: ids.writeId };
  const credentials = { email: 'new@example.com', password: 'correct horse battery' };
  const profile = { displayName: 'new_user', language: 'de', timeZone: 'Europe/Berlin' };
  const page = { limit: '20' };
  const article = { params: { id: ids.articleId } };
  const refreshToken = 'A'.repeat(43);

  return {
    listCoins: { query: { ids: 'bitcoin' } },
    listQuotes: { query: { ids: 'bitcoin' } },
    getCoin: { params: coin },
    getCoinChart: { params: coin, query: { range: '1D' } },
    listCoinCandles: { params: coin, query: { interval: '1d' } },
    getCoinProfile: { params: coin, query: { language: 'de' } },
    getMarketMove: { query: { range: '3M' } },
    listTopClusters: { query: { ...coin, dayCount: '30', language: 'en' } },
    getCoinPriceOnDate: { params: coin, query: { date: '2027-01-01' } },

    signUp: { body: { ...credentials, ...profile } },
    signIn: { body: credentials },
    rotateSessionTokens: { body: { refreshToken } },
    signOut: { body: { refreshToken } },
    requestLink: { body: { email: credentials.email, purpose: 'sign_in' } },
    redeemLink: { body: { code: refreshToken, ...profile } },
    getLinkPage: { query: { code: refreshToken, purpose: 'reset_password' } },
    updateProfile: { body: profile },
    requestEmailChange: { body: { email: credentials.email, currentPassword: credentials.password } },
    setPassword: { body: { currentPassword: credentials.password, newPassword: credentials.password } },

    listNews: { query: { ...coin, ...page, language: 'en', analysis: 'true', search: 'office' } },
    updateNewsPreferences: { body: { alertsEnabled: false, languages: ['en'] } },
    getNewsItem: article,
    recordArticleOpened: article,
    saveNewsItem: article,
    unsaveNewsItem: article,

    addWatchItem: { params: coin, query: write },
    removeWatchItem: { params: coin, query: write },
    reorderWatchlist: { query: write, body: { coinIds: ['owner-coin', 'bitcoin'] } },
    listTransactions: { query: page },
    saveTransaction: {
      params: { id: ids.transactionId },
      query: write,
      body: {
        ...coin,
        side: 'buy',
        quantity: '1',
        priceUsd: '1',
        date: '2027-01-02',
        note: '',
        isPriceEstimated: false,
      },
    },
    editTransaction: {
      params: { id: ids.transactionId },
      query: write,
      body: {
        changes: { price: '2', currency: 'EUR', fee: '0.1', feeCoinId: 'bitcoin', time: '09:30', note: '' },
        previous: { price: '2' },
      },
    },
    deleteTransaction: { params: { id: ids.transactionId }, query: write },
    getPortfolioHistory: { query: { range: '1M' } },
    listImportColumns: { body: { fileBase64: CSV_BASE64 } },
    previewImport: { body: { fileBase64: CSV_BASE64, answers: {} } },
    commitImport: { body: { fileBase64: CSV_BASE64, answers: {}, expectedAddedCount: 1 } },

    saveLessonCompletion: { params: { id: ids.orderId }, body: { lessonId: 'candles' } },
    getRandomReplayScenario: { query: { seed: '7' } },
    getNamedReplayScenario: { params: { scenarioId: 'peak_2017' } },
    listReplayResults: { query: page },
    saveReplayResult: {
      params: { id: ids.orderId },
      body: {
        scenarioId: 'peak_2017',
        startDate: '2017-11-01',
        returnPct: 1,
        holdingReturnPct: 2,
        tradeCount: 1,
        randomBaselinePercentile: 50,
      },
    },

    acknowledgeCelebrations: { body: { throughId: MAX_ID } },
    acknowledgeLeagueResult: { body: { groupId: ids.leagueGroupId } },

    saveAlert: {
      params: { id: ids.alertId },
      body: { ...coin, direction: 'below', target: '1', active: true },
    },
    updateAlert: {
      params: { id: ids.alertId },
      body: {
        active: true,
        condition: { ...coin, direction: 'below', target: '1' },
        expectedCondition: { ...coin, direction: 'above', target: '61234.5' },
      },
    },
    deleteAlert: { params: { id: ids.alertId } },
    listNotifications: { query: page },
    updateNotificationPreferences: { body: { priceAlerts: false, orderFills: true } },
    markNotificationsRead: { body: { throughId: MAX_ID } },
    registerDevice: { body: { token: 'another-phone-token', platform: 'android' } },
    listPushMessages: { query: { waitSeconds: '0' } },
    acknowledgePushMessages: { body: { ids: [ids.notificationId] } },

    placeMockOrder: {
      body: { id: ids.orderId, ...coin, side: 'buy', amountUsdt: '10', quotedAt: now.toISOString() },
    },
    resetMockAccount: { body: { id: ids.orderId } },
    settleMockRequest: { params: { id: ids.orderId } },
    saveExitPlan: { params: { id: ids.positionId }, body: { stopPriceUsd: '1', targetPriceUsd: null } },
    saveLimitOrder: {
      params: { id: ids.limitOrderId },
      body: {
        ...coin,
        limitPriceUsd: '100',
        amountUsdt: '10',
        stopPriceUsd: '90',
        targetPriceUsd: '110',
        setupTag: 'dip',
        entryNote: 'note',
      },
    },
    cancelLimitOrder: { params: { id: ids.limitOrderId } },
    listClosedTrades: { query: { ...page, archived: 'false' } },
    getMockTrade: { params: { id: ids.tradeId } },
    requestTradeFeedback: { body: { id: ids.feedbackId, preferExisting: true, tradeIds: [ids.tradeId] } },
    settleTradeFeedback: { params: { id: ids.feedbackId } },
    setPracticeGoal: { body: { feedbackId: ids.feedbackId, code: 'position_size' } },
    getTradeStatistics: { query: { period: '1M' } },
    getDailyResults: { query: { month: '2027-01' } },
    getTradeChart: { params: { id: ids.tradeId } },
    saveTradeJournal: {
      params: { id: ids.tradeId },
      body: { setupTag: 'dip', entryNote: 'before', exitNote: 'after' },
    },
    listTradeFeedback: { query: page },
    getTradeFeedback: { params: { id: ids.feedbackId } },
  };
}
