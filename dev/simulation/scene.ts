import type { RadarSite } from '@tornado/model/site';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { getDestination } from '@tornado/science/geodesy';

import { createRandomSource, createUniformPicker } from './noise.ts';
import { createSupercell, getMaturity, type Cell, type Storm, type Supercell } from './storm.ts';

const SUPERCELL_INTERVAL_MS = 2 * MS_PER_HOUR;
/** Tracks pass north-west of the radar, which therefore looks into each storm's inflow side. */
const CLOSEST_APPROACH = { bearingDeg: 330, distanceM: 34_000 };

const CELL_INTERVAL_MS = 20 * MS_PER_MINUTE;
const CELL_LIFETIME_MS = 200 * MS_PER_MINUTE;
/** Successive cells peak in these sectors in turn, all clear of the supercells' track. */
const CELL_SECTORS = [
  { bearingDeg: 340, distanceM: 112_000 },
  { bearingDeg: 200, distanceM: 88_000 },
  { bearingDeg: 318, distanceM: 160_000 },
  { bearingDeg: 5, distanceM: 150_000 },
  { bearingDeg: 212, distanceM: 145_000 },
  { bearingDeg: 300, distanceM: 110_000 },
  { bearingDeg: 345, distanceM: 175_000 },
  { bearingDeg: 20, distanceM: 185_000 },
];

/** Everything that one radar sees. Plain data, so that it can be hashed and sent to a worker. */
export interface Scene {
  site: RadarSite;
  supercells: Supercell[];
  cells: Cell[];
}

/** An endless procession of storms that grow, pass the site and decay. */
export function getLiveScene(site: RadarSite, timeMs: number): Scene {
  const isAlive = (storm: Storm) => getMaturity(storm, timeMs) > 0;
  return {
    site,
    supercells: listPeakTimesMs(timeMs, SUPERCELL_INTERVAL_MS, 1)
      .map((peakTimeMs) => getLiveSupercell(site, peakTimeMs))
      .filter(isAlive),
    cells: listPeakTimesMs(timeMs, CELL_INTERVAL_MS, CELL_LIFETIME_MS / CELL_INTERVAL_MS / 2)
      .map((peakTimeMs) => createLiveCell(site, peakTimeMs))
      .filter(isAlive),
  };
}

/**
 * The live scene's nearest supercell. It is always 34 to 55 km from the site with a tornado and
 * debris, and is closest and strongest at each even UTC hour.
 */
export function getLiveSupercell(site: RadarSite, timeMs: number): Supercell {
  const peakTimeMs = Math.round(timeMs / SUPERCELL_INTERVAL_MS) * SUPERCELL_INTERVAL_MS;
  return createSupercell({
    position: getDestination(site, CLOSEST_APPROACH.bearingDeg, CLOSEST_APPROACH.distanceM),
    peakTimeMs,
    seed: createRandomSource(`supercell ${site.id} ${peakTimeMs}`)(),
  });
}

/** The multiple of `intervalMs` nearest to `timeMs`, with `neighborCount` more on each side. */
function listPeakTimesMs(timeMs: number, intervalMs: number, neighborCount: number): number[] {
  const firstIndex = Math.round(timeMs / intervalMs) - neighborCount;
  const length = 2 * neighborCount + 1;
  return Array.from({ length }, (_, offset) => (firstIndex + offset) * intervalMs);
}

function createLiveCell(site: RadarSite, peakTimeMs: number): Cell {
  const pickBetween = createUniformPicker(`cell ${site.id} ${peakTimeMs}`);
  const sector = CELL_SECTORS.at((peakTimeMs / CELL_INTERVAL_MS) % CELL_SECTORS.length)!;
  const position = getDestination(
    site,
    sector.bearingDeg + pickBetween(-6, 6),
    sector.distanceM * pickBetween(0.92, 1.08),
  );
  return {
    position,
    motion: { headingDeg: pickBetween(42, 54), speedMps: pickBetween(12, 15) },
    startTimeMs: peakTimeMs - CELL_LIFETIME_MS / 2,
    peakTimeMs,
    endTimeMs: peakTimeMs + CELL_LIFETIME_MS / 2,
    seed: pickBetween(0, 1),
    peakDbz: pickBetween(45, 56),
    scale: pickBetween(0.8, 1.8),
  };
}
