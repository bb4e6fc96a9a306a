import type { SoundingIndices, SoundingLevel } from '@tornado/model/sounding';

import { getBulkShearKt, getHelicity, getRightMoverMotion } from './kinematics.ts';
import { integrateBuoyancy, liftMixedLayerParcel } from './parcel.ts';
import { computeStp } from './stp.ts';

/** `levels` must have passed `cleanProfile`. */
export function computeIndices(levels: SoundingLevel[]): SoundingIndices {
  const parcel = liftMixedLayerParcel(levels);
  const stormMotion = getRightMoverMotion(levels);
  const ingredients = {
    srh01: getHelicity(levels, 1000, stormMotion),
    srh03: getHelicity(levels, 3000, stormMotion),
    shear06Kt: getBulkShearKt(levels, 6000),
    mlcape: integrateBuoyancy(parcel.capeLayers),
    mlcin: integrateBuoyancy(parcel.cinLayers),
    lclM: parcel.lcl.hM - levels[0]!.hM,
  };
  return { stp: computeStp(ingredients), ...ingredients };
}
