import type { PatchRegion, PatchWindow } from '@tornado/model/patch-window';

import type { Scan } from './frame-source';
import { SWEEP_CACHE_BYTES } from './sweep-cache';
import type { Frame } from './timeline';
import { estimateWindowBytes } from './visible-window';

/** 360 radials of 460 gates. */
const OVERVIEW_BYTES = 166_000;
/** The rest of the cache is left for the selected frame's full sweeps. */
const LOOP_BUDGET_BYTES = 0.8 * SWEEP_CACHE_BYTES;

export type Resource =
  { kind: 'detail'; scan: Scan } | { kind: 'patch'; frame: Frame; region: PatchRegion };

interface LoadPlanInput {
  frames: Frame[];
  selectedIndex: number;
  visibleWindow: PatchWindow | null;
  /** The number of products loaded for each frame. */
  productCount: number;
  isPlaying: boolean;
  isScrubbing: boolean;
  /** The 3D view covers the map, which then needs no full sweeps. */
  isCovered: boolean;
}

/** The smallest region that fills the view. */
export function getFirstRegion(visibleWindow: PatchWindow | null): PatchRegion {
  const isSmall = visibleWindow && estimateWindowBytes(visibleWindow) <= OVERVIEW_BYTES / 2;
  return isSmall ? visibleWindow : 'overview';
}

/** Yields what the viewer needs, in stages, most urgent first. */
export function* planLoading(input: LoadPlanInput): Generator<Resource[]> {
  const { frames, selectedIndex, visibleWindow, isPlaying, isScrubbing } = input;
  const selectedFrame = frames[selectedIndex];
  if (!selectedFrame) return;
  const firstRegion = getFirstRegion(visibleWindow);

  // While the loop plays, the selected frame is only the head of the loop's own stages.
  if (!isPlaying) yield listResources([selectedFrame], firstRegion);
  if (!isPlaying && !isScrubbing && !input.isCovered) {
    if (visibleWindow) yield listResources([selectedFrame], visibleWindow);
    yield listResources([selectedFrame], 'overview');
    yield listResources([selectedFrame], 'full');
  }

  const loopFrames = listLoopFrames(input);
  yield listResources(loopFrames, firstRegion);
  if (visibleWindow) {
    // A loop that overflowed the cache would download its windows again on every lap.
    const frameBytes = (OVERVIEW_BYTES + estimateWindowBytes(visibleWindow)) * input.productCount;
    if (loopFrames.length * frameBytes <= LOOP_BUDGET_BYTES) {
      yield listResources(loopFrames, visibleWindow);
    }
    yield listResources(loopFrames, 'overview');
  }
}

function listResources(frames: Frame[], region: PatchRegion): Resource[] {
  return frames.flatMap((frame): Resource[] => [
    { kind: 'patch', frame, region },
    { kind: 'detail', scan: frame.scan },
  ]);
}

export function getMaxLoopFrameCount(productCount: number): number {
  // A frame holds at least its overview and a first region of half that size.
  return Math.floor(LOOP_BUDGET_BYTES / (1.5 * OVERVIEW_BYTES * productCount));
}

/** The frames that fit in memory, in the order in which the user is likely to reach them. */
function listLoopFrames({
  frames,
  selectedIndex,
  productCount,
  isPlaying,
}: LoadPlanInput): Frame[] {
  const getStepCount = (index: number) =>
    isPlaying
      ? (index - selectedIndex + frames.length) % frames.length
      : Math.abs(index - selectedIndex);
  return frames
    .map((frame, index) => ({ frame, stepCount: getStepCount(index) }))
    .sort((first, second) => first.stepCount - second.stepCount)
    .slice(0, getMaxLoopFrameCount(productCount))
    .map(({ frame }) => frame);
}
