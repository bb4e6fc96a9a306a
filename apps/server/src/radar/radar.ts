import type { ServerContext } from '../context.ts';
import { S3Bucket } from '../upstream/s3-bucket.ts';
import { createScanAuthorizer, type AuthorizeScan } from './scan-access.ts';
import { ScanCatalog } from './scan-catalog.ts';
import { createVolumeDecoder } from './volume-decoder.ts';
import { VolumeStore } from './volume-store.ts';

/** What routes and other features use to read Level II data. */
export interface Radar {
  catalog: ScanCatalog;
  volumes: VolumeStore;
  authorizeScan: AuthorizeScan;
}

export function createRadar(context: ServerContext): Radar {
  const { httpClient, settings, clock, workerPool } = context;
  const bucket = new S3Bucket(httpClient, settings.LEVEL2_BUCKET_URL);
  const catalog = new ScanCatalog(bucket, clock);
  return {
    catalog,
    volumes: new VolumeStore(context, createVolumeDecoder(catalog, bucket, workerPool)),
    authorizeScan: createScanAuthorizer(catalog, context.access),
  };
}
