// Moore's recorded rainfall, through the server, onto the recorded Oklahoma highways.
import { readFileSync } from 'node:fs';

import { decodeLevel3Radial } from '@tornado/formats/level3/decode';
import { findSite } from '@tornado/model/sites';
import { METERS_PER_INCH, MS_PER_MINUTE } from '@tornado/model/units';
import { getVisibleWorldBox, projectToWorld, unprojectFromWorld } from '@tornado/render/camera';
import { assessRoads, findNearestStretch } from '@tornado/render/flood/road-risk';
import { getCoveringTiles, getTileBox, getTileKey } from '@tornado/render/tile-address';
import { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { getBearingDeg, getDestination, getDistanceM } from '@tornado/science/geodesy';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../../backend.ts';
import { getRecordingPath, hasRecordings } from '../../recordings.ts';
import { readRecordedHighways } from '../recorded-highways.ts';

const SITE = findSite('KTLX');
const SAMPLE_SPACING_M = 500;
/** About 100 m. */
const TOLERANCE = 3e-6;

/** 0.7 of the default guidance for 1 and 3 hours. */
const PRODUCTS = [
  { name: 'DAATLX_201305202016', heavyInches: 1.4 },
  { name: 'DU3TLX_201305202008', heavyInches: 1.75 },
];
const GATE_COUNT = 920;
const GATE_SPACING_M = 250;

/** Each gate is `heavy` if either product says so, and `dry` if both are under 0.1 in. */
function classifyGates() {
  const gateClasses = Array(360 * GATE_COUNT).fill('dry');
  for (const { name, heavyInches } of PRODUCTS) {
    const file = readFileSync(getRecordingPath(`feeds/flood/KOUN_SDUS84_${name}`));
    decodeLevel3Radial(file).field.values.forEach((depthM, index) => {
      const inches = depthM / METERS_PER_INCH;
      if (inches >= heavyInches) gateClasses[index] = 'heavy';
      else if (inches >= 0.1 && gateClasses[index] === 'dry') gateClasses[index] = 'light';
    });
  }
  return gateClasses;
}

function getGateCenter(index: number) {
  const rangeM = ((index % GATE_COUNT) + 0.5) * GATE_SPACING_M;
  return getDestination(SITE, Math.floor(index / GATE_COUNT) + 0.5, rangeM);
}

/** Points along every highway in range, with the class of the gate above each. */
function sampleHighways(gateClasses: string[]) {
  const samples = [];
  for (const line of readRecordedHighways().flatMap(({ geometry }) => geometry.coordinates)) {
    const vertices = line.map(([lon, lat]) => ({ lat, lon }));
    for (const [index, end] of vertices.slice(1).entries()) {
      const start = vertices[index];
      if ([start, end].some((vertex) => getDistanceM(SITE, vertex) > 229_000)) continue;
      for (let offsetM = 0; offsetM < getDistanceM(start, end); offsetM += SAMPLE_SPACING_M) {
        const position = getDestination(start, getBearingDeg(start, end), offsetM);
        const gateIndex =
          Math.floor(getBearingDeg(SITE, position)) * GATE_COUNT +
          Math.floor(getDistanceM(SITE, position) / GATE_SPACING_M);
        samples.push({ position, gateClass: gateClasses[gateIndex] });
      }
    }
  }
  return samples;
}

describe.skipIf(!hasRecordings)('Moore, 2013-05-20', () => {
  let timeMs = Date.parse('2013-05-20T20:21Z');
  let backend, estimate, stretches, gateClasses, samples;

  async function fetchEstimate() {
    const { headers } = await backend.createSession('ultra');
    return (await (await fetch(`${backend.url}/sites/KTLX/road-flood`, { headers })).json()).value;
  }

  const findStretch = ({ position }) =>
    findNearestStretch(stretches, projectToWorld(position), TOLERANCE);

  beforeAll(async () => {
    backend = await startBackend({
      clock: { getTimeMs: () => timeMs },
      environment: { WORKER_THREADS: '1', ROAD_FLOOD_TIMEOUT_MS: '60000' },
    });
    estimate = await fetchEstimate();
    const index = new FloodAreaIndex(estimate.areas);
    const range = getVisibleWorldBox({ ...SITE, zoom: 8 }, { width: 1900, height: 1900 });
    stretches = [];
    for (const address of getCoveringTiles(range, 8)) {
      const response = await fetch(
        `${backend.weather.url}/tiles/planet/recorded/${getTileKey(address)}.pbf`,
      );
      const box = getTileBox(address);
      const roads = assessRoads(await response.bytes(), { box, clipBox: box }, index);
      stretches.push(...[...roads].flat());
    }
    gateClasses = classifyGates();
    samples = sampleHighways(gateClasses);
  });
  afterAll(() => backend.stop());

  test('every highway where the rain reaches 0.7 of the default guidance is coloured', () => {
    const wetSamples = samples.filter(({ gateClass }) => gateClass === 'heavy');
    expect(wetSamples.length).toBeGreaterThan(0);
    expect(wetSamples.filter((sample) => !findStretch(sample))).toEqual([]);
  });

  test('no dry highway is coloured', () => {
    const drySamples = samples.filter(({ gateClass }) => gateClass === 'dry');
    expect(drySamples.length).toBeGreaterThan(10_000);
    expect(drySamples.filter(findStretch)).toEqual([]);
  });

  test('every coloured highway is within 2.5 km of the centre of a gate with heavy rain', () => {
    const heavyGates = gateClasses.flatMap((gateClass, index) =>
      gateClass === 'heavy' ? [getGateCenter(index)] : [],
    );
    const distancesM = stretches
      .flatMap(({ points }) => points.map(unprojectFromWorld))
      .map((position) => Math.min(...heavyGates.map((gate) => getDistanceM(position, gate))));
    expect(Math.max(...distancesM)).toBeLessThan(2500);
  });

  test('the guidance, which was not recorded, is missing', () => {
    expect(estimate.inputs.guidance).toEqual({ status: 'missing', timeMs: null });
  });

  test('the last one-hour product becomes stale before the three-hour one', async () => {
    timeMs += 30 * MS_PER_MINUTE;
    expect((await fetchEstimate()).inputs).toMatchObject({
      oneHourRain: { status: 'stale', timeMs: Date.parse('2013-05-20T20:16:43Z') },
      threeHourRain: { status: 'current', timeMs: Date.parse('2013-05-20T20:00Z') },
    });
  });
});
