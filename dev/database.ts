import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

/** Any existing database on the PostgreSQL server; used only to create and drop our own. */
const maintenanceUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;

async function runMaintenanceQuery(query: string): Promise<void> {
  const client = new pg.Client({ connectionString: maintenanceUrl });
  await client.connect();
  try {
    await client.query(query);
  } finally {
    await client.end();
  }
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(maintenanceUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createTemporaryDatabase() {
  const databaseName = `tornado_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${databaseName}`);
  return {
    url: getDatabaseUrl(databaseName),
    drop: () => runMaintenanceQuery(`drop database ${databaseName} with (force)`),
  };
}
