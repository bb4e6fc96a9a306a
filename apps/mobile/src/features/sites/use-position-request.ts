import { useMutation } from '@tanstack/react-query';
import type { LatLon } from '@tornado/model/geo';

import { useServices } from '../../services/services';
import { useLocation } from '../../services/use-location';

/** `mutate` asks for the location permission if necessary, then passes the position to `onSuccess`. */
export function usePositionRequest(onSuccess: (position: LatLon) => void) {
  const { location } = useServices();
  const { position, requestPermission } = useLocation();
  return useMutation({
    mutationFn: async () => {
      if (position) return position;
      const permission = await requestPermission();
      if (permission !== 'granted') throw new Error(`Location permission is ${permission}`);
      return location.getPosition();
    },
    onSuccess,
  });
}
