import { createUser } from '../../../test/factories';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { installFakePortfolio } from '../../../test/fakePortfolio';
import { synchronizeUserData } from '../writeQueue/synchronize';
import { selectHolding } from './selectors';
import { PAGE_COUNT } from './transactionsSlice';

// Phones hold records in exactly these forms. Never edit them.

const BUY =
  '{"coinId":"ethereum","side":"buy","quantity":"10","priceUsd":"50","date":"2024-03-01","note":"","isPriceEstimated":false,"id":"00000000-0000-4000-8000-000000000001"}';
const SELL =
  '{"coinId":"ethereum","side":"sell","quantity":"10","priceUsd":"100","date":"2024-03-02","note":"","isPriceEstimated":false,"id":"00000000-0000-4000-8000-000000000002"}';
const SAME_DAY_BUY =
  '{"coinId":"ethereum","side":"buy","quantity":"10","priceUsd":"90","date":"2024-03-02","note":"","isPriceEstimated":false,"id":"00000000-0000-4000-8000-000000000003"}';

/** Opens an updated app offline, on the first release's copy of `copiedRecords` and its queue of `queuedRecords`. */
async function openUpdatedApp(copiedRecords: string[], queuedRecords: string[] = []) {
  const device = createFakeDevice();
  const server = installFakePortfolio(device);
  const user = createUser();
  device.setOnline(false);
  await device.openStore({ user });
  await flushPromises();
  await device.restart();

  const storeCacheItem = (key: string, value: string) =>
    device.storedItems.set(
      `cache/transactions/${key}`,
      `{"version":1,"appVersion":"1.0.0","userId":"${user.id}","value":${value}}`,
    );
  storeCacheItem('manifest', `{"revision":1,"pageRevisions":[${Array(PAGE_COUNT).fill(1)}]}`);
  for (let index = 0; index < PAGE_COUNT; index++)
    storeCacheItem(String(index), `{"revision":1,"transactions":[${index === 0 ? copiedRecords : ''}]}`);
  queuedRecords.forEach((record, index) =>
    device.storedItems.set(
      `writeQueue/${user.id}/w${index}`,
      `{"version":1,"write":{"id":"w${index}","sequenceNumber":${index},"operation":{"type":"saveTransaction","transaction":${record}},"refusal":null}}`,
    ),
  );
  device.services.appVersion = '2.0.0';
  const store = await device.openStore();
  await store.dispatch(synchronizeUserData());

  async function reconnectDevice() {
    device.setOnline(true);
    await store.dispatch(synchronizeUserData());
  }
  function getFigures() {
    const holding = selectHolding(store.getState(), 'ethereum');
    return { averageCost: holding?.averageCost?.toFixed(), realizedPnl: holding?.realizedPnl.toFixed() };
  }
  return { device, server, reconnectDevice, getFigures };
}

// The first release applied buys before sells; in the order of entry the figures would be 90 and 500.
const FIRST_RELEASE_FIGURES = { averageCost: '70', realizedPnl: '300' };

it("shows the phone's copy with its old figures while offline", async () => {
  const { getFigures } = await openUpdatedApp([BUY, SELL, SAME_DAY_BUY]);
  expect(getFigures()).toEqual(FIRST_RELEASE_FIGURES);
});

it('downloads the transactions again although the revision is the same', async () => {
  const { device, reconnectDevice } = await openUpdatedApp([BUY]);
  await reconnectDevice();
  expect(device.api.getRequests('GET /v1/transactions')).toHaveLength(1);
});

it('shows queued writes with their old figures while offline', async () => {
  const { getFigures } = await openUpdatedApp([BUY], [SELL, SAME_DAY_BUY]);
  expect(getFigures()).toEqual(FIRST_RELEASE_FIGURES);
});

it('keeps those figures once the server has the queued writes', async () => {
  const { server, reconnectDevice, getFigures } = await openUpdatedApp([], [BUY, SELL, SAME_DAY_BUY]);
  await reconnectDevice();
  expect(server.transactions).toHaveLength(3);
  expect(getFigures()).toEqual(FIRST_RELEASE_FIGURES);
});
