import { compressLdmRecord } from '@tornado/dev/simulation/ldm-record';
import { expect, test } from 'vitest';

import { decodeChunk } from './chunk-reader.ts';

test('refuses a chunk of more than 16 records', async () => {
  const bytes = Buffer.concat(Array(17).fill(await compressLdmRecord(Buffer.alloc(100))));
  const workerPool = { runTask: async () => ({}) };
  await expect(decodeChunk(workerPool, { object: {} }, bytes)).rejects.toThrow('16 records');
});
