import { useSyncExternalStore } from 'react';
import {
  readSimulatedDevice,
  subscribeToSimulatedDevice,
  updateSimulatedDevice,
} from '../../services/simulatedDevice';
import { storage } from '../../services/storage';
import { getAppWindow } from '../appFrame';

function restartApp() {
  getAppWindow()?.location.reload();
}

/** As on iOS, the keychain is not cleared. */
async function reinstallApp() {
  await Promise.all((await storage.getAllKeys()).map((key) => storage.removeItem(key)));
  updateSimulatedDevice({ notificationPermission: 'undetermined' });
  restartApp();
}

export default function DeviceControl() {
  const isOnline = useSyncExternalStore(subscribeToSimulatedDevice, () => readSimulatedDevice().isOnline);
  const permission = useSyncExternalStore(
    subscribeToSimulatedDevice,
    () => readSimulatedDevice().notificationPermission,
  );

  return (
    <section>
      <h2>Device</h2>
      <label>
        Offline
        <input
          type="checkbox"
          checked={!isOnline}
          onChange={() => updateSimulatedDevice({ isOnline: !isOnline })}
        />
      </label>
      <label>
        Deny notifications
        <input
          type="checkbox"
          checked={permission === 'denied'}
          onChange={({ target }) =>
            updateSimulatedDevice({ notificationPermission: target.checked ? 'denied' : 'granted' })
          }
        />
      </label>
      <div className="row">
        <button onClick={restartApp}>Restart the app</button>
        <button onClick={() => void reinstallApp()}>Reinstall the app</button>
      </div>
    </section>
  );
}
