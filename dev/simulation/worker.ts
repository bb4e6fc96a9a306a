import type { Scene } from './scene.ts';
import { simulateChunk, simulateVolume } from './volume.ts';

export interface SimulationTask {
  scene: Scene;
  startTimeMs: number;
  /** Absent for a whole volume. */
  chunkIndex?: number;
}

export default async function runTask({ scene, startTimeMs, chunkIndex }: SimulationTask) {
  return chunkIndex === undefined
    ? simulateVolume(scene, startTimeMs)
    : simulateChunk(scene, startTimeMs, chunkIndex);
}
