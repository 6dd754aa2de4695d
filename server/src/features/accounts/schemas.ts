import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/languages.js';
import { progressSummarySchema } from '../../progressSummary.js';

const MAX_PASSWORD_LENGTH = 128;

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const emailSchema = z.email().max(254).toLowerCase().meta({ id: 'Email' });
const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH).meta({ id: 'NewPassword' });
const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const displayNameSchema = z.string().normalize().trim().min(3).max(20).meta({ id: 'DisplayName' });
const tokenSchema = z.string().min(1).max(200);

// The pattern admits IANA names only: PostgreSQL and Intl read the sign of an offset in opposite ways.
const timeZoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Za-z][\w/+-]*$/)
  .refine(isKnownTimeZone)
  .meta({ id: 'TimeZone' });

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    isEmailConfirmed: z.boolean(),
    hasPassword: z.boolean(),
    displayName: z.string(),
    language: languageSchema,
    timeZone: z.string(),
    createdAt: timestampSchema,
    ...progressSummarySchema.shape,
  })
  .meta({ id: 'User' });

export const sessionTokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'SessionTokens' });

export const sessionSchema = sessionTokensSchema.extend({ user: userSchema }).meta({ id: 'Session' });

export const linkRedemptionSchema = z
  .object({
    user: userSchema,
    tokens: sessionTokensSchema
      .nullable()
      .describe('Null when the caller is already signed in to the account'),
    passwordPrompt: z
      .enum(['revoked', 'forgotten'])
      .nullable()
      .describe('Why the app should offer to set a new password'),
  })
  .meta({ id: 'LinkRedemption' });

export const signUpRequestSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
    language: languageSchema,
    timeZone: timeZoneSchema,
  })
  .meta({ id: 'SignUpRequest' });

export const signInRequestSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'SignInRequest' });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: tokenSchema })
  .meta({ id: 'RefreshTokenRequest' });

export const linkRequestSchema = z
  .object({ email: emailSchema, purpose: z.enum(['sign_in', 'reset_password']).optional() })
  .meta({ id: 'LinkRequest' });

export const linkCodeSchema = z.object({ code: tokenSchema });

export const redeemLinkRequestSchema = linkCodeSchema
  .extend({
    displayName: displayNameSchema.optional().describe('Required when the email has no account yet'),
    language: languageSchema,
    timeZone: timeZoneSchema,
  })
  .meta({ id: 'RedeemLinkRequest' });

export const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    language: languageSchema,
    timeZone: timeZoneSchema,
  })
  .partial()
  .refine((fields) => Object.keys(fields).length > 0)
  .meta({ id: 'ProfileUpdate' });

export const passwordUpdateSchema = z
  .object({ currentPassword: currentPasswordSchema.optional(), newPassword: newPasswordSchema })
  .meta({ id: 'PasswordUpdate' });

export const emailChangeRequestSchema = z
  .object({ email: emailSchema, currentPassword: currentPasswordSchema.optional() })
  .meta({ id: 'EmailChangeRequest' });

export type EmailChangeRequest = z.infer<typeof emailChangeRequestSchema>;
export type User = z.infer<typeof userSchema>;
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type LinkRedemption = z.infer<typeof linkRedemptionSchema>;
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type RedeemLinkRequest = z.infer<typeof redeemLinkRequestSchema>;
export type PasswordUpdate = z.infer<typeof passwordUpdateSchema>;
