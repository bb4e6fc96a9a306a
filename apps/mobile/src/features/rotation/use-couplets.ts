import { findLastVelocityCutIndex } from '@tornado/model/analysis-api';
import type { RotationFrame } from '@tornado/model/rotation';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import { useMemo } from 'react';

import type { Scan } from '../viewer/frames/frame-source';
import type { FrameState, Picture } from '../viewer/frames/frame-state';
import { createRotationQuery } from '../viewer/frames/scan-queries';
import { getTiltsDeg } from '../viewer/frames/timeline';
import { findEarlierScan, getPictureScan, useScanQuery } from '../viewer/use-scan-query';
import { useFrameState, useViewerState } from '../viewer/viewer-context';
import type { CoupletMarker } from './marker';

/** The two sweeps of one pass start at most this far apart, in any scan plan for storms. */
const MAX_SAME_PASS_INTERVAL_MS = 40 * MS_PER_SECOND;
/** Longer than the slowest volume. */
const MAX_FRAME_INTERVAL_MS = 12 * MS_PER_MINUTE;

export interface Couplets {
  /** Only `checked` with no markers means that none was found. */
  status: 'off' | 'loading' | 'noVelocity' | 'failed' | 'checked';
  /** Most significant first. */
  markers: CoupletMarker[];
  /** The time of the searched sweep, when it is from another pass than the sweep on the map. */
  otherPassTimeMs: number | undefined;
  retryLoading: () => void;
}

/** The pass of the sweep on the map or, for a higher tilt, the pass nearest in time. */
function selectRotationFrame(frames: RotationFrame[], picture: Picture): RotationFrame | undefined {
  const getIntervalMs = (frame: RotationFrame) => Math.abs(frame.timeMs - picture.timeMs);
  return frames
    .filter((frame) => getIntervalMs(frame) <= MAX_FRAME_INTERVAL_MS)
    .sort((first, second) => getIntervalMs(first) - getIntervalMs(second))[0];
}

function lacksVelocity(scan: Scan | undefined): boolean {
  return scan?.detail !== undefined && findLastVelocityCutIndex(scan.detail) === undefined;
}

/** A new volume has reflectivity before it has velocity. The earlier markers stay until then. */
function getSearchedScan(state: FrameState): Scan | undefined {
  const scan = getPictureScan(state);
  return lacksVelocity(scan) ? (findEarlierScan(state, 1) ?? scan) : scan;
}

/** Our own markers for the sweep on the map. */
export function useCouplets(): Couplets {
  const isOn = useViewerState((state) => state.view.showsCouplets);
  const scan = useFrameState((state) => (isOn ? getSearchedScan(state) : undefined));
  const { data, isError, refetch } = useScanQuery(createRotationQuery, scan, {
    keepsPreviousValue: true,
  });
  const frame = useFrameState(({ picture }) =>
    data && picture ? selectRotationFrame(data.frames, picture) : undefined,
  );
  const isOtherPass = useFrameState(({ picture }) =>
    Boolean(
      picture && frame && Math.abs(picture.timeMs - frame.timeMs) > MAX_SAME_PASS_INTERVAL_MS,
    ),
  );
  const highestTiltDeg = (scan && getTiltsDeg(scan, 'VEL').at(-1)) ?? NaN;
  const markers = useMemo(
    () =>
      (frame?.circulations ?? []).map((feature, index): CoupletMarker => ({
        id: `couplet/${index}`,
        type: 'couplet',
        timeMs: feature.timeMs,
        feature,
        highestTiltDeg,
      })),
    [frame, highestTiltDeg],
  );

  const getStatus = () => {
    if (!isOn) return 'off';
    if (frame) return 'checked';
    if (lacksVelocity(scan) || data?.frames.length === 0) return 'noVelocity';
    return isError ? 'failed' : 'loading';
  };
  return {
    status: getStatus(),
    markers,
    otherPassTimeMs: isOtherPass ? frame?.timeMs : undefined,
    retryLoading: () => void refetch(),
  };
}
