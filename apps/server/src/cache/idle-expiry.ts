import { MS_PER_MINUTE } from '@tornado/model/units';

/**
 * LRUCache options for values that are cheap to load again. Without them, a cache that takes days
 * to reach its limit would keep growing with entries that nobody reads.
 */
export const IDLE_EXPIRY = { ttl: 5 * MS_PER_MINUTE, ttlAutopurge: true, updateAgeOnGet: true };
