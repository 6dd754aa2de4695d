import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../services/PlatformServices';

/** An email, a token or link code, or a number, which could be a holding. */
const SENSITIVE_TEXT = /\S+@\S+|[\w.-]{32,}|\d[\d.,]*/g;

const redactText = (text: string | undefined) => text?.replace(SENSITIVE_TEXT, '[redacted]');

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, request, extra, breadcrumbs, message, exception, ...otherFields } = event;
  return {
    ...otherFields,
    message: redactText(message),
    exception: exception && {
      values: exception.values?.map((error) => ({ ...error, value: redactText(error.value) })),
    },
  };
}

/** Without a DSN, the SDK never starts and reports are discarded. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs, and a native crash report does not pass through beforeSend.
    maxBreadcrumbs: 0,
    // A report is sent from disk, so one must fit; 0 throws on Android. An unsent one is replaced by the next.
    maxCacheItems: 1,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
