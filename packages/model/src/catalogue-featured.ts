/** A storm whose dossier, radar and 3D view are free. */
export interface FeaturedStorm {
  eventId: string;
  /** Scans of this site that start between the two times are open to every tier. */
  siteId: string;
  startTimeMs: number;
  endTimeMs: number;
}

const FEATURED_ROWS = [
  ['tornado-19990503-2326-ok', 'KTLX', '1999-05-03T22:45Z', '1999-05-04T01:10Z'], // Bridge Creek
  ['tornado-20130520-1956-ok', 'KTLX', '2013-05-20T19:25Z', '2013-05-20T20:55Z'], // Moore
  ['tornado-20110522-2234-mo', 'KSGF', '2011-05-22T22:00Z', '2011-05-22T23:30Z'], // Joplin
  ['tornado-20130531-2303-ok', 'KTLX', '2013-05-31T22:30Z', '2013-06-01T00:05Z'], // El Reno
  ['tornado-20110427-2143-al', 'KBMX', '2011-04-27T21:10Z', '2011-04-27T23:35Z'], // Tuscaloosa
  ['tornado-20211211-0254-tn', 'KPAH', '2021-12-11T02:20Z', '2021-12-11T06:05Z'], // Mayfield
  ['tornado-20250621-0404-nd', 'KMVX', '2025-06-21T03:30Z', '2025-06-21T04:45Z'], // Enderlin
  ['tornado-20110427-2005-al', 'KGWX', '2011-04-27T19:30Z', '2011-04-27T22:55Z'], // Hackleburg
  ['tornado-20230325-0057-ms', 'KDGX', '2023-03-25T00:25Z', '2023-03-25T02:25Z'], // Rolling Fork
  ['tornado-20220305-2226-ia', 'KDMX', '2022-03-05T21:55Z', '2022-03-06T00:20Z'], // Winterset
] as const;

/** In display order. Reading this list does not load the catalogue. */
export const FEATURED_STORMS: readonly FeaturedStorm[] = FEATURED_ROWS.map(
  ([eventId, siteId, startTime, endTime]) => ({
    eventId,
    siteId,
    startTimeMs: Date.parse(startTime),
    endTimeMs: Date.parse(endTime),
  }),
);

export function findFeaturedStorm(eventId: string): FeaturedStorm | undefined {
  return FEATURED_STORMS.find((storm) => storm.eventId === eventId);
}
