// Builds the bundled radar site table from NCEI's station list.
import { readFileSync, writeFileSync } from 'node:fs';

import lookUpTimeZone from '@photostructure/tz-lookup';
import { radarSiteSchema } from '@tornado/model/site';

import { getRecordingPath } from '../recordings.ts';

interface Station {
  id: string;
  name: string;
  country: string;
  state: string | null;
  type: string;
  lat: number;
  lon: number;
  antennaElevationM: number;
}

/** KLIX closed in 2023; KCRI and KOUN are test and research radars. */
const NON_OPERATIONAL_SITE_IDS = ['KLIX', 'KCRI', 'KOUN'];

/** For station names that are truncated or carry facility jargon. */
const DISPLAY_NAMES: Record<string, string> = {
  KAKQ: 'Norfolk–Richmond',
  KCRI: 'Norman (test radar)',
  KDGX: 'Jackson',
  KEWX: 'Austin–San Antonio',
  KFTG: 'Denver',
  KHDC: 'Hammond',
  KLGX: 'Langley Hill',
  KLSX: 'St. Louis',
  KMAF: 'Midland–Odessa',
  KOUN: 'Norman (research radar)',
  KRAX: 'Raleigh–Durham',
  PABC: 'Bethel',
  PGUA: 'Andersen AFB',
  TBWI: 'Baltimore–Washington',
  TDFW: 'Dallas–Fort Worth',
  TJRV: 'José Aponte de la Torre Airport',
  TOKC: 'Norman',
  TORD: 'Chicago O’Hare',
  TSTL: 'St. Louis',
};

function toTitleCase(text: string): string {
  return text.replace(/\w+/g, (word) =>
    ['AFB', 'AB', 'JFK'].includes(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

const stationsJson = readFileSync(getRecordingPath('radar/sites/sites.json'), 'utf8');
const sites = (JSON.parse(stationsJson) as Station[]).map((station) =>
  radarSiteSchema.parse({
    ...station,
    name: DISPLAY_NAMES[station.id] ?? toTitleCase(station.name),
    region: station.state ?? toTitleCase(station.country.split(', ').reverse().join(' ')),
    elevationM: station.antennaElevationM,
    timeZone: lookUpTimeZone(station.lat, station.lon),
    isOperational: !NON_OPERATIONAL_SITE_IDS.includes(station.id),
  }),
);

writeFileSync(
  new URL('../../packages/model/src/sites.generated.json', import.meta.url),
  `[\n${sites.map((site) => JSON.stringify(site)).join(',\n')}\n]\n`,
);
