import type { z } from 'zod';
import type { PushTarget } from '../../gateways/pushGateway.js';
import type { DeviceLocale } from '../accounts/deviceLocales.js';
import { getRenderContext, type RenderContext } from './renderContext.js';
import type { NotificationPreferences } from './schemas.js';
import type { NotificationRow } from './tables.js';

export interface RenderedNotification {
  title: string;
  body: string;
  target: PushTarget;
}

/** Declared by the feature that causes the notification, and listed in `src/notificationKinds.ts`. */
export interface NotificationKind<Parameters = unknown> {
  /** Stored with each row, so it never changes. */
  code: string;
  /** The preference that switches its push off. Without one it is always pushed. */
  category?: keyof NotificationPreferences;
  /** Must accept the rows of earlier releases, which are kept for 30 days. */
  parameters: z.ZodType<Parameters>;
  render(parameters: Parameters, context: RenderContext & { createdAt: Date }): RenderedNotification;
  /** Without it every device of the user receives the notification. */
  isForDevice?(parameters: Parameters, locale: DeviceLocale): boolean;
}

/** Infers the type of `parameters` from the schema. */
export function defineNotificationKind<Parameters>(kind: NotificationKind<Parameters>) {
  return kind;
}

export function parseNotification(
  kinds: NotificationKind[],
  { content, createdAt }: Pick<NotificationRow, 'content' | 'createdAt'>,
) {
  const kind = kinds.find(({ code }) => code === content.code);
  if (!kind) throw new Error(`notificationKinds has no kind with the code "${content.code}"`);
  const parameters = kind.parameters.parse(content.parameters);
  return {
    category: kind.category,
    isForDevice: (locale: DeviceLocale) => kind.isForDevice?.(parameters, locale) ?? true,
    render: (locale: DeviceLocale) => kind.render(parameters, { ...getRenderContext(locale), createdAt }),
  };
}
