import { startBackend } from '@tornado/dev/backend';
import { createClockStartingAt } from '@tornado/dev/clock';
import { getSoundingPath } from '@tornado/model/sounding';

export async function startSoundingBackend(environment = {}, startTime = '2026-05-12T22:06Z') {
  const clock = createClockStartingAt(Date.parse(startTime));
  const backend = await startBackend({ clock, environment });
  const { headers } = await backend.createSession('pro');
  return {
    ...backend,
    headers,
    /** `time` is an ISO 8601 string; without it the sounding is the current one. */
    async requestSounding(position, time?: string) {
      const path = getSoundingPath({ ...position, timeMs: time && Date.parse(time) });
      const response = await fetch(backend.url + path, { headers });
      return { status: response.status, body: await response.json() };
    },
    listModelDownloads: () => backend.weather.requestUrls.filter((url) => url.endsWith('.grib2')),
  };
}
