import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/PlatformServices';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability test would poll a third party's URL. A failed API request already reveals the same.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, which must not block the user.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
