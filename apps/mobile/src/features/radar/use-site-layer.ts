import { findSite } from '@tornado/model/sites';
import { useMemo } from 'react';

import { useSiteOverlay } from '../map/use-site-overlay';
import type { MapLayer } from '../viewer/map-layer';
import { useViewerSession, useViewerState } from '../viewer/viewer-context';

/** From this zoom in, the user is comparing radars on one area, so the map stays where it is. */
const MIN_REGIONAL_ZOOM = 5.5;

/** The site markers. Tapping one switches to that radar. */
export function useSiteLayer(): MapLayer {
  const { viewerStore } = useViewerSession();
  const overlay = useSiteOverlay(useViewerState((state) => state.site.id));
  return useMemo(
    () => ({
      overlay,
      onPress: ({ markerId }) => {
        const { view, selectSite } = viewerStore.getState();
        const site = markerId === undefined ? undefined : findSite(markerId);
        if (!site || site.id === view.siteId) return false;
        selectSite(site, view.camera.zoom >= MIN_REGIONAL_ZOOM ? view.camera : undefined);
        return true;
      },
    }),
    [overlay, viewerStore],
  );
}
