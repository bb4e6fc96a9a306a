// A radar measures radial velocity modulo twice its Nyquist velocity. Dealiasing finds each gate's
// fold count: the number of those intervals to add. docs/dealiasing.md describes the method.
import type { PolarField, Sweep } from '@tornado/model/volume';

import { fitWindProfile, type WindProfile, type WindSums } from '../wind-profile.ts';
import { anchorEchoes } from './anchor-echoes.ts';
import { createBlockGrid, type BlockGrid } from './block-grid.ts';
import { measureBoundaries } from './boundaries.ts';
import { listEchoes } from './echoes.ts';
import { findJumps } from './jumps.ts';
import { mergeRegions } from './merge-regions.ts';
import { removeNoiseSegments } from './noise-segments.ts';
import { labelRegions } from './regions.ts';
import { moveSeams } from './seams.ts';
import { resolveShearZones } from './shear-zones.ts';
import { createVelocitySweep, type VelocitySweep } from './velocity-sweep.ts';

/** What the earlier sweeps of a volume pass on. Plain data: it survives structured cloning. */
export interface DealiasState {
  windProfile: WindProfile;
  windSums: WindSums;
  /** One per velocity sweep, newest first. */
  grids: BlockGrid[];
}

export const INITIAL_DEALIAS_STATE: DealiasState = {
  windProfile: [],
  windSums: new Map(),
  grids: [],
};

/**
 * Dealiases one sweep, given the state that the sweep before it returned; changes neither argument.
 * `field` is in m/s, positive away from the radar, with NaN at below-threshold and range-folded
 * gates. It is null when the sweep has no velocity. Radials with no Nyquist velocity stay as stored.
 */
export function dealiasSweep(
  sweep: Sweep,
  state: DealiasState = INITIAL_DEALIAS_STATE,
): { field: PolarField | null; state: DealiasState } {
  const velocity = createVelocitySweep(sweep);
  if (!velocity) return { field: null, state };

  const noiseSegments = removeNoiseSegments(velocity);
  const regions = labelRegions(velocity);
  const merged = mergeRegions(measureBoundaries(velocity, regions), regions.gateCounts);
  const echoes = listEchoes(velocity, regions.labels, merged);

  const grid = createBlockGrid(sweep.elevationDeg);
  const windSums = structuredClone(state.windSums);
  const earlierGrid = findNearestTilt(state.grids, sweep.elevationDeg);
  const echoFoldCounts = anchorEchoes(echoes, grid, windSums, earlierGrid);
  const regionFoldCounts = merged.foldCounts.map(
    (foldCount, label) => foldCount + (echoFoldCounts.get(merged.roots[label]!) ?? 0),
  );
  unfoldRegions(velocity, regions.labels, regionFoldCounts);
  let jumpIndices = findJumps(velocity);
  if (moveSeams(velocity, jumpIndices) > 0) jumpIndices = findJumps(velocity);
  resolveShearZones(velocity, jumpIndices, sweep.moments.SW);
  for (const segment of noiseSegments) velocity.values.set(segment.values, segment.startIndex);

  const { azimuthsDeg, gateCount, firstGateM, gateSpacingM, values } = velocity;
  return {
    field: { azimuthsDeg, gateCount, firstGateM, gateSpacingM, values },
    state: { windProfile: fitWindProfile(windSums), windSums, grids: [grid, ...state.grids] },
  };
}

/** Dealiases sweeps in scan order, exactly as a live feed would. `fields[i]` is of `sweeps[i]`. */
export function dealiasVolume(sweeps: Sweep[]): {
  fields: (PolarField | null)[];
  windProfile: WindProfile;
} {
  let state = INITIAL_DEALIAS_STATE;
  const fields = sweeps.map((sweep) => {
    const result = dealiasSweep(sweep, state);
    state = result.state;
    return result.field;
  });
  return { fields, windProfile: state.windProfile };
}

/** Usually the tilt below; for a SAILS or MRLE cut, an earlier visit to the same tilt. */
function findNearestTilt(grids: BlockGrid[], elevationDeg: number): BlockGrid | undefined {
  const getSeparationDeg = (grid: BlockGrid) => Math.abs(grid.elevationDeg - elevationDeg);
  return [...grids].sort((first, second) => getSeparationDeg(first) - getSeparationDeg(second))[0];
}

function unfoldRegions(sweep: VelocitySweep, labels: Int32Array, foldCounts: Int32Array): void {
  const { values, gateCount, nyquistMps } = sweep;
  for (let radial = 0; radial < nyquistMps.length; radial++) {
    const intervalMps = 2 * nyquistMps[radial]!;
    const end = (radial + 1) * gateCount;
    for (let index = radial * gateCount; index < end; index++) {
      const foldCount = foldCounts[labels[index]!]!;
      if (foldCount !== 0) values[index]! += foldCount * intervalMps;
    }
  }
}
