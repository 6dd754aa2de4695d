import { z } from 'zod';
import { DEVICE_PLATFORMS } from '../../gateways/pushGateway.js';
import { defineRoute } from '../../http/defineRoute.js';
import { notificationIdSchema, pushMessageSchema } from './schemas.js';
import { acknowledgeMessages, MAX_MESSAGE_COUNT, waitForMessages } from './collectMessages.js';

// Below the 30 s idle timeout of common proxies.
const MAX_WAIT_SECONDS = 25;

export const pushRoutes = [
  defineRoute({
    method: 'put',
    path: '/v1/push/device',
    operationId: 'registerDevice',
    summary: "Registers this session's device; it receives what is sent from now on",
    access: 'user',
    body: z.object({ token: z.string().regex(/^[\w:.-]{16,512}$/), platform: z.enum(DEVICE_PLATFORMS) }),
    handle: ({ body, user }, { pushGateway }) =>
      pushGateway.registerDevice(body.token, {
        userId: user.id,
        sessionId: user.sessionId,
        platform: body.platform,
      }),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/push/messages',
    operationId: 'listPushMessages',
    summary: "This device's unacknowledged messages, oldest first; waits up to waitSeconds for one",
    access: 'user',
    requestClass: 'longPoll',
    query: z.object({ waitSeconds: z.coerce.number().int().min(0).max(MAX_WAIT_SECONDS).default(0) }),
    response: z.object({ items: z.array(pushMessageSchema) }).meta({ id: 'PushMessageList' }),
    handle: async ({ query, user }, dependencies) => ({
      items: await waitForMessages(dependencies, user, query.waitSeconds * 1000),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/push/acknowledgements',
    operationId: 'acknowledgePushMessages',
    summary: 'Confirms that this device has shown the messages',
    access: 'user',
    body: z.object({ ids: z.array(notificationIdSchema).max(MAX_MESSAGE_COUNT) }),
    handle: ({ body, user }, { database }) => acknowledgeMessages(database, user.sessionId, body.ids),
  }),
];
