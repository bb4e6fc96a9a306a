import type { SourcedStormMotion, StormMotion } from '@tornado/model/storm-motion';
import { useMemo } from 'react';

import { createStormMotionQuery } from '../viewer/frames/scan-queries';
import { getPictureScan, useScanQuery } from '../viewer/use-scan-query';
import { useFrameState, useViewerSession, useViewerState } from '../viewer/viewer-context';

export type StormMotionState =
  | { motion: StormMotion; source: SourcedStormMotion['source'] | 'user' }
  | { motion: undefined; source: 'loading' | 'unknown' | 'failed' };

/** The user's storm motion, or else the default of the scan on the map, which loads if `isEnabled`. */
export function useStormMotion(isEnabled = true): StormMotionState {
  const { source } = useViewerSession();
  const userMotion = useViewerState((state) => state.view.stormMotion);
  const scan = useFrameState((state) => (isEnabled ? getPictureScan(state) : undefined));
  const isNewestScan = useFrameState((state) => source.isLive && scan === state.scans.at(-1));
  const { data, isError } = useScanQuery(createStormMotionQuery, scan, {
    isProvisional: ({ motion }) => isNewestScan && motion?.source !== 'official',
    // Motion changes little between scans. Without one, each frame step would flash ground-relative.
    keepsPreviousValue: true,
  });

  return useMemo(() => {
    if (userMotion) return { motion: userMotion, source: 'user' };
    if (data?.motion) return { motion: data.motion, source: data.motion.source };
    if (data) return { motion: undefined, source: 'unknown' };
    return { motion: undefined, source: isError ? 'failed' : 'loading' };
  }, [userMotion, data, isError]);
}
