import { MIN_VALUE_CODE, type Moment } from '@tornado/model/volume';

/** Reads the gate nearest to `slantRangeM` in physical units; NaN where there is no data. */
export type MomentSampler = (radialIndex: number, slantRangeM: number) => number;

/** `sourceRadials` maps the caller's radial indices to the moment's own, with -1 for none. */
export function createMomentSampler(moment: Moment, sourceRadials: Int32Array): MomentSampler {
  const { codes, scale, offset, gateCount, firstGateM, gateSpacingM } = moment;
  return (radialIndex, slantRangeM) => {
    const sourceRadial = sourceRadials[radialIndex]!;
    const gateIndex = Math.round((slantRangeM - firstGateM) / gateSpacingM);
    if (sourceRadial < 0 || gateIndex < 0 || gateIndex >= gateCount) return NaN;
    const code = codes[sourceRadial * gateCount + gateIndex]!;
    return code < MIN_VALUE_CODE ? NaN : (code - offset) / scale;
  };
}
