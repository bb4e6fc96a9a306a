import { GLM_FILE_DURATION_MS, type Flash } from '@tornado/model/lightning';
import { getDestination } from '@tornado/science/geodesy';

import { createUniformPicker } from '../../simulation/noise.ts';
import type { Scene } from '../../simulation/scene.ts';
import { getMaturity, getStormPosition, type Storm } from '../../simulation/storm.ts';

/** `flashCount` is per file. A supercell's flashes centre on its core, ahead of the vortex. */
const SUPERCELL_ACTIVITY = { flashCount: 14, radiusM: 15_000, leadM: 11_000 };
const CELL_ACTIVITY = { flashCount: 2, radiusM: 8000, leadM: 0 };
const CORE_BEARING_FROM_MOTION_DEG = -25;

/** The flashes of the file that starts at `startTimeMs`. The result is deterministic. */
export function simulateFlashes(
  scene: Pick<Scene, 'supercells' | 'cells'>,
  startTimeMs: number,
): Flash[] {
  return [
    ...scene.supercells.flatMap((storm) => simulateStorm(storm, SUPERCELL_ACTIVITY, startTimeMs)),
    ...scene.cells.flatMap((storm) => simulateStorm(storm, CELL_ACTIVITY, startTimeMs)),
  ];
}

function simulateStorm(storm: Storm, activity: typeof CELL_ACTIVITY, startTimeMs: number): Flash[] {
  const pickUniform = createUniformPicker(`flashes ${storm.position.lat} ${startTimeMs}`);
  const coreBearingDeg = storm.motion.headingDeg + CORE_BEARING_FROM_MOTION_DEG;
  const core = getDestination(getStormPosition(storm, startTimeMs), coreBearingDeg, activity.leadM);
  const length = Math.round(activity.flashCount * getMaturity(storm, startTimeMs));
  return Array.from({ length }, () => ({
    ...getDestination(core, pickUniform(0, 360), pickUniform(0, activity.radiusM)),
    timeMs: startTimeMs + Math.floor(pickUniform(0, GLM_FILE_DURATION_MS)),
  }));
}
