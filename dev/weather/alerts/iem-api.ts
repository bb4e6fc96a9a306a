import type { RadarSite } from '@tornado/model/site';
import { MS_PER_HOUR } from '@tornado/model/units';
import type { FastifyInstance } from 'fastify';

import { isNearRecordedDay } from '../recorded-volumes.ts';
import type { AlertSources } from './nws-api.ts';
import { listRecordedReports, listRecordedWatches } from './recorded-alerts.ts';
import { simulateWatch } from './simulated-alerts.ts';
import { listWarnedStorms } from './simulated-polygons.ts';
import { simulateReports, type ReportFeature } from './simulated-reports.ts';

export const IEM_PATH = '/iem';

/** A scene holds only living storms, so reports are also taken from the scene of this long ago. */
const EARLIER_SCENE_AGE_MS = 2 * MS_PER_HOUR;

/** The Iowa Environmental Mesonet's storm reports and watches. */
export function registerIemApi(
  app: FastifyInstance,
  { clock, simulator, watchedSites }: AlertSources,
) {
  const addedReports: ReportFeature[] = [];

  app.get<{ Querystring: { sts: string; ets: string } }>(
    `${IEM_PATH}/geojson/lsr.geojson`,
    ({ query }) => {
      const endTimeMs = Math.min(Date.parse(query.ets), clock.getTimeMs());
      const watchedStorms = watchedSites
        .listSites()
        .flatMap((site) => [
          ...simulator.getScene(site, endTimeMs).supercells,
          ...simulator.getScene(site, endTimeMs - EARLIER_SCENE_AGE_MS).supercells,
        ]);
      const archivedStorms = listWarnedStorms(endTimeMs).map(({ supercell }) => supercell);
      const simulatedReports = isNearRecordedDay(endTimeMs)
        ? []
        : [...watchedStorms, ...archivedStorms].flatMap(simulateReports);
      const features = [
        ...addedReports,
        ...new Set(simulatedReports),
        ...listRecordedReports(endTimeMs),
      ].filter(({ properties }) => {
        const timeMs = Date.parse(properties.valid);
        return timeMs >= Date.parse(query.sts) && timeMs <= endTimeMs;
      });
      return { type: 'FeatureCollection', features };
    },
  );

  app.get<{ Querystring: { ts?: string } }>(`${IEM_PATH}/json/spcwatch.py`, ({ query }) => {
    const timeMs = query.ts
      ? Date.parse(query.ts.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5Z'))
      : clock.getTimeMs();
    // Past watches come only from recordings.
    const sites = query.ts ? [] : watchedSites.listSites();
    const simulatedWatches = sites.map((site) => createWatchFeature(site, timeMs));
    const features = [...simulatedWatches, ...listRecordedWatches(timeMs)].filter(
      ({ properties }) =>
        Date.parse(properties.issue) <= timeMs && timeMs < Date.parse(properties.expire),
    );
    return { type: 'FeatureCollection', features };
  });

  return { addReports: (reports: ReportFeature[]) => void addedReports.push(...reports) };
}

function createWatchFeature(site: RadarSite, timeMs: number) {
  const { eventNumber, issueTimeMs, expiryTimeMs } = simulateWatch(site, timeMs);
  return {
    type: 'Feature',
    geometry: null,
    properties: {
      type: 'TOR',
      number: eventNumber,
      is_pds: true,
      issue: new Date(issueTimeMs).toISOString(),
      expire: new Date(expiryTimeMs).toISOString(),
    },
  };
}
