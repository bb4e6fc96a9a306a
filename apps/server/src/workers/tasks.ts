// The entry point of every worker thread.
import { parseS3Listing } from '@tornado/formats/s3-listing';
import { FormatError } from '@tornado/model/problem';
import { findRiskAreas } from '@tornado/science/flood/risk-areas';

import {
  computeClassSweep,
  computeKdpSweep,
  findMeltingLayer,
} from '../analysis/dual-pol-tasks.ts';
import { trackCells } from '../analysis/tracking-task.ts';
import { findRotation, runDealiasStep } from '../analysis/velocity-tasks.ts';
import { computeFormulaSummary, computeFormulaSweep } from '../formulas/formula-tasks.ts';
import { createWedgePatch, renderWedge } from '../live/wedge-tasks.ts';
import { renderCrossSection, renderGrid } from '../grids/grid-tasks.ts';
import { decodeAndPackRecord } from '../radar/packed-sweep.ts';
import { renderPatch } from '../radar/render-patch.ts';
import { decodeRainfall } from '../road-flood/rainfall-task.ts';
import { decodeRapMessage } from '../soundings/decode-task.ts';

/** Every function that can run on a worker. Its one argument and its result must be cloneable. */
const tasks = {
  parseS3Listing,
  decodeAndPackRecord,
  renderPatch,
  renderGrid,
  renderCrossSection,
  createWedgePatch,
  renderWedge,
  runDealiasStep,
  findRotation,
  findMeltingLayer,
  computeKdpSweep,
  computeClassSweep,
  computeFormulaSweep,
  computeFormulaSummary,
  trackCells,
  decodeRapMessage,
  decodeRainfall,
  findRiskAreas,
};

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

/** An error loses its class between threads, so a FormatError is returned as data. */
export type TaskResult = { output: unknown } | { formatErrorMessage: string };

export default async function runTask(task: { name: TaskName; input: never }): Promise<TaskResult> {
  try {
    return { output: await tasks[task.name](task.input) };
  } catch (error) {
    if (error instanceof FormatError) return { formatErrorMessage: error.message };
    throw error;
  }
}
