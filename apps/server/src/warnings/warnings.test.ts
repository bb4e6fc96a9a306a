import { hasRecordings } from '@tornado/dev/recordings';
import { createAlertFeatures } from '@tornado/dev/weather/alerts/alert-feature';
import {
  MINDEN_ALERTS,
  MINDEN_FIRST_ISSUE,
  MINDEN_TIMES_MS,
} from '@tornado/dev/weather/alerts/minden-warning';
import { isWatch, selectWarningsAt } from '@tornado/model/warning';
import { isInsidePolygons } from '@tornado/science/polygons';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { startWarningBackend } from '../../test/warning-backend.ts';

let backend;
beforeAll(async () => {
  backend = await startWarningBackend(MINDEN_TIMES_MS.issue);
});
beforeEach(() => backend.resetState());
afterAll(() => backend.stop());

it('loads the earlier versions of a warning that began before the server', async () => {
  backend.weather.addAlerts(MINDEN_ALERTS);
  await backend.pollAt(MINDEN_TIMES_MS.emergency);

  const history = (await backend.getJson('/warnings/history')).value;
  const [firstVersion] = selectWarningsAt(history, MINDEN_TIMES_MS.issue);
  expect(await backend.getActiveWarnings()).toMatchObject([{ level: 'emergency' }]);
  expect(firstVersion.level).toBe('observed');
  expect(await backend.getJson(`/warnings/text?ids=${firstVersion.textIds.join()}`)).toEqual({
    text: 'Text of the first issue.',
  });
});

it('reads cancellations from every page of the history', async () => {
  for (let eventNumber = 1; eventNumber <= 300; eventNumber++) {
    const firstIssue = { ...MINDEN_FIRST_ISSUE, eventNumber };
    const cancellation = { ...firstIssue, action: 'CAN', sentTimeMs: MINDEN_TIMES_MS.trim };
    backend.weather.addAlerts(createAlertFeatures([firstIssue, cancellation]));
  }
  await backend.pollAt(MINDEN_TIMES_MS.issue + 1000);
  expect(await backend.getActiveWarnings()).toHaveLength(300);

  await backend.pollAt(MINDEN_TIMES_MS.trim);
  expect(await backend.getActiveWarnings()).toEqual([]);
});

it('rejects text ids that are malformed or unknown', async () => {
  expect(await backend.getJson('/warnings/text?ids=%00')).toMatchObject({
    code: 'invalid-request',
  });
  expect(await backend.getJson('/warnings/text?ids=abc')).toMatchObject({ code: 'not-found' });
});

describe.skipIf(!hasRecordings)('recordings', () => {
  it('draws each watch of 12 January 2023 from the counties of all its offices', async () => {
    await backend.pollAt(Date.parse('2023-01-12T19:05:27Z'));
    const watch = (await backend.getActiveWarnings()).find(({ id }) => id === '2023-SPC-TO-A-0021');

    expect(watch.areaName).toBe('57 counties in Alabama, Georgia');
    const atlanta = { lat: 33.75, lon: -84.39 };
    const savannah = { lat: 32.08, lon: -81.09 };
    expect(isInsidePolygons(atlanta, watch.polygons)).toBe(true);
    expect(isInsidePolygons(savannah, watch.polygons)).toBe(false);
  });

  it.each([
    ['Texarkana', { lat: 33.43, lon: -94.1 }, ['2024-SPC-TO-A-0210']],
    ['Benton, Illinois', { lat: 38, lon: -88.92 }, ['2024-SPC-TO-A-0212']],
    ['Shelbyville, Tennessee', { lat: 35.48, lon: -86.46 }, ['2024-SPC-TO-A-0213']],
    ['Huntsville', { lat: 34.73, lon: -86.59 }, ['2024-SPC-TO-A-0214']],
    ['Atlanta', { lat: 33.75, lon: -84.39 }, []],
  ])('draws the watches of 9 May 2024 that cover %s', async (_name, position, expectedIds) => {
    await backend.pollAt(Date.parse('2024-05-09T04:49Z'));
    const watches = (await backend.getActiveWarnings())
      .filter(isWatch)
      .filter(({ polygons }) => isInsidePolygons(position, polygons));
    expect(watches.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('replays the Moore emergency and its tornado report', async () => {
    await backend.pollAt(Date.parse('2013-05-20T20:17Z'));
    expect((await backend.getActiveWarnings())[0]).toMatchObject({
      id: '2013-OUN-TO-W-0026',
      level: 'emergency',
      issueTimeMs: Date.parse('2013-05-20T20:01Z'),
    });
    await backend.feeds.pollFeeds(['storm-reports']);
    expect((await backend.getJson('/storm-reports')).value).toContainEqual(
      expect.objectContaining({
        type: 'tornado',
        locationName: 'Newcastle',
        timeMs: Date.parse('2013-05-20T19:56Z'),
      }),
    );
  });
});
