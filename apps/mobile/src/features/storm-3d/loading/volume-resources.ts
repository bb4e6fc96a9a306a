import type { QueryClient } from '@tanstack/react-query';
import { decodeGrid, type Grid } from '@tornado/model/grid';
import { BYTES_PER_MB } from '@tornado/model/units';
import { LRUCache } from 'lru-cache';

import type { Download } from '../../../services/download-queue';
import type { ScanQuery } from '../../viewer/frames/scan-queries';

/** Two full grids of two products, and the coarse grids of a loop. */
const GRID_CACHE_BYTES = 40 * BYTES_PER_MB;
const MAX_ANALYSIS_COUNT = 200;

/** Something to download, with its value if that has arrived. */
export interface Resource<Value> extends Download {
  value: Value | undefined;
}

/** The grids and scan analyses that one 3D view has downloaded. */
export class VolumeResources {
  private readonly queryClient: QueryClient;
  private readonly analyses = new LRUCache<string, object>({ max: MAX_ANALYSIS_COUNT });
  private readonly grids = new LRUCache<string, Grid>({
    maxSize: GRID_CACHE_BYTES,
    sizeCalculation: (grid) => grid.codes.length,
  });

  constructor(queryClient: QueryClient) {
    this.queryClient = queryClient;
  }

  /** Makes `resources` the last to be evicted. Reading one does not, since every frame is read. */
  markAsRecent(resources: Download[]): void {
    for (const { key } of resources) {
      this.grids.get(key);
      this.analyses.get(key);
    }
  }

  getGrid(path: string, fetchBytes: (signal: AbortSignal) => Promise<Uint8Array>): Resource<Grid> {
    return {
      key: path,
      value: this.grids.peek(path),
      run: async (signal) => void this.grids.set(path, decodeGrid(await fetchBytes(signal))),
    };
  }

  /** Keeps the first answer, so that a revised storm motion does not download a grid again. */
  getAnalysis<Value extends object>(query: ScanQuery<Value>): Resource<Value> {
    const key = query.queryKey.join();
    return {
      key,
      value: this.analyses.peek(key) as Value | undefined,
      run: async () => void this.analyses.set(key, await this.queryClient.fetchQuery(query)),
    };
  }
}
