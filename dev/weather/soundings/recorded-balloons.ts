import { readdirSync, readFileSync } from 'node:fs';

import type { LatLon } from '@tornado/model/geo';
import { MS_PER_DAY } from '@tornado/model/units';
import { parse } from 'csv-parse/sync';

import { getRecordingPath, hasRecordings } from '../../recordings.ts';

const PROFILE_DIRECTORY = 'soundings/observed/raw/iem-raob';

export interface Station extends LatLon {
  id: string;
  name: string;
  state: string;
}

/** One entry of the `profiles` of IEM's response. */
export interface IemProfile {
  station: string;
  valid: string;
  profile: Record<'pres' | 'hght' | 'tmpc' | 'dwpc' | 'drct' | 'sknt', number | null>[];
}

function listRecordings() {
  if (!hasRecordings) return [];
  return readdirSync(getRecordingPath(PROFILE_DIRECTORY)).map((fileName) => ({
    fileName,
    timeMs: Date.parse(fileName.replace(/^\w+?_(\d{4})(\d\d)(\d\d)(\d\d).*/, '$1-$2-$3T$4:00Z')),
  }));
}

export function isNearRecordedBalloon(timeMs: number): boolean {
  return listRecordings().some((recording) => Math.abs(recording.timeMs - timeMs) <= MS_PER_DAY);
}

export function readRecordedProfiles(timeMs: number): IemProfile[] {
  const profiles = listRecordings()
    .filter((recording) => recording.timeMs === timeMs)
    .flatMap(({ fileName }) => {
      const text = readFileSync(getRecordingPath(PROFILE_DIRECTORY, fileName), 'utf8');
      return (JSON.parse(text.replaceAll('NaN', 'null')) as { profiles: IemProfile[] }).profiles;
    });
  return [...new Map(profiles.map((profile) => [profile.station, profile])).values()];
}

export function readRecordedStations(): Station[] {
  if (!hasRecordings) return [];
  const rows = parse<Record<'iemId' | 'name' | 'state' | 'lat' | 'lon', string>>(
    readFileSync(getRecordingPath('soundings/observed/raob-stations.csv')),
    { columns: true },
  );
  return rows.map(({ iemId, name, state, lat, lon }) => ({
    id: iemId,
    name,
    state,
    lat: Number(lat),
    lon: Number(lon),
  }));
}
