import type { PolarField, Sweep } from '@tornado/model/volume';
import { getMomentField } from '../polar-field.ts';
import type { WindProfile } from '../wind-profile.ts';
import { measureBoundaries } from './boundaries.ts';
import { mergeRegions } from './merge-regions.ts';
import { labelRegions } from './regions.ts';
import { sortRadialsByAzimuth } from './velocity-sweep.ts';

/** What the earlier sweeps of a volume pass on. Plain data: it survives structured cloning. */
export interface DealiasState {
  windProfile: WindProfile;
}

export const INITIAL_DEALIAS_STATE: DealiasState = { windProfile: [] };

/** Dealiases one sweep. `field` is null when the sweep has no velocity. */
export function dealiasSweep(
  sweep: Sweep,
  state: DealiasState = INITIAL_DEALIAS_STATE,
): { field: PolarField | null; state: DealiasState } {
  const field = getMomentField(sweep, 'VEL');
  if (!field) return { field, state };
  const velocity = { ...field, elevationDeg: sweep.elevationDeg, nyquistMps: sweep.nyquistMps };
  const radialOrder = sortRadialsByAzimuth(field.azimuthsDeg);
  const regions = labelRegions(velocity, radialOrder);
  const { labels, labelCount } = regions;
  const { roots, folds } = mergeRegions(
    measureBoundaries(velocity, radialOrder, regions),
    labelCount,
  );
  const foldSums = new Float64Array(labelCount);
  const gateCounts = new Float64Array(labelCount);
  for (const label of labels) {
    foldSums[roots[label]!]! += folds[label]!;
    gateCounts[roots[label]!]!++;
  }
  labels.forEach((label, index) => {
    if (label === 0) return;
    const fold = folds[label]! - Math.round(foldSums[roots[label]!]! / gateCounts[roots[label]!]!);
    field.values[index]! += 2 * fold * sweep.nyquistMps[Math.floor(index / field.gateCount)]!;
  });
  return { field, state };
}

/** Dealiases sweeps in scan order. `fields[i]` belongs to `sweeps[i]`. */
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
