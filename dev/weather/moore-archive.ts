// The assembled Moore 2013 volume as an Archive II file. It is not NOAA's file of that name.
import { constants, gzipSync } from 'node:zlib';

import { findSite } from '@tornado/model/sites';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { MOMENT_NAMES, type Moment, type Sweep } from '@tornado/model/volume';

import { writeRadialMessage, writeVolumeHeader } from '../simulation/archive2-writer.ts';
import type { PlanSummary } from '../simulation/archive2-writer.ts';
import { FIRST_GATE_M } from '../simulation/scan-plan.ts';
import { formatLevel2Key } from './level2-key.ts';
import { assembleMooreVolume } from './moore-volume.ts';

const SITE = findSite('KTLX')!;
const START_TIME_MS = Date.parse('2013-05-20T20:16:43Z');
const PRODUCT_RANGE_M = 300_000;

/** One radial, without the gates before Level II's first. */
function getRadialGates(moment: Moment, radialIndex: number) {
  const { codes, gateCount, firstGateM, gateSpacingM } = moment;
  const firstGate = Math.ceil((FIRST_GATE_M - firstGateM) / gateSpacingM);
  const start = radialIndex * gateCount + firstGate;
  // Message 31 blocks hold an even number of bytes.
  const length = 2 * Math.floor((gateCount - firstGate) / 2);
  return {
    firstGateM: firstGateM + firstGate * gateSpacingM,
    codes: codes.subarray(start, start + length),
  };
}

function writeSweep(sweep: Sweep, plan: PlanSummary): Buffer[] {
  const { elevationNumber, elevationDeg, azimuthsDeg, startTimeMs, endTimeMs } = sweep;
  const radialCount = azimuthsDeg.length;
  const cut = {
    elevationNumber,
    elevationDeg,
    radialCount,
    nyquistMps: 0,
    unambiguousRangeM: PRODUCT_RANGE_M,
  };

  return [...azimuthsDeg].flatMap((azimuthDeg, radialIndex) => {
    const timeMs =
      startTimeMs + Math.round(((endTimeMs - startTimeMs) * radialIndex) / radialCount);
    const moments = MOMENT_NAMES.flatMap((name) => {
      const moment = sweep.moments[name];
      return moment ? { ...moment, name, ...getRadialGates(moment, radialIndex) } : [];
    });
    return writeRadialMessage(SITE, timeMs, { cut, radialIndex, azimuthDeg }, moments, plan);
  });
}

function writeMooreArchive(): Uint8Array {
  const { sweeps, vcp } = assembleMooreVolume();
  const plan = { vcp: vcp!, cutCount: sweeps.length };
  const file = Buffer.concat([
    writeVolumeHeader(SITE.id, START_TIME_MS),
    ...sweeps.flatMap((sweep) => writeSweep(sweep, plan)),
  ]);
  return gzipSync(file, { level: constants.Z_BEST_SPEED });
}

let archive: Uint8Array | undefined;

export const MOORE_VOLUME_OBJECT = {
  key: formatLevel2Key(SITE.id, START_TIME_MS, '_V06.gz'),
  startTimeMs: START_TIME_MS,
  lastModifiedMs: START_TIME_MS + 4 * MS_PER_MINUTE,
  /** An estimate: the file is written only when it is fetched. */
  sizeBytes: 2_000_000,
  readBody: () => Promise.resolve((archive ??= writeMooreArchive())),
};
