import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithTimeout } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { createTransaction, installFakePortfolio } from '../../../test/fakePortfolio';
import { refreshMarket } from '../market';
import {
  selectHolding,
  selectHoldings,
  selectIsPortfolioLoaded,
  selectTransactions,
} from '../portfolio/selectors';
import { submitTransactionWrite } from '../portfolio/submitTransactionWrite';
import { endSession, startSession } from '../session/sessionThunks';
import { selectWatchedCoinIds } from '../watchlist/selectors';
import { selectWrites } from './selectors';
import { submitWrite } from './submitWrite';
import { synchronizeWrites, synchronizeUserData } from './synchronize';

const PUT_TRANSACTION = 'PUT /v1/transactions/:id';

async function setUpStore(serverState = {}) {
  const device = createFakeDevice();
  const server = installFakePortfolio(device, serverState);
  const user = createUser();
  const store = await device.openStore({ user });
  await store.dispatch(synchronizeWrites());
  const saveTransaction = (fields = {}) =>
    store.dispatch(
      submitTransactionWrite({ type: 'saveTransaction', transaction: createTransaction(fields) }),
    );
  const getQuantity = () => selectHolding(store.getState(), 'ethereum')?.quantity.toFixed();
  return { device, server, user, store, saveTransaction, getQuantity };
}

async function restartStore(device) {
  await device.restart();
  const store = await device.openStore();
  await store.dispatch(synchronizeWrites());
  return store;
}

describe('the write queue', () => {
  async function restartWithOfflineWrite() {
    const { device, server, saveTransaction } = await setUpStore();
    device.setOnline(false);
    await saveTransaction({ quantity: '7' });
    return { device, server, store: await restartStore(device) };
  }

  it('shows an offline write after a restart', async () => {
    const { store } = await restartWithOfflineWrite();
    expect(selectTransactions(store.getState())).toMatchObject([{ quantity: '7' }]);
  });

  it('sends a stored write on reconnect, and removes it from storage', async () => {
    const { device, server, store } = await restartWithOfflineWrite();
    device.setOnline(true);
    await store.dispatch(synchronizeWrites());
    expect(server.transactions).toMatchObject([{ quantity: '7' }]);
    expect(selectWrites((await restartStore(device)).getState())).toEqual([]);
  });

  it.each([
    ['a timeout', failWithTimeout],
    ['status 500', createErrorResponse(500, 'internal_error')],
    ['status 429', createErrorResponse(429, 'rate_limited')],
  ])('repeats a write with the same writeId after %s, before any later write', async (_failure, handler) => {
    const { device, store, saveTransaction } = await setUpStore();
    device.api.on(PUT_TRANSACTION, handler);
    await saveTransaction();
    await store.dispatch(submitWrite({ type: 'addWatchItem', coinId: 'bitcoin' }));
    const [first, second] = device.api.getRequests(PUT_TRANSACTION);
    expect(second.query.writeId).toBe(first.query.writeId);
    expect(device.api.getRequests('PUT /v1/watchlist/items/:coinId')).toEqual([]);
  });

  describe('a write that is refused on reconnect', () => {
    async function refuseSell() {
      const context = await setUpStore({ transactions: [createTransaction()] });
      const { device, store, saveTransaction } = context;
      device.setOnline(false);
      await saveTransaction({ side: 'sell', quantity: '1' });
      await store.dispatch(submitWrite({ type: 'addWatchItem', coinId: 'bitcoin' }));
      device.api.on(PUT_TRANSACTION, createErrorResponse(409, 'sell_exceeds_holding', 'Too much'));
      device.setOnline(true);
      await store.dispatch(synchronizeWrites());
      return context;
    }

    it('does not count in the holding', async () => {
      expect((await refuseSell()).getQuantity()).toBe('2');
    });

    it('does not block later writes', async () => {
      expect((await refuseSell()).server.coinIds).toEqual(['bitcoin']);
    });

    it('keeps its reason after a restart, and is not sent again', async () => {
      const { device } = await refuseSell();
      expect(selectWrites((await restartStore(device)).getState())).toMatchObject([
        { refusal: { message: 'Too much' } },
      ]);
      expect(device.api.getRequests(PUT_TRANSACTION)).toHaveLength(1);
    });
  });

  describe('a write that finds the sign-in expired', () => {
    async function submitAfterExpiry() {
      const context = await setUpStore();
      context.device.accounts.revokeSessions();
      context.device.api.on('PUT /v1/watchlist/items/:coinId', createErrorResponse(401, 'unauthorized'));
      await context.store.dispatch(submitWrite({ type: 'addWatchItem', coinId: 'bitcoin' }));
      return context;
    }

    it('ends the session without reaching the watchlist', async () => {
      const { server, store } = await submitAfterExpiry();
      expect(store.getState().session.user).toBeNull();
      expect(server.coinIds).toEqual([]);
    });

    it('is sent when the same user signs in again', async () => {
      const { device, user, store } = await submitAfterExpiry();
      const restoredServer = installFakePortfolio(device);
      await store.dispatch(startSession(device.accounts.createSession(user)));
      await store.dispatch(synchronizeWrites());
      expect(restoredServer.coinIds).toEqual(['bitcoin']);
    });
  });

  describe('after another user signs in', () => {
    async function switchUserOffline() {
      const { device, store, saveTransaction } = await setUpStore({
        coinIds: ['bitcoin'],
        transactions: [createTransaction()],
      });
      device.setOnline(false);
      await saveTransaction();
      await store.dispatch(endSession('signedOut'));
      await store.dispatch(startSession(device.accounts.createSession(createUser())));
      await store.dispatch(synchronizeWrites());
      return { device, store };
    }

    it("shows none of the first user's data", async () => {
      const { store } = await switchUserOffline();
      expect(selectTransactions(store.getState())).toEqual([]);
      expect(selectWatchedCoinIds(store.getState())).toEqual([]);
    });

    it("sends none of the first user's writes", async () => {
      const { device, store } = await switchUserOffline();
      device.setOnline(true);
      await store.dispatch(synchronizeWrites());
      expect(device.api.getRequests(PUT_TRANSACTION)).toEqual([]);
    });
  });

  it.each([
    ['offline', (device) => device.setOnline(false)],
    ['when the server does not answer', (device) => device.api.on(PUT_TRANSACTION, failWithTimeout)],
  ])('refuses a sell above the holding %s', async (_condition, disconnect) => {
    const { device, store, saveTransaction } = await setUpStore({ transactions: [createTransaction()] });
    disconnect(device);
    expect(await saveTransaction({ side: 'sell', quantity: '3' })).toEqual({ status: 'exceedsHolding' });
    expect(selectWrites(store.getState())).toEqual([]);
  });

  it('reports a write that the phone cannot store, and does not show it', async () => {
    const { device, saveTransaction, getQuantity } = await setUpStore();
    device.services.storage.setItem.mockRejectedValue(new Error('Disk full'));
    expect(await saveTransaction()).toEqual({ status: 'notStored' });
    expect(getQuantity()).toBeUndefined();
  });

  // Phones hold records in exactly this form. Add cases for later versions; never edit these.
  it('sends version 1 records in order, and leaves an unreadable record in storage', async () => {
    const { device, server, user } = await setUpStore({ coinIds: ['solana'] });
    const transaction =
      '{"id":"1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed","coinId":"bitcoin","side":"buy","quantity":"1","priceUsd":"5","isPriceEstimated":false,"date":"2024-03-10","note":""}';
    const operations = [
      '{"type":"addWatchItem","coinId":"bitcoin"}',
      '{"type":"addWatchItem","coinId":"ethereum"}',
      '{"type":"removeWatchItem","coinId":"solana"}',
      '{"type":"reorderWatchlist","coinIds":["ethereum","bitcoin"]}',
      `{"type":"deleteTransaction","transaction":${transaction}}`,
      `{"type":"saveTransaction","transaction":${transaction}}`,
    ];
    device.storedItems.set(`writeQueue/${user.id}/newer`, '{"version":99}');
    for (const [index, operation] of [...operations.entries()].reverse()) {
      const text = `{"version":1,"write":{"id":"w${index}","sequenceNumber":${index},"operation":${operation},"refusal":null}}`;
      device.storedItems.set(`writeQueue/${user.id}/w${index}`, text);
    }
    await restartStore(device);
    expect(server).toMatchObject({
      coinIds: ['ethereum', 'bitcoin'],
      transactions: [JSON.parse(transaction)],
    });
    expect([...device.storedItems.keys()].filter((key) => key.startsWith('writeQueue/'))).toEqual([
      `writeQueue/${user.id}/newer`,
    ]);
  });
});

