import type { Patch } from '@tornado/model/patch';

import type { Scan } from './frame-source';
import { findRepresentativeScan, type Frame } from './timeline';

export type FrameStatus = 'loading' | 'loaded' | 'failed';

/** What the map draws. Every time and tilt on screen, and every timed overlay, follows this. */
export interface Picture {
  frame: Frame;
  /** The start of the sweep in the first pane. A live sweep on top of it does not count. */
  timeMs: number;
  tiltDeg: number;
  /** Parallel to `getPaneProducts(view)`. Only a later pane's list can be empty. */
  patchesByPane: Patch[][];
  /** The whole cut's reflectivity, loaded while a pane dims its weak echoes. */
  reflectivityMask: Patch | undefined;
  /** The azimuth up to which a live sweep has replaced the frame's; null if none is arriving. */
  leadingEdgeDeg: number | null;
}

export interface FrameState {
  /** The readable scans of the selected site, oldest first. */
  scans: Scan[];
  frames: Frame[];
  /** Parallel to `frames`. */
  statuses: FrameStatus[];
  /** Why the last failed download failed; undefined if none has. */
  downloadError: unknown;
  /** How many frames are loaded ahead: all of them, or as many as fit in memory. */
  prefetchCount: number;
  /** The frame that the view asks for; -1 if there are none. */
  selectedIndex: number;
  /** The tilts at which that frame's volume has the selected product, ascending. */
  tiltsDeg: number[];
  /** Stays on the previous frame while the selected one loads. */
  picture: Picture | null;
}

export const INITIAL_FRAME_STATE: FrameState = {
  scans: [],
  frames: [],
  statuses: [],
  downloadError: undefined,
  prefetchCount: 0,
  selectedIndex: -1,
  tiltsDeg: [],
  picture: null,
};

/** The selected frame's volume, or the newest one if no volume has the selected product. */
export function getSelectedScan({ frames, selectedIndex, scans }: FrameState): Scan | undefined {
  return findRepresentativeScan(scans, frames[selectedIndex]?.scan ?? scans.at(-1));
}
