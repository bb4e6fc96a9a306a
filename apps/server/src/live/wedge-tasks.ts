// Worker tasks. A wedge is built once for each product, then reduced for each range interval.
import { constants, deflateRawSync } from 'node:zlib';

import { encodeWedge, type WedgeHeader } from '@tornado/model/live-api';
import { encodePatch, type Patch } from '@tornado/model/patch';
import type { PatchWindow } from '@tornado/model/patch-window';
import type { PatchProduct } from '@tornado/model/product';
import { normalizeAzimuthDeg } from '@tornado/science/geodesy';
import { cropPatch } from '@tornado/science/patches/crop';
import { downsamplePatch } from '@tornado/science/patches/downsample';
import { createFullPatch } from '@tornado/science/patches/full-patch';
import { PRODUCT_DEFINITIONS } from '@tornado/science/patches/products';

import { unpackSweep, type PackedSweep } from '../radar/packed-sweep.ts';

/** Limits a chunk's 120 radials to 58 kB before compression: 120 km at full resolution. */
const MAX_GATE_COUNT = 480;
/** From this spacing on, radials are merged too, as in an overview. */
const COARSE_GATE_SPACING_M = 750;
const COARSE_AZIMUTH_STEP_DEG = 1;
/** Downsampling joins the first row to the last, so it runs with a margin that is then removed. */
const MARGIN_DEG = COARSE_AZIMUTH_STEP_DEG;
/** ±126 m/s. An encoding fitted to the data would differ between the wedges of one sweep. */
const VELOCITY_ENCODING = { scale: 1, offset: 128 };
/** Gates are noise between runs of zeros, so a search for longer matches only costs time. */
const DEFLATE_OPTIONS = { strategy: constants.Z_RLE };

export type RangeInterval = Pick<PatchWindow, 'minRangeM' | 'maxRangeM'>;
type Sector = Pick<PatchWindow, 'startAzimuthDeg' | 'azimuthSpanDeg'>;

/** The whole degrees that the antenna, which turns clockwise, covered from `firstRadialIndex` on. */
export function getWedgeSector({ azimuthsDeg }: PackedSweep, firstRadialIndex: number): Sector {
  const startAzimuthDeg = Math.floor(azimuthsDeg[firstRadialIndex]!);
  const offsetsDeg = azimuthsDeg
    .subarray(firstRadialIndex)
    .map((azimuthDeg) => normalizeAzimuthDeg(azimuthDeg - startAzimuthDeg));
  return { startAzimuthDeg, azimuthSpanDeg: Math.floor(Math.max(...offsetsDeg)) + 1 };
}

/** Every gate of `sector` and its margins. */
export function createWedgePatch(input: {
  sweep: PackedSweep;
  product: PatchProduct;
  sector: Sector;
}): Patch {
  const { sweep, product, sector } = input;
  const encoding = product === 'VEL' ? VELOCITY_ENCODING : undefined;
  return cropPatch(createFullPatch(unpackSweep(sweep), product, encoding), {
    startAzimuthDeg: normalizeAzimuthDeg(sector.startAzimuthDeg - MARGIN_DEG),
    azimuthSpanDeg: sector.azimuthSpanDeg + 2 * MARGIN_DEG,
    minRangeM: 0,
    maxRangeM: Infinity,
  });
}

/** Builds the socket message from a result of `createWedgePatch`. */
export function renderWedge(input: {
  header: WedgeHeader;
  patch: Patch;
  ranges: RangeInterval;
}): Uint8Array {
  const { header, patch, ranges } = input;
  const azimuthSpanDeg = patch.azimuthCount * patch.azimuthStepDeg;
  const cropped = cropPatch(patch, { ...ranges, startAzimuthDeg: 0, azimuthSpanDeg });
  const reduced = limitGateCount(cropped, header.product);

  const marginRowCount = MARGIN_DEG / reduced.azimuthStepDeg;
  const marginCodeCount = marginRowCount * reduced.gateCount;
  const wedge = {
    ...reduced,
    firstAzimuthDeg: normalizeAzimuthDeg(patch.firstAzimuthDeg + MARGIN_DEG),
    azimuthCount: reduced.azimuthCount - 2 * marginRowCount,
    codes: reduced.codes.subarray(marginCodeCount, -marginCodeCount),
  };
  return encodeWedge(header, deflateRawSync(encodePatch(wedge), DEFLATE_OPTIONS));
}

function limitGateCount(patch: Patch, product: PatchProduct): Patch {
  if (patch.gateCount <= MAX_GATE_COUNT) return patch;
  const gateSpacingM = patch.gateSpacingM * Math.ceil(patch.gateCount / MAX_GATE_COUNT);
  const azimuthStepDeg =
    gateSpacingM >= COARSE_GATE_SPACING_M ? COARSE_AZIMUTH_STEP_DEG : patch.azimuthStepDeg;
  const { downsamplingMethod } = PRODUCT_DEFINITIONS[product];
  return downsamplePatch(patch, { azimuthStepDeg, gateSpacingM }, downsamplingMethod);
}
