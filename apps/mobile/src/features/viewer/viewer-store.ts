import {
  getDefaultCamera,
  LOWEST_TILT_DEG,
  type MapCamera,
  type RadarView,
} from '@tornado/model/radar-view';
import type { RadarSite } from '@tornado/model/site';
import { findSite } from '@tornado/model/sites';
import type { Size } from '@tornado/render/camera';
import { createStore, type StoreApi } from 'zustand/vanilla';

const DEFAULT_FRAMES_PER_SECOND = 5;

export interface ViewerState {
  /** Everything that is persisted, saved or linked. */
  view: RadarView;
  /** The site that `view.siteId` names. */
  site: RadarSite;
  /** The size of one pane. */
  viewport: Size;
  isPlaying: boolean;
  isScrubbing: boolean;
  framesPerSecond: number;

  updateView: (changes: Partial<RadarView>) => void;
  /** Shows the newest lowest sweep of `site`. `camera` defaults to one centred on it. */
  selectSite: (site: RadarSite, camera?: MapCamera) => void;
}

export type ViewerStore = StoreApi<ViewerState>;

export function createViewerStore(initialView: RadarView, viewport: Size): ViewerStore {
  return createStore<ViewerState>((set, get) => ({
    view: initialView,
    site: getSite(initialView.siteId),
    viewport,
    isPlaying: false,
    isScrubbing: false,
    framesPerSecond: DEFAULT_FRAMES_PER_SECOND,

    updateView: (changes) => {
      const view = { ...get().view, ...changes };
      set({ view, site: getSite(view.siteId) });
    },
    selectSite: (site, camera = getDefaultCamera(site)) => {
      const changes = { siteId: site.id, frameTimeMs: 'live', tiltDeg: LOWEST_TILT_DEG } as const;
      set({
        view: { ...get().view, ...changes, camera, stormMotion: null },
        site,
        isPlaying: false,
      });
    },
  }));
}

function getSite(siteId: string): RadarSite {
  const site = findSite(siteId);
  if (!site) throw new Error(`Unknown siteId ${siteId}`);
  return site;
}
