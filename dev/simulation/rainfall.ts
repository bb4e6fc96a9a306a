// The rain that simulated storms leave along their tracks, as Level III accumulations.
import { RAINFALL_PRODUCTS } from '@tornado/formats/level3/rainfall-product';
import type { LatLon } from '@tornado/model/geo';
import type { RainDurationHours } from '@tornado/model/road-flood';
import {
  METERS_PER_INCH,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  RADIANS_PER_DEGREE,
} from '@tornado/model/units';
import { getBearingDeg, getDestination, getDistanceM } from '@tornado/science/geodesy';

import { smoothstep } from './interpolation.ts';
import { writeHalfwords, writeProduct } from './level3-writer.ts';
import type { Scene } from './scene.ts';
import { getMaturity, getStormPosition, type Storm, type Supercell } from './storm.ts';

const RADIAL_COUNT = 360;
const GATE_COUNT = 920;
const GATE_SPACING_M = 250;
const DIGITAL_PACKET_CODE = 16;
const LEVELS_PER_INCH = 50;

/** The forward-flank core lies to the left of the tornado's track. */
const CORE_OFFSET = { relativeBearingDeg: -45, distanceM: 8000 };
const SUPERCELL_SWATH = { peakDepthM: 2.4 * METERS_PER_INCH, halfWidthM: 14_000 };
const CELL_SWATH = { peakDepthM: 1.1 * METERS_PER_INCH, halfWidthM: 8000 };

interface Swath {
  storm: Storm;
  peakDepthM: number;
  halfWidthM: number;
}

/** The known answer for rainfall: where the supercell's heaviest rain falls at `timeMs`. */
export function getRainCore(storm: Supercell, timeMs: number): LatLon {
  const bearingDeg = storm.motion.headingDeg + CORE_OFFSET.relativeBearingDeg;
  return getDestination(getStormPosition(storm, timeMs), bearingDeg, CORE_OFFSET.distanceM);
}

/** Adds the rain of one storm between two times to `depthsM`, which is indexed like a sweep. */
function addSwath(
  depthsM: Float32Array,
  site: LatLon,
  { storm, peakDepthM, halfWidthM }: Swath,
  period: { startTimeMs: number; endTimeMs: number },
): void {
  const metersPerMs = storm.motion.speedMps / MS_PER_SECOND;
  const getTrackComponents = (bearingDeg: number) => {
    const angleRad = (bearingDeg - storm.motion.headingDeg) * RADIANS_PER_DEGREE;
    return { along: Math.cos(angleRad), across: Math.sin(angleRad) };
  };
  const peakRangeM = getDistanceM(site, storm.position);
  const peak = getTrackComponents(getBearingDeg(site, storm.position));

  for (let radialIndex = 0; radialIndex < RADIAL_COUNT; radialIndex++) {
    const radial = getTrackComponents(radialIndex + 0.5);
    for (let gateIndex = 0; gateIndex < GATE_COUNT; gateIndex++) {
      const rangeM = (gateIndex + 0.5) * GATE_SPACING_M;
      const acrossM = Math.abs(rangeM * radial.across - peakRangeM * peak.across);
      if (acrossM > halfWidthM) continue;
      const alongM = rangeM * radial.along - peakRangeM * peak.along;
      const passageTimeMs = storm.peakTimeMs + alongM / metersPerMs;
      const getFallenFraction = (timeMs: number) =>
        smoothstep(-halfWidthM, halfWidthM, (timeMs - passageTimeMs) * metersPerMs);
      depthsM[radialIndex * GATE_COUNT + gateIndex]! +=
        peakDepthM *
        getMaturity(storm, passageTimeMs) *
        smoothstep(halfWidthM, 0, acrossM) *
        (getFallenFraction(period.endTimeMs) - getFallenFraction(period.startTimeMs));
    }
  }
}

function writeRadialPacket(depthsM: Float32Array): Buffer {
  const levels = new Uint8ClampedArray(
    depthsM.map((depthM) => (depthM / METERS_PER_INCH) * LEVELS_PER_INCH),
  );
  const radials = Array.from({ length: RADIAL_COUNT }, (_, radialIndex) => [
    writeHalfwords(GATE_COUNT, radialIndex * 10, 10),
    Buffer.from(levels.buffer, radialIndex * GATE_COUNT, GATE_COUNT),
  ]);
  return Buffer.concat([
    writeHalfwords(DIGITAL_PACKET_CODE, 0, GATE_COUNT, 0, 0, GATE_SPACING_M, RADIAL_COUNT),
    ...radials.flat(),
  ]);
}

export function simulateRainfallProduct(
  { site, supercells, cells }: Scene,
  endTimeMs: number,
  durationHours: RainDurationHours,
): Buffer {
  const swaths = [
    ...supercells.map((storm) => ({
      ...SUPERCELL_SWATH,
      storm: { ...storm, position: getRainCore(storm, storm.peakTimeMs) },
    })),
    ...cells.map((storm) => ({ ...CELL_SWATH, storm })),
  ];
  const period = { startTimeMs: endTimeMs - durationHours * MS_PER_HOUR, endTimeMs };
  const depthsM = new Float32Array(RADIAL_COUNT * GATE_COUNT);
  for (const swath of swaths) addSwath(depthsM, site, swath, period);

  return writeProduct(
    { ...RAINFALL_PRODUCTS[durationHours], site, volumeTimeMs: endTimeMs },
    {
      packets: [writeRadialPacket(depthsM)],
      tableLines: [],
      writeParameters(header) {
        // The period's end in minutes of the day, and the levels per hundredth of an inch.
        header.writeUInt16BE(Math.floor((endTimeMs % MS_PER_DAY) / MS_PER_MINUTE), 52);
        header.writeFloatBE(LEVELS_PER_INCH / 100, 60);
      },
    },
  );
}
