import { z } from 'zod';

const positiveInteger = z.coerce.number().int().positive();

export const liveSettings = {
  LEVEL2_CHUNK_BUCKET_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://unidata-nexrad-level2-chunks.s3.amazonaws.com'),
  /** The pause between two listings of a watched site's chunks. */
  LIVE_POLL_INTERVAL_MS: positiveInteger.default(500),
  /** How often watches and followers renew their leases, which last multiples of this. */
  LIVE_LEASE_INTERVAL_MS: positiveInteger.default(2000),
  LIVE_MAX_SOCKETS: positiveInteger.default(20_000),
  /** High, because a mobile carrier puts many subscribers behind one address. */
  LIVE_MAX_SOCKETS_PER_NETWORK: positiveInteger.default(2000),
};
