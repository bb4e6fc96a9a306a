import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './database';
import { acquireStorageLock } from './storage-lock';

export async function openSqliteConnection(storageName: string): Promise<SqlConnection> {
  await acquireStorageLock();
  const database = await openDatabaseAsync(`${storageName}.db`);
  return {
    runScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) =>
      (await database.runAsync(sql, parameters)).changes,
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
