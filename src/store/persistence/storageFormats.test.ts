import '../../../test/nativeModules';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createNotifications } from '../../platform/notifications';
import { synchronizeUserData } from '../writeQueue/synchronize';
import { isCacheKey } from './cacheItems';
import { persistedItems } from './persistedItems';

// Phones hold exactly these texts. Add records for a new key or version; never edit an existing one.

const USER_ID = '6f1c2a9e-4b7d-4c58-9a31-0d2e8b5f7c44';

const VERSION_1_SECRET = `{"userId":"${USER_ID}","tokens":{"accessToken":"access-1","refreshToken":"refresh-1"}}`;

/** Each value differs from the app's default, so that a record which is dropped fails the test. */
const VERSION_1_RECORDS = {
  currentUser: `{"version":1,"appVersion":"1.0.0","userId":null,"value":{"id":"${USER_ID}","email":"ada@example.com","isEmailConfirmed":true,"hasPassword":true,"displayName":"Ada","language":"tr","timeZone":"Europe/Istanbul","createdAt":"2027-01-05T09:00:00.000Z","xp":120,"level":2,"league":"silver","leagueGroupId":null,"streakDays":3,"lastTaskDate":"2027-01-09"}}`,
  preferences:
    '{"version":1,"appVersion":"1.0.0","userId":null,"value":{"language":"tr","isOnboardingComplete":true}}',
  appearance: '{"version":1,"appVersion":"2.0.0","userId":null,"value":{"theme":"light"}}',
  chartSettings:
    '{"version":1,"appVersion":"1.0.0","userId":null,"value":{"mode":"candles","indicators":{"movingAverages":false,"bollingerBands":true,"rsi":true}}}',
  notificationDelivery:
    '{"version":1,"appVersion":"1.0.0","userId":null,"value":{"deviceToken":"0b9d6c1e-7a52-4f03-8e6b-2c4a1d9f3e70","displayedIds":[7,8]}}',
  news: '{"version":1,"appVersion":"1.0.0","userId":null,"value":{"readKeys":["story-1:2027-01-09"],"guestLanguages":["de","en"]}}',
  portfolioDisplay:
    '{"version":1,"appVersion":"1.0.0","userId":null,"value":{"areAmountsHidden":true,"sortKey":"pnlPct"}}',
  notificationPermissionRequested: 'true',
  [`writeQueue/${USER_ID}/w1`]:
    '{"version":1,"write":{"id":"w1","sequenceNumber":1,"operation":{"type":"addWatchItem","coinId":"solana"},"refusal":null}}',
  [`writeQueue/${USER_ID}/w2`]:
    '{"version":1,"write":{"id":"w2","sequenceNumber":2,"operation":{"type":"saveTransaction","transaction":{"id":"a3e85d10-92c6-4b7f-b1d4-5f60c7e2a819","coinId":"ethereum","side":"sell","quantity":"3","priceUsd":"3000.5","isPriceEstimated":false,"date":"2027-01-08","note":"Rent"}},"refusal":{"status":409,"code":"sell_exceeds_holding","message":"Too much"}}}',
};

