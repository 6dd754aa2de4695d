import { act } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError, neverRespond } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { renderScreen } from '../../../test/renderScreen';
import { useNotificationDelivery } from './useNotificationDelivery';

const MESSAGES_ROUTE = 'GET /v1/push/messages';

function DeliveryProbe() {
  useNotificationDelivery();
  return null;
}

/** Each request takes the next of `handlers`, and a request after the last one stays open. */
async function renderProbe(handlers) {
  const device = createFakeDevice();
  const requestTimesMs = [];
  device.api.on(MESSAGES_ROUTE, () => (handlers[requestTimesMs.push(Date.now()) - 1] ?? neverRespond)());
  await renderScreen(DeliveryProbe, { device, user: createUser() });
  return { device, requestTimesMs };
}

const advanceSeconds = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('backs off to 30 s while requests fail, and resets the delay after a success', async () => {
  const failures = Array.from({ length: 5 }, () => failWithNetworkError);
  const { requestTimesMs } = await renderProbe([...failures, () => ({ items: [] }), failWithNetworkError]);
  await advanceSeconds(120);
  const delaysMs = requestTimesMs.slice(1).map((timeMs, index) => timeMs - requestTimesMs[index]);
  expect(delaysMs).toEqual([1000, 4000, 16_000, 30_000, 30_000, 250, 1000]);
});

describe.each([
  ['in the background', (device, isActive) => device.setAppState(isActive ? 'active' : 'background')],
  ['offline', (device, isActive) => device.setOnline(isActive)],
])('after 2 minutes %s', (_state, setActive) => {
  async function renderInactiveProbe() {
    const probe = await renderProbe([failWithNetworkError]);
    act(() => setActive(probe.device, false));
    await advanceSeconds(120);
    return probe;
  }

  it('has sent no further request', async () => {
    expect((await renderInactiveProbe()).requestTimesMs).toHaveLength(1);
  });

  it('sends one at once when that ends', async () => {
    const { device, requestTimesMs } = await renderInactiveProbe();
    act(() => setActive(device, true));
    await advanceSeconds(0);
    expect(requestTimesMs).toHaveLength(2);
  });
});
