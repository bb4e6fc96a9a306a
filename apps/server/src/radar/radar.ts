import type { ServerContext } from '../context.ts';
import { LiveScanCatalog } from '../live/live-scan-catalog.ts';
import { createLiveVolumeDecoder, LiveVolumeStore } from '../live/live-volume-store.ts';
import { LiveVolumes } from '../live/live-volumes.ts';
import { createLevel2Bucket } from './level2-bucket.ts';
import { createScanAuthorizer, type AuthorizeScan } from './scan-access.ts';
import type { ScanCatalog } from './scan-catalog.ts';
import { createVolumeDecoder } from './volume-decoder.ts';
import type { VolumeStore } from './volume-store.ts';

/** What routes and other features use to read Level II data. */
export interface Radar {
  catalog: ScanCatalog;
  volumes: VolumeStore;
  liveVolumes: LiveVolumes;
  authorizeScan: AuthorizeScan;
}

export function createRadar(context: ServerContext): Radar {
  const { clock, workerPool } = context;
  const bucket = createLevel2Bucket(context);
  const liveVolumes = new LiveVolumes(context);
  const catalog = new LiveScanCatalog(bucket, clock, liveVolumes);
  const decodeFile = createVolumeDecoder(catalog, bucket, workerPool);
  const decodeVolume = createLiveVolumeDecoder(liveVolumes, catalog, decodeFile);
  return {
    catalog,
    volumes: new LiveVolumeStore(context, decodeVolume, liveVolumes),
    liveVolumes,
    authorizeScan: createScanAuthorizer(catalog, context),
  };
}
