import { nativeModules } from '../../test/nativeModules';
import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createNotifications } from './notifications';

const { NotifeeApiModule } = nativeModules;
const isAndroid = Platform.OS === 'android';

const NOTIFICATION = {
  id: '7',
  channel: { id: 'prices', name: 'Kursalarme' },
  title: 'BTC above 70,000',
  body: 'Bitcoin reached 70,100.',
  url: 'paperwick://coins/bitcoin',
};

function setUpNotifications() {
  const items = new Map();
  return createNotifications({
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  });
}

function emitEvent(type: EventType) {
  const notification = { data: { url: NOTIFICATION.url } };
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });
}

it("displays a notification that passes Notifee's validation", async () => {
  await setUpNotifications().display(NOTIFICATION);

  expect(NotifeeApiModule.displayNotification.mock.lastCall[0]).toMatchObject({
    id: '7',
    title: NOTIFICATION.title,
    data: { url: NOTIFICATION.url },
    ...(isAndroid && {
      android: { channelId: 'prices', smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    }),
  });
});

it('creates the channel under its translated name, on Android only', async () => {
  await setUpNotifications().display(NOTIFICATION);

  const channelNames = NotifeeApiModule.createChannel.mock.calls.map(([channel]) => channel.name);
  expect(channelNames).toEqual(isAndroid ? ['Kursalarme'] : []);
});

it("keeps a headline's markup as text", async () => {
  await setUpNotifications().display({ ...NOTIFICATION, body: 'S&P <b>falls' });

  expect(NotifeeApiModule.displayNotification.mock.lastCall[0].body).toBe(
    isAndroid ? 'S&amp;P &lt;b>falls' : 'S&P <b>falls',
  );
});

it("schedules a notification that passes Notifee's validation", async () => {
  const timeMs = Date.now() + 3_600_000;

  await setUpNotifications().replaceScheduled([{ ...NOTIFICATION, timeMs }]);

  expect(NotifeeApiModule.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: '7' },
    { timestamp: timeMs },
  ]);
});

it('cancels after an unfinished replacement has scheduled its notifications', async () => {
  const notifications = setUpNotifications();

  void notifications.replaceScheduled([{ ...NOTIFICATION, timeMs: Date.now() + 3_600_000 }]);
  await notifications.cancelAll();

  expect(NotifeeApiModule.cancelAllNotifications.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    NotifeeApiModule.createTriggerNotification.mock.invocationCallOrder.at(-1),
  );
});

const DENIED = { authorizationStatus: AuthorizationStatus.DENIED };

it('reports the permission as undetermined before the first request', async () => {
  NotifeeApiModule.getNotificationSettings.mockResolvedValueOnce(
    isAndroid ? DENIED : { authorizationStatus: AuthorizationStatus.NOT_DETERMINED },
  );

  expect(await setUpNotifications().getPermission()).toBe('undetermined');
});

it('reports a refused request as denied', async () => {
  NotifeeApiModule.requestPermission.mockResolvedValueOnce(DENIED);

  expect(await setUpNotifications().requestPermission()).toBe('denied');
});

it('reports the permission as denied after a refused request', async () => {
  const notifications = setUpNotifications();
  NotifeeApiModule.requestPermission.mockResolvedValueOnce(DENIED);
  NotifeeApiModule.getNotificationSettings.mockResolvedValueOnce(DENIED);

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});

it('reports an authorized status as granted', async () => {
  expect(await setUpNotifications().getPermission()).toBe('granted');
});

it('yields the URL of a tap, and of no other event', () => {
  const listener = jest.fn();
  setUpNotifications().subscribe(listener);

  [EventType.DELIVERED, EventType.PRESS, EventType.DISMISSED].forEach(emitEvent);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.url]]);
});

it('delivers a tap that arrives before the first subscriber', () => {
  const notifications = setUpNotifications();
  const listener = jest.fn();

  emitEvent(EventType.PRESS);
  notifications.subscribe(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.url]]);
});

it('clears the stored copy of a handled tap, on Android only', () => {
  setUpNotifications().subscribe(jest.fn());

  emitEvent(EventType.PRESS);

  expect(NotifeeApiModule.getInitialNotification.mock.calls.length > 0).toBe(isAndroid);
});

it('reads the notification that launched the app, on Android only', async () => {
  NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({
    notification: { data: { url: NOTIFICATION.url } },
  });

  expect(await setUpNotifications().getInitialUrl()).toBe(isAndroid ? NOTIFICATION.url : null);
});
