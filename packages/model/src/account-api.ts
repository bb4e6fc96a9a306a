import { z } from 'zod';

import { entitlementSchema } from './tiers.ts';
import { MS_PER_MINUTE } from './units.ts';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
/** RFC 5321, section 4.5.3.1.3. */
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

/** Ignores the spaces, dashes and zero-width marks that come with a pasted code. */
export const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s\u200B-\u200F-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`,
  );

const refreshTokenSchema = z.string().max(200);

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  /** The device's current session, whose purchases follow it into the account. */
  refreshToken: refreshTokenSchema.optional(),
});

export const refreshRequestSchema = z.object({ refreshToken: refreshTokenSchema });

const userSchema = entitlementSchema.extend({
  id: z.string(),
  /** Null for an anonymous user. */
  email: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  user: userSchema,
  accessToken: z.string(),
  refreshToken: refreshTokenSchema,
  /** By the server's clock. */
  issuedAtMs: z.number(),
});
export type Session = z.infer<typeof sessionSchema>;
