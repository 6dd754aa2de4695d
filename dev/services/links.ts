import type { Links } from '../../src/services/PlatformServices';
import { updateSimulatedDevice } from './simulatedDevice';

const CHANNEL_NAME = 'deepLinks';

/** Opens a `paperwick://` URL in the running app, from the panel or from the app's own frame. */
export function openLink(url: string): void {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.postMessage(url);
  channel.close();
}

export const links: Links = {
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
  subscribe(listener) {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    channel.onmessage = ({ data }: MessageEvent<string>) => listener(data);
    return () => channel.close();
  },
  openExternalUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  async openSystemSettings() {
    const isAllowed = window.confirm('System settings: allow notifications from Paperwick?');
    updateSimulatedDevice({ notificationPermission: isAllowed ? 'granted' : 'denied' });
    // react-native-web derives AppState from this event, so the app sees a return from the settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
