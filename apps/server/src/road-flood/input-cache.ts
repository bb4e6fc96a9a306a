import type { Clock } from '@tornado/model/clock';
import { FEED_RETRY_INTERVAL_MS } from '@tornado/model/feed';
import { LRUCache } from 'lru-cache';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

export interface InputSnapshot<Value> {
  /** The result of the last successful load. */
  value: Value | undefined;
  /** True when the latest load failed, or has outlasted the timeout. */
  hasError: boolean;
}

interface Entry<Value> extends InputSnapshot<Value> {
  dueTimeMs: number;
  latestLoad: Promise<void>;
}

interface InputCacheOptions {
  clock: Clock;
  logger: Logger;
  refreshIntervalMs: number;
  timeoutMs: number;
  maxEntryCount: number;
}

/** Like a feed for each key, but loaded only on demand. A failure keeps the last value. */
export class InputCache<Value> {
  readonly #options: InputCacheOptions;
  readonly #entries: LRUCache<string, Entry<Value>>;

  constructor(options: InputCacheOptions) {
    this.#options = options;
    this.#entries = new LRUCache({
      max: options.maxEntryCount,
      memoMethod: (): Entry<Value> => ({
        value: undefined,
        hasError: false,
        dueTimeMs: -Infinity,
        latestLoad: Promise.resolve(),
      }),
    });
  }

  /** Never rejects. A load that times out continues, for later calls. */
  getSnapshot(key: string, loadValue: () => Promise<Value>): Promise<InputSnapshot<Value>> {
    const { clock, timeoutMs } = this.#options;
    const entry = this.#entries.memo(key);
    if (clock.getTimeMs() >= entry.dueTimeMs) {
      entry.latestLoad = this.#refreshEntry(key, entry, loadValue);
    }
    return pTimeout(
      entry.latestLoad.then(() => ({ value: entry.value, hasError: entry.hasError })),
      { milliseconds: timeoutMs, fallback: () => ({ value: entry.value, hasError: true }) },
    );
  }

  async #refreshEntry(key: string, entry: Entry<Value>, loadValue: () => Promise<Value>) {
    const { clock, logger, refreshIntervalMs } = this.#options;
    const startTimeMs = clock.getTimeMs();
    entry.dueTimeMs = Infinity;
    try {
      entry.value = await loadValue();
      entry.hasError = false;
    } catch (error) {
      logger.warn({ err: error, key }, 'Road flood input failed');
      entry.hasError = true;
    }
    entry.dueTimeMs = startTimeMs + (entry.hasError ? FEED_RETRY_INTERVAL_MS : refreshIntervalMs);
  }
}
