import type { LatLon } from '@tornado/model/geo';
import { MAX_RADAR_RANGE_M } from '@tornado/model/patch-window';
import type { RadarSite } from '@tornado/model/site';
import { RADAR_SITES } from '@tornado/model/sites';
import { getDistanceM } from '@tornado/science/geodesy';

/** The nearest operational WSR-88D, or null if none reaches `position`. */
export function findNearestSite(position: LatLon, excludedSiteId?: string): RadarSite | null {
  let nearestSite: RadarSite | null = null;
  let nearestDistanceM = MAX_RADAR_RANGE_M;
  for (const site of RADAR_SITES) {
    if (site.type !== 'NEXRAD' || !site.isOperational || site.id === excludedSiteId) continue;
    const distanceM = getDistanceM(position, site);
    if (distanceM < nearestDistanceM) {
      nearestSite = site;
      nearestDistanceM = distanceM;
    }
  }
  return nearestSite;
}
