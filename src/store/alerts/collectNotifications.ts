import { Platform } from 'react-native';
import uuid from 'react-native-uuid';
import { alertsApi } from '../api/alertsApi';
import type { PushMessage } from '../../api/generated';
import { zPushMessageList } from '../../api/generated/zod.gen';
import { createI18n } from '../../i18n/createI18n';
import { tradingApi } from '../api/tradingApi';
import type { AppThunk } from '../createStore';
import { refreshMarket } from '../market';
import { deviceTokenCreated, notificationDisplayed } from './notificationDeliverySlice';
import { getTargetUrl, isMockTradeTarget } from './notificationTargets';

const RESPONSE_TIMEOUT_MS = 15_000;

function registerDevice(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { sendRequest }) => {
    const token = getState().notificationDelivery.deviceToken ?? uuid.v4();
    dispatch(deviceTokenCreated(token));
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const { error } = await sendRequest({ url: '/v1/push/device', method: 'PUT', data: { token, platform } });
    return !error;
  };
}

/** Skips a message that was displayed before: the server sends it again when an acknowledgement is lost. */
function displayMessages(messages: PushMessage[], generation: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // The headless task has no React tree, and so no i18n instance.
    const { t } = createI18n(getState().preferences.language);
    const channels = {
      coin: { id: 'price_alerts', name: t('alerts.price.title') },
      mockTrade: { id: 'mock_orders', name: t('trading.title') },
      article: { id: 'breaking_news', name: t('alerts.news.title') },
    };
    for (const { id, title, body, target } of messages) {
      const { session, notificationDelivery } = getState();
      if (session.generation !== generation) return;
      if (notificationDelivery.displayedIds.includes(id)) continue;
      const notification = {
        id: String(id),
        title,
        body,
        url: getTargetUrl(target),
        channel: channels[isMockTradeTarget(target) ? 'mockTrade' : target.type],
      };
      await services.notifications.display(notification);
      dispatch(notificationDisplayed(id));
    }
  };
}

/**
 * Fetches this device's pending messages, waiting up to `waitSeconds` for one, then displays and acknowledges them.
 * Registers the device first if the server asks for that. Resolves to whether every step succeeded, and never rejects.
 */
export function collectNotifications(waitSeconds: number, signal?: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { sendRequest, services }) => {
    const { user, generation } = getState().session;
    if (!user) return false;
    const { data, error } = await sendRequest({
      url: '/v1/push/messages',
      params: { waitSeconds },
      timeout: waitSeconds * 1000 + RESPONSE_TIMEOUT_MS,
      signal,
    });
    if (error?.code === 'device_not_registered') return dispatch(registerDevice());
    const messages = zPushMessageList.safeParse(data).data?.items;
    if (!messages) return false;
    if (messages.length === 0) return true;

    dispatch(alertsApi.util.invalidateTags(['Alerts', 'Notifications']));
    if (messages.some(({ target }) => isMockTradeTarget(target)))
      dispatch(tradingApi.util.invalidateTags(['MockAccount']));
    // The price on screen can be 30 s older than the one that fired the alert.
    const hasPriceAlert = messages.some(({ target }) => target.type === 'coin');
    if (hasPriceAlert && getState().device.isForeground) void dispatch(refreshMarket());
    try {
      await dispatch(displayMessages(messages, generation));
    } catch (displayError) {
      services.crashReporter.reportError(displayError);
      return false;
    }
    if (getState().session.generation !== generation) return false;
    const ids = messages.map(({ id }) => id);
    const acknowledgement = await sendRequest({
      url: '/v1/push/acknowledgements',
      method: 'POST',
      data: { ids },
    });
    return !acknowledgement.error;
  };
}
