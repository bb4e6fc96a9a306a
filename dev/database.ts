import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

import { StartupError } from './startup/startup-error.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const EXAMPLE_URL = 'postgres://user:password@localhost:5432/postgres';

/** Any existing database on the PostgreSQL server; used only to create and drop our own. */
const maintenanceUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;

/** Returns the number of rows. */
async function runMaintenanceQuery(query: string, values?: string[]): Promise<number> {
  const url = URL.parse(maintenanceUrl);
  if (!url?.protocol.startsWith('postgres')) {
    throw new StartupError(`DATABASE_URL is not a PostgreSQL address: set it like ${EXAMPLE_URL}.`);
  }

  const client = new pg.Client({
    connectionString: maintenanceUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(query, values)).rows.length;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}): start it, ` +
        `or set DATABASE_URL to a role that can create databases, like ${EXAMPLE_URL}.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(maintenanceUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const matchCount = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (matchCount === 0) await runMaintenanceQuery(`create database ${databaseName}`);
  return getDatabaseUrl(databaseName);
}

export async function createTemporaryDatabase() {
  const databaseName = `tornado_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${databaseName}`);
  return {
    url: getDatabaseUrl(databaseName),
    drop: async () => {
      await runMaintenanceQuery(`drop database ${databaseName} with (force)`);
    },
  };
}
