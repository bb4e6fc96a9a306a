import type { Clock } from '@tornado/model/clock';
import { RADAR_SITES } from '@tornado/model/sites';
import { MS_PER_DAY, MS_PER_HOUR } from '@tornado/model/units';
import { getWindFromDeg, getWindSpeedKt } from '@tornado/science/sounding/kinematics';
import { getLevelAtPressure } from '@tornado/science/sounding/layers';
import type { FastifyInstance } from 'fastify';

import { IEM_PATH } from '../alerts/iem-api.ts';
import { isNearRecordedDay } from '../recorded-volumes.ts';
import { simulateProfile } from './atmosphere.ts';
import {
  isNearRecordedBalloon,
  readRecordedProfiles,
  readRecordedStations,
  type IemProfile,
  type Station,
} from './recorded-balloons.ts';

const LAUNCH_INTERVAL_MS = 12 * MS_PER_HOUR;
/** Older launches are never simulated, because dossiers would present them as history. */
const MAX_SIMULATED_AGE_MS = 3 * MS_PER_DAY;
const MANDATORY_LEVELS_HPA = [700, 500, 300, 200, 100];

/** One at each radar, under an id that no real station has. */
const SIMULATED_STATIONS: Station[] = RADAR_SITES.map(({ name, region, lat, lon }, index) => ({
  id: `X${String(index).padStart(3, '0')}`,
  name,
  state: region,
  lat,
  lon,
}));

function simulateLaunch(station: Station, timeMs: number): IemProfile {
  const levels = simulateProfile(station);
  const profile = [
    ...levels,
    ...MANDATORY_LEVELS_HPA.map((pHpa) => getLevelAtPressure(levels, pHpa)),
  ]
    .sort((first, second) => second.pHpa - first.pHpa)
    .map((level) => ({
      pres: Number(level.pHpa.toFixed(1)),
      hght: Math.round(level.hM),
      tmpc: Number(level.tC.toFixed(1)),
      dwpc: Number(level.tdC.toFixed(1)),
      drct: Math.round(getWindFromDeg(level)),
      sknt: Math.round(getWindSpeedKt(level)),
    }));
  return { station: station.id, valid: new Date(timeMs).toISOString(), profile };
}

function listProfiles(timeMs: number, nowMs: number): IemProfile[] {
  if (isNearRecordedDay(timeMs) || isNearRecordedBalloon(timeMs))
    return readRecordedProfiles(timeMs);
  const isSimulated =
    timeMs % LAUNCH_INTERVAL_MS === 0 && timeMs <= nowMs && nowMs - timeMs <= MAX_SIMULATED_AGE_MS;
  return isSimulated ? SIMULATED_STATIONS.map((station) => simulateLaunch(station, timeMs)) : [];
}

export function registerIemBalloons(app: FastifyInstance, clock: Clock): void {
  app.get(`${IEM_PATH}/geojson/network.py`, () => ({
    type: 'FeatureCollection',
    features: [...readRecordedStations(), ...SIMULATED_STATIONS].map(
      ({ id, name, state, lat, lon }) => ({
        type: 'Feature',
        id,
        properties: { sid: id, sname: name, state, network: 'RAOB' },
        geometry: { type: 'Point', coordinates: [lon, lat] },
      }),
    ),
  }));

  app.get<{ Querystring: { ts: string; station?: string; pressure?: string } }>(
    `${IEM_PATH}/json/raob.py`,
    ({ query: { ts, station, pressure } }) => ({
      profiles: listProfiles(Date.parse(ts), clock.getTimeMs())
        .filter((launch) => !station || launch.station === station)
        .map((launch) => ({
          ...launch,
          profile: launch.profile.filter(({ pres }) => !pressure || pres === Number(pressure)),
        }))
        .filter(({ profile }) => profile.length > 0),
    }),
  );
}
