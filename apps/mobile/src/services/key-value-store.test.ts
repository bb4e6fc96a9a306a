import { expect, test } from 'vitest';
import { z } from 'zod';

import { openMemoryConnection } from '../../test/node-sqlite-connection';
import { createStorage } from './database';
import { createKeyValueStore } from './key-value-store';

const FRAME_RATE = { key: 'frame-rate', schema: z.number().max(10), defaultValue: 4 };

async function readAfterRelaunch(value: number) {
  const storage = createStorage(openMemoryConnection);
  await createKeyValueStore(storage).setValue(FRAME_RATE, value);
  const relaunchedStore = createKeyValueStore(storage);
  await relaunchedStore.loadValues();
  return relaunchedStore.getValue(FRAME_RATE);
}

test('a value survives a relaunch', async () => {
  expect(await readAfterRelaunch(8)).toBe(8);
});

test('a stored value that fails its schema reads as the default', async () => {
  expect(await readAfterRelaunch(11)).toBe(4);
});