/** The slices that release 2.0.0 added, each with a value that differs from its default. */
const RELEASE_2_SLICES = {
  firstUse: { isNewInstall: false, pendingHints: ['usdt'] },
  dailyReminder: { isEnabled: true, timeOfDay: '07:45' },
  unsentResults: [
    { type: 'lesson', id: 'completion-1', lessonId: 'stop_loss', userId: null },
    {
      type: 'replay',
      id: 'r0',
      userId: USER_ID,
      result: {
        scenarioId: null,
        startDate: '2020-01-11',
        returnPct: 5.8,
        holdingReturnPct: -9.1,
        tradeCount: 2,
        randomBaselinePercentile: 84,
      },
    },
  ],
  displayCurrency: { currency: 'TRY' },
  feedRates: {
    rateDates: { TRY: '2027-01-11' },
    feedTable: { dates: ['2027-01-11'], unitsPerUsd: { TRY: [52] } },
  },
  referenceRates: { dates: ['2026-12-31'], unitsPerUsd: { TRY: [51.8] } },
  appearance: { theme: 'light' },
  marketView: { tab: 'gainers', sort: { column: 'change', isDescending: true }, period: '7d' },
  replay: {
    active: {
      id: 'r1',
      scenarioId: 'peak_2017',
      seed: 0.25,
      candles: [{ date: '2017-09-02', open: 107, high: 108, low: 96, close: 100, volume: 22000 }],
      decisions: [
        { day: 0, type: 'buy', amountUsdt: 2500 },
        { day: 0, type: 'plan', stopPrice: 90, targetPrice: null },
        { day: 2, type: 'sell' },
      ],
      day: 34,
    },
    playedScenarioIds: ['peak_2017'],
  },
  systemLanguage: { language: 'en' },
};

const parseRecord = (key: string) => JSON.parse(VERSION_1_RECORDS[key]);

/** Starts a later release offline, so that the state comes from the records alone. */
async function openRecords(records = VERSION_1_RECORDS) {
  const device = createFakeDevice();
  Object.entries(records).forEach(([key, text]) => device.storedItems.set(key, text));
  device.secret = VERSION_1_SECRET;
  device.services.appVersion = '99.0.0';
  device.setOnline(false);
  const store = await device.openStore({ isOnboardingComplete: false });
  await store.dispatch(synchronizeUserData());
  return { device, state: store.getState() };
}

afterEach(() => jest.restoreAllMocks());

it('has a record of every persisted item outside the cache', () => {
  const durableKeys = persistedItems.map(({ key }) => key).filter((key) => !isCacheKey(key));

  expect(Object.keys({ ...VERSION_1_RECORDS, ...RELEASE_2_SLICES })).toEqual(
    expect.arrayContaining(durableKeys),
  );
});

it.each(Object.entries(RELEASE_2_SLICES))('opens the %s record of release 2.0.0', async (key, value) => {
  const record = JSON.stringify({ version: 1, appVersion: '2.0.0', userId: null, value });

  const { state } = await openRecords({ ...VERSION_1_RECORDS, [key]: record });

  expect(state[key]).toEqual(value);
});

it('opens the version 1 session, settings and queued writes whole', async () => {
  const { device, state } = await openRecords();

  expect(state).toMatchObject({
    session: {
      user: parseRecord('currentUser').value,
      tokens: { accessToken: 'access-1', refreshToken: 'refresh-1' },
    },
    preferences: parseRecord('preferences').value,
    appearance: parseRecord('appearance').value,
    chartSettings: parseRecord('chartSettings').value,
    notificationDelivery: parseRecord('notificationDelivery').value,
    news: parseRecord('news').value,
    portfolioDisplay: parseRecord('portfolioDisplay').value,
    writeQueue: { writes: ['w1', 'w2'].map((id) => parseRecord(`writeQueue/${USER_ID}/${id}`).write) },
  });
  expect(device.services.crashReporter.reportError).not.toHaveBeenCalled();
});

it("opens Android's version 1 record of a refused notification permission", async () => {
  const { device } = await openRecords();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(notifee, 'getNotificationSettings')
    .mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await createNotifications(device.services.storage).getPermission()).toBe('denied');
});

it('restores a setting that was stored with another version', async () => {
  const preferences = JSON.stringify({ ...parseRecord('preferences'), version: 0 });

  const { state } = await openRecords({ ...VERSION_1_RECORDS, preferences });

  expect(state.preferences).toEqual({ language: 'tr', isOnboardingComplete: true });
});

it('keeps the session when the stored user lacks a field that the API requires', async () => {
  const record = parseRecord('currentUser');
  delete record.value.streakDays;

  const { state } = await openRecords({ ...VERSION_1_RECORDS, currentUser: JSON.stringify(record) });

  expect(state.session.user).toMatchObject({ id: USER_ID });
});
