import { MS_PER_SECOND } from '@tornado/model/units';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentTimeMs } from '../../services/use-current-time';
import type { FrameState } from '../viewer/frames/frame-state';
import { useFrameState, useViewerSession } from '../viewer/viewer-context';

export const EXPIRY_CHECK_INTERVAL_MS = 10 * MS_PER_SECOND;

function isNewestFrame({ picture, frames, selectedIndex }: FrameState): boolean {
  return picture === null || selectedIndex === frames.length - 1;
}

/** The newest live frame stands for the present, so it shows warnings issued after its sweep. */
export function useIsShowingNow(): boolean {
  const { isLive } = useViewerSession().source;
  return useFrameState((state) => isLive && isNewestFrame(state));
}

/** Selects items for the map's time. The list keeps its identity while its items do. */
export function useItemsAtMapTime<Item>(
  selectItems: (timeMs: number, isNow: boolean) => Item[],
): Item[] {
  const { isLive } = useViewerSession().source;
  const nowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  return useFrameState(
    useShallow((state) => {
      if (isLive && isNewestFrame(state)) return selectItems(nowMs, true);
      return state.picture ? selectItems(state.picture.timeMs, false) : [];
    }),
  );
}

/** The present on live radar, whichever frame is shown, and the frame's time in a replay. */
export function useStatusTimeMs(): number {
  const { isLive } = useViewerSession().source;
  const nowMs = useCurrentTimeMs();
  return useFrameState(({ picture }) => (isLive || !picture ? nowMs : picture.timeMs));
}
