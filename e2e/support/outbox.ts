import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Waits until the dev SMTP server has `emailCount` emails for `recipient`, and returns the newest one's deep link. */
export async function waitForEmailLink(app: AppDriver, recipient: string, emailCount = 1): Promise<string> {
  let emails: { to: string; deepLink: string }[] = [];
  await expect(async () => {
    emails = (await app.sendRequest('GET', '/dev/outbox')).filter(
      ({ to }: { to: string }) => to === recipient,
    );
    expect(emails).toHaveLength(emailCount);
  }).toPass({ intervals: [100] });
  return emails[0]?.deepLink ?? '';
}
