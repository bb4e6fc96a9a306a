import type { Flash } from '@tornado/model/lightning';
import { FormatError } from '@tornado/model/problem';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 2 * MS_PER_MINUTE;
/** Includes starting the thread, which takes about a second. */
const DECODE_TIMEOUT_MS = 15 * MS_PER_SECOND;

/**
 * Decodes GLM files on a thread of its own. The thread ends when idle, because h5wasm keeps about
 * 50 MB, and on a timeout, because the HDF5 library loops forever on some corrupt files.
 */
export class GlmDecoder {
  /** A file's timeout starts only when it reaches the thread. */
  readonly #queue = new PQueue({ concurrency: 1 });
  readonly #pool = new Piscina<Uint8Array, Flash[]>({
    filename: new URL('./decode-task.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    atomics: 'disabled',
  });
  #isClosed = false;

  constructor(onThreadError: (error: Error) => void) {
    this.#pool.on('error', onThreadError);
  }

  /** Rejects with FormatError if the file is invalid or `timeoutMs` passes. */
  decodeFile(bytes: Uint8Array, timeoutMs = DECODE_TIMEOUT_MS): Promise<Flash[]> {
    return this.#queue.add(async () => {
      if (this.#isClosed) throw new Error('The GLM decoder is closed');
      try {
        return await this.#pool.run(bytes, { signal: AbortSignal.timeout(timeoutMs) });
      } catch (cause) {
        throw new FormatError(`Cannot decode a GLM file of ${bytes.length} bytes`, { cause });
      }
    });
  }

  close(): Promise<void> {
    this.#isClosed = true;
    return this.#pool.destroy();
  }
}
