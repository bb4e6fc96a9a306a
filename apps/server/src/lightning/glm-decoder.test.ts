import { writeGlmFile } from '@tornado/dev/weather/lightning/glm-writer';
import { expect, onTestFinished, test } from 'vitest';

import { GlmDecoder } from './glm-decoder.ts';

test('decodes the next file after one that hangs the HDF5 library', async () => {
  const decoder = new GlmDecoder(() => {});
  onTestFinished(() => decoder.close());
  const validFile = await writeGlmFile([{ lat: 35, lon: -97, timeMs: 0 }], 0);
  // The size of the first object in the global heap now ends in free space.
  const corruptFile = Buffer.from(validFile);
  corruptFile.writeUInt16LE(1024, corruptFile.indexOf('GCOL') + 24);
  await decoder.decodeFile(validFile);

  const results = await Promise.allSettled([
    decoder.decodeFile(corruptFile, 300),
    decoder.decodeFile(validFile),
  ]);

  expect(results).toMatchObject([
    { reason: { cause: { name: 'AbortError' } } },
    { value: [{ lat: 35 }] },
  ]);
});
