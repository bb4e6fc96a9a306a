import {
  getHurricaneCategory,
  type HurricaneEvent,
  type Landfall,
} from '@tornado/model/historic-event';
import type { Cyclone } from '@tornado/model/historic-records';
import { MS_PER_DAY, MS_PER_HOUR } from '@tornado/model/units';

import { findLandfalls } from './landfalls.ts';
import { getLocalDate } from './local-time.ts';
import { findNearbyTowns, joinStateNames, listTownNames } from './place-names.ts';

const PATH_LEAD_MS = 4 * MS_PER_DAY;
const PATH_TRAIL_MS = 2 * MS_PER_DAY;
const TOWN_CORRIDOR_M = 70_000;
const MAX_TOWNS_PER_LANDFALL = 4;

/** Null for a storm that never reached the United States as a hurricane. */
export function createHurricaneEvent({ id, name, fixes }: Cyclone): HurricaneEvent | null {
  const landfalls = fixes.some(({ status }) => status === 'HU') ? findLandfalls(fixes) : [];
  const [strongest] = [...landfalls].sort(compareIntensity);
  if (!strongest) return null;

  const timesMs = landfalls.map(({ timeMs }) => timeMs);
  const pathFixes = fixes.filter(
    ({ timeMs, lon }) =>
      timeMs >= Math.min(...timesMs) - PATH_LEAD_MS &&
      timeMs <= Math.max(...timesMs) + PATH_TRAIL_MS &&
      Math.sign(lon) === Math.sign(strongest.lon),
  );
  const pressuresHpa = fixes.flatMap(({ pressureHpa }) => pressureHpa ?? []);
  const townNames = landfalls.flatMap((landfall) =>
    landfall.nearestTown
      ? [
          ...listTownNames(findNearbyTowns([landfall], TOWN_CORRIDOR_M), MAX_TOWNS_PER_LANDFALL),
          landfall.nearestTown,
        ]
      : [],
  );
  const title = strongest.lon > 0 ? 'Typhoon' : 'Hurricane';
  return {
    type: 'hurricane',
    id: `hurricane-${id.toLowerCase()}`,
    name: name
      ? `${title} ${name.charAt(0)}${name.slice(1).toLowerCase()}`
      : `${joinStateNames([strongest.state])} hurricane`,
    rating: `Cat ${getHurricaneCategory(strongest.windKt)}`,
    timeMs: strongest.timeMs,
    timeZone: strongest.timeZone,
    date: getLocalDate(strongest.timeMs, strongest.timeZone),
    endTimeMs: null,
    states: [...new Set(landfalls.map(({ state }) => state))],
    path: pathFixes.map(({ lat, lon }) => ({ lat, lon })),
    pathWindsKt: pathFixes.map(({ windKt }) => windKt),
    pathOffsetsHours: pathFixes.map(({ timeMs }) =>
      Number(((timeMs - strongest.timeMs) / MS_PER_HOUR).toFixed(1)),
    ),
    nearbyTowns: [...new Set(townNames)],
    isRadarEra: false,
    landfalls,
    peakWindKt: Math.max(...fixes.flatMap(({ windKt }) => windKt ?? [])),
    minPressureHpa: pressuresHpa.length > 0 ? Math.min(...pressuresHpa) : null,
  };
}

function compareIntensity(first: Landfall, second: Landfall): number {
  return second.windKt - first.windKt || first.timeMs - second.timeMs;
}
