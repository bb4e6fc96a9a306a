import { hasRecordings } from '@tornado/dev/recordings';
import { readOfficialSweep, readRefoldCases } from '@tornado/dev/refold';
import { RANGE_FOLDED, writeConstructedVolume } from '@tornado/dev/simulation/constructed-volume';
import { createSupercell } from '@tornado/dev/simulation/storm';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import {
  getMeltingLayerPath,
  getRotationPath,
  getStormMotionPath,
} from '@tornado/model/analysis-api';
import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import { decodePatch } from '@tornado/model/patch';
import { findSite } from '@tornado/model/sites';
import { MPS_PER_KNOT, MS_PER_MINUTE, RADIANS_PER_DEGREE } from '@tornado/model/units';
import { getDestination, getDistanceM, normalizeAzimuthDeg } from '@tornado/science/geodesy';
import { samplePatch } from '@tornado/science/patches/sample-patch';
import { getMomentField } from '@tornado/science/polar-field';
import {
  createDisc,
  createRankineFlow,
  createUniformWind,
} from '@tornado/science/rotation/test/constructed-sweep';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { readError, smallVolume, startRadarBackend } from '../../test/radar-backend.ts';

const VORTEX = { azimuthDeg: 240, rangeM: 40_000 };
const FOLDED_AREA = { azimuthDeg: 90, rangeM: 40_000 };
const markFolded = (field) => (eastM, northM) =>
  createDisc(FOLDED_AREA, 5000, RANGE_FOLDED, 0)(eastM, northM) || field(eastM, northM);

/** A 140 kt tornado with debris, in rain of 1 °/km. Its 36 m/s peaks fold at 28 m/s. */
const TORNADO_FIELDS = {
  REF: () => 45,
  VEL: markFolded(createRankineFlow(VORTEX, 140, 1750)),
  ZDR: () => 1.5,
  PHI: (eastM, northM) => 60 + (2 * Math.hypot(eastM, northM)) / 1000,
  RHO: markFolded(createDisc(VORTEX, 1000, 0.6, 0.99)),
};

let radar;
let tornadoScan;
beforeAll(async () => {
  radar = await startRadarBackend();
  setOfficialMotion(null);
  [tornadoScan] = await addScans([{ fields: TORNADO_FIELDS }]);
});
afterAll(() => radar.stop());

/** Adds volumes five minutes apart at a new site, oldest first. */
async function addScans(volumes, newestAgeMinutes = 5) {
  const { siteId, listPath } = radar.addSite([]);
  volumes.toReversed().forEach((volume, index) => {
    const startTimeMs = radar.clock.getTimeMs() - (newestAgeMinutes + 5 * index) * MS_PER_MINUTE;
    const file = writeConstructedVolume({ site: findSite(siteId), startTimeMs, ...volume });
    radar.bucket.putObject(formatLevel2Key(siteId, startTimeMs, '_V06.gz'), file);
  });
  return (await radar.listScans({ siteId, listPath })).map((scan) => ({ ...scan, siteId }));
}

function setOfficialMotion(motion) {
  radar.weather.simulator.setSceneSource((site, peakTimeMs) => ({
    site,
    supercells: motion ? [createSupercell({ position: site, peakTimeMs, motion })] : [],
    cells: [],
  }));
}

const fetchJson = async (path) => (await radar.request(path)).json();
const fetchPatch = async (scan, product, region = 'full') =>
  decodePatch(await (await radar.request(scan.getPatchPath({ product, region }))).bytes());

/** Distinct and ascending. */
function listValues({ codes, scale, offset }) {
  const valueCodes = [...new Set(codes)].filter((code) => code > 1 && code < 255);
  return valueCodes.map((code) => (code - offset) / scale).sort((first, second) => first - second);
}

describe('velocity', () => {
  test('is dealiased', async () => {
    const values = listValues(await fetchPatch(tornadoScan, 'VEL'));
    expect((values.at(-1) - values[0]) / MPS_PER_KNOT).toBeCloseTo(140, -1);
  });

  test('stays within the Nyquist velocity when raw', async () => {
    const values = listValues(await fetchPatch(tornadoScan, 'RAW_VEL'));
    expect(Math.max(...values.map(Math.abs))).toBeLessThanOrEqual(28);
  });

  test('of the first cut is served while later cuts are still downloading', async () => {
    const scan = await radar.addScan();
    const firstCutParts = [smallVolume.header, ...smallVolume.compressedRecords.slice(0, 13)];
    onTestFinished(
      radar.bucket.pauseResponses(scan.objectPattern, Buffer.concat(firstCutParts).length),
    );

    expect(listValues(await fetchPatch(scan, 'VEL'))).toEqual([-20, 20]);
  });

  test.skipIf(!hasRecordings)('keeps the −84 to +75 m/s of Hurricane Ian', async () => {
    const { file } = readRefoldCases().find((refoldCase) => refoldCase.file.includes('N0G'));
    const { values, azimuthsDeg, gateCount, gateSpacingM } = getMomentField(
      readOfficialSweep(file),
      'VEL',
    );
    const getVelocityMps = (eastM, northM) => {
      const azimuthDeg = Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
      const radialIndex = Math.round(2 * normalizeAzimuthDeg(azimuthDeg - azimuthsDeg[0])) % 720;
      return values[radialIndex * gateCount + Math.floor(Math.hypot(eastM, northM) / gateSpacingM)];
    };
    // Not folded: the extremes are single gates, which no dealiasing can tell from their neighbours.
    const [scan] = await addScans([
      { fields: { VEL: getVelocityMps }, tiltsDeg: [0.5], gateCount: 1000, nyquistMps: 100 },
    ]);

    const valuesMps = listValues(await fetchPatch(scan, 'VEL'));
    expect([valuesMps[0], valuesMps.at(-1)].map(Math.round)).toEqual([-84, 75]);
  });
});

