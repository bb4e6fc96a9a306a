import type { LatLon } from '@tornado/model/geo';
import { MS_PER_MINUTE } from '@tornado/model/units';
import * as Location from 'expo-location';

const MAX_CACHED_POSITION_AGE_MS = 2 * MS_PER_MINUTE;
const MIN_MOVEMENT_M = 50;

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when permission is missing or the device has no position. */
  getPosition(): Promise<LatLon>;
  /** Calls `listener` as the device moves. Resolves with a function that stops the updates. */
  watchPosition(listener: (position: LatLon) => void): Promise<() => void>;
}

function toLatLon({ coords }: Location.LocationObject): LatLon {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const location: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getPosition() {
    const cached = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
    return toLatLon(
      cached ?? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })),
    );
  },
  async watchPosition(listener) {
    // Balanced accuracy relies on Wi-Fi and cell towers, which are kilometres off in open country.
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: MIN_MOVEMENT_M },
      (update) => listener(toLatLon(update)),
    );
    return () => subscription.remove();
  },
};
