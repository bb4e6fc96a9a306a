import { skipToken, useQuery } from '@tanstack/react-query';
import { formatPatchRegion, MAX_RADAR_RANGE_M, snapPatchWindow } from '@tornado/model/patch-window';
import type { Product } from '@tornado/model/product';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { getSlantRangeM } from '@tornado/science/beam-geometry';
import { samplePatch, type GateFlag, type GateValue } from '@tornado/science/patches/sample-patch';

import { getSweepAddress } from '../viewer/frames/picture';
import { useFrameState, useViewerSession, useViewerState } from '../viewer/viewer-context';

/** Covers the difference between a cut's nominal angle and its measured one. */
const RANGE_MARGIN_M = 500;

export type GateReading = GateValue | GateFlag | 'absent' | 'loading' | 'failed';

export interface InspectedPoint {
  azimuthDeg: number;
  groundRangeM: number;
  isMoving: boolean;
}

/**
 * Reads one full-resolution gate of the frame on the map. Unless the map already holds that gate,
 * this downloads a window of a few kilobytes around it, once the map and the timeline are at rest.
 */
export function useGateReading(product: Product, point: InspectedPoint): GateReading {
  const { azimuthDeg, groundRangeM, isMoving } = point;
  const { source, loader } = useViewerSession();
  const view = useViewerState((state) => state.view);
  const isTimelineMoving = useViewerState((state) => state.isPlaying || state.isScrubbing);
  const picture = useFrameState((state) => state.picture);

  const isInRange = groundRangeM <= MAX_RADAR_RANGE_M;
  const sweep = picture && isInRange ? getSweepAddress(view, picture.frame, product) : null;
  const window = snapPatchWindow({
    startAzimuthDeg: azimuthDeg,
    azimuthSpanDeg: 0,
    minRangeM: groundRangeM,
    maxRangeM: getSlantRangeM(groundRangeM, picture?.tiltDeg ?? 0) + RANGE_MARGIN_M,
  });
  const loadedPatch = sweep && loader.findWindowPatch(sweep, window);
  const address = sweep && { ...sweep, region: formatPatchRegion(window) };
  const { data, isError } = useQuery({
    queryKey: ['inspector-patch', address],
    queryFn: address ? ({ signal }) => source.fetchPatch(address, signal) : skipToken,
    enabled: !loadedPatch && !isMoving && !isTimelineMoving,
    staleTime: Infinity,
    gcTime: MS_PER_MINUTE,
  });

  if (!isInRange) return 'notScanned';
  if (!sweep) return 'absent';
  const patch = loadedPatch ?? data;
  if (!patch) return isError ? 'failed' : 'loading';
  return samplePatch(patch, azimuthDeg, groundRangeM);
}
