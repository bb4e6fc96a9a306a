// A feed is data that the server polls from a provider once for all clients.
import { z } from 'zod';

import { MS_PER_MINUTE } from './units.ts';

/** The longest wait after a failed request, on the server and in the app. */
export const FEED_RETRY_INTERVAL_MS = MS_PER_MINUTE;
const FEED_STALE_AGE_MS = 10 * MS_PER_MINUTE;

const feedStatusSchema = z.object({
  /** The start of the server's last successful poll; null if none has succeeded. */
  lastSuccessTimeMs: z.number().nullable(),
  /** True when the server's latest poll failed. */
  hasError: z.boolean(),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

/** The contract of one feed route. Declare it as a module constant. */
export interface FeedEndpoint<Value> {
  path: string;
  valueSchema: z.ZodType<Value>;
}

export interface FeedResponse<Value> extends FeedStatus {
  /** A hash of the value; null until a poll has succeeded. */
  revision: string | null;
  /** Absent until a poll has succeeded, and when the request's `revision` is still current. */
  value?: Value;
}

export function createFeedResponseSchema<Value>({
  valueSchema,
}: FeedEndpoint<Value>): z.ZodType<FeedResponse<Value>> {
  return feedStatusSchema.extend({
    revision: z.string().nullable(),
    value: valueSchema.optional(),
  });
}

export function isFeedStale({ lastSuccessTimeMs, hasError }: FeedStatus, nowMs: number): boolean {
  return hasError || lastSuccessTimeMs === null || nowMs - lastSuccessTimeMs > FEED_STALE_AGE_MS;
}
