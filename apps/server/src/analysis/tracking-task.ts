import type { StormMotion } from '@tornado/model/storm-motion';
import { createEchoGrid } from '@tornado/science/storm-motion/echo-grid';
import { trackStormMotion } from '@tornado/science/storm-motion/track-cells';

import { unpackSweep, type PackedSweep } from '../radar/packed-sweep.ts';

/** A worker task: the mean motion of the cells between two reflectivity sweeps of the lowest tilt. */
export function trackCells(input: {
  previousSweep: PackedSweep;
  currentSweep: PackedSweep;
}): StormMotion | null {
  const previousGrid = createEchoGrid([unpackSweep(input.previousSweep)]);
  const currentGrid = createEchoGrid([unpackSweep(input.currentSweep)]);
  return previousGrid && currentGrid && trackStormMotion(previousGrid, currentGrid);
}
