import type { ScanDetail } from '@tornado/model/radar-api';
import { LRUCache } from 'lru-cache';

import type { CacheTable } from '../cache/cache-table.ts';
import { IDLE_EXPIRY } from '../cache/idle-expiry.ts';
import { ObjectCache } from '../cache/object-cache.ts';
import { getSweepBytes, type PackedCut } from './packed-sweep.ts';

/** Holds the live loop of every radar. */
const MAX_DETAILS_IN_MEMORY = 2500;

export type VolumeCache = ReturnType<typeof createVolumeCache>;

/** The details and cuts of decoded volumes, in memory and in `cacheTable`. */
export function createVolumeCache(cacheTable: CacheTable, maxCutBytes: number) {
  const cutsInMemory = new LRUCache<string, PackedCut>({
    maxSize: maxCutBytes,
    sizeCalculation: getCutBytes,
  });
  return {
    details: new ObjectCache<ScanDetail>(
      cacheTable,
      new LRUCache({ max: MAX_DETAILS_IN_MEMORY, ...IDLE_EXPIRY }),
    ),
    cuts: new ObjectCache(cacheTable, cutsInMemory),
    getMemoryBytes: () => cutsInMemory.calculatedSize,
  };
}

function getCutBytes({ sweeps }: PackedCut): number {
  return sweeps.reduce((totalBytes, sweep) => totalBytes + getSweepBytes(sweep), 0);
}
