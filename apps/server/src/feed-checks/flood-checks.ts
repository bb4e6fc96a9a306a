import { buffer } from 'node:stream/consumers';

import { RAINFALL_PRODUCTS } from '@tornado/formats/level3/rainfall-product';
import type { RainDurationHours } from '@tornado/model/road-flood';

import { fetchGuidance, GUIDANCE_STALE_AGE_MS } from '../road-flood/guidance-source.ts';
import { findRainfallObject, RAINFALL_STALE_AGES_MS } from '../road-flood/rainfall-source.ts';
import { decodeRainfall } from '../road-flood/rainfall-task.ts';
import { S3Bucket } from '../upstream/s3-bucket.ts';
import type { FeedCheck } from './check.ts';

function createRainfallCheck(durationHours: RainDurationHours): FeedCheck {
  const { productId, productCode } = RAINFALL_PRODUCTS[durationHours];
  return {
    name: `level3-rainfall-${durationHours}h`,
    maxAgeMs: RAINFALL_STALE_AGES_MS[durationHours],
    async readFeed({ httpClient, settings, clock, site }) {
      const bucket = new S3Bucket(httpClient, settings.LEVEL3_BUCKET_URL);
      const object = await findRainfallObject(bucket, site.id, durationHours, clock.getTimeMs());
      if (!object) throw new Error(`${site.id} has no recent ${productId} product`);
      const file = await buffer(await bucket.downloadObject(object));
      const { cells, endTimeMs } = decodeRainfall({ file, productCode });
      if (!cells) throw new Error(`${object.key} reports that its accumulation is unavailable`);
      return { summary: `${site.id} cells of heavy rain: ${cells.length}`, dataTimeMs: endTimeMs };
    },
  };
}

export const FLOOD_CHECKS: FeedCheck[] = [
  createRainfallCheck(1),
  createRainfallCheck(3),
  {
    name: 'flood-guidance',
    maxAgeMs: GUIDANCE_STALE_AGE_MS,
    async readFeed(context) {
      const guidance = await fetchGuidance(context, context.site);
      if (!guidance) throw new Error('IEM has no guidance grid from the last 24 hours');
      const summary = `metres in 1 hour at ${context.site.id}: ${guidance.depthsM[1]?.toFixed(3) ?? 'none'}`;
      return { summary, dataTimeMs: guidance.issueTimeMs };
    },
  },
];