test.each(['VEL', 'KDP', 'HCA'])('%s keeps range-folded gates', async (product) => {
  const patch = await fetchPatch(tornadoScan, product);
  expect(samplePatch(patch, FOLDED_AREA.azimuthDeg, FOLDED_AREA.rangeM)).toBe('rangeFolded');
});

test('KDP is half the slope of the phase', async () => {
  expect(samplePatch(await fetchPatch(tornadoScan, 'KDP'), 0, 30_000).value).toBeCloseTo(1, 1);
});

describe('classes', () => {
  test.each(['full', 'overview'])(
    'show possible debris at the vortex in the %s patch',
    async (region) => {
      const patch = await fetchPatch(tornadoScan, 'HCA', region);
      expect(samplePatch(patch, VORTEX.azimuthDeg, VORTEX.rangeM).value).toBe(
        HYDROMETEOR_CLASSES.possibleDebris.value,
      );
    },
  );

  test('gain no new class in the overview', async () => {
    const overviewClasses = listValues(await fetchPatch(tornadoScan, 'HCA', 'overview'));
    expect(listValues(await fetchPatch(tornadoScan, 'HCA'))).toEqual(
      expect.arrayContaining(overviewClasses),
    );
  });

  test('report an assumed melting layer when no bright band is seen', async () => {
    const meltingLayer = await fetchJson(getMeltingLayerPath({ ...tornadoScan, cutIndex: 0 }));
    expect(meltingLayer.source).toBe('climatology');
  });
});

test.each(['KDP', 'HCA'])('%s is not found without dual-pol moments', async (product) => {
  const response = await radar.request((await radar.addScan()).getPatchPath({ product }));
  expect(await readError(response)).toEqual({ status: 404, code: 'not-found' });
});

describe('rotation', () => {
  test('is one TVS-level marker at the vortex', async () => {
    const { frames } = await fetchJson(getRotationPath({ ...tornadoScan, cutIndex: 2 }));
    const expectedPosition = getDestination(
      findSite(tornadoScan.siteId),
      VORTEX.azimuthDeg,
      VORTEX.rangeM,
    );

    expect(frames).toMatchObject([{ circulations: [{ kind: 'tvs', sense: 'cyclonic' }] }]);
    expect(getDistanceM(frames[0].circulations[0], expectedPosition)).toBeLessThan(300);
  });

  test('reads no cut after the one in its path', async () => {
    const { frames } = await fetchJson(getRotationPath({ ...tornadoScan, cutIndex: 1 }));
    expect(frames[0].circulations[0].rings.map((ring) => ring.cutIndex)).toEqual([0, 1]);
  });

  test('is not found for a cut without velocity', async () => {
    const response = await radar.request(getRotationPath({ ...tornadoScan, cutIndex: 3 }));
    expect(await readError(response)).toEqual({ status: 404, code: 'not-found' });
  });
});

describe('the default storm motion', () => {
  /** One round cell of 55 dBZ, 30 km north of the radar and `cellEastM` east of it. */
  const createCellVolume = (cellEastM) => ({
    fields: {
      REF: (eastM, northM) =>
        55 * Math.exp(-((Math.hypot(eastM - cellEastM, northM - 30_000) / 8000) ** 2)),
    },
    tiltsDeg: [0.5],
  });
  const CELL_MOVING_EAST = [createCellVolume(0), createCellVolume(3000)];
  const fetchMotion = async (scans) => (await fetchJson(getStormMotionPath(scans.at(-1)))).motion;

  test.each([
    ['is that of the official tracks', 5],
    ['uses the previous official tracks until those of the volume are issued', 0],
  ])('%s', async (_name, ageMinutes) => {
    setOfficialMotion({ headingDeg: 60, speedMps: 30 * MPS_PER_KNOT });
    onTestFinished(() => setOfficialMotion(null));

    expect(await fetchMotion(await addScans(CELL_MOVING_EAST, ageMinutes))).toEqual({
      source: 'official',
      headingDeg: 60,
      speedMps: expect.closeTo(15.43),
    });
  });

  test('is tracked between volumes without official tracks', async () => {
    expect(await fetchMotion(await addScans(CELL_MOVING_EAST))).toEqual({
      source: 'tracked',
      headingDeg: expect.closeTo(90, -1),
      speedMps: expect.closeTo(10, 0),
    });
  });

  test('is estimated from the wind profile without an earlier volume', async () => {
    const fields = { REF: () => 25, VEL: createUniformWind(120, 40) };
    expect(await fetchMotion(await addScans([{ fields, tiltsDeg: [0.5, 6] }]))).toEqual({
      source: 'windProfile',
      headingDeg: expect.closeTo(120, 0),
      speedMps: expect.closeTo(40 * MPS_PER_KNOT, 0),
    });
  });

  test('is null without any source', async () => {
    expect(await fetchMotion(await addScans([createCellVolume(0)]))).toBeNull();
  });
});

test.each([getRotationPath, getStormMotionPath, getMeltingLayerPath])(
  '%o of an archived scan needs its tier',
  async (getPath) => {
    const path = getPath({
      siteId: 'KTLX',
      scanId: '20200101_000000',
      revision: 'r1',
      cutIndex: 0,
    });
    expect(await readError(await radar.request(path))).toEqual({
      status: 403,
      code: 'tier-required',
    });
  },
);
