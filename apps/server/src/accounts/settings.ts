import { z } from 'zod';

const secretSchema = z.string().min(32);

export const accountSettings = {
  /** Signs access tokens. After a change, apps refresh their tokens and nobody is signed out. */
  TOKEN_SECRET: secretSchema,
  /** Keys every stored hash. A change ends all sessions and orphans all per-install data. */
  HASH_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  MAX_ANONYMOUS_SESSIONS: z.coerce.number().int().positive().default(10_000_000),
};
