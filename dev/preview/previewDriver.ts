import { CommonActions } from '@react-navigation/native';
import { setupListeners } from '@reduxjs/toolkit/query';
import type { Currency, ReplayCandle, ReplayScenarioId, Session } from '../../src/api/generated';
import { rescaleCandles } from '../../src/domain/replay/candles';
import type { Language } from '../../src/i18n/languages';
import { navigationRef } from '../../src/routes/routes';
import { themeChanged, type ThemePreference } from '../../src/store/appearanceSlice';
import type { AppStore } from '../../src/store/createStore';
import { currencyChanged } from '../../src/store/currency/currencySlices';
import { refreshMarket } from '../../src/store/market';
import { languageChanged, onboardingCompleted } from '../../src/store/preferencesSlice';
import { replayStarted } from '../../src/store/replay/replaySlice';
import { startSession } from '../../src/store/session/sessionThunks';
import { openLink } from '../services/links';
import { updateSimulatedDevice } from '../services/simulatedDevice';
import { findTextDefects } from './textAudit/findTextDefects';

const MAX_AUDIT_COUNT = 10;
const AUDIT_INTERVAL_MS = 200;

/** An onLayout handler needs one frame to run and another to render its result. */
async function waitForLayout() {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

/** A layout can take further passes after a resize, so only the defects that remain after MAX_AUDIT_COUNT audits are reported. */
async function findPersistentTextDefects(language: Language) {
  await waitForLayout();
  let defects = findTextDefects(language);
  for (let auditCount = 1; auditCount < MAX_AUDIT_COUNT && defects.length > 0; auditCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, AUDIT_INTERVAL_MS));
    await waitForLayout();
    defects = findTextDefects(language);
  }
  return defects;
}

/** A tab with a new key is unmounted until its next visit. */
function unmountCoveredScreens() {
  const rootState = navigationRef.getRootState();
  const topRoute = rootState?.routes.at(-1);
  if (!rootState || !topRoute) return;
  const tabState = topRoute.state;
  const state = tabState && {
    index: tabState.index,
    routes: tabState.routes.map(({ key, name, params }, index) =>
      index === tabState.index ? { key, name, params } : { name },
    ),
  };
  navigationRef.resetRoot({ routes: [{ ...topRoute, state }] });
}

/** Refetches every subscribed query, as a return to the foreground does. */
function refetchQueries(store: AppStore) {
  setupListeners(store.dispatch, (dispatch, { onFocus }) => {
    dispatch(onFocus());
    return () => undefined;
  });
}

/** Lets the panel and the end-to-end tests set the app's state and route directly. */
export function createPreviewDriver(store: AppStore) {
  return {
    completeOnboarding: () => store.dispatch(onboardingCompleted()),
    setLanguage: (language: Language) => store.dispatch(languageChanged(language)),
    setCurrency: (currency: Currency) => store.dispatch(currencyChanged(currency)),
    setTheme: (theme: ThemePreference) => store.dispatch(themeChanged(theme)),
    startSession: (session: Session) => store.dispatch(startSession(session)),
    getRouteNames: () => (navigationRef.isReady() ? navigationRef.getRootState()?.routeNames : undefined),
    navigate: (name: string, params?: object) =>
      navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true })),
    async refreshData() {
      refetchQueries(store);
      await store.dispatch(refreshMarket());
    },
    startReplay: (scenarioId: ReplayScenarioId, candles: ReplayCandle[]) =>
      store.dispatch(
        replayStarted({ id: crypto.randomUUID(), scenarioId, seed: 0.5, candles: rescaleCandles(candles) }),
      ),
    openLink,
    unmountCoveredScreens,
    updateSimulatedDevice,
    auditText(language: Language) {
      store.dispatch(languageChanged(language));
      return findPersistentTextDefects(language);
    },
    async waitForImages() {
      await Promise.allSettled([...document.images].map((image) => image.decode()));
      await waitForLayout();
    },
  };
}

declare global {
  interface Window {
    preview: ReturnType<typeof createPreviewDriver>;
  }
}
