import type { DeviceOwner, PushGateway, PushOptions } from '../../src/gateways/pushGateway.js';

/** Records every call in memory. It does not deduplicate, so that a test sees a repeated send. */
export function createFakePushGateway() {
  const devices: (DeviceOwner & { token: string })[] = [];
  const sends: (PushOptions & { userId: string; title: string; body: string })[] = [];
  const gateway: PushGateway = {
    registerDevice(token, owner) {
      devices.push({ ...owner, token });
      return Promise.resolve();
    },
    send(userId, title, body, options) {
      sends.push({ userId, title, body, ...options });
      return Promise.resolve();
    },
  };
  return { ...gateway, devices, sends };
}
