import type { LatLon } from '@tornado/model/geo';
import type { RadarSite } from '@tornado/model/site';
import { RADAR_SITES } from '@tornado/model/sites';
import { STATE_NAMES } from '@tornado/model/states';
import { normalizeSearchText } from '@tornado/model/search-text';
import type { Town } from '@tornado/model/towns';
import { getDistanceM } from '@tornado/science/geodesy';

import { findNearestSite } from './nearest-site';
import { searchTowns } from './town-search';

const MAX_TOWN_COUNT = 8;

export interface SiteMatch {
  site: RadarSite;
  /** Set when the query named a town; `site` is then the radar nearest to it. */
  town?: Town;
  /** From the town, or else from the search's origin. */
  distanceM: number | null;
}

/** Sites by id, name or state, nearest to `origin` first; then towns, each with its radar. */
export function searchSites(query: string, origin: LatLon | null): SiteMatch[] {
  const normalizedQuery = normalizeSearchText(query);
  const siteMatches = RADAR_SITES.filter((site) => isSiteMatch(site, normalizedQuery))
    .map((site) => ({ site, distanceM: origin && getDistanceM(origin, site) }))
    .sort(compareMatches);
  if (normalizedQuery === '') return siteMatches;

  const townMatches = searchTowns(query, MAX_TOWN_COUNT).flatMap((town) => {
    const site = findNearestSite(town);
    return site ? { site, town, distanceM: getDistanceM(town, site) } : [];
  });
  return [...siteMatches, ...townMatches].sort(
    (first, second) => getRank(first.site) - getRank(second.site),
  );
}

/** "Norman" must lead to KTLX before the airport and test radars that bear that name. */
function getRank(site: RadarSite): number {
  if (!site.isOperational) return 2;
  return site.type === 'TDWR' ? 1 : 0;
}

function isSiteMatch(site: RadarSite, normalizedQuery: string): boolean {
  if (normalizedQuery === '') return site.isOperational;
  // Forecasters drop the first letter of an id: TLX for KTLX.
  const fields = [site.id, site.id.slice(1), site.name, site.region, STATE_NAMES[site.region]];
  const siteText = ` ${normalizeSearchText(fields.join(' '))}`;
  return normalizedQuery.split(' ').every((word) => siteText.includes(` ${word}`));
}

function compareMatches(first: SiteMatch, second: SiteMatch): number {
  if (first.distanceM !== null && second.distanceM !== null) {
    return first.distanceM - second.distanceM;
  }
  return first.site.name.localeCompare(second.site.name);
}
