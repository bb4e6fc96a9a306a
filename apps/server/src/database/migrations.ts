import { Migrator, type Migration } from 'kysely/migration';

import { accountMigrations } from '../accounts/migrations.ts';
import { cacheMigrations } from '../cache/migrations.ts';
import { diagnosticMigrations } from '../diagnostics/migrations.ts';
import { feedMigrations } from '../feeds/migrations.ts';
import { historyMigrations } from '../history/migrations.ts';
import { liveMigrations } from '../live/migrations.ts';
import { lifeChartMigrations } from '../life-chart/migrations.ts';
import { purchaseMigrations } from '../purchases/migrations.ts';
import { pushMigrations } from '../push/migrations.ts';
import { rateLimitMigrations } from '../rate-limit/migrations.ts';
import { shareMigrations } from '../shares/migrations.ts';
import { soundingMigrations } from '../soundings/migrations.ts';
import { warningMigrations } from '../warnings/migrations.ts';
import type { Database } from './connection.ts';

/** Each feature owns its migrations, named `<feature>-<NNN>-<change>`. */
const migrations: Record<string, Migration> = {
  ...accountMigrations,
  ...cacheMigrations,
  ...diagnosticMigrations,
  ...feedMigrations,
  ...historyMigrations,
  ...liveMigrations,
  ...lifeChartMigrations,
  ...purchaseMigrations,
  ...pushMigrations,
  ...rateLimitMigrations,
  ...shareMigrations,
  ...soundingMigrations,
  ...warningMigrations,
};

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
    // Names sort by feature first, so a new migration can sort before an applied one.
    allowUnorderedMigrations: true,
  });
}

/** When the first migration ran. A restored backup keeps the original time. */
export async function getDatabaseCreationTimeMs(database: Database): Promise<number> {
  const allMigrations = await createMigrator(database).getMigrations();
  return Math.min(...allMigrations.map(({ executedAt }) => executedAt?.getTime() ?? Infinity));
}

/** Safe under concurrent start: Kysely holds an advisory lock while it migrates. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
