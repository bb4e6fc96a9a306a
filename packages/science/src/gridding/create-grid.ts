import {
  GRID_HEIGHT_M,
  type Grid,
  type GridBox,
  type GridProduct,
  type GridResolution,
  type GridWidthM,
} from '@tornado/model/grid';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

import { blurImage, LineBlur } from './gaussian-blur.ts';
import { blendBlurs, GRID_FIELDS, WEAK_ECHO_SIGMA_CELLS, type GridField } from './grid-fields.ts';
import { getPlaneDistanceM, RADAR_ORIGIN } from './radar-plane.ts';
import { resampleTilt, type TiltLayer } from './tilt-layer.ts';
import { TiltSampler, type TiltStack } from './tilt-sampler.ts';
import { VerticalProfile } from './vertical-profile.ts';

const GRID_SIZES = {
  coarse: { sideCount: 112, levelCount: 28, groundSideCount: 160 },
  full: { sideCount: 256, levelCount: 64, groundSideCount: 512 },
};

/** The cells of a wide grid are as large as small cores, which the full blur would erase. */
const BLUR_FACTORS: Record<GridWidthM, number> = { 88_000: 1, 176_000: 0.7, 352_000: 0.55 };

/** The horizontal blur spans at least this angle, which hides the radials of a distant storm. */
const MIN_SIGMA_RAD = 0.3 * RADIANS_PER_DEGREE;

/**
 * Resamples each sweep onto the cells of `box` and blurs it, then joins the sweeps vertically.
 * Blurring 14 sweeps instead of 64 levels is what makes this fast.
 */
export function createGrid(
  stack: TiltStack & { product: GridProduct },
  box: GridBox,
  resolution: GridResolution,
): Grid {
  const { product, sweeps, timeMs, motion } = stack;
  const field = GRID_FIELDS[product];
  const { sideCount, levelCount } = GRID_SIZES[resolution];
  const groundSideCount = product === 'REF' ? GRID_SIZES[resolution].groundSideCount : 0;
  const scale = field.scale[resolution];
  const samplers = sweeps.map((sweep) => new TiltSampler(sweep, stack, box));
  const layers = samplers.map((sampler) => createSmoothLayer(sampler, field, box, sideCount));

  const voxelCount = sideCount ** 2 * levelCount;
  const codes = new Uint8Array(voxelCount + groundSideCount ** 2);
  const usedLevelCount = fillVoxels(codes.subarray(0, voxelCount), layers, field, resolution);
  const ground = resampleTilt(samplers[0]!, box, groundSideCount, field.clearValue);
  codes.set(
    ground.values.map((value) => encodeValue(value, field, scale)),
    voxelCount,
  );

  return {
    product,
    box,
    timeMs,
    motion,
    elevationsDeg: sweeps.map((sweep) => sweep.elevationDeg),
    sideCount,
    levelCount,
    groundSideCount,
    topHeightM: (usedLevelCount * GRID_HEIGHT_M) / levelCount,
    scale,
    offset: field.offset,
    codes,
  };
}

function createSmoothLayer(
  sampler: TiltSampler,
  field: GridField,
  box: GridBox,
  sideCount: number,
): TiltLayer {
  const { values, heightsM } = resampleTilt(sampler, box, sideCount, field.clearValue);
  const blurValues = (sigmaCells: number) => {
    const sigmaM = Math.max(
      (sigmaCells * BLUR_FACTORS[box.widthM] * box.widthM) / GRID_SIZES.full.sideCount,
      MIN_SIGMA_RAD * getPlaneDistanceM(RADAR_ORIGIN, box),
    );
    return blurImage(values, sideCount, (sigmaM * sideCount) / box.widthM);
  };
  const narrow = blurValues(field.sigmaCells);
  if (field.smoothsWeakEcho) {
    const wide = blurValues(WEAK_ECHO_SIGMA_CELLS.horizontal);
    for (let cell = 0; cell < narrow.length; cell++) {
      narrow[cell] = blendBlurs(narrow[cell]!, wide[cell]!);
    }
  }
  return { values: narrow, heightsM };
}

/** Returns the number of levels, from the lowest up, that hold anything but clear air. */
function fillVoxels(
  codes: Uint8Array,
  layers: TiltLayer[],
  field: GridField,
  resolution: GridResolution,
): number {
  const { sideCount, levelCount } = GRID_SIZES[resolution];
  const scale = field.scale[resolution];
  const levelsPerCell = levelCount / GRID_SIZES.full.levelCount;
  const narrowBlur = new LineBlur(levelCount, field.sigmaCells * levelsPerCell);
  const wideBlur = new LineBlur(levelCount, WEAK_ECHO_SIGMA_CELLS.vertical * levelsPerCell);
  const profile = new VerticalProfile(layers.length);
  const levels = new Float32Array(levelCount);
  const clearCode = encodeValue(field.clearValue, field, scale);
  let usedLevelCount = 0;

  codes.fill(clearCode);
  for (let cell = 0; cell < sideCount ** 2; cell++) {
    let isClear = true;
    profile.clearSamples();
    for (const { heightsM, values } of layers) {
      if (Number.isNaN(heightsM[cell])) continue;
      profile.addSample(heightsM[cell]!, values[cell]!);
      isClear &&= encodeValue(values[cell]!, field, scale) === clearCode;
    }
    if (isClear) continue;

    profile.fillLevels(levels, GRID_HEIGHT_M / levelCount);
    fadeUnscannedLevels(levels, profile, field);
    const narrow = narrowBlur.blurLine(levels);
    const wide = field.smoothsWeakEcho ? wideBlur.blurLine(levels) : narrow;
    for (let level = 0; level < levelCount; level++) {
      const code = encodeValue(blendBlurs(narrow[level]!, wide[level]!), field, scale);
      codes[cell * levelCount + level] = code;
      if (code !== clearCode && level >= usedLevelCount) usedLevelCount = level + 1;
    }
  }
  return usedLevelCount;
}

/** Cosmetic: it closes the surfaces where the radar did not look. Cross-sections do not use it. */
function fadeUnscannedLevels(levels: Float32Array, profile: VerticalProfile, field: GridField) {
  const bottomM = field.reachesGround ? 0 : profile.heightsM[0]!;
  const topM = profile.heightsM[profile.sampleCount - 1]!;
  for (let level = 0; level < levels.length; level++) {
    const heightM = ((level + 0.5) * GRID_HEIGHT_M) / levels.length;
    const distanceM = Math.max(bottomM - heightM, heightM - topM);
    if (distanceM <= 0) continue;
    const weight = Math.exp(-((distanceM / field.fadeDistanceM) ** 2));
    levels[level] = field.clearValue + (levels[level]! - field.clearValue) * weight;
  }
}

function encodeValue(value: number, field: GridField, scale: number): number {
  const isClear = value < field.minValue || value > field.maxValue;
  const code = Math.round((isClear ? field.clearValue : value) * scale + field.offset);
  return Math.min(Math.max(code, 0), 255);
}
