import { createErrorResponse, failWithNetworkError, failWithTimeout, FakeResponse } from '../../test/fakeApi';
import { createFakeDevice } from '../../test/fakeDevice';
import { languageChanged } from '../store/preferencesSlice';

async function setUpClient(handler) {
  const device = createFakeDevice();
  device.api.on('GET /v1/example', handler);
  const store = await device.openStore();
  const sendRequest = () =>
    store.dispatch((_dispatch, _getState, dependencies) => dependencies.sendRequest({ url: '/v1/example' }));
  return { device, store, sendRequest };
}

it("sends the app's language, a 15 s timeout and no token for a guest", async () => {
  const { device, store, sendRequest } = await setUpClient({});
  store.dispatch(languageChanged('tr'));

  await sendRequest();

  const [{ headers, timeoutMs }] = device.api.getRequests('GET /v1/example');
  expect(headers['Accept-Language']).toBe('tr');
  expect(headers).not.toHaveProperty('Authorization');
  expect(timeoutMs).toBe(15_000);
});

it.each([
  [
    'a refusal',
    createErrorResponse(422, 'too_small', 'Too small'),
    { status: 422, code: 'too_small', message: 'Too small' },
  ],
  ['a timeout', failWithTimeout, { status: null, code: 'timeout' }],
  ['a lost connection', failWithNetworkError, { status: null, code: 'network_error' }],
  ["a proxy's error page", new FakeResponse(403, '<html>'), { status: null, code: 'network_error' }],
])('maps %s to an error', async (_name, handler, expectedError) => {
  const { sendRequest } = await setUpClient(handler);

  expect(await sendRequest()).toEqual({ error: expectedError });
});

it('maps a network error after 15 s, as Android reports a timeout, to a timeout', async () => {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
  const { sendRequest } = await setUpClient(() => {
    nowSpy.mockReturnValue(15_000);
    return failWithNetworkError();
  });

  const result = await sendRequest();
  nowSpy.mockRestore();

  expect(result).toEqual({ error: { status: null, code: 'timeout' } });
});

it.each([
  [-3_600_000, -3_600_000],
  [-1_000, 0],
])(
  'turns a Date header that is %i ms off into an offset of %i ms',
  async (differenceMs, expectedOffsetMs) => {
    const deviceTimeMs = Date.parse('2026-03-10T12:00:00Z');
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(deviceTimeMs);
    const date = new Date(deviceTimeMs + differenceMs).toUTCString();
    const { store, sendRequest } = await setUpClient(new FakeResponse(200, {}, { date }));

    await sendRequest();
    nowSpy.mockRestore();

    expect(store.getState().device.serverTimeOffsetMs).toBe(expectedOffsetMs);
  },
);
