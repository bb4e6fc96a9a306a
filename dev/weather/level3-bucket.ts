import { MARKER_PRODUCTS, type MarkerKind } from '@tornado/formats/level3/marker-products';
import { RADAR_SITES } from '@tornado/model/sites';

import type { ListLevel3Files } from './level3-files.ts';
import type { Bucket } from './s3-bucket.ts';

/** The real bucket has no TVS product after May 2022. */
const TVS_END_TIME_MS = Date.parse('2022-06-01T00:00Z');

const MARKER_KINDS = Object.keys(MARKER_PRODUCTS) as MarkerKind[];

/**
 * The marker products of the Level III bucket, for prefixes that name a site, a product and a day.
 * Unlike the real bucket it has days before 2020, so that older recordings can be replayed.
 */
export function createLevel3Bucket(listFiles: ListLevel3Files): Bucket {
  return {
    name: 'unidata-nexrad-level3',
    listObjects(prefix) {
      const [shortSiteId, productId, year, month, day] = prefix.split('_');
      const site = RADAR_SITES.find(({ id }) => id.slice(1) === shortSiteId);
      const kind = MARKER_KINDS.find((name) => MARKER_PRODUCTS[name].productId === productId);
      const dayStartMs = Date.parse(`${year}-${month}-${day}T00:00Z`);
      if (!site || !kind || Number.isNaN(dayStartMs)) return [];
      if (kind === 'tvs' && dayStartMs >= TVS_END_TIME_MS) return [];

      return listFiles(site, kind, dayStartMs).map((file) => {
        const time = new Date(file.volumeTimeMs).toISOString().slice(0, 19).replace(/\D/g, '_');
        return { ...file, key: `${shortSiteId}_${productId}_${time}` };
      });
    },
  };
}
