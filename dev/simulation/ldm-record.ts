import loadBzip2, { type Bzip2 } from 'libbzip2-wasm';

const BLOCK_SIZE_100K = 9;
const DEFAULT_WORK_FACTOR = 30;

let compressorPromise: Promise<Bzip2['compressBZ2']> | undefined;

/** An LDM record: a 32-bit length, then that many bytes of bzip2. */
export async function compressLdmRecord(messages: Uint8Array): Promise<Buffer> {
  // The module is a thenable that resolves to itself, so awaiting it would never finish.
  compressorPromise ??= new Promise((resolve) => {
    loadBzip2().then((bzip2) => resolve(bzip2.compressBZ2.bind(bzip2)));
  });
  const compress = await compressorPromise;

  const {
    error,
    error_msg: errorMessage,
    output,
  } = compress(messages, BLOCK_SIZE_100K, DEFAULT_WORK_FACTOR);
  if (error !== 0) throw new Error(`bzip2 failed on ${messages.length} bytes: ${errorMessage}`);
  const length = Buffer.alloc(4);
  length.writeInt32BE(output.length);
  return Buffer.concat([length, output]);
}
