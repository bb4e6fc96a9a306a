// No Level II recording of the Moore 2013 tornado is at hand, so its six lowest tilts are assembled
// from the official Level III products. Phase is integrated from the official KDP, not measured.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeLevel3Radial, type Level3RadialProduct } from '@tornado/formats/level3/decode';
import { MS_PER_SECOND } from '@tornado/model/units';
import { MIN_VALUE_CODE } from '@tornado/model/volume';
import type { GateEncoding, Moment, Sweep, Volume } from '@tornado/model/volume';
import { matchRadials } from '@tornado/science/match-radials';

import { getRecordingPath } from '../recordings.ts';

const MOORE_DIRECTORY = getRecordingPath('radar', 'level3', 'KTLX_20130520_2016_moore');

/** The second character of a product id names its tilt: 0.5, 0.9, 1.3, 1.8, 2.4 and 3.1°. */
const MOORE_TILT_IDS = ['0', 'A', '1', 'B', '2', '3'];

/** These products store the same codes as Level II, so their levels are used unchanged. */
const ENCODINGS = {
  REF: { scale: 2, offset: 66 },
  VEL: { scale: 2, offset: 129 },
  ZDR: { scale: 16, offset: 128 },
  RHO: { scale: 300, offset: -60.5 },
  PHI: { scale: 2.8361, offset: 2 },
};

/** The WSR-88D's nominal initial differential phase. */
const SYSTEM_PHASE_DEG = 60;
/** Level III stores no sweep times; this is a typical duration of a low sweep in VCP 12. */
const SWEEP_DURATION_MS = 15 * MS_PER_SECOND;

/** Reads one Moore product by its id, such as `N0H`. */
export function readMooreProduct(productId: string): Level3RadialProduct {
  const fileName = readdirSync(MOORE_DIRECTORY).find((name) => name.includes(`_${productId}TLX_`));
  if (!fileName) throw new Error(`No recording of productId=${productId} in ${MOORE_DIRECTORY}`);
  return decodeLevel3Radial(readFileSync(path.join(MOORE_DIRECTORY, fileName)));
}

function createMoment({ field, levels }: Level3RadialProduct, encoding: GateEncoding): Moment {
  const { gateCount, firstGateM, gateSpacingM } = field;
  return { gateCount, firstGateM, gateSpacingM, ...encoding, codes: levels };
}

/** PHI = system phase + 2 ∫ KDP dr, on the gates that have a correlation coefficient. */
function integratePhase(kdp: Level3RadialProduct, correlation: Level3RadialProduct): Moment {
  const { gateCount, gateSpacingM, values } = kdp.field;
  const { scale, offset } = ENCODINGS.PHI;
  const codes = new Uint16Array(values.length);
  let phaseDeg = SYSTEM_PHASE_DEG;
  values.forEach((kdpDegPerKm, index) => {
    if (index % gateCount === 0) phaseDeg = SYSTEM_PHASE_DEG;
    if (!Number.isNaN(kdpDegPerKm)) phaseDeg += (2 * kdpDegPerKm * gateSpacingM) / 1000;
    const correlationLevel = correlation.levels[index]!;
    codes[index] =
      correlationLevel < MIN_VALUE_CODE
        ? correlationLevel
        : Math.round(((phaseDeg + 360) % 360) * scale + offset);
  });
  return { ...createMoment(kdp, ENCODINGS.PHI), codes };
}

function createSweep(
  product: Level3RadialProduct,
  sweepIndex: number,
  moments: Sweep['moments'],
): Sweep {
  const { azimuthsDeg } = product.field;
  const startTimeMs = product.volumeTimeMs + sweepIndex * SWEEP_DURATION_MS;
  return {
    elevationNumber: sweepIndex + 1,
    elevationDeg: product.elevationDeg,
    targetElevationDeg: product.elevationDeg,
    startTimeMs,
    endTimeMs: startTimeMs + SWEEP_DURATION_MS,
    azimuthSpacingDeg: 1,
    azimuthsDeg,
    // Official velocity is already dealiased, so it has no Nyquist limit.
    nyquistMps: new Float32Array(azimuthsDeg.length),
    moments,
  };
}

/** Copies each of the product's radials to the nearest of `azimuthsDeg`. */
function alignRadials(product: Level3RadialProduct, azimuthsDeg: Float32Array): Uint8Array {
  const { gateCount, azimuthsDeg: sourceAzimuthsDeg } = product.field;
  const levels = new Uint8Array(azimuthsDeg.length * gateCount);
  matchRadials(azimuthsDeg, sourceAzimuthsDeg).forEach((sourceIndex, radialIndex) => {
    const start = sourceIndex * gateCount;
    levels.set(product.levels.subarray(start, start + gateCount), radialIndex * gateCount);
  });
  return levels;
}

/** One split cut: reflectivity with the dual-pol moments, then reflectivity with velocity. */
function assembleCut(tiltId: string, cutIndex: number): Sweep[] {
  const reflectivity = readMooreProduct(`N${tiltId}Q`);
  const velocity = readMooreProduct(`N${tiltId}U`);
  const correlation = readMooreProduct(`N${tiltId}C`);
  const alignReflectivity = ({ field }: Level3RadialProduct): Moment => ({
    ...createMoment(reflectivity, ENCODINGS.REF),
    codes: alignRadials(reflectivity, field.azimuthsDeg),
  });
  return [
    createSweep(correlation, 2 * cutIndex, {
      REF: alignReflectivity(correlation),
      ZDR: createMoment(readMooreProduct(`N${tiltId}X`), ENCODINGS.ZDR),
      PHI: integratePhase(readMooreProduct(`N${tiltId}K`), correlation),
      RHO: createMoment(correlation, ENCODINGS.RHO),
    }),
    createSweep(velocity, 2 * cutIndex + 1, {
      REF: alignReflectivity(velocity),
      VEL: createMoment(velocity, ENCODINGS.VEL),
    }),
  ];
}

/** KTLX on 2013-05-20 at 20:16:43 UTC. Reflectivity has 1 km gates, the other moments 250 m. */
export function assembleMooreVolume(): Volume {
  const { antenna, vcp } = readMooreProduct('N0Q');
  return { siteId: 'KTLX', antenna, vcp, sweeps: MOORE_TILT_IDS.flatMap(assembleCut) };
}
