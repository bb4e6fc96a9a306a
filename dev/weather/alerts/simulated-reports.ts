import type { LatLon } from '@tornado/model/geo';
import { METERS_PER_MILE, MS_PER_MINUTE } from '@tornado/model/units';
import { getBearingDeg, getDestination, getDistanceM } from '@tornado/science/geodesy';
import { findNearestTown } from '@tornado/science/nearest-town';
import { LRUCache } from 'lru-cache';

import { getRainCore } from '../../simulation/rainfall.ts';
import { getStormPosition, type Supercell } from '../../simulation/storm.ts';

const REPORT_INTERVAL_MS = 12 * MS_PER_MINUTE;
const FLOOD_DELAY_MS = 25 * MS_PER_MINUTE;
const FLOOD_FIELDS = { type: 'F', typetext: 'FLASH FLOOD', magf: null };
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
/** Reported in turn, each at its offset from the tornado. */
const REPORT_KINDS = [
  { bearingDeg: 0, distanceM: 0, fields: { type: 'T', typetext: 'TORNADO', magf: null } },
  {
    bearingDeg: 15,
    distanceM: 8000,
    fields: { type: 'H', typetext: 'HAIL', magf: 2.5, unit: 'Inch', qualifier: 'M' },
  },
  {
    bearingDeg: 190,
    distanceM: 6000,
    fields: { type: 'G', typetext: 'TSTM WND GST', magf: 70, unit: 'MPH', qualifier: 'E' },
  },
];

export interface ReportFeature {
  properties: { valid: string };
}

/** Naming each report searches every town, which is too slow to repeat for each request. */
const reportCache = new LRUCache<string, ReportFeature[], Supercell>({
  max: 100,
  memoMethod: (_key, _staleReports, { context: storm }) => createReports(storm),
});

/** Every report of the storm's life, past and future, in IEM's form. */
export function simulateReports(storm: Supercell): ReportFeature[] {
  return reportCache.memo(JSON.stringify(storm), { context: storm });
}

function createReports(storm: Supercell) {
  const length = Math.ceil(
    (storm.tornadoEndTimeMs - storm.tornadoStartTimeMs) / REPORT_INTERVAL_MS,
  );
  return Array.from({ length }, (_, index) => {
    const timeMs = storm.tornadoStartTimeMs + index * REPORT_INTERVAL_MS;
    const { bearingDeg, distanceM, fields } = REPORT_KINDS[index % REPORT_KINDS.length]!;
    const position = getDestination(getStormPosition(storm, timeMs), bearingDeg, distanceM);
    const report = createReport(position, timeMs, fields);
    if (fields.type !== 'T') return [report];
    return [
      report,
      createReport(getRainCore(storm, timeMs), timeMs + FLOOD_DELAY_MS, FLOOD_FIELDS),
    ];
  }).flat();
}

function createReport(position: LatLon, timeMs: number, fields: object) {
  const [lon, lat] = [position.lon, position.lat].map((degrees) => Number(degrees.toFixed(2)));
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: {
      ...fields,
      ...describePosition(position),
      lat,
      lon,
      valid: new Date(timeMs).toISOString(),
      source: 'Simulation',
      remark: 'This report was written for a simulated storm. It is not real.',
    },
  };
}

function describePosition(position: LatLon) {
  const town = findNearestTown(position);
  if (!town) return {};
  const miles = Math.ceil(getDistanceM(town, position) / METERS_PER_MILE);
  const direction =
    COMPASS_POINTS[Math.round(getBearingDeg(town, position) / 45) % COMPASS_POINTS.length];
  return { city: `${miles} ${direction} ${town.name}`, state: town.state };
}
