import { BYTES_PER_MB } from '@tornado/model/units';
import type { Logger } from 'pino';

import type { Database } from '../database/connection.ts';
import type { Settings } from '../settings.ts';
import { CacheTable, type CachePartition } from './cache-table.ts';
import { ResponseCache } from './response-cache.ts';

/**
 * A pool of database connections and the caches behind it. Live data has one and the archive
 * another, so that archive traffic neither evicts live entries nor queues ahead of live queries.
 */
export interface Storage {
  database: Database;
  cacheTable: CacheTable;
  responseCache: ResponseCache;
}

/** Live data and the archive each get half of a cache's size setting. */
export function getPartitionBytes(totalMb: number): number {
  return (totalMb * BYTES_PER_MB) / 2;
}

export function createStorage(
  partition: CachePartition,
  database: Database,
  {
    settings,
    logger,
  }: { settings: Pick<Settings, 'CACHE_TABLE_MB' | 'CACHE_MEMORY_MB'>; logger: Logger },
): Storage {
  const tableBytes = getPartitionBytes(settings.CACHE_TABLE_MB);
  const cacheTable = new CacheTable(database, partition, tableBytes, logger);
  const responseCache = new ResponseCache(cacheTable, getPartitionBytes(settings.CACHE_MEMORY_MB));
  return { database, cacheTable, responseCache };
}

export function getScanStorage(
  context: Storage & { archiveStorage: Storage },
  { isLive }: { isLive: boolean },
): Storage {
  return isLive ? context : context.archiveStorage;
}
