import { createTemporaryDatabase } from '@tornado/dev/database';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { connectDatabase } from './connection.ts';
import { Notifications } from './notifications.ts';

const WAIT_OPTIONS = { timeout: 20_000 };
const logger = pino({ level: 'silent' });

let temporaryDatabase;
let database;
let notifications;
beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = connectDatabase(temporaryDatabase.url, logger);
  notifications = new Notifications(temporaryDatabase.url, database, logger);
  await notifications.startListening();
});
afterAll(async () => {
  await notifications.close();
  await database.destroy();
  await temporaryDatabase.drop();
});

test('a subscriber receives the ids of its own topic', async () => {
  const listener = vi.fn();
  notifications.subscribe('site', listener);
  await notifications.publish('other', 'KINX');
  await notifications.publish('site', 'KTLX');

  await vi.waitFor(() => expect(listener.mock.calls).toEqual([['KTLX']]), WAIT_OPTIONS);
});

test('listens again after its connection is terminated', async () => {
  const listener = vi.fn();
  notifications.subscribe('site', listener);
  const { rows } = await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and query like 'listen %'
  `.execute(database);
  expect(rows).toHaveLength(1);

  await vi.waitFor(async () => {
    await notifications.publish('site', 'KTLX');
    expect(listener).toHaveBeenCalled();
  }, WAIT_OPTIONS);
});
