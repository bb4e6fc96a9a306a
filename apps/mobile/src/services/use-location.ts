import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { LatLon } from '@tornado/model/geo';
import { useEffect } from 'react';

import type { LocationPermission } from './location';
import { useServices } from './services';
import { useIsForeground } from './use-device-status';

const PERMISSION_KEY = ['location', 'permission'];
const POSITION_KEY = ['location', 'position'];

interface DeviceLocation {
  /** `undefined` until the permission has been read. */
  permission: LocationPermission | undefined;
  position: LatLon | undefined;
  /** True while permission is granted and the first position has neither arrived nor failed. */
  isLocating: boolean;
  requestPermission: () => Promise<LocationPermission>;
}

/** The newest position that `useLocation` received, for a caller that must not render on each. */
export function getLastPosition(queryClient: QueryClient): LatLon | undefined {
  return queryClient.getQueryData<LatLon>(POSITION_KEY);
}

/** Follows the device's position while the app is visible. It never prompts by itself. */
export function useLocation(): DeviceLocation {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();

  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission().catch(() => 'denied' as const),
  });
  const { mutateAsync: requestPermission } = useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_KEY, result),
  });
  const isGranted = permission === 'granted';
  const positionQuery = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => location.getPosition(),
    enabled: isGranted,
  });

  useEffect(() => {
    if (!isGranted || !isForeground) return;
    const subscription = location
      .watchPosition((position) => queryClient.setQueryData(POSITION_KEY, position))
      // With location services off, the position query fails too and `position` stays undefined.
      .catch(() => undefined);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [isForeground, isGranted, location, queryClient]);

  return {
    permission,
    position: isGranted ? positionQuery.data : undefined,
    isLocating: isGranted && positionQuery.isPending,
    requestPermission,
  };
}
