// The one-call functions of fflate inflate a whole DEFLATE block before they check any size, and a
// block can expand a thousandfold. These feed its streams in slices, and stop past a limit.
import { Inflate, Unzip, UnzipInflate, unzipSync } from 'fflate';

import { FormatError } from './problem.ts';

/** Expands to 17 MB at most. */
const SLICE_BYTES = 16 * 1024;

function pushSlices(stream: Inflate | Unzip, bytes: Uint8Array): void {
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    const endOffset = offset + SLICE_BYTES;
    stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
}

/** Returns a function that passes chunks through until they total more than `maxBytes`. */
function createOutputLimiter(maxBytes: number) {
  let totalBytes = 0;
  return (chunk: Uint8Array): Uint8Array => {
    totalBytes += chunk.length;
    if (totalBytes > maxBytes) throw new FormatError(`The data expands past ${maxBytes} bytes`);
    return chunk;
  };
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Expands raw DEFLATE data. Throws if it is invalid or expands past `maxBytes`. */
export function inflateWithLimit(bytes: Uint8Array, maxBytes: number): Uint8Array {
  const limitOutput = createOutputLimiter(maxBytes);
  const chunks: Uint8Array[] = [];
  pushSlices(new Inflate((chunk) => chunks.push(limitOutput(chunk))), bytes);
  return joinChunks(chunks);
}

/** Returns the entries by name. Throws if the archive is invalid or exceeds a limit. */
export function unzipWithLimits(
  bytes: Uint8Array,
  { maxBytes, maxEntryCount }: { maxBytes: number; maxEntryCount: number },
): Map<string, Uint8Array> {
  // Unzip never reads the central directory, so it would accept a truncated archive.
  unzipSync(bytes, { filter: () => false });

  const limitOutput = createOutputLimiter(maxBytes);
  const entries: { name: string; chunks: Uint8Array[] }[] = [];
  const archive = new Unzip((file) => {
    if (entries.length === maxEntryCount) {
      throw new FormatError(`The archive has more than ${maxEntryCount} entries`);
    }
    const chunks: Uint8Array[] = [];
    entries.push({ name: file.name, chunks });
    file.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(limitOutput(chunk));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  pushSlices(archive, bytes);
  return new Map(entries.map(({ name, chunks }) => [name, joinChunks(chunks)]));
}
