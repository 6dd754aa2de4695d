import { alertsApi } from '../api/alertsApi';
import { categoryApi } from '../api/categoryApi';
import { coinApi } from '../api/coinApi';
import { feedbackApi } from '../api/feedbackApi';
import { portfolioApi } from '../api/portfolioApi';
import { progressApi } from '../api/progressApi';
import { sentimentApi } from '../api/sentimentApi';
import { statisticsApi } from '../api/statisticsApi';
import { journalApi } from '../api/journalApi';
import { tradingApi } from '../api/tradingApi';
import { notificationDeliverySchema } from '../alerts/notificationDeliverySlice';
import { chartSettingsSchema } from '../coin/chartSettingsSlice';
import { displayCurrencySchema, feedRatesSchema, referenceRatesSchema } from '../currency/currencySlices';
import { firstUseSchema } from '../firstUseSlice';
import { savedLessonIdsSchema } from '../learning/savedLessonIdsSlice';
import { unsentResultsSchema } from '../learning/unsentResultsSlice';
import { marketDataSchema } from '../market/marketSchemas';
import { marketViewSchema } from '../market/marketViewSlice';
import { recentCoinsSchema } from '../market/recentCoinsSlice';
import { persistedNewsItems } from '../news/persistedNewsItems';
import { portfolioDisplaySchema } from '../portfolio/portfolioDisplaySlice';
import { transactionItems } from '../portfolio/transactionItems';
import { dailyReminderSchema } from '../progress/dailyReminderSlice';
import { replaySchema } from '../replay/replaySlice';
import { systemLanguageSchema } from '../systemLanguageSlice';
import { appearanceSchema } from '../appearanceSlice';
import { preferencesSchema } from '../preferencesSlice';
import { shownProgressSchema } from '../progress/shownProgressSlice';
import { CURRENT_USER_KEY } from '../session/credentials';
import { currentUserSchema } from '../session/currentUser';
import { interruptedActionSchema } from '../session/interruptedActionSlice';
import { watchlistStateSchema } from '../watchlist/watchlistSlice';
import { persistSlice, type PersistedItem } from './persistedItem';
import { persistFirstPage, persistQuery } from './persistQuery';

const currentUserItem: PersistedItem = {
  key: CURRENT_USER_KEY,
  version: 1,
  select: (state) => state.session.user,
  restore: (state, value) => ({
    ...state,
    session: { ...state.session, user: currentUserSchema.nullable().parse(value) },
  }),
};

/** Everything that survives a restart, apart from the tokens in the keychain. */
export const persistedItems: PersistedItem[] = [
  currentUserItem,
  persistSlice('preferences', { version: 1, schema: preferencesSchema, isCache: false }),
  persistSlice('replay', { version: 1, schema: replaySchema, isCache: false }),
  persistSlice('systemLanguage', { version: 1, schema: systemLanguageSchema, isCache: false }),
  persistSlice('appearance', { version: 1, schema: appearanceSchema, isCache: false }),
  persistSlice('marketData', { version: 1, schema: marketDataSchema, isCache: true }),
  persistSlice('marketView', { version: 1, schema: marketViewSchema, isCache: false }),
  persistQuery(categoryApi.endpoints.listCategories),
  persistSlice('recentCoins', { version: 1, schema: recentCoinsSchema, isCache: true }),
  persistSlice('chartSettings', { version: 1, schema: chartSettingsSchema, isCache: false }),
  persistQuery(coinApi.endpoints.getCoin, 20),
  persistQuery(coinApi.endpoints.getCoinChart, 8),
  persistQuery(coinApi.endpoints.listCoinCandles, 4),
  persistQuery(coinApi.endpoints.getCoinProfile, 20),
  persistQuery(coinApi.endpoints.getMarketMove, 5),
  persistQuery(coinApi.endpoints.listTopClusters, 8),
  persistSlice('notificationDelivery', { version: 1, schema: notificationDeliverySchema, isCache: false }),
  persistQuery(alertsApi.endpoints.listAlerts),
  persistFirstPage(alertsApi.endpoints.listNotifications),
  persistQuery(sentimentApi.endpoints.getSentiment),
  ...persistedNewsItems,
  persistSlice('displayCurrency', { version: 1, schema: displayCurrencySchema, isCache: false }),
  persistSlice('feedRates', { version: 1, schema: feedRatesSchema, isCache: false }),
  persistSlice('referenceRates', { version: 1, schema: referenceRatesSchema, isCache: false }),
  {
    ...persistSlice('watchlist', { version: 1, schema: watchlistStateSchema, isCache: true }),
    survivesUpdate: true,
  },
  persistSlice('portfolioDisplay', { version: 1, schema: portfolioDisplaySchema, isCache: false }),
  persistQuery(portfolioApi.endpoints.getPortfolioHistory, 5),
  ...transactionItems,
  persistQuery(tradingApi.endpoints.getMockAccount),
  persistQuery(tradingApi.endpoints.getEquityCurve),
  persistQuery(tradingApi.endpoints.getMockTrade, 20),
  persistFirstPage(tradingApi.endpoints.getClosedTrades, 2),
  persistQuery(statisticsApi.endpoints.getTradeStatistics, 3),
  persistQuery(statisticsApi.endpoints.getDailyResults, 2),
  persistQuery(journalApi.endpoints.getTradeChart, 10),
  persistQuery(feedbackApi.endpoints.getPracticeGoal),
  persistQuery(feedbackApi.endpoints.getFeedback, 5),
  persistFirstPage(feedbackApi.endpoints.getFeedbackHistory),
  persistSlice('interruptedAction', { version: 1, schema: interruptedActionSchema, isCache: true }),
  persistSlice('firstUse', { version: 1, schema: firstUseSchema, isCache: false }),
  {
    ...persistSlice('savedLessonIds', { version: 1, schema: savedLessonIdsSchema, isCache: true }),
    survivesUpdate: true,
  },
  persistSlice('unsentResults', { version: 1, schema: unsentResultsSchema, isCache: false }),
  persistSlice('dailyReminder', { version: 1, schema: dailyReminderSchema, isCache: false }),
  persistQuery(alertsApi.endpoints.getNotificationPreferences),
  persistQuery(progressApi.endpoints.getProgress),
  persistQuery(progressApi.endpoints.getLeaderboard),
  persistSlice('shownProgress', { version: 1, schema: shownProgressSchema, isCache: true }),
];
