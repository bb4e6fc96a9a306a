import type { CrossSection, SectionLine } from '@tornado/model/cross-section';
import { GRID_HEIGHT_M } from '@tornado/model/grid';
import { CODE_NOT_SCANNED, MAX_VALUE_CODE } from '@tornado/model/patch';
import { CODE_BELOW_THRESHOLD, MIN_VALUE_CODE, type GateEncoding } from '@tornado/model/volume';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

import { getPlaneDistanceM, interpolatePoint, RADAR_ORIGIN } from './radar-plane.ts';
import { TiltSampler, type TiltStack } from './tilt-sampler.ts';
import { VerticalProfile } from './vertical-profile.ts';

const COLUMN_COUNT = 256;
const LEVEL_COUNT = 96;
const LEVEL_SPACING_M = GRID_HEIGHT_M / LEVEL_COUNT;

const HALF_BEAM_WIDTH_RAD = 0.5 * RADIANS_PER_DEGREE;
/** ±126 m/s. Velocity patches cannot supply the encoding, as theirs differs from tilt to tilt. */
const VELOCITY_ENCODING: GateEncoding = { scale: 1, offset: 128 };

/**
 * Samples the gates along `line` without blurring. Reflectivity is interpolated between tilts, and
 * other products take the nearest gate. Space outside the outermost beams is marked not scanned.
 */
export function createCrossSection(stack: TiltStack, line: SectionLine): CrossSection {
  const midpoint = interpolatePoint(line.start, line.end, 0.5);
  const samplers = stack.sweeps.map((sweep) => new TiltSampler(sweep, stack, midpoint));
  const isVelocity = stack.product === 'VEL' || stack.product === 'SRV';
  const { scale, offset } = isVelocity ? VELOCITY_ENCODING : samplers[0]!.patch;
  const readColumn = stack.product === 'REF' ? readInterpolatedColumn : readNearestColumn;

  const codes = new Uint8Array(COLUMN_COUNT * LEVEL_COUNT).fill(CODE_NOT_SCANNED);
  for (let column = 0; column < COLUMN_COUNT; column++) {
    const point = interpolatePoint(line.start, line.end, (column + 0.5) / COLUMN_COUNT);
    for (const sampler of samplers) sampler.moveTo(point.eastM, point.northM);
    const beams = samplers.filter((sampler) => sampler.readCode() !== CODE_NOT_SCANNED);
    if (beams.length === 0) continue;

    const halfBeamM = getPlaneDistanceM(RADAR_ORIGIN, point) * HALF_BEAM_WIDTH_RAD;
    const bottomM = beams[0]!.heightM - halfBeamM;
    const topM = beams.at(-1)!.heightM + halfBeamM;
    readColumn(beams, { scale, offset }).forEach((code, level) => {
      const heightM = (level + 0.5) * LEVEL_SPACING_M;
      if (heightM >= bottomM && heightM <= topM) codes[level * COLUMN_COUNT + column] = code;
    });
  }
  return {
    line,
    columnCount: COLUMN_COUNT,
    levelCount: LEVEL_COUNT,
    scale,
    offset,
    codes,
  };
}

function readInterpolatedColumn(beams: TiltSampler[], encoding: GateEncoding): Uint8Array {
  const profile = new VerticalProfile(beams.length);
  for (const beam of beams) profile.addSample(beam.heightM, beam.readBicubic(0));
  const levelsDbz = new Float32Array(LEVEL_COUNT);
  profile.fillLevels(levelsDbz, LEVEL_SPACING_M);
  return Uint8Array.from(levelsDbz, (valueDbz) =>
    valueDbz > 0 ? encodeValue(valueDbz, encoding) : CODE_BELOW_THRESHOLD,
  );
}

function readNearestColumn(beams: TiltSampler[], encoding: GateEncoding): Uint8Array {
  return new Uint8Array(LEVEL_COUNT).map((_, level) => {
    const getDistanceM = (beam: TiltSampler) =>
      Math.abs(beam.heightM - (level + 0.5) * LEVEL_SPACING_M);
    const nearestBeam = beams.reduce((nearest, beam) =>
      getDistanceM(beam) < getDistanceM(nearest) ? beam : nearest,
    );
    const value = nearestBeam.readNearest();
    return Number.isNaN(value) ? nearestBeam.readCode() : encodeValue(value, encoding);
  });
}

function encodeValue(value: number, { scale, offset }: GateEncoding): number {
  return Math.min(Math.max(Math.round(value * scale + offset), MIN_VALUE_CODE), MAX_VALUE_CODE);
}
