import type { FastifyRequest } from 'fastify';

import { BusyError } from '../http/busy-error.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import { ConcurrencyLimit } from '../rate-limit/concurrency-limit.ts';

/** Limits the archive requests in progress in this process. One network gets at most half. */
export class ArchiveAdmission {
  readonly #limit: ConcurrencyLimit;
  readonly #releasesByRequest = new WeakMap<FastifyRequest, () => void>();

  constructor(maxCount: number) {
    this.#limit = new ConcurrencyLimit({ maxCount, maxCountPerNetwork: Math.ceil(maxCount / 2) });
  }

  /** Throws BusyError past the limit. */
  admitRequest(request: FastifyRequest): void {
    if (this.#releasesByRequest.has(request)) return;
    const network = getClientNetwork(request);
    if (!this.#limit.hasCapacity(network)) throw new BusyError();
    this.#releasesByRequest.set(request, this.#limit.acquireSlot(network));
  }

  /** Call it when the handler has ended, not when the client leaves: the work goes on until then. */
  releaseRequest(request: FastifyRequest): void {
    this.#releasesByRequest.get(request)?.();
    this.#releasesByRequest.delete(request);
  }
}
