import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;

/** Has no tables of its own: each feature adds its tables with `$extendTables<FeatureTables>()`. */
export type Database = Kysely<object>;

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolOptions: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions,
  });
  // Without a listener, a dropped idle connection is an uncaught exception.
  pool.on('error', (error) => logger.warn(`Idle database connection failed: ${error.message}`));
  // The pool does not listen to a connection that is in use. Its query or transaction rejects too.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
