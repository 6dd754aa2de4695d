import { z } from 'zod';
import { pushTargetSchema } from '../../gateways/pushGateway.js';
import { timestampSchema } from '../../http/schemas.js';

export const notificationIdSchema = z.int().positive();

export const pushMessageSchema = z
  .object({ id: notificationIdSchema, title: z.string(), body: z.string(), target: pushTargetSchema })
  .meta({ id: 'PushMessage' });

const notificationSchema = pushMessageSchema
  .extend({ createdAt: timestampSchema, isRead: z.boolean() })
  .meta({ id: 'RecentNotification' });

export const notificationPageSchema = z
  .object({ items: z.array(notificationSchema), nextCursor: z.string().nullable(), unreadCount: z.int() })
  .meta({ id: 'NotificationPage' });

export const notificationPreferencesSchema = z
  .object({ priceAlerts: z.boolean(), orderFills: z.boolean() })
  .meta({ id: 'NotificationPreferences' });

export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;
export type NotificationPage = z.infer<typeof notificationPageSchema>;
