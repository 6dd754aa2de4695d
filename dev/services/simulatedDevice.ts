import type { NotificationPermission, Unsubscribe } from '../../src/services/PlatformServices';

const STORAGE_KEY = 'simulatedDevice';

interface SimulatedDevice {
  isOnline: boolean;
  notificationPermission: NotificationPermission;
}

/** The state is in localStorage, so that the panel and the app's frame share it and a reload keeps it. */
export function readSimulatedDevice(): SimulatedDevice {
  const storedState = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<SimulatedDevice>;
  return { isOnline: true, notificationPermission: 'undetermined', ...storedState };
}

export function updateSimulatedDevice(changes: Partial<SimulatedDevice>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readSimulatedDevice(), ...changes }));
  // The browser sends this event to the other frames only.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function subscribeToSimulatedDevice(listener: () => void): Unsubscribe {
  const handleStorage = ({ key }: StorageEvent) => key === STORAGE_KEY && listener();
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
