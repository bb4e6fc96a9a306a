import { MS_PER_MINUTE } from '@tornado/model/units';
import { describe, expect, test } from 'vitest';

import { getDestination, getDistanceM } from '../geodesy.ts';
import { followRotation, followTornado } from './follow-rotation.ts';
import { findFirstDebris, findPeakRotation, findWarningMoment } from './key-moments.ts';
import { getTrackPosition } from './track.ts';
import { listWarningPeriods } from './warning-periods.ts';

// A tornado that moves east at 900 m a minute (15 m/s) from minute 0 to minute 20.
const TOUCHDOWN = { lat: 35, lon: -97, timeMs: Date.parse('2020-05-01T22:00Z') };
const MOTION = { headingDeg: 90, speedMps: 15 };

const getTimeMs = (minute) => TOUCHDOWN.timeMs + minute * MS_PER_MINUTE;
const getPosition = (minute, northM = 0) =>
  getDestination(getDestination(TOUCHDOWN, 90, 900 * minute), 0, northM);
const TRACK = {
  points: [TOUCHDOWN, { ...getPosition(20), timeMs: getTimeMs(20) }],
  isTimeEstimated: false,
};

function createRotation(position, deltaVMps, fields = {}) {
  const rings = [{ beamHeightM: 500, deltaVMps }];
  return { ...position, deltaVMps, rings, isCyclonic: true, hasPossibleDebris: false, ...fields };
}

function createPass(minute, rotations, hasCorrelationData = true) {
  return { scanId: `scan-${minute}`, timeMs: getTimeMs(minute), hasCorrelationData, rotations };
}

/** A pass every five minutes from `firstMinute`, with a rotation on the track where ΔV is given. */
function createPasses(firstMinute, deltaVsMps, firstDebrisMinute = Infinity) {
  return deltaVsMps.map((deltaVMps, index) => {
    const minute = firstMinute + 5 * index;
    const fields = { hasPossibleDebris: minute >= firstDebrisMinute };
    return createPass(
      minute,
      deltaVMps ? [createRotation(getPosition(minute), deltaVMps, fields)] : [],
    );
  });
}

const listDeltaVs = (samples) => samples.map(({ rotation }) => rotation?.deltaVMps ?? null);

test.each([-10, 8, 30])('the track gives the position at minute %i', (minute) => {
  expect(
    getDistanceM(getTrackPosition(TRACK, getTimeMs(minute)), getPosition(minute)),
  ).toBeLessThan(50);
});

describe('following a tornado', () => {
  test('extends to the circulation before touchdown and after the end', () => {
    const deltaVsMps = [25, 30, 35, 40, 50, 60, 50, 40, 30, 25];
    expect(listDeltaVs(followTornado(createPasses(-15, deltaVsMps), TRACK))).toEqual(deltaVsMps);
  });

  test('ignores a stronger circulation 15 km from the path', () => {
    const rotations = [
      createRotation(getPosition(10, 15_000), 90),
      createRotation(getPosition(10), 40),
    ];
    expect(listDeltaVs(followTornado([createPass(10, rotations)], TRACK))).toEqual([40]);
  });

  test('ignores a circulation on a part of the path that the tornado has not reached', () => {
    const passes = [createPass(0, [createRotation(getPosition(20), 60)])];
    expect(listDeltaVs(followTornado(passes, TRACK))).toEqual([null]);
  });

  test('ignores an anticyclonic companion', () => {
    const companion = createRotation(getPosition(10, -2000), 70, { isCyclonic: false });
    const passes = [createPass(10, [companion, createRotation(getPosition(10), 40)])];
    expect(listDeltaVs(followTornado(passes, TRACK))).toEqual([40]);
  });

  test('finds a tornado that moved twice as fast as its estimated track', () => {
    const passes = [createPass(10, [createRotation(getPosition(20), 60)])];
    expect(listDeltaVs(followTornado(passes, { ...TRACK, isTimeEstimated: true }))).toEqual([60]);
  });

  test('finds a tornado whose path is one point', () => {
    const track = { points: [TOUCHDOWN], isTimeEstimated: true };
    expect(listDeltaVs(followTornado(createPasses(-5, [30, 50, 40]), track))).toEqual([30, 50, 40]);
  });
});

describe('following a couplet', () => {
  function followNewest(passes, motion = MOTION) {
    const { timeMs, rotations } = passes.at(-1);
    return listDeltaVs(followRotation(passes, { timeMs, rotation: rotations[0] }, motion));
  }

  test('continues across a missed detection', () => {
    expect(followNewest(createPasses(0, [30, null, 50]))).toEqual([30, null, 50]);
  });

  test('stops at a gap of 20 minutes', () => {
    expect(followNewest(createPasses(0, [30, null, null, null, 50]))[0]).toBeNull();
  });

  test('needs no storm motion', () => {
    expect(followNewest(createPasses(0, [30, 40, 50]), null)).toEqual([30, 40, 50]);
  });
});

