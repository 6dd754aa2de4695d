import type {
  LocalNotification,
  Notifications,
  ScheduledNotification,
} from '../../src/services/PlatformServices';
import { openLink } from './links';
import { readSimulatedDevice, updateSimulatedDevice } from './simulatedDevice';

const BANNER_DURATION_MS = 10_000;
const SCHEDULE_CHECK_INTERVAL_MS = 1000;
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

async function displayNotification(notification: LocalNotification) {
  if (getPermission() === 'granted') showBanner(notification);
}

// Unlike a phone's, the schedule ends with the page.
let scheduledNotifications: ScheduledNotification[] = [];
setInterval(() => {
  const nowMs = Date.now();
  scheduledNotifications.filter(({ timeMs }) => timeMs <= nowMs).forEach(displayNotification);
  scheduledNotifications = scheduledNotifications.filter(({ timeMs }) => timeMs > nowMs);
}, SCHEDULE_CHECK_INTERVAL_MS);

export const notifications: Notifications = {
  getPermission: async () => getPermission(),
  async requestPermission() {
    if (getPermission() === 'undetermined') updateSimulatedDevice({ notificationPermission: 'granted' });
    return getPermission();
  },
  display: displayNotification,
  async replaceScheduled(replacements) {
    scheduledNotifications = replacements;
  },
  async cancelAll() {
    scheduledNotifications = [];
    document.querySelectorAll(`.${BANNER_CLASS}`).forEach((banner) => banner.remove());
  },
  // A banner's tap arrives through the links stand-in.
  getInitialUrl: async () => null,
  subscribe: () => () => undefined,
};
