import '../../test/nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createConnectivity } from './connectivity';

const flushPromises = () => new Promise(setImmediate);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %j to isOnline %j', async (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  await flushPromises();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

it('reports the current state without a reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  const listener = jest.fn();

  createConnectivity().subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
