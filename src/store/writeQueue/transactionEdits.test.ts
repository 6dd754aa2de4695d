import { createErrorResponse } from '../../../test/fakeApi';
import { createTransaction } from '../../../test/fakePortfolio';
import { createCoinList } from '../../../test/marketFactories';
import { setUpDevice } from '../../../test/portfolioScreens';
import type { Transaction } from '../../api/generated';
import { coinListReceived } from '../market/marketDataSlice';
import { selectTransactions } from '../portfolio/selectors';
import { selectWrites } from './selectors';
import { submitWrite } from './submitWrite';
import { synchronizeUserData } from './synchronize';

const buy = createTransaction({ quantity: '20' });

async function setUpOfflineDevice() {
  const { device, server, store } = await setUpDevice([buy]);
  device.setOnline(false);
  return {
    device,
    server,
    store,
    editTransaction: (base: Transaction, changes: Partial<Transaction>) =>
      store.dispatch(submitWrite({ type: 'editTransaction', base, transaction: { ...base, ...changes } })),
    changeOnOtherDevice: (transactions: Transaction[]) =>
      Object.assign(server, { transactions, revision: server.revision + 1 }),
    async reconnectDevice() {
      device.setOnline(true);
      await store.dispatch(synchronizeUserData());
    },
  };
}

describe('an offline edit', () => {
  it('sends only the changed field and its previous value', async () => {
    const { device, editTransaction, reconnectDevice } = await setUpOfflineDevice();
    await editTransaction(buy, { note: 'Ledger' });
    await reconnectDevice();
    expect(device.api.getRequests('PATCH /v1/transactions/:id')[0].body).toEqual({
      changes: { note: 'Ledger' },
      previous: { note: '' },
    });
  });

  it('names the time of the quotes at its entry, also after a restart and newer quotes', async () => {
    const { device, store, editTransaction } = await setUpOfflineDevice();
    store.dispatch(coinListReceived(createCoinList([{}], '2027-01-10T09:00:00.000Z')));
    await editTransaction(buy, { quantity: '30' });
    await device.restart();
    const restartedStore = await device.openStore();
    restartedStore.dispatch(coinListReceived(createCoinList([{}], '2027-01-11T09:00:00.000Z')));
    device.setOnline(true);
    await restartedStore.dispatch(synchronizeUserData());
    expect(device.api.getRequests('PATCH /v1/transactions/:id')).toMatchObject([
      { query: { quotedAt: '2027-01-10T09:00:00.000Z' } },
    ]);
  });

  it("keeps another device's correction of another field", async () => {
    const { store, editTransaction, changeOnOtherDevice, reconnectDevice } = await setUpOfflineDevice();
    await editTransaction(buy, { note: 'Ledger' });
    changeOnOtherDevice([{ ...buy, quantity: '25' }]);
    await reconnectDevice();
    expect(selectTransactions(store.getState())).toMatchObject([{ quantity: '25', note: 'Ledger' }]);
  });

  it('stays as a refused write when another device deleted the transaction', async () => {
    const { store, editTransaction, changeOnOtherDevice, reconnectDevice } = await setUpOfflineDevice();
    await editTransaction(buy, { note: 'Ledger' });
    changeOnOtherDevice([]);
    await reconnectDevice();
    expect(selectTransactions(store.getState())).toEqual([]);
    expect(selectWrites(store.getState())).toMatchObject([{ refusal: { code: 'transaction_deleted' } }]);
  });

  it('leaves one refused write for two edits of a field that another device changed', async () => {
    const { store, editTransaction, changeOnOtherDevice, reconnectDevice } = await setUpOfflineDevice();
    await editTransaction(buy, { quantity: '21' });
    await editTransaction({ ...buy, quantity: '21' }, { note: 'Ledger' });
    changeOnOtherDevice([{ ...buy, quantity: '25' }]);
    await reconnectDevice();
    expect(selectWrites(store.getState())).toMatchObject([
      {
        operation: { base: { quantity: '20', note: '' }, transaction: { quantity: '21', note: 'Ledger' } },
        refusal: { code: 'transaction_conflict' },
      },
    ]);
  });
});

describe('a sell of 15 that the server refuses on reconnect', () => {
  const sell = createTransaction({ side: 'sell', quantity: '15' });

  async function queueSell() {
    const context = await setUpOfflineDevice();
    await context.store.dispatch(submitWrite({ type: 'saveTransaction', transaction: sell }));
    context.device.api.on('PUT /v1/transactions/:id', ({ body }) => {
      if (body.quantity === '15') return createErrorResponse(409, 'sell_exceeds_holding');
      context.changeOnOtherDevice([buy, { ...sell, ...body }]);
      return { revision: context.server.revision, isApplied: true, transaction: { ...sell, ...body } };
    });
    return context;
  }

  it('is saved as its offline correction to 3, and leaves no refused write', async () => {
    const { device, store, editTransaction, reconnectDevice } = await queueSell();
    await editTransaction(sell, { quantity: '3' });
    await reconnectDevice();
    expect(selectTransactions(store.getState())).toMatchObject([{ side: 'sell', quantity: '3' }, buy]);
    expect(selectWrites(store.getState())).toEqual([]);
    expect([...device.storedItems.keys()].filter((key) => key.startsWith('writeQueue/'))).toEqual([]);
  });

  it('leaves no refused write when it was deleted offline', async () => {
    const { store, reconnectDevice } = await queueSell();
    await store.dispatch(submitWrite({ type: 'deleteTransaction', transaction: sell }));
    await reconnectDevice();
    expect(selectWrites(store.getState())).toEqual([]);
  });
});
