import type { LatLon } from '@tornado/model/geo';
import {
  getSiteCamera,
  LOWEST_TILT_DEG,
  type MapCamera,
  type RadarView,
} from '@tornado/model/radar-view';
import type { Circulation } from '@tornado/model/rotation';
import type { RadarSite } from '@tornado/model/site';
import { findSite } from '@tornado/model/sites';
import type { Size } from '@tornado/render/camera';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RotationMarker } from '../rotation/marker';

const DEFAULT_FRAMES_PER_SECOND = 5;

/** A tool reads the map under a crosshair at the centre of the panes. */
export type Tool = { kind: 'inspector' } | { kind: 'distance'; origin: LatLon };

export interface ViewerState {
  /** Everything that is persisted, saved or linked. */
  view: RadarView;
  /** The site that `view.siteId` names. */
  site: RadarSite;
  /** The size of one pane. */
  viewport: Size;
  isPlaying: boolean;
  isScrubbing: boolean;
  /** An export is stepping through the frames, and the map on screen does not redraw for them. */
  isCapturing: boolean;
  /** Whether playing starts again after the last frame. */
  isLooping: boolean;
  framesPerSecond: number;
  tool: Tool | null;
  /** Whether storm-relative panes show the storm motion arrow. */
  isAdjustingMotion: boolean;
  /** The marker whose detail is open. */
  selectedMarker: RotationMarker | null;
  /** The couplet whose life chart is open. */
  chartedCouplet: Circulation | null;
  /** The pane whose picker opened Product Forge, until this viewer is in front again. */
  forgePaneIndex: number | null;

  updateView: (changes: Partial<RadarView>) => void;
  /**
   * Shows the lowest tilt of `site`: its newest sweep if the viewer is live, and else the one at the
   * same time. `camera` defaults to one centred on it.
   */
  selectSite: (site: RadarSite, camera?: MapCamera) => void;
}

export type ViewerStore = StoreApi<ViewerState>;

export function createViewerStore(
  initialView: RadarView,
  viewport: Size,
  isLive: boolean,
): ViewerStore {
  return createStore<ViewerState>((set, get) => ({
    view: initialView,
    site: getSite(initialView.siteId),
    viewport,
    isPlaying: false,
    isScrubbing: false,
    isCapturing: false,
    isLooping: true,
    framesPerSecond: DEFAULT_FRAMES_PER_SECOND,
    tool: null,
    isAdjustingMotion: false,
    selectedMarker: null,
    chartedCouplet: null,
    forgePaneIndex: null,

    updateView: (changes) => {
      const view = { ...get().view, ...changes };
      set({ view, site: getSite(view.siteId) });
    },
    selectSite: (site, camera = getSiteCamera(site)) => {
      const frameTimeMs = isLive ? 'live' : get().view.frameTimeMs;
      const changes = { siteId: site.id, frameTimeMs, tiltDeg: LOWEST_TILT_DEG };
      set({
        view: { ...get().view, ...changes, camera, stormMotion: null },
        site,
        isPlaying: false,
        chartedCouplet: null,
      });
    },
  }));
}

export function hasTwoPanes({ view }: ViewerState): boolean {
  return view.secondProduct !== null;
}

function getSite(siteId: string): RadarSite {
  const site = findSite(siteId);
  if (!site) throw new Error(`Unknown siteId ${siteId}`);
  return site;
}
