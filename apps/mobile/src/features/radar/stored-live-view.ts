import { radarViewSchema, type RadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';
import { useEffect } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import type { StoredValue } from '../../services/key-value-store';
import { useServices } from '../../services/services';
import { useViewerSession } from '../viewer/viewer-context';

/** Null until a site has been chosen. */
export const STORED_LIVE_VIEW: StoredValue<RadarView | null> = {
  key: 'live-radar-view',
  schema: radarViewSchema.refine((view) => findSite(view.siteId) !== undefined).nullable(),
  defaultValue: null,
};

/** Stores the viewer's view as it changes, except for what expires: its time, motion and 3D. */
export function useLiveViewPersistence(): void {
  const { keyValueStore } = useServices();
  const { viewerStore } = useViewerSession();

  useEffect(() => {
    const storeView = () => {
      const view: RadarView = {
        ...viewerStore.getState().view,
        frameTimeMs: 'live',
        stormMotion: null,
        mode: '2d',
        gridView: null,
      };
      if (shallow(view, keyValueStore.getValue(STORED_LIVE_VIEW))) return;
      // A failed write costs only the restored view, which is no reason to interrupt the radar.
      keyValueStore.setValue(STORED_LIVE_VIEW, view).catch(() => undefined);
    };
    storeView();
    return viewerStore.subscribe(storeView);
  }, [keyValueStore, viewerStore]);
}
