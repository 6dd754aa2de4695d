import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { api } from './api/api';
import { notificationDeliverySlice } from './alerts/notificationDeliverySlice';
import { chartSettingsSlice } from './coin/chartSettingsSlice';
import { appearanceSlice } from './appearanceSlice';
import { displayCurrencySlice, feedRatesSlice, referenceRatesSlice } from './currency/currencySlices';
import { deviceSlice } from './deviceSlice';
import { firstUseSlice } from './firstUseSlice';
import { savedLessonIdsSlice } from './learning/savedLessonIdsSlice';
import { unsentResultsSlice } from './learning/unsentResultsSlice';
import { marketDataReducer } from './market/marketDataSlice';
import { marketRefreshSlice } from './market/marketRefreshSlice';
import { marketViewSlice } from './market/marketViewSlice';
import { recentCoinsSlice } from './market/recentCoinsSlice';
import { newsSlice } from './news/newsSlice';
import { pendingRequestsSlice } from './pendingRequests/pendingRequestsSlice';
import { portfolioDisplaySlice } from './portfolio/portfolioDisplaySlice';
import { transactionsSlice } from './portfolio/transactionsSlice';
import { preferencesSlice } from './preferencesSlice';
import { dailyReminderSlice } from './progress/dailyReminderSlice';
import { shownProgressSlice } from './progress/shownProgressSlice';
import { interruptedActionSlice } from './session/interruptedActionSlice';
import { sessionEnded, sessionSlice } from './session/sessionSlice';
import { replaySlice } from './replay/replaySlice';
import { systemLanguageSlice } from './systemLanguageSlice';
import { watchlistSlice } from './watchlist/watchlistSlice';
import { writeQueueSlice } from './writeQueue/writeQueueSlice';

/** Resets a slice that holds one user's data when that user's session ends. */
function scopeToUser<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(sessionEnded.match(action) ? undefined : state, action);
}

export const rootReducer = combineSlices({
  api: api.reducer,
  chartSettings: chartSettingsSlice.reducer,
  displayCurrency: displayCurrencySlice.reducer,
  feedRates: feedRatesSlice.reducer,
  referenceRates: referenceRatesSlice.reducer,
  dailyReminder: scopeToUser(dailyReminderSlice.reducer),
  firstUse: firstUseSlice.reducer,
  device: deviceSlice.reducer,
  interruptedAction: scopeToUser(interruptedActionSlice.reducer),
  marketData: marketDataReducer,
  marketRefresh: marketRefreshSlice.reducer,
  marketView: marketViewSlice.reducer,
  notificationDelivery: notificationDeliverySlice.reducer,
  portfolioDisplay: portfolioDisplaySlice.reducer,
  news: scopeToUser(newsSlice.reducer),
  pendingRequests: scopeToUser(pendingRequestsSlice.reducer),
  preferences: preferencesSlice.reducer,
  appearance: appearanceSlice.reducer,
  systemLanguage: systemLanguageSlice.reducer,
  recentCoins: scopeToUser(recentCoinsSlice.reducer),
  replay: replaySlice.reducer,
  session: sessionSlice.reducer,
  shownProgress: scopeToUser(shownProgressSlice.reducer),
  savedLessonIds: scopeToUser(savedLessonIdsSlice.reducer),
  unsentResults: unsentResultsSlice.reducer,
  transactions: scopeToUser(transactionsSlice.reducer),
  watchlist: scopeToUser(watchlistSlice.reducer),
  writeQueue: scopeToUser(writeQueueSlice.reducer),
});

export type RootState = ReturnType<typeof rootReducer>;
