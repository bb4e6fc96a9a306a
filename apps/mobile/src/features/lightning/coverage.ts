import {
  BLOCK_DURATION_MS,
  GLM_FILE_DURATION_MS,
  listPeriodStarts,
  type LightningBlock,
} from '@tornado/model/lightning';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { DISPLAY_DURATION_MS } from './flash-overlay';

/** Publication and polling together take up to this long, so newer data is not yet missing. */
const MAX_NORMAL_DELAY_MS = 3 * MS_PER_MINUTE;

export type Coverage = 'complete' | 'partial' | 'none';

/** How much of the ten minutes up to `timeMs` the loaded `blocks` have data for. */
export function getCoverage(
  blocks: readonly LightningBlock[],
  timeMs: number,
  nowMs: number,
): Coverage {
  const endTimeMs = Math.min(timeMs, nowMs - MAX_NORMAL_DELAY_MS);
  const fileTimesMs = listPeriodStarts(
    timeMs - DISPLAY_DURATION_MS,
    endTimeMs,
    GLM_FILE_DURATION_MS,
  );
  const coveredCount = fileTimesMs.filter((fileTimeMs) =>
    blocks.some((block) => hasDataAt(block, fileTimeMs)),
  ).length;
  if (coveredCount === 0) return 'none';
  return coveredCount === fileTimesMs.length ? 'complete' : 'partial';
}

function hasDataAt({ startTimeMs, gapTimesMs }: LightningBlock, fileTimeMs: number): boolean {
  const isInBlock = fileTimeMs >= startTimeMs && fileTimeMs < startTimeMs + BLOCK_DURATION_MS;
  return isInBlock && !gapTimesMs.includes(fileTimeMs);
}
