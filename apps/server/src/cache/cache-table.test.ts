import { createTemporaryDatabase } from '@tornado/dev/database';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { connectDatabase } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrations.ts';
import { CacheTable } from './cache-table.ts';

async function createCacheTables(maxBytes) {
  const logger = pino({ level: 'silent' });
  const { url, drop } = await createTemporaryDatabase();
  const database = connectDatabase(url, logger);
  onTestFinished(() => database.destroy().then(drop));
  await migrateDatabase(database);
  return {
    table: new CacheTable(database, 'live', maxBytes, logger),
    archiveTable: new CacheTable(database, 'archive', maxBytes, logger),
  };
}

test('evicts the least recently used entry when the table exceeds its size', async () => {
  const { table } = await createCacheTables(250);
  await table.set('read', Buffer.alloc(100));
  await table.set('unread', Buffer.alloc(100));
  await table.get('read');

  await table.set('new', Buffer.alloc(100));

  expect(await table.get('unread')).toBeUndefined();
  expect(await table.get('read')).toHaveLength(100);
  expect(await table.get('new')).toHaveLength(100);
});

test('archive entries evict no live entry', async () => {
  const { table, archiveTable } = await createCacheTables(250);
  await table.set('live', Buffer.alloc(100));

  for (const key of ['first', 'second', 'third']) await archiveTable.set(key, Buffer.alloc(100));

  expect(await archiveTable.get('first')).toBeUndefined();
  expect(await table.get('live')).toHaveLength(100);
});
