import { getDefaultCamera } from '@tornado/model/radar-view';
import { getDistanceM } from '@tornado/science/geodesy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { LocationErrorBanner } from '../sites/location-error-banner';
import { findNearestSite } from '../sites/nearest-site';
import { usePositionRequest } from '../sites/use-position-request';
import { useViewerSession } from '../viewer/viewer-context';

/** Within this distance the chosen radar still sees the low levels, so the choice is kept. */
const MAX_KEPT_SITE_DISTANCE_M = 100_000;

/** Centres the map on the user, and changes to the nearest radar if the chosen one is far away. */
export function LocateButton() {
  const { viewerStore } = useViewerSession();
  const request = usePositionRequest((position) => {
    const { site, view, selectSite, updateView } = viewerStore.getState();
    const camera = {
      ...position,
      zoom: Math.max(view.camera.zoom, getDefaultCamera(position).zoom),
    };
    const isSiteNear = getDistanceM(site, position) <= MAX_KEPT_SITE_DISTANCE_M;
    const nearestSite = isSiteNear ? site : (findNearestSite(position) ?? site);
    if (nearestSite === site) updateView({ camera });
    else selectSite(nearestSite, camera);
  });

  return (
    <>
      <IconButton
        icon={LocateFixed}
        label="Show my location"
        variant="floating"
        aria-busy={request.isPending}
        disabled={request.isPending}
        onPress={() => request.mutate()}
      />
      <Sheet title="Can’t show your location" isOpen={request.isError} onClose={request.reset}>
        <LocationErrorBanner />
      </Sheet>
    </>
  );
}
