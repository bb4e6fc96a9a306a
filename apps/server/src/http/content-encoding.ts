import { promisify } from 'node:util';
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';

export type ContentEncoding = 'br' | 'gzip' | 'identity';

/** Quality 11 makes a sweep only 7% smaller and takes 70 times as long. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };
/** A 16 kB window takes a third less time on a sweep, and adds up to 2% to its size. */
const SINGLE_USE_BROTLI_OPTIONS = {
  params: { ...BROTLI_OPTIONS.params, [constants.BROTLI_PARAM_LGWIN]: 14 },
};

export function chooseContentEncoding(acceptEncoding = ''): ContentEncoding {
  return negotiate(acceptEncoding, ['br', 'gzip']) ?? 'identity';
}

/** Synchronous, so call it on a worker thread. `isSingleUse` is for a body that is not cached. */
export function compressBody(
  body: Uint8Array,
  encoding: ContentEncoding,
  { isSingleUse = false } = {},
): Uint8Array {
  switch (encoding) {
    case 'br':
      return brotliCompressSync(body, isSingleUse ? SINGLE_USE_BROTLI_OPTIONS : BROTLI_OPTIONS);
    case 'gzip':
      return gzipSync(body);
    case 'identity':
      return body;
  }
}

/** Runs in libuv's thread pool. */
export function compressBodyAsync(body: Buffer, encoding: ContentEncoding): Promise<Buffer> {
  switch (encoding) {
    case 'br':
      return promisify(brotliCompress)(body, BROTLI_OPTIONS);
    case 'gzip':
      return promisify(gzip)(body);
    case 'identity':
      return Promise.resolve(body);
  }
}
