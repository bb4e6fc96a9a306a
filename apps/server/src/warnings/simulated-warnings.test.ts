import { getLiveSupercell } from '@tornado/dev/simulation/scene';
import { getVortex } from '@tornado/dev/simulation/storm';
import { findSite } from '@tornado/model/sites';
import { isInsidePolygons } from '@tornado/science/polygons';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { startWarningBackend } from '../../test/warning-backend.ts';

const SIMULATED_TIME_MS = Date.parse('2026-05-12T22:06Z');

let backend;
beforeAll(async () => {
  backend = await startWarningBackend(SIMULATED_TIME_MS);
  backend.weather.watchedSites.addSite('KTLX');
  await backend.feeds.pollFeeds();
});
beforeEach(() => backend.resetState());
afterAll(() => backend.stop());

it('warns for the simulated tornado once its radar is watched', async () => {
  await backend.pollAt(SIMULATED_TIME_MS);

  const tornado = getVortex(
    getLiveSupercell(findSite('KTLX'), SIMULATED_TIME_MS),
    SIMULATED_TIME_MS,
  );
  const warnings = await backend.getActiveWarnings();
  expect(warnings.filter(({ polygons }) => isInsidePolygons(tornado, polygons))).toMatchObject([
    { event: 'tornadoWarning', level: 'emergency' },
    { event: 'tornadoWatch', level: 'pds', isPds: true },
  ]);
});

it('reports the PDS status of a watch as unknown while IEM is down', async () => {
  backend.weather.addFault(/^\/iem/, 'fail');
  await backend.pollAt(SIMULATED_TIME_MS);

  expect((await backend.getActiveWarnings()).at(-1)).toMatchObject({
    event: 'tornadoWatch',
    isPds: null,
  });
});
