import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { DAY_MS } from '../../durations.js';
import { defineQueuedJob, type Job } from '../../jobs/defineJob.js';
import { sendNotifications } from './sendNotifications.js';
import { notifications } from './tables.js';

const NOTIFICATION_RETENTION_MS = 30 * DAY_MS;

export const sendNotificationBatchJob = defineQueuedJob({
  name: 'send_notification_batch',
  payload: z.object({ ids: z.array(z.int()) }),
  // Retries continue for about 4 days.
  maxAttempts: 25,
  run: (dependencies, { ids }) => sendNotifications(dependencies, ids),
});

export const deleteOldNotificationsJob: Job = {
  name: 'delete_old_notifications',
  schedule: '41 3 * * *',
  async run({ clock, database }) {
    const cutoff = new Date(clock.now().getTime() - NOTIFICATION_RETENTION_MS);
    await database.delete(notifications).where(lt(notifications.createdAt, cutoff));
  },
};

export const notificationJobs: Job[] = [sendNotificationBatchJob, deleteOldNotificationsJob];
