import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection } from '../src/services/database';

/** An in-memory database on Node's SQLite. Pass it to `createStorage`, in Jest or Vitest. */
export function openMemoryConnection(): Promise<SqlConnection> {
  const database = new DatabaseSync(':memory:');
  return Promise.resolve({
    runScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) =>
      Number(database.prepare(sql).run(...parameters).changes),
    getRows: async (sql, parameters = []) =>
      database
        .prepare(sql)
        .all(...parameters)
        .map((row) => ({ ...row })),
  });
}
