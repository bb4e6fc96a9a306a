import type { RadarSite } from './site.ts';
import siteTable from './sites.generated.json' with { type: 'json' };

/** Every WSR-88D and TDWR site, from NCEI's station list. Built by `npm run generate:sites`. */
export const RADAR_SITES = siteTable as RadarSite[];

export function findSite(siteId: string): RadarSite | undefined {
  return RADAR_SITES.find((site) => site.id === siteId);
}
