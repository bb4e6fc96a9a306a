import type { Level3MarkerProduct } from '@tornado/formats/level3/decode';
import { FormatError } from '@tornado/model/problem';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { ChunkBucket } from '../live/chunk-bucket.ts';
import { decodeChunk } from '../live/chunk-reader.ts';
import { Level3Bucket } from '../official-markers/level3-bucket.ts';
import { NwsFileServer } from '../official-markers/nws-file-server.ts';
import { ScanCatalog } from '../radar/scan-catalog.ts';
import { createVolumeDecoder } from '../radar/volume-decoder.ts';
import { S3Bucket } from '../upstream/s3-bucket.ts';
import type { FeedCheck, Finding } from './check.ts';

/** A clear-air volume takes 10 minutes, is published after its end, and is newest for 10 more. */
const MAX_VOLUME_AGE_MS = 30 * MS_PER_MINUTE;

function summarizeProduct(siteId: string, product: Level3MarkerProduct | null): Finding {
  if (!product) throw new Error(`${siteId} has no recent product`);
  const summary = `${siteId} ${product.kind}: ${product.markers.length}`;
  return { summary, dataTimeMs: product.volumeTimeMs };
}

export const RADAR_CHECKS: FeedCheck[] = [
  {
    name: 'level2-chunks',
    maxAgeMs: 5 * MS_PER_MINUTE,
    async readFeed({ httpClient, settings, clock, workerPool, site }) {
      const s3Bucket = new S3Bucket(httpClient, settings.LEVEL2_CHUNK_BUCKET_URL);
      const bucket = new ChunkBucket(s3Bucket, clock, site.id);
      const chunk = await bucket.findNewestChunk();
      if (!chunk) throw new Error(`${site.id} has no chunk`);
      await decodeChunk(workerPool, chunk, await bucket.downloadChunk(chunk));
      return { summary: chunk.object.key, dataTimeMs: chunk.object.lastModifiedMs };
    },
  },
  {
    name: 'level2-archive',
    maxAgeMs: MAX_VOLUME_AGE_MS,
    async readFeed({ httpClient, settings, clock, workerPool, site }) {
      const bucket = new S3Bucket(httpClient, settings.LEVEL2_BUCKET_URL);
      const catalog = new ScanCatalog(bucket, clock);
      const scan = (await catalog.listRecentScans(site.id)).at(-1);
      if (!scan) throw new Error(`${site.id} has no recent volume`);
      const decodeVolume = createVolumeDecoder(catalog, bucket, workerPool);
      const { cuts, problems } = await decodeVolume(
        { ...scan, siteId: site.id, isLive: true },
        () => undefined,
      );
      if (problems[0]) throw new FormatError(problems[0].message);
      return { summary: `${site.id} cuts: ${cuts.length}`, dataTimeMs: scan.startTimeMs };
    },
  },
  {
    name: 'level3-mesocyclones',
    maxAgeMs: MAX_VOLUME_AGE_MS,
    async readFeed({ httpClient, settings, clock, site }) {
      const bucket = new Level3Bucket(new S3Bucket(httpClient, settings.LEVEL3_BUCKET_URL), clock);
      const product = await bucket.findNewestProduct(site.id, 'mesocyclones', clock.getTimeMs());
      return summarizeProduct(site.id, product);
    },
  },
  {
    name: 'level3-tvs',
    maxAgeMs: MAX_VOLUME_AGE_MS,
    async readFeed({ httpClient, settings, clock, site }) {
      const server = new NwsFileServer(httpClient, settings.NWS_FILE_SERVER_URL, clock);
      return summarizeProduct(site.id, await server.findNewestProduct(site.id));
    },
  },
];
