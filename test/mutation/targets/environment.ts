import { writeGlmFile } from '@tornado/dev/weather/lightning/glm-writer';
import { packValues, writeGribMessage } from '@tornado/dev/weather/soundings/grib2-writer';
import { parseIemGuidance } from '@tornado/formats/flood/iem-guidance';
import { readGribFields } from '@tornado/formats/grib2/fields';
import { findMessageRanges } from '@tornado/formats/grib2/inventory';
import { findNearestNode } from '@tornado/formats/grib2/lambert-grid';
import { unpackCodes } from '@tornado/formats/grib2/unpack';
import { parseS3Listing } from '@tornado/formats/s3-listing';
import {
  parseBalloonProfiles,
  parseBalloonStations,
} from '@tornado/formats/soundings/iem-balloons';
import { parseLevelList } from '@tornado/formats/soundings/level-list';
import { RAP_GRID } from '@tornado/formats/soundings/rap';
import { GlmDecoder } from '@tornado/server/lightning/glm-decoder';
import { decodeRapMessage } from '@tornado/server/soundings/decode-task';

import { createJsonTextSeed, createSeed, readRecordings, readTextSeeds } from '../seed.ts';
import type { Target } from '../target.ts';

const TIME = '2026-05-12T22:00:00Z';
const GRID = { ...RAP_GRID, columnCount: 32, rowCount: 32 };
const INVENTORY = `1.1:0:d=2026051221:UGRD:500 mb:anl:
1.2:0:d=2026051221:VGRD:500 mb:anl:
2:250:d=2026051221:HGT:1000 mb:anl:
`;
const S3_LISTING = `<?xml version="1.0" encoding="UTF-8"?>
<ListBucketResult xmlns="urn:s3"><IsTruncated>true</IsTruncated>
<NextContinuationToken>007</NextContinuationToken>
<Contents><Key>a&amp;b</Key><ETag>&quot;1e5&quot;</ETag><LastModified>${TIME}</LastModified></Contents>
<CommonPrefixes><Prefix>KTLX/1/</Prefix></CommonPrefixes>
</ListBucketResult>`;
const BALLOON_ROW = { pres: 970, hght: 357, tmpc: 27, dwpc: 21, drct: 160, sknt: 15 };
const STATION = {
  id: 'KOUN',
  properties: { sname: 'Norman', state: 'OK' },
  geometry: { coordinates: [-97.4, 35.2] },
};
const LEVELS = [
  { pHpa: 970, hM: 357, tC: 27, tdC: 21, uKt: -5, vKt: 14 },
  { pHpa: '500', hM: 5800, tC: -11, tdC: -9999, uKt: 45, vKt: null },
];

const glmDecoder = new GlmDecoder((error) => {
  throw error;
});

async function createGribSeeds() {
  const values = Array.from({ length: GRID.columnCount * GRID.rowCount }, (_, index) => index % 7);
  const imageSections = await packValues(GRID, values, 0);
  // Under template 5.0, the bytes of the image serve as the codes of a smaller grid.
  const simpleSections = Buffer.from(imageSections);
  simpleSections.writeUInt16BE(0, 9);
  const writeMessage = (grid, dataSections) =>
    writeGribMessage({ runTimeMs: 0, forecastHour: 0 }, grid, [
      { parameter: [0, 3, 0], surfaceType: 1, surfaceValue: 0, dataSections },
    ]);
  return [
    createSeed(writeMessage(GRID, imageSections)),
    createSeed(writeMessage({ ...GRID, columnCount: 4, rowCount: 4 }, simpleSections)),
  ];
}

function unpackFields(bytes: Uint8Array) {
  return Array.fromAsync(readGribFields(bytes), async (field) => ({
    ...field,
    codes: await unpackCodes(field),
    node: field.grid && findNearestNode(field.grid, GRID.origin),
  }));
}

function sliceFirstMessage(file: Buffer): Buffer {
  return file.subarray(0, Number(file.readBigUInt64BE(8)));
}

async function createGlmSeeds() {
  const timeMs = Date.parse(TIME);
  const flashes = [35, 36, 37].map((lat) => ({ lat, lon: -97, timeMs }));
  return [createSeed(await writeGlmFile(flashes, timeMs))];
}

export const ENVIRONMENT_TARGETS: Target[] = [
  {
    name: 'grib2',
    parse: unpackFields,
    createSeeds: createGribSeeds,
    readRecordedSeeds: () =>
      readRecordings('soundings/model/real', /^(eta|ncep)_/)
        .map(sliceFirstMessage)
        .map(createSeed),
  },
  { name: 'rap-message', parse: decodeRapMessage, createSeeds: createGribSeeds },
  {
    name: 'grib2-inventory',
    parse: (text) => findMessageRanges(text, ['VGRD:500 mb', 'HGT:1000 mb']),
    createSeeds: () => [createSeed(INVENTORY)],
    readRecordedSeeds: () => readTextSeeds('soundings/model/real', /\.idx$/),
  },
  {
    name: 'glm',
    parse: (bytes) => glmDecoder.decodeFile(bytes),
    maxCaseCpuMs: 20_000,
    createSeeds: createGlmSeeds,
    readRecordedSeeds: () => readRecordings('feeds/lightning', /_G19_/).map(createSeed),
  },
  {
    name: 's3-listing',
    parse: parseS3Listing,
    createSeeds: () => [createSeed(S3_LISTING)],
    readRecordedSeeds: () => readTextSeeds('radar/s3-listings', /^level3_/),
  },
  {
    name: 'balloon-profiles',
    parse: parseBalloonProfiles,
    createSeeds: () => [
      createJsonTextSeed({ profiles: [{ station: 'KOUN', profile: [BALLOON_ROW] }] }),
    ],
  },
  {
    name: 'balloon-stations',
    parse: parseBalloonStations,
    createSeeds: () => [createSeed({ features: [STATION] })],
  },
  { name: 'level-list', parse: parseLevelList, createSeeds: () => [createJsonTextSeed(LEVELS)] },
  {
    name: 'flood-guidance',
    parse: parseIemGuidance,
    createSeeds: () => [
      createSeed({ forecast_initial_time: TIME, ffg: [{ hour: 1, ffg_mm: 46 }] }),
    ],
  },
];
