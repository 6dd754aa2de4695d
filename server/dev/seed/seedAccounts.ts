import { subDays } from 'date-fns';
import type { Dependencies } from '../../src/dependencies.js';
import { hashPassword } from '../../src/features/accounts/passwords.js';
import { insertUser } from '../../src/features/accounts/userRepository.js';
import { DEMO_LOGIN, EMPTY_LOGIN } from './testLogins.js';

export const DEMO_USER_ID = '00000000-0000-4000-8000-000000000001';

const DEMO_ACCOUNT_AGE_DAYS = 120;

export async function seedAccounts({ clock, database }: Dependencies): Promise<void> {
  const accounts = [
    { ...DEMO_LOGIN, id: DEMO_USER_ID, createdAt: subDays(clock.now(), DEMO_ACCOUNT_AGE_DAYS) },
    { ...EMPTY_LOGIN, createdAt: clock.now() },
  ];
  for (const { password, ...fields } of accounts) {
    await insertUser(database, {
      ...fields,
      passwordHash: await hashPassword(password),
      emailConfirmedAt: fields.createdAt,
      language: 'en',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  }
}