describe('the stored history', () => {
  const createTransactions = (count: number) =>
    Array.from({ length: count }, () => createTransaction({ quantity: '1' }));

  it('downloads every page, and has all transactions after an offline restart', async () => {
    const { device } = await setUpStore({ transactions: createTransactions(250), pageSize: 100 });
    device.setOnline(false);
    expect(selectHoldings((await restartStore(device)).getState())[0]?.quantity.toFixed()).toBe('250');
  });

  it('rewrites one page and the manifest for a write, and downloads nothing', async () => {
    const { device, store, saveTransaction } = await setUpStore({ transactions: createTransactions(250) });
    await flushPromises();
    device.services.storage.setItem.mockClear();
    await saveTransaction();
    await store.dispatch(synchronizeUserData());
    expect(
      device.services.storage.setItem.mock.calls.filter(([key]) => key.startsWith('cache/transactions/')),
    ).toHaveLength(2);
    expect(device.api.getRequests('GET /v1/transactions')).toHaveLength(1);
  });

  it("downloads another device's change when a write skips a revision", async () => {
    const { server, saveTransaction, getQuantity } = await setUpStore();
    Object.assign(server, { transactions: createTransactions(1), revision: 2 });
    await saveTransaction({ quantity: '2' });
    expect(getQuantity()).toBe('3');
  });

  it('shows no partial portfolio when a stored page is missing', async () => {
    const { device } = await setUpStore({ transactions: createTransactions(250) });
    await flushPromises();
    device.storedItems.delete('cache/transactions/3');
    device.setOnline(false);
    const state = (await restartStore(device)).getState();
    expect(selectIsPortfolioLoaded(state)).toBe(false);
    expect(selectHoldings(state)).toEqual([]);
  });

  it('does not replay the transactions for a price refresh', async () => {
    const { store } = await setUpStore({ transactions: createTransactions(3) });
    const holdings = selectHoldings(store.getState());
    await store.dispatch(refreshMarket());
    expect(store.getState().marketData.coinsById.ethereum?.priceUsd).toBe('3000');
    expect(selectHoldings(store.getState())).toBe(holdings);
  });
});
