import { createUser } from './factories';
import { createErrorResponse } from './fakeApi';
import { createFakeDevice } from './fakeDevice';
import { createTransaction, installFakePortfolio } from './fakePortfolio';
import { refreshMarket } from '../src/store/market';
import { selectWrites } from '../src/store/writeQueue/selectors';
import { submitWrite } from '../src/store/writeQueue/submitWrite';
import { synchronizeWrites } from '../src/store/writeQueue/synchronize';

export async function setUpDevice(transactions = [createTransaction()]) {
  const device = createFakeDevice();
  const server = installFakePortfolio(device, { transactions });
  const store = await device.openStore({ user: createUser() });
  await store.dispatch(synchronizeWrites());
  await store.dispatch(refreshMarket());
  return { device, server, store };
}

/** Queues a sell offline that the server refuses on reconnect. Resolves to the write's id. */
export async function queueRefusedSell({ device, store }) {
  device.setOnline(false);
  await store.dispatch(
    submitWrite({
      type: 'saveTransaction',
      transaction: createTransaction({ side: 'sell', quantity: '1.5' }),
    }),
  );
  device.api.on(
    'PUT /v1/transactions/:id',
    createErrorResponse(409, 'sell_exceeds_holding', 'You hold less.'),
  );
  device.setOnline(true);
  await store.dispatch(synchronizeWrites());
  return selectWrites(store.getState())[0].id;
}
