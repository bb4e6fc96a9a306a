import type { LatLon } from '@tornado/model/geo';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

import type { LocationService } from './location';

const POSITION_OPTIONS = { maximumAge: 2 * MS_PER_MINUTE, timeout: 15 * MS_PER_SECOND };

function toLatLon({ coords }: GeolocationPosition): LatLon {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const location: LocationService = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  // A browser shows its prompt only in response to a position request.
  requestPermission: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        POSITION_OPTIONS,
      );
    }),
  getPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        (position) => resolve(toLatLon(position)),
        (cause) => reject(new Error('The position is unavailable', { cause })),
        POSITION_OPTIONS,
      );
    }),
  watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition((update) => listener(toLatLon(update)));
    return Promise.resolve(() => navigator.geolocation.clearWatch(watchId));
  },
};
