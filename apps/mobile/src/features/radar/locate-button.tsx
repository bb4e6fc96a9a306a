import type { LatLon } from '@tornado/model/geo';
import { getDefaultCamera } from '@tornado/model/radar-view';
import { getDistanceM } from '@tornado/science/geodesy';

import { MyLocationButton } from '../sites/my-location-button';
import { findNearestSite } from '../sites/nearest-site';
import { useViewerSession } from '../viewer/viewer-context';

/** Within this distance the chosen radar still sees the low levels, so the choice is kept. */
const MAX_KEPT_SITE_DISTANCE_M = 100_000;

/** Centres the map on the user, and changes to the nearest radar if the chosen one is far away. */
export function LocateButton() {
  const { viewerStore } = useViewerSession();
  const showPosition = (position: LatLon) => {
    const { site, view, selectSite, updateView } = viewerStore.getState();
    const camera = {
      ...position,
      zoom: Math.max(view.camera.zoom, getDefaultCamera(position).zoom),
    };
    const isSiteNear = getDistanceM(site, position) <= MAX_KEPT_SITE_DISTANCE_M;
    const nearestSite = isSiteNear ? site : (findNearestSite(position) ?? site);
    if (nearestSite === site) updateView({ camera });
    else selectSite(nearestSite, camera);
  };

  return <MyLocationButton onLocate={showPosition} />;
}
