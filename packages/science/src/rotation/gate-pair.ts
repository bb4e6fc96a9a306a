import type { RotationKind, RotationSense } from '@tornado/model/rotation';

import { COUPLET_CRITERIA, SHEAR_SIGN } from './criteria.ts';
import { getOffsetDistanceM, type WindowGate } from './gate-window.ts';

export interface GatePair {
  kind: RotationKind;
  inbound: WindowGate;
  outbound: WindowGate;
  deltaVMps: number;
  widthM: number;
}

/**
 * The pair with the largest ΔV that meets the criteria of `kind` and lies more across the beam than
 * along it; of equals, the narrowest. Inbound and outbound are relative to `backgroundMps`, the flow
 * that carries the vortex: in a fast storm both gates can have the same ground-relative sign.
 */
export function findStrongestPair(
  gates: WindowGate[],
  backgroundMps: number,
  sense: RotationSense,
  kind: RotationKind,
): GatePair | null {
  const { minDeltaVMps, maxWidthM } = COUPLET_CRITERIA[kind];
  const ascending = [...gates].sort((first, second) => first.value - second.value);
  const inboundGates = ascending.filter((gate) => gate.value < backgroundMps);
  const outboundGates = ascending.filter((gate) => gate.value > backgroundMps).reverse();

  let best: GatePair | null = null;
  for (const outbound of outboundGates) {
    for (const inbound of inboundGates) {
      const deltaVMps = outbound.value - inbound.value;
      if (deltaVMps < (best?.deltaVMps ?? minDeltaVMps)) break;
      const acrossM = SHEAR_SIGN[sense] * (outbound.acrossM - inbound.acrossM);
      const widthM = getOffsetDistanceM(inbound, outbound);
      if (widthM > maxWidthM || acrossM <= Math.abs(outbound.alongM - inbound.alongM)) continue;
      if (!best || deltaVMps > best.deltaVMps || widthM < best.widthM) {
        best = { kind, inbound, outbound, deltaVMps, widthM };
      }
    }
  }
  return best;
}
