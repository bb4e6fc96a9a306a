import type { ViewerSession } from './viewer-session';

/** Selecting a live source's newest frame follows new sweeps as they arrive. */
export function selectFrame(session: ViewerSession, frameIndex: number): void {
  const { frames } = session.frameStore.getState();
  const frame = frames[frameIndex];
  if (!frame) return;
  const isNewest = session.source.isLive && frameIndex === frames.length - 1;
  const frameTimeMs = isNewest ? 'live' : frame.timeMs;
  const { view, updateView } = session.viewerStore.getState();
  if (frameTimeMs !== view.frameTimeMs) updateView({ frameTimeMs });
}

/** Stops the loop and moves `stepCount` frames forward, or backward if negative. */
export function stepFrame(session: ViewerSession, stepCount: number): void {
  if (session.viewerStore.getState().isPlaying) session.viewerStore.setState({ isPlaying: false });
  selectFrame(session, session.frameStore.getState().selectedIndex + stepCount);
}

/** Without looping, playing from the last frame starts at the first. */
export function togglePlayback(session: ViewerSession): void {
  const { isPlaying, isLooping } = session.viewerStore.getState();
  if (!isPlaying && !isLooping && isAtEnd(session)) selectFrame(session, 0);
  session.viewerStore.setState({ isPlaying: !isPlaying });
}

function isAtEnd({ frameStore }: ViewerSession): boolean {
  const { statuses, selectedIndex } = frameStore.getState();
  return statuses.slice(selectedIndex + 1).every((status) => status === 'failed');
}

/** Moves the loop to its next frame. It skips frames that failed and waits for one still loading. */
export function advanceLoop(session: ViewerSession): void {
  if (!session.viewerStore.getState().isLooping && isAtEnd(session)) {
    session.viewerStore.setState({ isPlaying: false });
    return;
  }
  const { statuses, selectedIndex } = session.frameStore.getState();
  for (let stepCount = 1; stepCount < statuses.length; stepCount++) {
    const frameIndex = (selectedIndex + stepCount) % statuses.length;
    if (statuses[frameIndex] === 'failed') continue;
    if (statuses[frameIndex] === 'loaded') selectFrame(session, frameIndex);
    return;
  }
}
