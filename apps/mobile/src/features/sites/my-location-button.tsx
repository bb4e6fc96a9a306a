import type { LatLon } from '@tornado/model/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { LocationErrorBanner } from './location-error-banner';
import { usePositionRequest } from './use-position-request';

/** A map button that finds the device's position, or explains why it cannot. */
export function MyLocationButton({ onLocate }: { onLocate: (position: LatLon) => void }) {
  const request = usePositionRequest(onLocate);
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
