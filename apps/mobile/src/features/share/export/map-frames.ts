import type { Product } from '@tornado/model/product';
import type { StormMotion } from '@tornado/model/storm-motion';
import { drawMapSnapshot } from '@tornado/render/snapshot';

import type { Format } from '../../settings/use-format';
import { formatMotion } from '../../storm-motion/motion-text';
import { getSweepAddress } from '../../viewer/frames/picture';
import { getVisibleWindow } from '../../viewer/frames/visible-window';
import { PRODUCT_INFO } from '../../viewer/products';
import { roundMapCamera } from '../public-view';
import type { ExportContext, ExportFrame, VideoOptions } from './export-context';
import { createExportLegend } from './export-legend';
import { waitUntil } from './wait-until';

const MAX_LOOP_FRAME_COUNT = 24;
const LOOP_FRAMES_PER_SECOND = 4;
/** After this, a frame is exported with what has loaded, or skipped if nothing has. */
const FRAME_TIMEOUT_MS = 15_000;

/** The map panes as they are drawn now, without the user's position. */
export function captureMapFrame(context: ExportContext): ExportFrame {
  const { session, renderContext, tileStore, format } = context;
  const { view, viewport } = session.viewerStore.getState();
  const { picture } = session.frameStore.getState();
  if (!picture) throw new Error('The viewer has no loaded frame');
  const center = roundMapCamera(view.camera);

  return {
    timeMs: picture.timeMs,
    renderContext,
    mapAttribution: tileStore.getTileSet()?.attribution ?? '',
    panes: session.drawnContent.panes
      .filter((pane) => pane !== undefined)
      .map(({ product, colorTable, radar, layers }) => ({
        label: `${PRODUCT_INFO[product].name} · ${picture.tiltDeg.toFixed(1)}°`,
        notes: listPaneNotes(product, radar?.stormMotion, format),
        legend: createExportLegend(product, colorTable, format),
        draw(canvas, size) {
          // Crops the screen's area and never exceeds it, since nothing outside it has loaded.
          const scale = Math.max(size.width / viewport.width, size.height / viewport.height);
          const camera = { ...center, zoom: center.zoom + Math.log2(scale) };
          const overlays = layers.flatMap((layer) => (layer.isScreenOnly ? [] : layer.overlay));
          const content = { radar, overlays, tiles: tileStore.getTileSet() };
          drawMapSnapshot(renderContext, canvas, content, camera, size);
        },
      })),
  };
}

function listPaneNotes(
  product: Product,
  motion: StormMotion | undefined,
  format: Format,
): string[] {
  const signNote = 'Negative is toward the radar';
  if (product !== 'SRV') return product === 'VEL' ? [signNote] : [];
  return [
    signNote,
    `Storm motion ${motion ? formatMotion(motion, format) : 'unknown, not removed'}`,
  ];
}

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
  const restoreTime = () => updateView({ frameTimeMs: view.frameTimeMs });
  const capturedFrames = [captureMapFrame(context)];
  let visitedCount = 1;

  // Runs during the abort, so that a time which the caller sets afterwards is kept.
  signal.addEventListener('abort', restoreTime);
  try {
    for (const step of [-1, 1]) {
      for (; visitedCount < MAX_LOOP_FRAME_COUNT; visitedCount++) {
        const { frames, selectedIndex } = frameStore.getState();
        const nextFrame = frames[selectedIndex + step];
        if (!nextFrame) break;
        onProgress(visitedCount / Math.min(frames.length, MAX_LOOP_FRAME_COUNT));
        updateView({ frameTimeMs: nextFrame.timeMs });
        await waitUntil(() => hasFrameSettled(context), FRAME_TIMEOUT_MS, signal);
        if (isSelectedFrameDrawn(context)) capturedFrames.push(captureMapFrame(context));
      }
      restoreTime();
    }
  } finally {
    signal.removeEventListener('abort', restoreTime);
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

/** Whether the selected frame has failed, or is drawn at full detail with its markers. */
function hasFrameSettled(context: ExportContext): boolean {
  const { viewerStore, frameStore, loader, drawnContent } = context.session;
  const { view, site, viewport } = viewerStore.getState();
  const { statuses, selectedIndex, picture } = frameStore.getState();
  if (statuses[selectedIndex] === 'failed') return true;
  if (!picture || !isSelectedFrameDrawn(context)) return false;

  const visibleWindow = getVisibleWindow(site, view.tiltDeg, view.camera, viewport);
  const hasAllGates = drawnContent.panes.every((pane) => {
    const sweep = pane && getSweepAddress(view, picture.frame, pane.product);
    if (!sweep) return true;
    return visibleWindow
      ? loader.findWindowPatch(sweep, visibleWindow) !== undefined
      : loader.getLoadedPatches(sweep).length > 0;
  });
  const filters = { queryKey: ['scan-analysis'], type: 'active' } as const;
  return hasAllGates && context.queryClient.isFetching(filters) === 0;
}
