import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithTimeout, neverRespond } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { endSession } from '../session/sessionThunks';
import type { RequestKind } from './requestKind';
import { usePendingRequest } from './usePendingRequest';
import { useRequestSettlement } from './useRequestSettlement';

const kind: RequestKind<string, unknown> = {
  name: 'example',
  send:
    (id, text) =>
    (_dispatch, _getState, { sendRequest }) =>
      sendRequest({ url: '/requests', method: 'POST', data: { id, text } }),
  settle:
    (id) =>
    async (_dispatch, _getState, { sendRequest }) => {
      const { data, error } = await sendRequest({ url: `/requests/${id}` });
      return error ? undefined : { status: 'completed', result: data };
    },
};
const kinds = [kind];
const user = createUser();

let device: ReturnType<typeof createFakeDevice>;
let onSettled: jest.Mock;

beforeEach(() => {
  device = createFakeDevice();
  onSettled = jest.fn();
});

async function renderRequest(signedInUser = user) {
  const store = await device.openStore({ user: signedInUser });
  const hook = renderHook(
    () => {
      useRequestSettlement(kinds);
      return usePendingRequest(kind, onSettled);
    },
    { wrapper: ({ children }: { children: ReactNode }) => <Provider store={store}>{children}</Provider> },
  );
  await act(flushPromises);
  const submitRequest = () =>
    act(() => {
      hook.result.current.submit('text');
      return flushPromises();
    });
  return { ...hook, store, submitRequest };
}

const getSentIds = () => device.api.getRequests('POST /requests').map(({ body }) => body.id);
const getStoredKeys = () =>
  [...device.storedItems.keys()].filter((key) => key.startsWith('pendingRequests/'));

async function restartDuringRequest() {
  device.api.on('POST /requests', neverRespond);
  const { submitRequest, unmount } = await renderRequest();
  await submitRequest();
  unmount();
  await device.restart();
  device.api.on('GET /requests/:id', ({ params }) => params.id);
}

it('delivers a response once and removes the stored request', async () => {
  device.api.on('POST /requests', 'result');
  await (await renderRequest()).submitRequest();
  expect(onSettled.mock.calls).toEqual([[{ status: 'completed', result: 'result' }]]);
  expect(getStoredKeys()).toEqual([]);
});

it('delivers a refusal', async () => {
  device.api.on('POST /requests', createErrorResponse(422, 'insufficient_balance'));
  await (await renderRequest()).submitRequest();
  expect(onSettled.mock.calls).toMatchObject([
    [{ status: 'refused', error: { code: 'insufficient_balance' } }],
  ]);
});

it.each([
  ['a timeout', failWithTimeout],
  ['a server error', createErrorResponse(500, 'internal_error')],
])('settles a request after %s', async (_name, handler) => {
  device.api.on('POST /requests', handler);
  device.api.on('GET /requests/:id', 'result');
  await (await renderRequest()).submitRequest();
  await waitFor(() => expect(onSettled).toHaveBeenCalledWith({ status: 'completed', result: 'result' }));
});

it('sends no second request while the first is unsettled', async () => {
  device.api.on('POST /requests', failWithTimeout);
  const { submitRequest, result } = await renderRequest();
  await submitRequest();
  await submitRequest();
  expect(getSentIds()).toHaveLength(1);
  expect(result.current.isChecking).toBe(true);
});

it('settles a request on reconnection', async () => {
  const { submitRequest } = await renderRequest();
  device.api.on('GET /requests/:id', 'result');
  act(() => device.setOnline(false));
  await submitRequest();
  act(() => device.setOnline(true));
  await waitFor(() => expect(onSettled).toHaveBeenCalledWith({ status: 'completed', result: 'result' }));
});

it('settles a request that was in flight when the process ended', async () => {
  await restartDuringRequest();
  await renderRequest();
  await waitFor(() =>
    expect(onSettled).toHaveBeenCalledWith({ status: 'completed', result: getSentIds()[0] }),
  );
});

it('settles a request in the storage format of release 2', async () => {
  device.storedItems.set(`pendingRequests/${user.id}/example`, 'stored-id');
  device.api.on('GET /requests/stored-id', 'result');
  await renderRequest();
  await waitFor(() => expect(onSettled).toHaveBeenCalledWith({ status: 'completed', result: 'result' }));
});

it("does not settle one user's request for another", async () => {
  await restartDuringRequest();
  await (await device.openStore()).dispatch(endSession('signedOut'));
  await renderRequest(createUser({ id: '00000000-0000-4000-8000-000000000099', email: 'other@example.com' }));
  expect(device.api.getRequests('GET /requests/:id')).toEqual([]);
  expect(getStoredKeys()).toHaveLength(1);
});

it('sends nothing when the request cannot be stored', async () => {
  const { submitRequest } = await renderRequest();
  device.services.storage.setItem = () => Promise.reject(new Error('Storage is full'));
  await submitRequest();
  expect(getSentIds()).toEqual([]);
  expect(onSettled).toHaveBeenCalledWith({ status: 'notExecuted' });
});
