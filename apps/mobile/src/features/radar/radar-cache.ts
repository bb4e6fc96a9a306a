import { scanSummarySchema } from '@tornado/model/radar-api';
import { BYTES_PER_MB } from '@tornado/model/units';
import { z } from 'zod';

import { createBlobCache } from '../../services/blob-cache';
import type { Services } from '../../services/services';
import type { Scan } from '../viewer/frames/frame-source';

const MAX_PATCH_BYTES = 64 * BYTES_PER_MB;
/** A separate budget, so that patches never evict the scan lists and markers that go with them. */
const MAX_JSON_BYTES = 4 * BYTES_PER_MB;

const scansSchema = z.array(scanSummarySchema);

export type RadarCache = ReturnType<typeof createRadarCache>;

/** What live radar keeps on the device. No method rejects. */
export function createRadarCache(services: Pick<Services, 'storage' | 'clock'>) {
  const documents = createBlobCache(services, 'radar-json', MAX_JSON_BYTES);
  const patches = createBlobCache(services, 'radar-patches', MAX_PATCH_BYTES);
  // A query waits for every earlier write, which must not delay the download of a new sweep.
  const storedPaths = patches.listKeys().then((paths) => new Set(paths));

  async function getJson<Value>(key: string, schema: z.ZodType<Value>) {
    const blob = await documents.getBlob(key);
    return blob && schema.safeParse(JSON.parse(new TextDecoder().decode(blob.bytes))).data;
  }
  const putJson = (key: string, value: unknown) =>
    documents.putBlob(key, new TextEncoder().encode(JSON.stringify(value)));

  return {
    async getPatchBytes(path: string) {
      return (await storedPaths).has(path) ? (await patches.getBlob(path))?.bytes : undefined;
    },
    async putPatchBytes(path: string, bytes: Uint8Array) {
      (await storedPaths).add(path);
      await patches.putBlob(path, bytes);
    },
    getJson,
    putJson,
    getScans: (siteId: string) => getJson(siteId, scansSchema),
    putScans: (siteId: string, scans: Scan[]) => putJson(siteId, scans),
  };
}
