import { z } from 'zod';

export const rateLimitSettings = {
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  DIAGNOSTICS_MB_PER_DAY: z.coerce.number().nonnegative().default(200),
};
