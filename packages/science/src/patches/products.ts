import { patchProductSchema, type PatchProduct } from '@tornado/model/product';
import type { CutSummary } from '@tornado/model/radar-api';
import { pickMoments, type GateEncoding, type MomentName, type Sweep } from '@tornado/model/volume';

import type { Cut } from '../cuts.ts';
import type { DownsamplingMethod } from './downsample.ts';

interface ProductDefinition {
  momentName: MomentName;
  /** The measured moments that `momentName` is computed from, when it is not one itself. */
  sourceMomentNames?: MomentName[];
  /**
   * Replaces the moment's own encoding; required for a moment that can have 16-bit codes. `fitted`
   * spans the extremes of each sweep.
   */
  encoding?: GateEncoding | 'fitted';
  downsamplingMethod: DownsamplingMethod;
}

const DUAL_POL_MOMENT_NAMES: MomentName[] = ['REF', 'ZDR', 'PHI', 'RHO'];

/** FORMULA stands for any custom product, once `createFormulaSweep` has evaluated it. */
export type RenderedProduct = PatchProduct | 'FORMULA';

export const PRODUCT_DEFINITIONS: Record<RenderedProduct, ProductDefinition> = {
  REF: { momentName: 'REF', downsamplingMethod: 'maximum' },
  VEL: { momentName: 'VEL', encoding: 'fitted', downsamplingMethod: 'maximum-magnitude' },
  RAW_VEL: { momentName: 'VEL', downsamplingMethod: 'maximum-magnitude' },
  SW: { momentName: 'SW', downsamplingMethod: 'mean' },
  // The encoding of 8-bit ZDR in older files: ±7.9 dB, which spans all precipitation.
  ZDR: { momentName: 'ZDR', encoding: { scale: 16, offset: 128 }, downsamplingMethod: 'mean' },
  CC: { momentName: 'RHO', downsamplingMethod: 'mean' },
  // The encoding of the official product: -2 to 10.5 °/km.
  KDP: {
    momentName: 'KDP',
    sourceMomentNames: DUAL_POL_MOMENT_NAMES,
    encoding: { scale: 20, offset: 43 },
    downsamplingMethod: 'mean',
  },
  // Class values rise with the hazard, and a mean of two would name a third class.
  HCA: {
    momentName: 'HCA',
    sourceMomentNames: DUAL_POL_MOMENT_NAMES,
    encoding: { scale: 1, offset: 2 },
    downsamplingMethod: 'maximum',
  },
  // Either end of a formula's range may be the one of interest, so neither is favoured.
  FORMULA: { momentName: 'FORMULA', downsamplingMethod: 'mean' },
};

/** The measured sweep behind a product, with only the moments that the product needs. */
export function findProductSweep<MomentData>(
  cut: Cut<MomentData>,
  product: PatchProduct,
): Sweep<MomentData> | undefined {
  const { momentName, sourceMomentNames = [momentName] } = PRODUCT_DEFINITIONS[product];
  const sweep = cut.sweeps.find(({ moments }) => sourceMomentNames.every((name) => moments[name]));
  return sweep && pickMoments(sweep, sourceMomentNames);
}

export function summarizeCut(cut: Cut<unknown>): CutSummary {
  const sweepTimesMs: CutSummary['sweepTimesMs'] = {};
  for (const product of patchProductSchema.options) {
    const sweep = findProductSweep(cut, product);
    if (sweep) sweepTimesMs[product] = sweep.startTimeMs;
  }
  return { cutIndex: cut.cutIndex, tiltDeg: cut.tiltDeg, sweepTimesMs };
}
