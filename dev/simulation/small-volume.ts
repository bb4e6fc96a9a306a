// A Level II volume of a few gates, for tests that need a valid file but no weather.
import { findSite } from '@tornado/model/sites';

import { writeMetadataRecord, writeRadialMessage, writeVolumeHeader } from './archive2-writer.ts';
import type { RadialMoment } from './archive2-writer.ts';
import { compressLdmRecord } from './ldm-record.ts';
import { CUTS, RADIAL_RECORDS, type PlannedRadial } from './scan-plan.ts';

const SITE = findSite('KTLX')!;
const START_TIME_MS = Date.parse('2024-05-06T23:00Z');

/** The lowest split cut and the highest cut: sweeps of 720, 720 and 360 radials. */
const ELEVATION_NUMBERS = [1, 2, CUTS.length];

/** Each radial is: below threshold, range folded, then 10 and 50 dBZ, ∓20 m/s, or 1 and 12 dB. */
const REFLECTIVITY: RadialMoment = {
  name: 'REF',
  scale: 2,
  offset: 66,
  codes: Uint8Array.of(0, 1, 86, 166),
};
const VELOCITY: RadialMoment = {
  name: 'VEL',
  scale: 2,
  offset: 129,
  codes: Uint8Array.of(0, 1, 89, 169),
};
const ZDR: RadialMoment = {
  name: 'ZDR',
  scale: 32,
  offset: 418,
  codes: Uint16Array.of(0, 1, 450, 802),
};

function getDefaultMoments({ cut }: PlannedRadial): RadialMoment[] {
  return [REFLECTIVITY, cut.waveform === 'surveillance' ? ZDR : VELOCITY];
}

/** Record 0 is the metadata, and each later record holds 120 radials. */
export async function createSmallVolume(getMoments = getDefaultMoments) {
  const header = writeVolumeHeader(SITE.id, START_TIME_MS);
  const writeRadial = (radial: PlannedRadial) =>
    writeRadialMessage(SITE, START_TIME_MS + radial.offsetMs, radial, getMoments(radial));
  const radialRecords = RADIAL_RECORDS.filter(({ cut }) =>
    ELEVATION_NUMBERS.includes(cut.elevationNumber),
  ).map(({ radials }) => Buffer.concat(radials.flatMap(writeRadial)));

  const plainRecords = [writeMetadataRecord(START_TIME_MS), ...radialRecords];
  const compressedRecords = await Promise.all(plainRecords.map(compressLdmRecord));
  return {
    header,
    plainRecords,
    compressedRecords,
    file: Buffer.concat([header, ...compressedRecords]),
  };
}
