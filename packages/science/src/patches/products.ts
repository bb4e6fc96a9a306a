import { patchProductSchema, type PatchProduct } from '@tornado/model/product';
import type { CutSummary } from '@tornado/model/radar-api';
import type { GateEncoding, MomentName, Sweep } from '@tornado/model/volume';

import { findSweepWithMoment, type Cut } from '../cuts.ts';
import type { DownsamplingMethod } from './downsample.ts';

interface ProductDefinition {
  momentName: MomentName;
  /** Replaces the moment's own encoding; required for a moment that can have 16-bit codes. */
  encoding?: GateEncoding;
  downsamplingMethod: DownsamplingMethod;
}

export const PRODUCT_DEFINITIONS: Record<PatchProduct, ProductDefinition> = {
  REF: { momentName: 'REF', downsamplingMethod: 'maximum' },
  VEL: { momentName: 'VEL', downsamplingMethod: 'maximum-magnitude' },
  SW: { momentName: 'SW', downsamplingMethod: 'mean' },
  // The encoding of 8-bit ZDR in older files: ±7.9 dB, which spans all precipitation.
  ZDR: { momentName: 'ZDR', encoding: { scale: 16, offset: 128 }, downsamplingMethod: 'mean' },
  CC: { momentName: 'RHO', downsamplingMethod: 'mean' },
};

/** The sweep behind a product, with only the moments that the product needs. */
export function findProductSweep<MomentData>(
  cut: Cut<MomentData>,
  product: PatchProduct,
): Sweep<MomentData> | undefined {
  const { momentName } = PRODUCT_DEFINITIONS[product];
  const sweep = findSweepWithMoment(cut, momentName);
  return sweep && { ...sweep, moments: { [momentName]: sweep.moments[momentName] } };
}

export function summarizeCut(cut: Cut<unknown>): CutSummary {
  const sweepTimesMs: CutSummary['sweepTimesMs'] = {};
  for (const product of patchProductSchema.options) {
    const sweep = findProductSweep(cut, product);
    if (sweep) sweepTimesMs[product] = sweep.startTimeMs;
  }
  return { cutIndex: cut.cutIndex, tiltDeg: cut.tiltDeg, sweepTimesMs };
}
