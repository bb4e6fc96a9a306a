import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const historySettings = {
  SPC_DATABASE_URL: httpUrlSchema.default('https://www.spc.noaa.gov/wcm/data'),
  STORM_EVENTS_URL: httpUrlSchema.default(
    'https://www.ncei.noaa.gov/pub/data/swdi/stormevents/csvfiles',
  ),
  DAMAGE_LINES_URL: httpUrlSchema.default(
    'https://services.dat.noaa.gov/arcgis/rest/services/nws_damageassessmenttoolkit/DamageViewer/FeatureServer/1',
  ),
  HURDAT_URL: httpUrlSchema.default('https://www.nhc.noaa.gov/data/hurdat'),
  HISTORY_IMPORT_ENABLED: z.stringbool().default(true),
  /** How long after start-up a database that has never been imported into gets its first import. */
  HISTORY_IMPORT_DELAY_SECONDS: z.coerce.number().int().min(0).default(30),
  /** Longer than other providers get, since nobody is waiting and the queries are slow. */
  HISTORY_IDLE_TIMEOUT_MS: z.coerce.number().int().positive().default(120_000),
  /** The pause before each request of the import job, which makes one at a time. */
  HISTORY_REQUEST_INTERVAL_MS: z.coerce.number().int().min(0).default(1000),
};

export type HistorySettings = z.infer<z.ZodObject<typeof historySettings>>;
