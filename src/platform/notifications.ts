import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import type {
  DeepLinkSource,
  KeyValueStorage,
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../services/PlatformServices';
import { fillColors } from '../theme';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

function createTapSource(): DeepLinkSource {
  const listeners = new Set<(url: string) => void>();
  // A tap that launches the app on iOS arrives before the store has loaded and subscribed.
  let undeliveredUrl: string | null = null;

  function handleEvent({ type, detail }: Event) {
    const url = getUrl(detail.notification);
    if (type !== EventType.PRESS || url === null) return;
    // Android also stores every tap as the initial notification until it is read, for the next activity.
    if (Platform.OS === 'android') void notifee.getInitialNotification();
    if (listeners.size === 0) undeliveredUrl = url;
    listeners.forEach((listener) => listener(url));
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    // On iOS, Notifee deprecates this call in favor of the event, and it can stay pending.
    getInitialUrl: async () =>
      Platform.OS === 'android' ? getUrl((await notifee.getInitialNotification())?.notification) : null,
    subscribe(listener) {
      listeners.add(listener);
      if (undeliveredUrl !== null) listener(undeliveredUrl);
      undeliveredUrl = null;
      return () => listeners.delete(listener);
    },
  };
}

/** Notifee renders a title and a body as HTML on Android, and a headline is a publisher's text. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** For an existing channel this updates only the name, which therefore follows the app's language. */
function createChannel({ channel }: LocalNotification): Promise<string> {
  return notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
}

function toNotifeeNotification({ id, channel, title, body, url }: LocalNotification): Notification {
  return {
    id,
    title: escapeForPlatform(title),
    body: escapeForPlatform(body),
    data: { url },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: fillColors.accent,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeForPlatform(body) },
    },
    ios: { sound: 'default', threadId: channel.id },
  };
}

async function displayNotification(notification: LocalNotification): Promise<void> {
  await createChannel(notification);
  await notifee.displayNotification(toNotifeeNotification(notification));
}

async function replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  // iOS rejects a request without the permission.
  if ((await notifee.getNotificationSettings()).authorizationStatus <= AuthorizationStatus.DENIED) return;
  for (const notification of notifications) {
    await createChannel(notification);
    // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission and can be minutes late.
    await notifee.createTriggerNotification(toNotifeeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.timeMs,
    });
  }
}

/** Call it while the entry point is evaluated: Notifee needs its background handler before the first event. */
export function createNotifications(storage: KeyValueStorage): Notifications {
  // An unfinished replacement would otherwise schedule notifications after a later call has cancelled them.
  const scheduleMutex = new Mutex();

  async function toPermission({
    authorizationStatus,
  }: NotificationSettings): Promise<NotificationPermission> {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    // Android reports DENIED before the first request too.
    const isUnrequested =
      Platform.OS === 'android' && (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null;
    return isUnrequested ? 'undetermined' : 'denied';
  }

  return {
    ...createTapSource(),
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return toPermission(await notifee.requestPermission());
    },
    display: displayNotification,
    replaceScheduled: (notifications) =>
      scheduleMutex.runExclusive(() => replaceScheduledNotifications(notifications)),
    cancelAll: () => scheduleMutex.runExclusive(() => notifee.cancelAllNotifications()),
  };
}
