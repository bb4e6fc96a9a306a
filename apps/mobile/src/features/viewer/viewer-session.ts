import type { CustomProduct } from '@tornado/model/custom-product';
import { listCustomProducts, type RadarView } from '@tornado/model/radar-view';
import type { Size } from '@tornado/render/camera';
import type { StoreApi } from 'zustand/vanilla';

import { DrawnContent } from './drawn-content';
import { FrameLoader } from './frames/frame-loader';
import type { FrameSource } from './frames/frame-source';
import type { FrameState } from './frames/frame-state';
import { createViewerStore, type ViewerStore } from './viewer-store';

/** One viewer's state, free of React: controls write `viewerStore`, and the loader `frameStore`. */
export interface ViewerSession {
  source: FrameSource;
  viewerStore: ViewerStore;
  frameStore: StoreApi<FrameState>;
  loader: FrameLoader;
  drawnContent: DrawnContent;
  /** Those of the first view. A saved moment or a link can bring some that the device lacks. */
  initialCustomProducts: CustomProduct[];
}

/** `viewport` is an estimate that lets loading start before the map is laid out. */
export function createViewerSession(
  source: FrameSource,
  initialView: RadarView,
  viewport: Size,
): ViewerSession {
  const viewerStore = createViewerStore(initialView, viewport, source.isLive);
  const loader = new FrameLoader(viewerStore, source);
  return {
    source,
    viewerStore,
    frameStore: loader.frameStore,
    loader,
    drawnContent: new DrawnContent(),
    initialCustomProducts: listCustomProducts(initialView),
  };
}
