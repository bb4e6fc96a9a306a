import { createAlertFeatures } from '@tornado/dev/weather/alerts/alert-feature';
import {
  MINDEN_ALERTS,
  MINDEN_FIRST_ISSUE as FIRST_ISSUE,
  MINDEN_TIMES_MS as TIMES_MS,
} from '@tornado/dev/weather/alerts/minden-warning';
import { selectActiveWarnings, selectWarningsAt } from '@tornado/model/warning';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildVersions } from './test/build-versions.ts';

const buildFromMessages = (...messages) => buildVersions(createAlertFeatures(messages));
const createFollowUp = (action, sentTimeMs, fields = {}) => ({
  ...FIRST_ISSUE,
  action,
  sentTimeMs,
  ...fields,
});

it('follows a warning through a partial cancellation, an upgrade and its expiry', () => {
  expect(buildVersions(MINDEN_ALERTS)).toMatchObject([
    { level: 'observed', startTimeMs: TIMES_MS.issue, endTimeMs: TIMES_MS.trim },
    { level: 'observed', areaName: 'Pottawattamie, IA', endTimeMs: TIMES_MS.emergency },
    { level: 'emergency', issueTimeMs: TIMES_MS.issue, endTimeMs: TIMES_MS.expiry },
  ]);
});

it('gives the same versions for any order of arrival', () => {
  const shuffledAlerts = fc.shuffledSubarray(MINDEN_ALERTS, { minLength: MINDEN_ALERTS.length });
  fc.assert(
    fc.property(shuffledAlerts, (alerts) => {
      expect(buildVersions(alerts)).toEqual(buildVersions(MINDEN_ALERTS));
    }),
  );
});

it('is in force from its issue until just before its expiry', () => {
  const versions = buildVersions(MINDEN_ALERTS);
  const timesMs = [TIMES_MS.issue - 1, TIMES_MS.issue, TIMES_MS.expiry - 1, TIMES_MS.expiry];
  expect(timesMs.map((timeMs) => selectWarningsAt(versions, timeMs).length)).toEqual([0, 1, 1, 0]);
});

it('is active although the clock is behind its issue time', () => {
  expect(selectActiveWarnings(buildFromMessages(FIRST_ISSUE), TIMES_MS.issue - 5000)).toHaveLength(
    1,
  );
});

it('ends when all its counties are cancelled', () => {
  const versions = buildFromMessages(FIRST_ISSUE, createFollowUp('CAN', TIMES_MS.trim));
  expect(versions).toMatchObject([{ endTimeMs: TIMES_MS.trim, expiryTimeMs: TIMES_MS.expiry }]);
});

it('stays in force when a partial cancellation arrives without its continuation', () => {
  const cancellation = createFollowUp('CAN', TIMES_MS.trim, { sameCodes: ['019129'] });
  expect(buildFromMessages(FIRST_ISSUE, cancellation).at(-1).endTimeMs).toBe(TIMES_MS.expiry);
});

it('is not revived by a correction of its cancellation', () => {
  const versions = buildFromMessages(
    FIRST_ISSUE,
    createFollowUp('CAN', TIMES_MS.trim),
    createFollowUp('COR', TIMES_MS.emergency),
  );
  expect(selectWarningsAt(versions, TIMES_MS.emergency)).toEqual([]);
});

it('keeps its last polygon when an update has none', () => {
  const [first, second] = buildFromMessages(
    FIRST_ISSUE,
    createFollowUp('CON', TIMES_MS.trim, { corners: undefined }),
  );
  expect(second.polygons).toEqual(first.polygons);
});

it('keeps its id across the new year', () => {
  const issueTimeMs = Date.parse('2024-12-31T23:50Z');
  const first = {
    ...FIRST_ISSUE,
    issueTimeMs,
    sentTimeMs: issueTimeMs,
    expiryTimeMs: Date.parse('2025-01-01T00:30Z'),
  };
  const versions = buildFromMessages(first, {
    ...first,
    action: 'CON',
    sentTimeMs: Date.parse('2025-01-01T00:05Z'),
  });
  expect(versions.map(({ id }) => id)).toEqual(['2024-OAX-TO-W-0038', '2024-OAX-TO-W-0038']);
});

it('keeps each county of a watch until that county’s own expiry', () => {
  const watch = { ...FIRST_ISSUE, event: 'tornadoWatch', corners: undefined };
  const versions = buildFromMessages(
    { ...watch, sameCodes: ['019129'], expiryTimeMs: TIMES_MS.trim },
    { ...watch, sameCodes: ['019153'], office: 'DMX' },
  );
  expect(selectActiveWarnings(versions, TIMES_MS.issue)).toMatchObject([
    { areaName: '019129,019153' },
  ]);
  expect(selectActiveWarnings(versions, TIMES_MS.trim)).toMatchObject([{ areaName: '019153' }]);
});
