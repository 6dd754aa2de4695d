import { createFakeDevice } from '../../../test/fakeDevice';

it('starts without a stored feed that has no pages', async () => {
  const device = createFakeDevice();
  const entry = { cacheKey: 'getNewsFeed({})', originalArgs: {}, data: { items: [] }, fulfilledTimeStamp: 1 };
  const record = { version: 1, appVersion: device.services.appVersion, userId: null, value: [entry] };
  device.storedItems.set('cache/query/getNewsFeed', JSON.stringify(record));

  const store = await device.openStore();

  expect(store.getState().api.queries).toEqual({});
  expect(device.services.crashReporter.reportError).toHaveBeenCalledTimes(1);
});
