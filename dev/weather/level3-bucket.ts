import { MARKER_PRODUCTS, type MarkerKind } from '@tornado/formats/level3/marker-products';
import { RAINFALL_PRODUCTS } from '@tornado/formats/level3/rainfall-product';
import type { RadarSite } from '@tornado/model/site';
import { RADAR_SITES } from '@tornado/model/sites';

import type { ListRainfallFiles } from './flood/rainfall-files.ts';
import type { ListLevel3Files } from './level3-files.ts';
import type { Bucket } from './s3-bucket.ts';

/** The real bucket has no TVS product after May 2022. */
const TVS_END_TIME_MS = Date.parse('2022-06-01T00:00Z');

const MARKER_KINDS = Object.keys(MARKER_PRODUCTS) as MarkerKind[];
const RAIN_DURATIONS_HOURS = [1, 3] as const;

/**
 * The Level III bucket's markers and rainfall, for prefixes that name a site, a product and a day.
 * Unlike the real bucket it has days before 2020, so that older recordings can be replayed.
 */
export function createLevel3Bucket(
  listMarkerFiles: ListLevel3Files,
  listRainfallFiles: ListRainfallFiles,
): Bucket {
  function listFiles(site: RadarSite, productId: string | undefined, dayStartMs: number) {
    const durationHours = RAIN_DURATIONS_HOURS.find(
      (hours) => RAINFALL_PRODUCTS[hours].productId === productId,
    );
    if (durationHours) return listRainfallFiles(site, durationHours, dayStartMs);

    const kind = MARKER_KINDS.find((name) => MARKER_PRODUCTS[name].productId === productId);
    if (!kind || (kind === 'tvs' && dayStartMs >= TVS_END_TIME_MS)) return [];
    return listMarkerFiles(site, kind, dayStartMs);
  }

  return {
    name: 'unidata-nexrad-level3',
    listObjects(prefix) {
      const [shortSiteId, productId, year, month, day] = prefix.split('_');
      const site = RADAR_SITES.find(({ id }) => id.slice(1) === shortSiteId);
      const dayStartMs = Date.parse(`${year}-${month}-${day}T00:00Z`);
      if (!site || Number.isNaN(dayStartMs)) return [];

      return listFiles(site, productId, dayStartMs).map((file) => {
        const time = new Date(file.volumeTimeMs).toISOString().slice(0, 19).replace(/\D/g, '_');
        return { ...file, key: `${shortSiteId}_${productId}_${time}` };
      });
    },
  };
}