describe('peak rotation', () => {
  const findPeak = (passes) => findPeakRotation(followTornado(passes, TRACK), TRACK);

  test('is the strongest pass while the tornado is on the ground', () => {
    expect(findPeak(createPasses(0, [40, 50, 60, 55, 45, 40, 80]))).toEqual({
      timeMs: getTimeMs(10),
    });
  });

  test('is not named from two volumes', () => {
    expect(findPeak(createPasses(5, [50, 60]))).toEqual({ absenceReason: 'too-few-scans' });
  });

  test('is not named when the radar missed most of a long track', () => {
    const track = { ...TRACK, points: [TOUCHDOWN, { ...getPosition(90), timeMs: getTimeMs(90) }] };
    const samples = followTornado(createPasses(0, [40, 50, 45]), track);
    expect(findPeakRotation(samples, track)).toEqual({ absenceReason: 'too-few-scans' });
  });

  test('is absent when nothing rotates on the track', () => {
    expect(findPeak(createPasses(0, [null, null, null]))).toEqual({ absenceReason: 'no-rotation' });
  });
});

describe('first debris', () => {
  const findDebris = (passes) => findFirstDebris(followTornado(passes, TRACK), TRACK);

  test('is the first pass that shows it', () => {
    expect(findDebris(createPasses(0, [40, 50, 60], 5))).toEqual({ timeMs: getTimeMs(5) });
  });

  test('is not named when the first archived scan already shows it', () => {
    expect(findDebris(createPasses(10, [60, 50], 5))).toEqual({ absenceReason: 'too-few-scans' });
  });

  test('is not named when the pass before it could not have shown debris', () => {
    const passes = [createPass(5, [], false), ...createPasses(10, [60], 10)];
    expect(findDebris(passes)).toEqual({ absenceReason: 'too-few-scans' });
  });

  test('is absent when no pass shows it', () => {
    expect(findDebris(createPasses(0, [40, 50, 60]))).toEqual({ absenceReason: 'no-debris' });
  });

  test('cannot be judged without dual polarization', () => {
    expect(findDebris([createPass(10, [], false)])).toEqual({ absenceReason: 'no-dual-pol' });
  });
});

describe('warnings', () => {
  function createWarning(startMinute, endMinute, { northDeg = 0, ...fields } = {}) {
    const corners = [
      [-97.1, 34.9],
      [-96.7, 34.9],
      [-96.7, 35.1],
      [-97.1, 35.1],
      [-97.1, 34.9],
    ];
    return {
      id: 'warning-1',
      event: 'tornadoWarning',
      level: 'base',
      issueTimeMs: getTimeMs(startMinute),
      startTimeMs: getTimeMs(startMinute),
      endTimeMs: getTimeMs(endMinute),
      polygons: [[corners.map(([lon, lat]) => [lon, lat + northDeg])]],
      ...fields,
    };
  }

  function findMoment(versions, scanMinutes = [-20, -15, -10, -5, 0]) {
    return findWarningMoment(
      listWarningPeriods(versions, TRACK),
      scanMinutes.map(getTimeMs),
      TRACK,
    );
  }

  test('the moment is the first volume after the warning was issued', () => {
    expect(findMoment([createWarning(-13, 30)])).toEqual({ timeMs: getTimeMs(-10) });
  });

  test.each([
    ['ended before touchdown', createWarning(-20, -2)],
    ['lies beside the path', createWarning(-13, 30, { northDeg: 0.5 })],
    [
      'is for a severe thunderstorm',
      createWarning(-13, 30, { event: 'severeThunderstormWarning' }),
    ],
  ])('a warning that %s does not count', (_description, warning) => {
    expect(findMoment([warning])).toEqual({ absenceReason: 'no-warning' });
  });

  test('a volume half an hour later is not the moment', () => {
    expect(findMoment([createWarning(-13, 30)], [17])).toEqual({
      absenceReason: 'no-scan-at-warning',
    });
  });

  test('an emergency starts at the update that declared it', () => {
    const versions = [createWarning(-13, 5), createWarning(5, 30, { level: 'emergency' })];
    expect(listWarningPeriods(versions, TRACK)).toEqual([
      { startTimeMs: getTimeMs(-13), endTimeMs: getTimeMs(30), isEmergency: false },
      { startTimeMs: getTimeMs(5), endTimeMs: getTimeMs(30), isEmergency: true },
    ]);
  });
});
