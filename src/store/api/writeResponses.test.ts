import { createPriceAlert } from '../../../test/alertFactories';
import { createUser } from '../../../test/factories';
import { createErrorResponse, neverRespond } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import {
  createClosedTrade,
  createLimitOrder,
  createMockAccount,
  createPosition,
  createReceipt,
  createUuid,
} from '../../../test/tradingFactories';
import { alertsApi } from './alertsApi';
import { journalApi } from './journalApi';

const { endpoints } = journalApi;
const position = createPosition();

/** Loads `query` from `route`, then sends `write` while no refetch is answered, and returns the cached result. */
async function getResultAfterWrite(
  { route, query, argument = undefined, result },
  [writeRoute, response],
  write,
) {
  const device = createFakeDevice();
  const store = await device.openStore({ user: createUser() });
  device.api.on(route, result);
  await store.dispatch(query.initiate(argument));
  device.api.on(route, neverRespond);
  device.api.on(writeRoute, response);
  await store.dispatch(write);
  await flushPromises();
  return query.select(argument)(store.getState()).data;
}

describe('before its refetch has ended, the account', () => {
  const getAccountAfterWrite = (fields, handler, write) =>
    getResultAfterWrite(
      { route: 'GET /v1/mock/account', query: endpoints.getMockAccount, result: createMockAccount(fields) },
      handler,
      write,
    );
  const sellReceipt = { ...createReceipt({ side: 'sell' }), trade: createClosedTrade(), cashUsdt: '53000' };

  it("has a buy's position and cash, less the reserved cash", async () => {
    const account = await getAccountAfterWrite(
      { availableUsdt: '45000' },
      ['POST /v1/mock/orders', createReceipt()],
      endpoints.placeOrder.initiate({}),
    );
    expect(account).toMatchObject({ cashUsdt: '20000', availableUsdt: '15000', positions: [position] });
  });

  it('has one position after a second buy', async () => {
    const account = await getAccountAfterWrite(
      { positions: [createPosition({ quantity: '0.1' })] },
      ['POST /v1/mock/orders', createReceipt()],
      endpoints.placeOrder.initiate({}),
    );
    expect(account.positions).toEqual([position]);
  });

  it('lacks a sold position', async () => {
    const account = await getAccountAfterWrite(
      { cashUsdt: '20000', positions: [position] },
      ['POST /v1/mock/orders', sellReceipt],
      endpoints.placeOrder.initiate({}),
    );
    expect(account).toMatchObject({ availableUsdt: '53000', positions: [] });
  });

  it('leads to closed trades that have the sold one', async () => {
    const { pages } = await getResultAfterWrite(
      {
        route: 'GET /v1/mock/trades',
        query: endpoints.getClosedTrades,
        argument: { archived: false },
        result: { items: [], nextCursor: null },
      },
      ['POST /v1/mock/orders', sellReceipt],
      endpoints.placeOrder.initiate({}),
    );
    expect(pages[0].items).toEqual([sellReceipt.trade]);
  });

  it('is unchanged by a refused order', async () => {
    const account = await getAccountAfterWrite(
      {},
      ['POST /v1/mock/orders', createErrorResponse(422, 'insufficient_balance')],
      endpoints.placeOrder.initiate({}),
    );
    expect(account).toEqual(createMockAccount());
  });

  it('has a new limit order', async () => {
    const fields = { availableUsdt: '45000', limitOrders: [createLimitOrder()] };
    const account = await getAccountAfterWrite(
      {},
      ['PUT /v1/mock/limit-orders/:id', createMockAccount(fields)],
      endpoints.saveLimitOrder.initiate({ id: createUuid(5) }),
    );
    expect(account).toMatchObject(fields);
  });

  it('has a saved exit plan', async () => {
    const account = await getAccountAfterWrite(
      { positions: [position] },
      ['PUT /v1/mock/trades/:id/exit-plan', createPosition({ stopPriceUsd: '57000' })],
      endpoints.saveExitPlan.initiate({ tradeId: position.id }),
    );
    expect(account.positions).toMatchObject([{ stopPriceUsd: '57000' }]);
  });

  it('has a saved note', async () => {
    const journal = { setupTag: null, entryNote: 'Held twice', exitNote: null };
    const account = await getAccountAfterWrite(
      { positions: [position] },
      ['PATCH /v1/mock/trades/:id/journal', journal],
      endpoints.saveTradeJournal.initiate({ tradeId: position.id, changes: journal }),
    );
    expect(account.positions).toMatchObject([journal]);
  });
});

describe('before its refetch has ended, the alert list', () => {
  const { deleteAlert, listAlerts, saveAlert, updateAlert } = alertsApi.endpoints;
  const alert = createPriceAlert();
  const getListAfterWrite = (handler, write) =>
    getResultAfterWrite(
      { route: 'GET /v1/alerts', query: listAlerts, result: { items: [alert], maxActiveCount: 20 } },
      handler,
      write,
    );

  it('starts with a new alert', async () => {
    const newAlert = createPriceAlert({ id: createUuid(99) });
    const { items } = await getListAfterWrite(['PUT /v1/alerts/:id', newAlert], saveAlert.initiate(newAlert));
    expect(items).toEqual([newAlert, alert]);
  });

  it('has an edited target', async () => {
    const editedAlert = { ...alert, target: '12345' };
    const { items } = await getListAfterWrite(
      ['PATCH /v1/alerts/:id', editedAlert],
      updateAlert.initiate({ id: alert.id, condition: editedAlert }),
    );
    expect(items).toEqual([editedAlert]);
  });

  it('lacks a deleted alert', async () => {
    const { items } = await getListAfterWrite(['DELETE /v1/alerts/:id', {}], deleteAlert.initiate(alert.id));
    expect(items).toEqual([]);
  });
});
