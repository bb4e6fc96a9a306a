import { MS_PER_SECOND } from '@tornado/model/units';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { advanceLoop } from './playback';
import type { ViewerSession } from './viewer-session';

/** The loop holds its newest frame for this many extra ticks, so that the restart is evident. */
const END_HOLD_TICK_COUNT = 4;

export function useLoopTimer(session: ViewerSession, isEnabled: boolean): void {
  const isPlaying = useStore(session.viewerStore, (state) => state.isPlaying);
  const framesPerSecond = useStore(session.viewerStore, (state) => state.framesPerSecond);

  useEffect(() => {
    if (!isEnabled || !isPlaying) return;
    let holdTickCount = 0;
    const timer = setInterval(() => {
      if (holdTickCount > 0) {
        holdTickCount--;
        return;
      }
      advanceLoop(session);
      const { frames, selectedIndex } = session.frameStore.getState();
      if (selectedIndex === frames.length - 1) holdTickCount = END_HOLD_TICK_COUNT;
    }, MS_PER_SECOND / framesPerSecond);
    return () => clearInterval(timer);
  }, [session, isEnabled, isPlaying, framesPerSecond]);
}
