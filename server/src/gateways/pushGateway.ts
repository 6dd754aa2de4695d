import { z } from 'zod';

export const DEVICE_PLATFORMS = ['android', 'ios'] as const;

/** What a tap on the notification opens. */
export const pushTargetSchema = z
  .discriminatedUnion('type', [
    // Release 1 refuses an unknown type, so a mock trade is a coin target with a `tradeId`.
    z.object({ type: z.literal('coin'), coinId: z.string(), tradeId: z.string().optional() }),
    z.object({ type: z.literal('article'), newsItemId: z.string() }),
  ])
  .meta({ id: 'PushTarget' });

export type PushTarget = z.infer<typeof pushTargetSchema>;

export interface DeviceOwner {
  userId: string;
  /** The registration ends with this session. */
  sessionId: string;
  platform: (typeof DEVICE_PLATFORMS)[number];
}

export interface PushOptions {
  notificationId: number;
  target: PushTarget;
  /** The sessions whose language and time zone the text is in. One without a registered device is skipped. */
  sessionIds: string[];
}

export interface PushGateway {
  /** Replaces any earlier registration of the token or of the session. */
  registerDevice(token: string, owner: DeviceOwner): Promise<void>;
  /** A call is repeated after a failure or a crash, so it must be idempotent by `notificationId` and session. */
  send(userId: string, title: string, body: string, options: PushOptions): Promise<void>;
}
