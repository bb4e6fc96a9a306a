import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const shareSettings = {
  /** Every server process must see the same directory. */
  SHARE_MEDIA_DIRECTORY: z.string().min(1).default('.data/shares'),
  SHARE_TOTAL_MB: z.coerce.number().positive().default(20_000),
  SHARE_MB_PER_INSTALL: z.coerce.number().positive().default(1000),
  SHARE_COUNT_PER_INSTALL: z.coerce.number().int().positive().default(500),
  MAX_DELETED_SHARE_IDS: z.coerce.number().int().positive().default(1_000_000),
  /** The origin of share links. Defaults to the one that each request was sent to. */
  PUBLIC_URL: httpUrlSchema.optional(),
  /** Enables universal links. */
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  /** The SHA-256 fingerprint of the app's signing certificate. Enables Android app links. */
  ANDROID_CERTIFICATE_SHA256: z
    .string()
    .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)
    .optional(),
};
