// Worker tasks on velocity. None needs a later cut, so all of them suit a volume in progress.
import { deserialize, serialize } from 'node:v8';
import { zstdCompressSync, zstdDecompressSync } from 'node:zlib';

import type { LatLon } from '@tornado/model/geo';
import type { RotationFrame } from '@tornado/model/rotation';
import { dealiasSweep, type DealiasState } from '@tornado/science/dealias/dealias';
import { getMomentField } from '@tornado/science/polar-field';
import { detectRotation } from '@tornado/science/rotation/detect-rotation';
import type { WindProfile } from '@tornado/science/wind-profile';

import { unpackSweep, type PackedSweep } from '../radar/packed-sweep.ts';
import { packDerivedSweep } from './derived-sweep.ts';

export interface DealiasStep {
  /** Has one moment, VEL, which is dealiased. Null when the cut has no velocity. */
  sweep: PackedSweep | null;
  /** Fitted to this cut and the earlier ones. */
  windProfile: WindProfile;
  /** The input of the next step. Compressed, because it grows by 46 kB with each cut. */
  packedState: Uint8Array | null;
}

export const INITIAL_DEALIAS_STEP: DealiasStep = {
  sweep: null,
  windProfile: [],
  packedState: null,
};

/** Dealiases a complete sweep that has velocity, given the `packedState` of the step before it. */
export function runDealiasStep(input: {
  sweep: PackedSweep;
  packedState: Uint8Array | null;
}): DealiasStep {
  const sweep = unpackSweep(input.sweep);
  const previousState = input.packedState
    ? (deserialize(zstdDecompressSync(input.packedState)) as DealiasState)
    : undefined;
  const { field, state } = dealiasSweep(sweep, previousState);
  return {
    sweep: field && packDerivedSweep(sweep, 'VEL', field, sweep.moments.VEL!),
    windProfile: state.windProfile,
    packedState: new Uint8Array(zstdCompressSync(serialize(state))),
  };
}

/** `dealiasedSweeps[i]` is the dealiased velocity of `sweeps[i]`. */
export function findRotation(input: {
  sweeps: PackedSweep[];
  dealiasedSweeps: (PackedSweep | null)[];
  antenna: LatLon;
}): RotationFrame[] {
  const fields = input.dealiasedSweeps.map(
    (sweep) => sweep && getMomentField(unpackSweep(sweep), 'VEL'),
  );
  return detectRotation(input.sweeps.map(unpackSweep), fields, input.antenna);
}
