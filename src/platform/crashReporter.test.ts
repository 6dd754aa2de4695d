import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

function getSentryOptions() {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it.each([undefined, ''])('never calls Sentry when the DSN is %j', (dsn) => {
  createCrashReporter(dsn).reportError(new Error('Crash'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('reports an error when a DSN is configured', () => {
  const error = new Error('Crash');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('records no breadcrumbs or default personal data', () => {
  expect(getSentryOptions()).toMatchObject({ dsn: DSN, maxBreadcrumbs: 0, sendDefaultPii: false });
});

it('keeps no backlog of reports while Sentry is unreachable', () => {
  expect(getSentryOptions().maxCacheItems).toBe(1);
});

it.each(['ada@example.com', 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiJhIn0.c2lnbmF0dXJl', '1,234.5678'])(
  'removes %s from every free-text field of an event',
  (secret) => {
    const stacktrace = { frames: [{ function: 'calculateHoldings', lineno: 12 }] };

    const event = getSentryOptions().beforeSend({
      message: `Failed for ${secret}`,
      exception: { values: [{ type: 'TypeError', value: `Failed for ${secret}`, stacktrace }] },
      user: { email: secret },
      request: { headers: { Authorization: secret } },
      extra: { __serialized__: secret },
      breadcrumbs: [{ message: secret }],
    });

    expect(event).toEqual({
      message: 'Failed for [redacted]',
      exception: { values: [{ type: 'TypeError', value: 'Failed for [redacted]', stacktrace }] },
    });
  },
);
