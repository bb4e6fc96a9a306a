// Moore's recorded rainfall, through the server, onto the recorded Oklahoma highways.
import { readFileSync } from 'node:fs';

import { decodeLevel3Radial } from '@tornado/formats/level3/decode';
import { findSite } from '@tornado/model/sites';
import { METERS_PER_INCH, MS_PER_MINUTE } from '@tornado/model/units';
import { getVisibleWorldBox, projectToWorld } from '@tornado/render/camera';
import { findNearestStretch, findRoadStretches } from '@tornado/render/flood/road-risk';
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

/** Points along every highway in range, with the larger of the two products' depths at that gate. */
function sampleHighways() {
  const fields = ['DAATLX_201305202016', 'DU3TLX_201305202008'].map(
    (name) =>
      decodeLevel3Radial(readFileSync(getRecordingPath(`feeds/flood/KOUN_SDUS84_${name}`))).field,
  );
  const samples = [];
  for (const line of readRecordedHighways().flatMap(({ geometry }) => geometry.coordinates)) {
    const vertices = line.map(([lon, lat]) => ({ lat, lon }));
    for (const [index, end] of vertices.slice(1).entries()) {
      const start = vertices[index];
      if ([start, end].some((vertex) => getDistanceM(SITE, vertex) > 229_000)) continue;
      for (let offsetM = 0; offsetM < getDistanceM(start, end); offsetM += SAMPLE_SPACING_M) {
        const position = getDestination(start, getBearingDeg(start, end), offsetM);
        const gateIndex =
          Math.floor(getBearingDeg(SITE, position)) * 920 +
          Math.floor(getDistanceM(SITE, position) / 250);
        const depthM = Math.max(...fields.map(({ values }) => values[gateIndex] || 0));
        samples.push({ position, inches: depthM / METERS_PER_INCH });
      }
    }
  }
  return samples;
}

describe.skipIf(!hasRecordings)('Moore, 2013-05-20', () => {
  let timeMs = Date.parse('2013-05-20T20:21Z');
  let backend, estimate, stretches, samples;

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
      stretches.push(...findRoadStretches(await response.bytes(), { box, clipBox: box }, index));
    }
    samples = sampleHighways();
  });
  afterAll(() => backend.stop());

  test('every highway where the rain reaches the default guidance is coloured', () => {
    const wetSamples = samples.filter(({ inches }) => inches >= 2);
    expect(wetSamples.length).toBeGreaterThan(0);
    expect(wetSamples.filter((sample) => !findStretch(sample))).toEqual([]);
  });

  test('no highway under less than half an inch is coloured', () => {
    const drySamples = samples.filter(({ inches }) => inches < 0.5);
    expect(drySamples.length).toBeGreaterThan(10_000);
    expect(drySamples.filter(findStretch)).toEqual([]);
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
