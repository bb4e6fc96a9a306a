import { z } from 'zod';

import { accountSettings } from './accounts/settings.ts';
import { cacheSettings } from './cache/settings.ts';
import { shutdownSettings } from './health/settings.ts';
import { historySettings } from './history/settings.ts';
import { liveSettings } from './live/settings.ts';
import { lifeChartSettings } from './life-chart/settings.ts';
import { lightningSettings } from './lightning/settings.ts';
import { mapSettings } from './map/settings.ts';
import { metricSettings } from './metrics/settings.ts';
import { officialMarkerSettings } from './official-markers/settings.ts';
import { outlookSettings } from './outlooks/settings.ts';
import { purchaseSettings } from './purchases/settings.ts';
import { pushSettings } from './push/settings.ts';
import { radarSettings } from './radar/settings.ts';
import { rateLimitSettings } from './rate-limit/settings.ts';
import { roadFloodSettings } from './road-flood/settings.ts';
import { shareSettings } from './shares/settings.ts';
import { soundingSettings } from './soundings/settings.ts';
import { upstreamSettings } from './upstream/settings.ts';
import { warningSettings } from './warnings/settings.ts';
import { webSettings } from './web/settings.ts';
import { workerSettings } from './workers/settings.ts';

const coreSettings = {
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  /** After two probes in a row take this long, the database is treated as unavailable. */
  DATABASE_PROBE_TIMEOUT_MS: z.coerce.number().int().positive().default(3000),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  /** The time in which a whole request must arrive. The default outlasts a share upload. */
  REQUEST_TIMEOUT_MS: z.coerce.number().int().positive().default(660_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** `api` processes only answer requests; `all` processes also run background jobs. */
  SERVER_ROLE: z.enum(['all', 'api']).default('all'),
};

/** What the providers' clients read. None is required, so `check:feeds` runs with no setting. */
export const providerSettings = {
  ...historySettings,
  ...liveSettings,
  ...lightningSettings,
  ...mapSettings,
  ...officialMarkerSettings,
  ...outlookSettings,
  ...pushSettings,
  ...radarSettings,
  ...roadFloodSettings,
  ...soundingSettings,
  ...upstreamSettings,
  ...warningSettings,
};

const settingsSchema = z.object({
  ...coreSettings,
  ...providerSettings,
  ...accountSettings,
  ...cacheSettings,
  ...lifeChartSettings,
  ...metricSettings,
  ...purchaseSettings,
  ...rateLimitSettings,
  ...shareSettings,
  ...shutdownSettings,
  ...webSettings,
  ...workerSettings,
});

export type Settings = z.infer<typeof settingsSchema>;
export type ProviderSettings = Pick<Settings, keyof typeof providerSettings>;
export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  override name = 'SettingsError';
}

/** Validates every setting at once, so that one failed start reports all the invalid ones. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Environment,
): Values {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new SettingsError(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
