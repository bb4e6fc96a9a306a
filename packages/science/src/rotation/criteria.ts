import type { RotationKind, RotationSense } from '@tornado/model/rotation';
import { MPS_PER_KNOT } from '@tornado/model/units';

/** The product's definition of each level: a velocity difference between two nearby gates. */
export const COUPLET_CRITERIA: Record<RotationKind, { minDeltaVMps: number; maxWidthM: number }> = {
  tvs: { minDeltaVMps: 70 * MPS_PER_KNOT, maxWidthM: 2000 },
  meso: { minDeltaVMps: 40 * MPS_PER_KNOT, maxWidthM: 5000 },
};

/** Over a wider angle a uniform wind looks like shear: 92 kt changes by 40 kt across 25°. */
export const MAX_SPAN_DEG = 25;

export const KINDS_STRONGEST_FIRST: RotationKind[] = ['tvs', 'meso'];

/** The sign of the velocity change with increasing azimuth across the centre. */
export const SHEAR_SIGN: Record<RotationSense, number> = { cyclonic: 1, anticyclonic: -1 };

interface Strength {
  kind: RotationKind;
  deltaVMps: number;
}

/** Sorts TVS level before meso level, then by descending ΔV. */
export function compareStrength(first: Strength, second: Strength): number {
  const kindOrder =
    KINDS_STRONGEST_FIRST.indexOf(first.kind) - KINDS_STRONGEST_FIRST.indexOf(second.kind);
  return kindOrder || second.deltaVMps - first.deltaVMps;
}
