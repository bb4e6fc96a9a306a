import { encodePatch, type Patch } from '@tornado/model/patch';
import type { PatchRegion } from '@tornado/model/patch-window';
import { cropPatch } from '@tornado/science/patches/crop';
import { downsamplePatch, type PatchResolution } from '@tornado/science/patches/downsample';
import { createFullPatch } from '@tornado/science/patches/full-patch';
import { PRODUCT_DEFINITIONS, type RenderedProduct } from '@tornado/science/patches/products';

import { compressBody, type ContentEncoding } from '../http/content-encoding.ts';
import { unpackSweep, type PackedSweep } from './packed-sweep.ts';

/** 70 kB on the wire, less the response headers. */
const MAX_OVERVIEW_BYTES = 69_000;

/** Finest first. */
const OVERVIEW_RESOLUTIONS: PatchResolution[] = [
  { azimuthStepDeg: 1, gateSpacingM: 1000 },
  { azimuthStepDeg: 1, gateSpacingM: 1500 },
];
/** Fits the limit even when the data is incompressible. */
const COARSEST_RESOLUTION: PatchResolution = { azimuthStepDeg: 1.5, gateSpacingM: 2000 };

export interface RenderPatchInput {
  sweep: PackedSweep;
  product: RenderedProduct;
  region: PatchRegion;
  encoding: ContentEncoding;
}

/** A worker task: builds the body of a patch response. */
export function renderPatch({ sweep, product, region, encoding }: RenderPatchInput): Uint8Array {
  const patch = selectRegion(createFullPatch(unpackSweep(sweep), product), product, region);
  return compressBody(encodePatch(patch), encoding, { isSingleUse: product === 'FORMULA' });
}

function selectRegion(fullPatch: Patch, product: RenderedProduct, region: PatchRegion): Patch {
  if (region === 'full') return fullPatch;
  return region === 'overview' ? createOverview(fullPatch, product) : cropPatch(fullPatch, region);
}

/** Sized by gzip, the weaker encoding, so that every client gets the same patch from one URL. */
function createOverview(fullPatch: Patch, product: RenderedProduct): Patch {
  const { downsamplingMethod } = PRODUCT_DEFINITIONS[product];
  for (const resolution of OVERVIEW_RESOLUTIONS) {
    const overview = downsamplePatch(fullPatch, resolution, downsamplingMethod);
    if (compressBody(encodePatch(overview), 'gzip').length <= MAX_OVERVIEW_BYTES) return overview;
  }
  return downsamplePatch(fullPatch, COARSEST_RESOLUTION, downsamplingMethod);
}
