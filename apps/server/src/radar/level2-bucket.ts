import { MS_PER_DAY } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import { S3Bucket } from '../upstream/s3-bucket.ts';

/** The live loop reads the listings of today and yesterday. */
const MAX_LIVE_DAY_AGE_MS = 2 * MS_PER_DAY;

/** A day's listing takes tens of milliseconds to parse, so this bucket parses on the workers. */
export function createLevel2Bucket({
  httpClient,
  settings,
  clock,
  workerPool,
}: ServerContext): S3Bucket {
  return new S3Bucket(httpClient, settings.LEVEL2_BUCKET_URL, (xml, { prefix }) => {
    const dayStartMs = Date.parse(prefix.split('/', 3).join('-'));
    const isLive = clock.getTimeMs() - dayStartMs < MAX_LIVE_DAY_AGE_MS;
    const level = isLive ? 'live-response' : 'archive-response';
    // As new as any data, so that it does not wait behind the patches of its level.
    return workerPool.runTask('parseS3Listing', xml, { level, dataTimeMs: clock.getTimeMs() });
  });
}
