import type { Patch } from '@tornado/model/patch';

import type { Scan } from './frame-source';
import type { Frame } from './timeline';

export type FrameStatus = 'loading' | 'loaded' | 'failed';

/** What the map draws. Every time and tilt on screen, and every timed overlay, follows this. */
export interface Picture {
  frame: Frame;
  /** From the header of the patch drawn in the first pane. */
  timeMs: number;
  tiltDeg: number;
  /** Parallel to `getPaneProducts(view)`. Only a later pane's list can be empty. */
  patchesByPane: Patch[][];
  /** The whole cut's reflectivity, loaded while a pane dims its weak echoes. */
  reflectivityMask: Patch | undefined;
}

export interface FrameState {
  /** The readable scans of the selected site, oldest first. */
  scans: Scan[];
  frames: Frame[];
  /** Parallel to `frames`. */
  statuses: FrameStatus[];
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
  selectedIndex: -1,
  tiltsDeg: [],
  picture: null,
};

/** The selected frame's volume, or the newest one if no volume has the selected product. */
export function getSelectedScan({ frames, selectedIndex, scans }: FrameState): Scan | undefined {
  return frames[selectedIndex]?.scan ?? scans.at(-1);
}
