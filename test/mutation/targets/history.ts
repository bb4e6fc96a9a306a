import { parseDamageLines } from '@tornado/formats/history/damage-lines';
import { parseHurdat, parseHurdatListing } from '@tornado/formats/history/hurdat';
import { parseSpcTornadoes } from '@tornado/formats/history/spc-tornadoes';
import {
  parseStormEvents,
  parseStormEventsListing,
  STORM_EVENT_COLUMNS,
} from '@tornado/formats/history/storm-events';
import { zipSync } from 'fflate';

import { createSeed, readGeoJsonSeeds, readRecordings, wrapSeeds } from '../seed.ts';
import type { Target } from '../target.ts';

const SPC_CSV = `om,yr,date,time,tz,st,mag,inj,fat,slat,slon,elat,elon,len,wid,ns,sg
1,1980,1980-06-03,19:50:00,3,IA,3,0,0,41,-96,41,-95,7,50,2,2
1,1980,1980-06-03,19:30:00,3,NE,3,0,0,41,-97,41,-95,14,50,2,1
`;
const STORM_EVENTS_ROW =
  '201106,1,5,201106,1,20,IOWA,Tornado,CST-6,2,0,EF2,4.5,200,,42,-92,42.1,-91.9,Storms.,A silo fell.||It lifted.\n';
const HURDAT = `AL011900,   UNNAMED,   2,
19000909, 0000,  , HU, 28.9N,  94.7W, 120,  936, -999
19000909, 0200, L, HU, 29.1N,  95.1W, 120, -999, -999
`;
const LISTING = `<a href="hurdat2-1851-2024-040425.txt">
<a href="StormEvents_details-ftp_v1.0_d1999_c20250520.csv.gz">
`;
const DAMAGE_LINE = {
  geometry: { type: 'LineString', coordinates: [-98, -97].map((lon) => [lon, 35]) },
  properties: {
    starttime: Date.parse('2024-05-06T23:00Z'),
    endtime: Date.parse('2024-05-06T23:20Z'),
    efscale: 'EF3',
    maxwind: 150,
    length: 12,
    width: 800,
    injuries: 2,
    fatalities: -99,
  },
};

function createSpcSeed(csv: string) {
  return wrapSeeds([createSeed(csv)], (text) =>
    zipSync({ 'torn.csv': Buffer.from(text) }, { mtime: '2024-01-01T00:00' }),
  );
}

export const HISTORY_TARGETS: Target[] = [
  {
    name: 'spc-tornadoes',
    parse: parseSpcTornadoes,
    createSeeds: () => [createSpcSeed(SPC_CSV)],
    readRecordedSeeds: () =>
      readRecordings('history/spc', /^2023_torn/).map((bytes) =>
        createSpcSeed(bytes.toString().split(/\r?\n/, 20).join('\n')),
      ),
  },
  {
    name: 'storm-events',
    parse: parseStormEvents,
    createSeeds: () => [
      wrapSeeds([createSeed(STORM_EVENTS_ROW)], (row) =>
        Buffer.from(`${STORM_EVENT_COLUMNS.join()}\n${row}`),
      ),
    ],
  },
  { name: 'hurdat', parse: parseHurdat, createSeeds: () => [createSeed(HURDAT)] },
  {
    name: 'history-listings',
    parse: (html) => [parseHurdatListing(html), parseStormEventsListing(html)],
    createSeeds: () => [createSeed(LISTING)],
  },
  {
    name: 'damage-lines',
    parse: parseDamageLines,
    createSeeds: () => [createSeed({ features: [DAMAGE_LINE] })],
    readRecordedSeeds: () => readGeoJsonSeeds('history/paths', /^dat_layer1_/),
  },
];
