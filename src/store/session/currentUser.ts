import { z } from 'zod';
import type { User } from '../../api/generated';
import { LANGUAGES } from '../../i18n/languages';

/** The fields of the signed-in user that the app reads. */
export type CurrentUser = Pick<
  User,
  'id' | 'email' | 'isEmailConfirmed' | 'hasPassword' | 'displayName' | 'language' | 'timeZone'
>;

/**
 * A storage format, declared apart from the generated User schema: a record that fails it signs its user out, so a
 * field added here needs a default.
 */
export const currentUserSchema: z.ZodType<CurrentUser> = z.looseObject({
  id: z.string(),
  email: z.string(),
  isEmailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  displayName: z.string(),
  language: z.enum(LANGUAGES),
  timeZone: z.string(),
});
