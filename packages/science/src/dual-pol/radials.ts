import { MIN_VALUE_CODE } from '@tornado/model/volume';
import type { GateGeometry, Moment, Sweep } from '@tornado/model/volume';

import { createGateArray } from './radial-filters.ts';

export type DualPolSweep = Sweep & { moments: Record<'REF' | 'ZDR' | 'PHI' | 'RHO', Moment> };

/** The measured values of one radial on the gates of its RHO moment, up to its last echo. */
export interface DualPolRadial {
  gateSpacingM: number;
  reflectivityDbz: number[];
  zdrDb: number[];
  correlation: number[];
  /** Wrapped into [0, 360), and including the system phase. */
  phaseDeg: number[];
}

export function isDualPolSweep(sweep: Sweep): sweep is DualPolSweep {
  const { REF, ZDR, PHI, RHO } = sweep.moments;
  return Boolean(REF && ZDR && PHI && RHO);
}

/** One radial of `moment` in physical units, at the nearest gate to each gate of `geometry`. */
export function sampleRadial(
  moment: Moment,
  radialIndex: number,
  geometry: GateGeometry,
): number[] {
  const { codes, scale, offset, gateCount } = moment;
  const firstPosition = (geometry.firstGateM - moment.firstGateM) / moment.gateSpacingM + 0.5;
  const step = geometry.gateSpacingM / moment.gateSpacingM;
  const values = createGateArray(geometry.gateCount);
  for (let gate = 0; gate < values.length; gate++) {
    const sourceGate = Math.floor(firstPosition + gate * step);
    const isInRange = sourceGate >= 0 && sourceGate < gateCount;
    const code = isInRange ? codes[radialIndex * gateCount + sourceGate]! : 0;
    values[gate] = code < MIN_VALUE_CODE ? NaN : (code - offset) / scale;
  }
  return values;
}

function countGatesToLastEcho({ codes, gateCount }: Moment, radialIndex: number): number {
  let count = gateCount;
  while (count > 0 && codes[radialIndex * gateCount + count - 1]! < MIN_VALUE_CODE) count--;
  return count;
}

export function readDualPolRadial({ moments }: DualPolSweep, radialIndex: number): DualPolRadial {
  const { firstGateM, gateSpacingM } = moments.RHO;
  const gateCount = countGatesToLastEcho(moments.RHO, radialIndex);
  const geometry = { firstGateM, gateSpacingM, gateCount };
  return {
    gateSpacingM,
    reflectivityDbz: sampleRadial(moments.REF, radialIndex, geometry),
    zdrDb: sampleRadial(moments.ZDR, radialIndex, geometry),
    correlation: sampleRadial(moments.RHO, radialIndex, geometry),
    phaseDeg: sampleRadial(moments.PHI, radialIndex, geometry),
  };
}
