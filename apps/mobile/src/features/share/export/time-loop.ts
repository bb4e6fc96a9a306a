import { getPaneProducts } from '@tornado/model/radar-view';

import { getSweepAddress } from '../../viewer/frames/picture';
import type { Frame } from '../../viewer/frames/timeline';
import { getVisibleWindow } from '../../viewer/frames/visible-window';
import type { ExportContext, ExportFrame, VideoOptions } from './export-context';
import { captureMapFrame } from './map-frames';
import { waitUntil } from './wait-until';

const MAX_LOOP_FRAME_COUNT = 24;
const LOOP_FRAMES_PER_SECOND = 4;
/** After this, a frame is exported with what has loaded, or skipped if nothing has. */
const FRAME_TIMEOUT_MS = 15_000;

/** The frames of a video that plays the time loop a whole number of times. */
export async function captureTimeLoop(
  context: ExportContext,
  options: VideoOptions,
): Promise<ExportFrame[]> {
  const frames = await captureSweeps(context, options);
  const targetFrameCount = options.durationSeconds * LOOP_FRAMES_PER_SECOND;
  const repeatCount = Math.max(1, Math.round(targetFrameCount / frames.length));
  return Array.from({ length: repeatCount }, () => frames).flat();
}

/**
 * Steps the viewer itself through the sweeps before the selected one, then those after it, so that
 * each frame has the warnings and markers of its own time.
 */
async function captureSweeps(context: ExportContext, { signal, onProgress }: VideoOptions) {
  const { viewerStore, frameStore } = context.session;
  const { view, updateView } = viewerStore.getState();
  const restoreViewer = () => {
    updateView({ frameTimeMs: view.frameTimeMs });
    viewerStore.setState({ isScrubbing: false, isCapturing: false });
  };
  const capturedFrames = [captureMapFrame(context)];
  let visitedCount = 1;

  // Runs during the abort, so that a time which the caller sets afterwards is kept.
  signal.addEventListener('abort', restoreViewer);
  try {
    for (const step of [-1, 1]) {
      for (; visitedCount < MAX_LOOP_FRAME_COUNT; visitedCount++) {
        const { frames, selectedIndex } = frameStore.getState();
        const nextFrame = frames[selectedIndex + step];
        if (!nextFrame) break;
        onProgress(visitedCount / Math.min(frames.length, MAX_LOOP_FRAME_COUNT));
        // `isScrubbing` skips the download of a frame's window as well as of its full sweep.
        viewerStore.setState({ isScrubbing: true, isCapturing: true });
        updateView({ frameTimeMs: nextFrame.timeMs });
        if (!hasVisibleGates(context, nextFrame)) viewerStore.setState({ isScrubbing: false });
        await waitUntil(() => hasFrameSettled(context), FRAME_TIMEOUT_MS, signal);
        if (isSelectedFrameDrawn(context)) capturedFrames.push(captureMapFrame(context));
      }
      restoreViewer();
    }
  } finally {
    signal.removeEventListener('abort', restoreViewer);
    if (!signal.aborted) restoreViewer();
  }
  return capturedFrames.sort((first, second) => first.timeMs - second.timeMs);
}

function isSelectedFrameDrawn({ session }: ExportContext): boolean {
  const { frames, selectedIndex, picture } = session.frameStore.getState();
  return (
    picture?.frame.timeMs === frames[selectedIndex]?.timeMs &&
    picture?.patchesByPane[0] === session.drawnContent.panes[0]?.radar?.patches
  );
}

function hasVisibleGates(
  { session: { viewerStore, loader } }: ExportContext,
  frame: Frame,
): boolean {
  const { view, site, viewport } = viewerStore.getState();
  const visibleWindow = getVisibleWindow(site, view.tiltDeg, view.camera, viewport);
  return getPaneProducts(view).every((product) => {
    const sweep = getSweepAddress(view, frame, product);
    if (!sweep) return frame.cutIndex !== null;
    return visibleWindow
      ? loader.findWindowPatch(sweep, visibleWindow) !== undefined
      : loader.getLoadedPatches(sweep).length > 0;
  });
}

/** Whether the selected frame has failed, or is drawn at full detail with its markers. */
function hasFrameSettled(context: ExportContext): boolean {
  const { statuses, selectedIndex, picture } = context.session.frameStore.getState();
  if (statuses[selectedIndex] === 'failed') return true;
  return (
    picture !== null &&
    isSelectedFrameDrawn(context) &&
    hasVisibleGates(context, picture.frame) &&
    context.queryClient.isFetching({ queryKey: ['scan-analysis'], type: 'active' }) === 0
  );
}
