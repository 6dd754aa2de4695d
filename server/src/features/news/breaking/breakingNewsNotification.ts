import { z } from 'zod';
import { languageSchema } from '../../../i18n/languages.js';
import { defineNotificationKind } from '../../notifications/notificationKind.js';

export const breakingNewsNotification = defineNotificationKind({
  code: 'breaking_news',
  parameters: z.object({
    newsItemId: z.string(),
    title: z.string(),
    source: z.string(),
    /** Set when only the devices in this language read the headline's language. */
    deviceLanguage: languageSchema.nullish(),
  }),
  render: ({ newsItemId, title, source }, { t }) => ({
    title: t('notifications.breakingNews', { source }),
    body: title,
    target: { type: 'article', newsItemId },
  }),
  isForDevice: ({ deviceLanguage }, { language }) => !deviceLanguage || deviceLanguage === language,
});
