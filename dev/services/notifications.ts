import type { LocalNotification, Notifications } from '../../src/services/PlatformServices';
import { openLink } from './links';
import { readSimulatedDevice, updateSimulatedDevice } from './simulatedDevice';

const BANNER_DURATION_MS = 10_000;
const BANNER_CLASS = 'notification-banner';

function showBanner({ id, title, body, url }: LocalNotification) {
  document.getElementById(id)?.remove();
  const heading = Object.assign(document.createElement('strong'), { textContent: title });
  const banner = Object.assign(document.createElement('button'), { id, className: BANNER_CLASS });
  banner.dataset.testid = BANNER_CLASS;
  banner.append(heading, body);
  banner.onclick = () => {
    banner.remove();
    openLink(url);
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

const getPermission = () => readSimulatedDevice().notificationPermission;

export const notifications: Notifications = {
  getPermission: async () => getPermission(),
  async requestPermission() {
    if (getPermission() === 'undetermined') updateSimulatedDevice({ notificationPermission: 'granted' });
    return getPermission();
  },
  async display(notification) {
    if (getPermission() === 'granted') showBanner(notification);
  },
  cancelAll: async () => document.querySelectorAll(`.${BANNER_CLASS}`).forEach((banner) => banner.remove()),
  // A banner's tap arrives through the links stand-in.
  getInitialUrl: async () => null,
  subscribe: () => () => undefined,
};
