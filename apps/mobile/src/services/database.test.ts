import { expect, test } from 'vitest';

import { openMemoryConnection } from '../../test/node-sqlite-connection';
import { createStorage } from './database';

const CREATE_NOTES = 'CREATE TABLE notes (title TEXT)';
const ADD_RATING = 'ALTER TABLE notes ADD COLUMN rating INTEGER DEFAULT 5';
const INSERT_NOTE = 'INSERT INTO notes (title) VALUES (?)';
const SELECT_NOTES = 'SELECT * FROM notes';

/** Each call of the returned function is a new launch of the app on the same SQLite database. */
function createLauncher() {
  const connection = openMemoryConnection();
  return (migrations: string[]) =>
    createStorage(() => connection).getDatabase({ feature: 'notes', migrations });
}

test('a later launch applies only the new migrations and keeps the rows', async () => {
  const launchApp = createLauncher();
  await launchApp([CREATE_NOTES]).runStatement(INSERT_NOTE, ['Moore']);
  expect(await launchApp([CREATE_NOTES, ADD_RATING]).getRows(SELECT_NOTES)).toEqual([
    { title: 'Moore', rating: 5 },
  ]);
});

test('a failed migration leaves the schema unchanged', async () => {
  const launchApp = createLauncher();
  await launchApp([CREATE_NOTES]).runStatement(INSERT_NOTE, ['Moore']);
  await expect(
    launchApp([CREATE_NOTES, ADD_RATING, 'INVALID']).getRows(SELECT_NOTES),
  ).rejects.toThrow('syntax error');
  expect(await launchApp([CREATE_NOTES]).getRows(SELECT_NOTES)).toEqual([{ title: 'Moore' }]);
});

test('a rollback undoes its own statements but not a concurrent one', async () => {
  const database = createLauncher()([CREATE_NOTES]);
  let concurrentInsert;

  const result = database.runTransaction(async (transaction) => {
    concurrentInsert = database.runStatement(INSERT_NOTE, ['Joplin']);
    await transaction.runStatement(INSERT_NOTE, ['Moore']);
    throw new Error('Disk full');
  });

  await expect(result).rejects.toThrow('Disk full');
  await concurrentInsert;
  expect(await database.getRows(SELECT_NOTES)).toEqual([{ title: 'Joplin' }]);
});

test("an operation does not wait for another feature's backlog", async () => {
  const storage = createStorage(openMemoryConnection);
  const completedFeatures: string[] = [];

  await Promise.all(
    ['cache', 'cache', 'cache', 'notes'].map(async (feature) => {
      await storage.getDatabase({ feature, migrations: [] }).getRows('SELECT 1');
      completedFeatures.push(feature);
    }),
  );

  expect(completedFeatures).toEqual(['cache', 'notes', 'cache', 'cache']);
});
