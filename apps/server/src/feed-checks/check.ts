import type { RadarSite } from '@tornado/model/site';
import { z } from 'zod';

import { accountSettings } from '../accounts/settings.ts';
import { purchaseSettings } from '../purchases/settings.ts';
import { providerSettings } from '../settings.ts';
import type { ProviderContext } from '../upstream/provider-context.ts';
import type { WorkerPool } from '../workers/worker-pool.ts';

/** The server's settings. A check is skipped when it needs one that is absent. */
export const checkSettingsSchema = z.object({
  ...providerSettings,
  SMTP_URL: accountSettings.SMTP_URL.optional(),
  APPLE_API_KEY: purchaseSettings.APPLE_API_KEY.optional(),
  APPLE_API_KEY_ID: purchaseSettings.APPLE_API_KEY_ID.optional(),
  APPLE_API_ISSUER_ID: purchaseSettings.APPLE_API_ISSUER_ID.optional(),
  APPLE_API_URL: purchaseSettings.APPLE_API_URL,
  APPLE_SANDBOX_API_URL: purchaseSettings.APPLE_SANDBOX_API_URL,
  APPLE_BUNDLE_ID: purchaseSettings.APPLE_BUNDLE_ID,
  GOOGLE_SERVICE_ACCOUNT: purchaseSettings.GOOGLE_SERVICE_ACCOUNT.optional(),
  GOOGLE_JWKS_URL: purchaseSettings.GOOGLE_JWKS_URL,
});

export interface CheckContext extends ProviderContext {
  settings: z.infer<typeof checkSettingsSchema>;
  workerPool: WorkerPool;
  site: RadarSite;
}

export interface Finding {
  summary: string;
  /** The time of the newest data, when there is any. */
  dataTimeMs?: number;
  isSkipped?: boolean;
}

export interface FeedCheck {
  name: string;
  /** Older data fails the check. Absent for a feed that is quiet in calm weather. */
  maxAgeMs?: number;
  /** Its parser blocks the thread for seconds, which would make other checks time out. */
  mustRunAlone?: boolean;
  /** Must use the server's own client and parser, and change nothing upstream. Rejects on failure. */
  readFeed: (context: CheckContext) => Promise<Finding>;
}

export function summarizeItems(itemName: string, timesMs: number[]): Finding {
  const dataTimeMs = timesMs.toSorted((first, second) => first - second).at(-1);
  return { summary: `${itemName}: ${timesMs.length}`, dataTimeMs };
}
