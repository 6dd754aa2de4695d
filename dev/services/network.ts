import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { Connectivity } from '../../src/services/PlatformServices';
import { readSimulatedDevice, subscribeToSimulatedDevice } from './simulatedDevice';

const xhrAdapter = axios.getAdapter('xhr');

function assertIsOnline() {
  if (!readSimulatedDevice().isOnline)
    throw new AxiosError('The simulated device is offline', AxiosError.ERR_NETWORK);
}

/** Going offline also loses the responses of requests in flight. */
export const httpAdapter: AxiosAdapter = async (config) => {
  assertIsOnline();
  // A pinned price must show at once, not after the cached response expires.
  config.headers.set('Cache-Control', 'no-cache');
  const response = await xhrAdapter(config);
  assertIsOnline();
  return response;
};

export const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListeners = () => listener(readSimulatedDevice().isOnline);
    notifyListeners();
    return subscribeToSimulatedDevice(notifyListeners);
  },
};
