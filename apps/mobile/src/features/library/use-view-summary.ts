import { useFrameState, useViewerFormat, useViewerState } from '../viewer/viewer-context';

/** "KTLX · May 20, 2013 · 3:16 PM CDT". */
export function useViewSummary(): string {
  const { formatDateTime } = useViewerFormat();
  const siteId = useViewerState((state) => state.site.id);
  return useFrameState(({ picture }) =>
    picture ? `${siteId} · ${formatDateTime(picture.timeMs)}` : siteId,
  );
}
