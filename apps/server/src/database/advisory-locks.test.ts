import { createTemporaryDatabase } from '@tornado/dev/database';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { AdvisoryLocks } from './advisory-locks.ts';

const logger = pino({ level: 'silent' });

let database;
beforeAll(async () => {
  database = await createTemporaryDatabase();
});
afterAll(() => database.drop());

function createLocks() {
  const locks = new AdvisoryLocks(database.url, logger);
  onTestFinished(() => locks.close());
  return locks;
}

test('refuses a held lock to the same process and to another', async () => {
  const locks = createLocks();
  await locks.tryAcquire('held');
  expect(await locks.tryAcquire('held')).toBeNull();
  expect(await createLocks().tryAcquire('held')).toBeNull();
});

test('grants a released lock', async () => {
  const lock = await createLocks().tryAcquire('released');
  await lock.release();
  expect(await createLocks().tryAcquire('released')).not.toBeNull();
});

test('grants a lock whose holder disconnected', async () => {
  const holder = new AdvisoryLocks(database.url, logger);
  await holder.tryAcquire('abandoned');
  await holder.close();
  const locks = createLocks();
  await expect.poll(() => locks.tryAcquire('abandoned'), { timeout: 20_000 }).not.toBeNull();
});
