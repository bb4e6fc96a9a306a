import { BYTES_PER_MB, MS_PER_MINUTE } from '@tornado/model/units';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import { getEntryBytes } from '../cache/response-cache.ts';
import { SingleFlight } from '../cache/single-flight.ts';
import { chooseContentEncoding, compressBodyAsync } from './content-encoding.ts';

const MAX_MEMORY_BYTES = 8 * BYTES_PER_MB;
/** Most keys name one poll or one second, and are never used again. */
const BODY_TTL_MS = MS_PER_MINUTE;

/**
 * One route's JSON responses, each validated, serialised and compressed once for all clients. Those
 * steps otherwise take milliseconds of the main thread for every request.
 */
export class SharedJsonBodies {
  readonly #encodings = new SingleFlight<Buffer>();
  readonly #bodies = new LRUCache<string, Buffer>({
    maxSize: MAX_MEMORY_BYTES,
    sizeCalculation: getEntryBytes,
    ttl: BODY_TTL_MS,
    ttlAutopurge: true,
    noUpdateTTL: true,
  });

  /** Calls with the same `key` must create the same value. A failure is not cached. */
  async sendBody(reply: FastifyReply, key: string, createValue: () => unknown): Promise<void> {
    const encoding = chooseContentEncoding(reply.request.headers['accept-encoding']);
    const bodyKey = `${key}.${encoding}`;
    const body =
      this.#bodies.get(bodyKey) ??
      (await this.#encodings.run(bodyKey, async () => {
        const json = reply.serialize(await createValue()) as string;
        return compressBodyAsync(Buffer.from(json), encoding);
      }));
    this.#bodies.set(bodyKey, body);

    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    await reply
      .type('application/json; charset=utf-8')
      .header('vary', 'accept-encoding')
      .send(body);
  }
}
