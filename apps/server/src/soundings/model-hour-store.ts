import { findNearestNode, type GridNode } from '@tornado/formats/grib2/lambert-grid';
import { getRapKey, RAP_FIELDS } from '@tornado/formats/soundings/rap';
import type { LatLon } from '@tornado/model/geo';
import { FormatError } from '@tornado/model/problem';
import type { ModelHour } from '@tornado/model/sounding';
import { MS_PER_HOUR } from '@tornado/model/units';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import { ObjectCache } from '../cache/object-cache.ts';
import { SingleFlight } from '../cache/single-flight.ts';
import type { ServerContext } from '../context.ts';
import { BusyError } from '../http/busy-error.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';
import { packHour, unpackNode, type HourLayout, type PackedHour } from './packed-hour.ts';
import { downloadRapMessages } from './rap-client.ts';

const MAX_LAYOUTS_IN_MEMORY = 24;
const MAX_WAITING_IMPORTS = 4;
/** Newer runs can serve the current hour, so requests for old dates must not block them. */
const MIN_ARCHIVE_RUN_AGE_MS = 4 * MS_PER_HOUR;

export interface NodeValues {
  node: GridNode;
  valuesByName: Map<string, number>;
}

function getCacheKey(hour: ModelHour, part: 'layout' | number): string {
  return `${getRapKey(hour)}/${part}`;
}

/** Decodes each model hour once into the cache table, which all processes read. */
export class ModelHourStore {
  readonly #context: ServerContext;
  readonly #layouts: ObjectCache<HourLayout>;
  readonly #imports = new SingleFlight<boolean>();
  /** An hour takes 58 MB between decoding and packing, so only one is imported at a time. */
  readonly #importQueue = new PQueue({ concurrency: 1 });

  constructor(context: ServerContext) {
    this.#context = context;
    this.#layouts = new ObjectCache(
      context.cacheTable,
      new LRUCache<string, HourLayout>({ max: MAX_LAYOUTS_IN_MEMORY }),
    );
  }

  async hasHour(hour: ModelHour): Promise<boolean> {
    return (await this.#layouts.get(getCacheKey(hour, 'layout'))) !== undefined;
  }

  /** Null when the hour has not been imported, or the row that is needed has been evicted. */
  async readNearestNode(hour: ModelHour, position: LatLon): Promise<NodeValues | null> {
    const layout = await this.#layouts.get(getCacheKey(hour, 'layout'));
    const node = layout && findNearestNode(layout.grid, position);
    if (!node) return null;
    const row = await this.#context.cacheTable.get(getCacheKey(hour, node.row));
    return row ? { node, valuesByName: unpackNode(layout, row, node.column) } : null;
  }

  /**
   * Resolves to false when the hour is not published. Throws BusyError while another process
   * imports it, or for an archived run when too many hours are waiting.
   */
  importHour(hour: ModelHour): Promise<boolean> {
    const key = getRapKey(hour);
    return this.#imports.run(key, async () => {
      const isArchived = this.#context.clock.getTimeMs() - hour.runTimeMs >= MIN_ARCHIVE_RUN_AGE_MS;
      if (isArchived && this.#importQueue.size >= MAX_WAITING_IMPORTS) throw new BusyError();
      const lock = await this.#context.locks.tryAcquire(key);
      if (!lock) throw new BusyError();
      return this.#importQueue
        .add(() => this.#storeHour(hour), { priority: hour.runTimeMs })
        .finally(lock.release);
    });
  }

  async #storeHour(hour: ModelHour): Promise<boolean> {
    const packedHour = await this.#fetchHour(hour);
    if (!packedHour) return false;
    for (const [rowIndex, row] of packedHour.rows.entries()) {
      await this.#context.cacheTable.set(getCacheKey(hour, rowIndex), row);
    }
    // Written last, because it marks the hour as imported.
    await this.#layouts.set(getCacheKey(hour, 'layout'), packedHour.layout);
    return true;
  }

  async #fetchHour(hour: ModelHour): Promise<PackedHour | null> {
    const { settings, httpClient, workerPool } = this.#context;
    const url = `${settings.RAP_BUCKET_URL}/${getRapKey(hour)}`;
    try {
      const messages = await downloadRapMessages(httpClient, url);
      if (!messages) return null;

      // One short task per message, so that live radar never waits long for a thread.
      const priority = { level: 'archive-decode', dataTimeMs: hour.runTimeMs } as const;
      const tasks = messages.map((message) =>
        workerPool.runTask('decodeRapMessage', message, priority),
      );
      const fields = (await Promise.all(tasks)).flat();
      if (fields.length !== RAP_FIELDS.length) {
        throw new FormatError(`Decoded ${fields.length} fields, expected ${RAP_FIELDS.length}`);
      }
      return await packHour(fields);
    } catch (error) {
      throw error instanceof FormatError ? new UpstreamError(url, error) : error;
    }
  }
}
