import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { openMemoryConnection } from '../../test/node-sqlite-connection';
import { createStorage } from './database';
import { createInstallIdentity } from './install';
import { createKeyValueStore } from './key-value-store';

async function loadIdentity(connection) {
  const keyValueStore = createKeyValueStore(createStorage(async () => connection));
  await keyValueStore.loadValues();
  return createInstallIdentity(keyValueStore, randomUUID);
}

test('an identity whose first write failed survives a restart once it has been used', async () => {
  const connection = await openMemoryConnection();
  const identity = await loadIdentity(connection);
  await connection.runScript('PRAGMA query_only = ON');
  await expect(identity.getHeaders()).rejects.toThrow(/readonly/);
  await connection.runScript('PRAGMA query_only = OFF');

  const usedHeaders = await identity.getHeaders();
  expect(await (await loadIdentity(connection)).getHeaders()).toEqual(usedHeaders);
});
