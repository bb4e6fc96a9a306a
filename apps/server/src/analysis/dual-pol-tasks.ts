// Worker tasks on dual-pol moments. None needs a later cut, so all of them suit a volume in progress.
import type { LatLon } from '@tornado/model/geo';
import type { MeltingLayer } from '@tornado/model/hydrometeor';
import type { RotationFrame } from '@tornado/model/rotation';
import {
  computeClassField,
  computeKdpField,
  markPossibleDebris,
} from '@tornado/science/dual-pol/dual-pol';
import {
  estimateMeltingLayer,
  type MeltingLayerInputs,
} from '@tornado/science/dual-pol/melting-layer';
import { isDualPolSweep } from '@tornado/science/dual-pol/radials';
import { findDebrisGateIndexes } from '@tornado/science/rotation/debris';

import { unpackSweep, type PackedCut, type PackedSweep } from '../radar/packed-sweep.ts';
import { packDerivedSweep } from './derived-sweep.ts';

export function findMeltingLayer(
  input: Omit<MeltingLayerInputs, 'sweeps'> & { sweeps: PackedSweep[] },
): MeltingLayer {
  return estimateMeltingLayer({ ...input, sweeps: input.sweeps.map(unpackSweep) });
}

/** Null when `packedSweep` has no dual-pol moments. */
export function computeKdpSweep(packedSweep: PackedSweep): PackedSweep | null {
  const sweep = unpackSweep(packedSweep);
  if (!isDualPolSweep(sweep)) return null;
  return packDerivedSweep(sweep, 'KDP', computeKdpField(sweep), sweep.moments.RHO);
}

/** The classes, with the possible debris of `frames`; null when the cut has no dual-pol moments. */
export function computeClassSweep(input: {
  cut: PackedCut;
  meltingLayer: MeltingLayer;
  frames: RotationFrame[];
  antenna: LatLon;
}): PackedSweep | null {
  const cut = { ...input.cut, sweeps: input.cut.sweeps.map(unpackSweep) };
  const classes = computeClassField(cut, input.meltingLayer);
  if (!classes) return null;

  const sweep = cut.sweeps.find(isDualPolSweep)!;
  const debrisIndexes = findDebrisGateIndexes(cut, input.frames, input.antenna);
  const markedClasses = markPossibleDebris(classes, debrisIndexes);
  return packDerivedSweep(sweep, 'HCA', markedClasses, sweep.moments.RHO);
}
