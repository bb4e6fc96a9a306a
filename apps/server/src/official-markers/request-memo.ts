import type { Clock } from '@tornado/model/clock';
import { MS_PER_SECOND } from '@tornado/model/units';
import { LRUCache } from 'lru-cache';

const MAX_AGE_MS = 10 * MS_PER_SECOND;
const MAX_ENTRY_COUNT = 2000;

/** Reuses a request for `MAX_AGE_MS`. Failures too, to limit the load on a failing source. */
export class RequestMemo<Value> {
  readonly #requests: LRUCache<string, Promise<Value>>;

  constructor(clock: Clock) {
    this.#requests = new LRUCache({
      max: MAX_ENTRY_COUNT,
      ttl: MAX_AGE_MS,
      ttlResolution: 0,
      perf: { now: () => clock.getTimeMs() },
    });
  }

  getOrRequest(key: string, sendRequest: () => Promise<Value>): Promise<Value> {
    let request = this.#requests.get(key);
    if (!request) {
      // An expired entry would otherwise hold its response until the cache is full.
      this.#requests.purgeStale();
      request = sendRequest();
      this.#requests.set(key, request);
    }
    return request;
  }
}
