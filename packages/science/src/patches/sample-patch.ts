import { CODE_NOT_SCANNED, type Patch } from '@tornado/model/patch';
import { CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED } from '@tornado/model/volume';

import { getSlantRangeM } from '../beam-geometry.ts';
import { normalizeAzimuthDeg } from '../geodesy.ts';

export type GateFlag = 'belowThreshold' | 'rangeFolded' | 'notScanned';

export interface GateValue {
  value: number;
  /** The centre of the gate's radial. */
  azimuthDeg: number;
}

/** The gate that the radar shader draws at a point on the ground. */
export function samplePatch(
  patch: Patch,
  azimuthDeg: number,
  groundRangeM: number,
): GateValue | GateFlag {
  const { firstAzimuthDeg, azimuthStepDeg, gateCount } = patch;
  const row = Math.floor(normalizeAzimuthDeg(azimuthDeg - firstAzimuthDeg) / azimuthStepDeg);
  const slantRangeM = getSlantRangeM(groundRangeM, patch.elevationDeg);
  const column = Math.round((slantRangeM - patch.firstGateM) / patch.gateSpacingM);
  if (row >= patch.azimuthCount || column < 0 || column >= gateCount) return 'notScanned';

  const code = patch.codes[row * gateCount + column]!;
  if (code === CODE_NOT_SCANNED) return 'notScanned';
  if (code === CODE_RANGE_FOLDED) return 'rangeFolded';
  if (code === CODE_BELOW_THRESHOLD) return 'belowThreshold';
  return {
    value: (code - patch.offset) / patch.scale,
    azimuthDeg: normalizeAzimuthDeg(firstAzimuthDeg + (row + 0.5) * azimuthStepDeg),
  };
}
