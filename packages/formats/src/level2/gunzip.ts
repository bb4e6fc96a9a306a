import { constants, createGunzip } from 'node:zlib';

import type { Problem } from '@tornado/model/problem';

import { enforceLimit, MAX_VOLUME_BYTES } from './limits.ts';

const OUTPUT_CHUNK_BYTES = 256 * 1024;

/** Expands gzip data as it arrives. Damage ends the output with a problem; a source error is thrown. */
export async function* gunzipChunks(
  source: AsyncIterable<Uint8Array>,
  reportProblem: (problem: Problem) => void,
): AsyncGenerator<Uint8Array> {
  // Z_SYNC_FLUSH yields all the output of truncated data, whose last message then shows the cut.
  const gunzip = createGunzip({
    chunkSize: OUTPUT_CHUNK_BYTES,
    finishFlush: constants.Z_SYNC_FLUSH,
  });
  const writeSource = async () => {
    for await (const chunk of source) gunzip.write(chunk);
    gunzip.end();
  };
  writeSource().catch((error: Error) => gunzip.destroy(error));

  let expandedBytes = 0;
  try {
    for await (const chunk of gunzip as AsyncIterable<Buffer>) {
      expandedBytes += chunk.length;
      enforceLimit(expandedBytes, MAX_VOLUME_BYTES, 'expanded bytes');
      yield chunk;
    }
  } catch (error) {
    if (!isZlibError(error)) throw error;
    const message = `Invalid gzip data (${error.message}) detected at output byte ${expandedBytes}; gates before it may be wrong`;
    reportProblem({ code: 'damaged-gzip', message });
  }
}

function isZlibError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('Z_');
}
