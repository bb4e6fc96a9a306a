import { parseIemWarnings } from '@tornado/formats/alerts/iem-warnings';
import { doesPathCrossPolygons } from '@tornado/science/life-chart/path-geometry';
import type { FastifyInstance } from 'fastify';

import { IEM_PATH } from './iem-api.ts';
import { listRecordedPolygons } from './recorded-alerts.ts';

type LineQuery = Record<`${'start' | 'end'}_${'lat' | 'lon'}` | 'begints' | 'endts', string>;

/** The Iowa Environmental Mesonet's archive of warning polygons. */
export function registerIemWarningArchive(app: FastifyInstance): void {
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
