import { constants, createGunzip } from 'node:zlib';

import type { Problem } from '@tornado/model/problem';

import { enforceLimit, MAX_VOLUME_BYTES } from './limits.ts';

const OUTPUT_CHUNK_BYTES = 256 * 1024;
/** What zlib reports for bytes after the end of a verified stream. */
const TRAILING_BYTES_MESSAGE = 'incorrect header check';

interface GzipContent {
  chunks: AsyncGenerator<Uint8Array>;
  /** Set when the data is corrupt, in which case any byte of `chunks` may be wrong. */
  problem: Problem | undefined;
}

/**
 * Reads all of `source` first, because gzip's only checksum is at its end. The data is expanded
 * twice, so that only its compressed form stays in memory. A source error is thrown.
 */
export async function openGzip(source: AsyncIterable<Uint8Array>): Promise<GzipContent> {
  const compressedChunks = await Array.fromAsync(source);

  let problem: Problem | undefined;
  const recordProblem = ({ message }: Error) => {
    if (message === TRAILING_BYTES_MESSAGE) return;
    problem = {
      code: 'damaged-gzip',
      message: `Invalid gzip data (${message}); radials with no checksum of their own were skipped`,
    };
  };
  let expandedBytes = 0;
  for await (const chunk of gunzipChunks(compressedChunks, recordProblem)) {
    expandedBytes += chunk.length;
    enforceLimit(expandedBytes, MAX_VOLUME_BYTES, 'expanded bytes');
  }
  return { chunks: gunzipChunks(compressedChunks), problem };
}

/** Invalid data ends the output. */
async function* gunzipChunks(
  compressedChunks: Uint8Array[],
  onError?: (error: Error) => void,
): AsyncGenerator<Uint8Array> {
  // Z_SYNC_FLUSH yields all the output of truncated data, whose last message then shows the cut.
  const gunzip = createGunzip({
    chunkSize: OUTPUT_CHUNK_BYTES,
    finishFlush: constants.Z_SYNC_FLUSH,
  });
  for (const chunk of compressedChunks) gunzip.write(chunk);
  try {
    yield* gunzip.end();
  } catch (error) {
    onError?.(error as Error);
  }
}
