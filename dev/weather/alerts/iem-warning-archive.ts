import { parseIemWarnings } from '@tornado/formats/alerts/iem-warnings';
import { doesPathCrossPolygons } from '@tornado/science/polygons';
import type { FastifyInstance } from 'fastify';

import { IEM_PATH } from './iem-api.ts';
import type { AlertSources } from './nws-api.ts';
import { listRecordedPolygons } from './recorded-alerts.ts';
import { listSimulatedPolygons, SIMULATED_PRODUCT_SUFFIX } from './simulated-polygons.ts';

type SceneSources = Pick<AlertSources, 'simulator' | 'watchedSites'>;
type LineQuery = Record<`${'start' | 'end'}_${'lat' | 'lon'}` | 'begints' | 'endts', string>;

/** The Iowa Environmental Mesonet's archive of warning polygons. */
export function registerIemWarningArchive(app: FastifyInstance, sources: SceneSources): void {
  app.get<{ Querystring: { ts: string } | { sts: string; ets: string } }>(
    `${IEM_PATH}/geojson/sbw.geojson`,
    ({ query }) => ({
      type: 'FeatureCollection',
      features:
        'ts' in query
          ? listPolygonsInForce(sources, Date.parse(query.ts))
          : listFirstIssues(sources, Date.parse(query.sts), Date.parse(query.ets)),
    }),
  );

  app.get<{ Params: { productId: string } }>(
    `${IEM_PATH}/api/1/nwstext/:productId`,
    ({ params }) =>
      params.productId.endsWith(SIMULATED_PRODUCT_SUFFIX)
        ? 'This warning was written for a simulated storm. It is not real.'
        : 'The recording has the polygon and times of this warning, but not its text.',
  );

  // Dossiers present this answer as history, so it holds nothing simulated.
  app.get<{ Querystring: LineQuery }>(`${IEM_PATH}/api/1/nws/sbw_by_line.geojson`, ({ query }) => {
    const line = [
      { lat: Number(query.start_lat), lon: Number(query.start_lon) },
      { lat: Number(query.end_lat), lon: Number(query.end_lon) },
    ];
    const features = listRecordedPolygons(Date.parse(query.begints)).filter((feature) =>
      parseIemWarnings({ features: [feature] }).items.some(
        ({ startTimeMs, endTimeMs, polygons }) =>
          startTimeMs < Date.parse(query.endts) &&
          endTimeMs > Date.parse(query.begints) &&
          doesPathCrossPolygons(line, polygons),
      ),
    );
    return { type: 'FeatureCollection', features };
  });
}

function listPolygonsNear({ simulator, watchedSites }: SceneSources, timeMs: number) {
  const watchedScenes = watchedSites.listSites().map((site) => simulator.getScene(site, timeMs));
  return [...listRecordedPolygons(timeMs), ...listSimulatedPolygons(timeMs, watchedScenes)];
}

function listPolygonsInForce(sources: SceneSources, timeMs: number) {
  return listPolygonsNear(sources, timeMs).filter(
    ({ properties }) =>
      Date.parse(properties.polygon_begin) <= timeMs && timeMs < Date.parse(properties.polygon_end),
  );
}

function listFirstIssues(sources: SceneSources, startTimeMs: number, endTimeMs: number) {
  return listPolygonsNear(sources, (startTimeMs + endTimeMs) / 2).filter(({ properties }) => {
    const timeMs = Date.parse(properties.polygon_begin);
    return properties.status === 'NEW' && startTimeMs <= timeMs && timeMs < endTimeMs;
  });
}
