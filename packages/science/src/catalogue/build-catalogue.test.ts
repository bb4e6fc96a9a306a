import { MS_PER_MINUTE } from '@tornado/model/units';
import { describe, expect, it } from 'vitest';

import { buildCatalogue } from './build-catalogue.ts';

const BASE_TIME_MS = Date.parse('2030-05-01T20:00Z');
const getTimeMs = (minutes) => BASE_TIME_MS + minutes * MS_PER_MINUTE;

/** Moves east across Kansas at 0.01° a minute. */
function createRecord(startMinute, endMinute, overrides = {}) {
  return {
    startTimeMs: getTimeMs(startMinute),
    endTimeMs: getTimeMs(endMinute),
    path: [startMinute, endMinute].map((minute) => ({ lat: 38, lon: -99 + minute / 100 })),
    magnitude: 3,
    states: ['KS'],
    deathCount: 1,
    injuryCount: 0,
    lengthM: 1000,
    widthM: 100,
    hasOtherSegment: false,
    eventNarrative: '',
    episodeNarrative: '',
    peakWindMps: null,
    ...overrides,
  };
}

function buildTestCatalogue(sources, previousEvents = []) {
  return buildCatalogue(
    { spcTornadoes: [], countySegments: [], surveyLines: [], cyclones: [], ...sources },
    previousEvents,
  );
}

describe('tornadoes that SPC has not published', () => {
  it('joins county segments into one, with the highest rating and the summed toll', () => {
    const countySegments = [
      createRecord(0, 10, { hasOtherSegment: true, magnitude: 1 }),
      createRecord(10, 30, { magnitude: 4 }),
    ];
    expect(buildTestCatalogue({ countySegments }).events).toMatchObject([
      { rating: 'EF4', deathCount: 2, endTimeMs: getTimeMs(30), source: 'ncei' },
    ]);
  });

  it('keeps apart a new tornado that starts near where another ended', () => {
    expect(
      buildTestCatalogue({ countySegments: [createRecord(0, 10), createRecord(11, 30)] }).events,
    ).toHaveLength(2);
  });

  it('does not add a survey line that repeats a tornado in the wrong time zone', () => {
    const line = createRecord(0, 30, { startTimeMs: getTimeMs(-60), endTimeMs: getTimeMs(-30) });
    expect(
      buildTestCatalogue({ countySegments: [createRecord(0, 30)], surveyLines: [line] }).events,
    ).toHaveLength(1);
  });

  it('adds a survey line only if NCEI does not list its tornado', () => {
    const { events } = buildTestCatalogue({
      countySegments: [createRecord(0, 30)],
      surveyLines: [createRecord(15, 30), createRecord(90, 100)],
    });
    expect(events.map(({ source }) => source)).toEqual(['ncei', 'dat']);
  });
});

describe('surveys', () => {
  const spcTornadoes = [createRecord(0, 30, { endTimeMs: null })];
  const getSurvey = (sources) =>
    [...buildTestCatalogue({ spcTornadoes, ...sources }).surveysByEventId.values()][0];

  it('stops collecting narratives at the tornado’s end', () => {
    const countySegments = [
      createRecord(0, 10, { eventNarrative: 'First.' }),
      createRecord(10, 30, { eventNarrative: 'Second.' }),
      createRecord(31, 40, { eventNarrative: 'Another tornado.' }),
    ];
    expect(getSurvey({ countySegments }).narrative).toBe('First.\n\nSecond.');
  });

  it('takes no end time from rows that repeat their start times', () => {
    const countySegments = [
      createRecord(0, 5, { endTimeMs: getTimeMs(0) }),
      createRecord(5, 30, { endTimeMs: getTimeMs(5) }),
    ];
    expect(buildTestCatalogue({ spcTornadoes, countySegments }).events).toMatchObject([
      { endTimeMs: null },
    ]);
  });

  it('takes no path or peak wind from a line that covers only part of the tornado', () => {
    expect(getSurvey({ surveyLines: [createRecord(0, 10, { peakWindMps: 65 })] })).toBeUndefined();
  });
});

describe('outbreaks', () => {
  const createSeries = (minutes) =>
    minutes.map((minute) => createRecord(0, 1, { magnitude: 2, startTimeMs: getTimeMs(minute) }));
  const FIRST_NINE_MINUTES = [0, 1, 2, 3, 4, 5, 6, 7, 8];

  it('forms when the tenth significant tornado follows within six hours', () => {
    const { events } = buildTestCatalogue({
      spcTornadoes: createSeries([...FIRST_NINE_MINUTES, 8 + 360]),
    });
    expect(events).toMatchObject([{ type: 'outbreak', tornadoCount: 10, deathCount: 10 }]);
  });

  it('does not form across a longer gap', () => {
    expect(
      buildTestCatalogue({ spcTornadoes: createSeries([...FIRST_NINE_MINUTES, 8 + 361]) }).events,
    ).toEqual([]);
  });
});

describe('ids', () => {
  it('survive a revision of the time and position', () => {
    const previous = buildTestCatalogue({ countySegments: [createRecord(0, 30)] }).events;
    const [revised] = buildTestCatalogue({ spcTornadoes: [createRecord(3, 30)] }, previous).events;
    expect(revised).toMatchObject({ id: 'tornado-20300501-2000-ks', timeMs: getTimeMs(3) });
  });

  it('stay with their own tornado when a similar record is added before it', () => {
    const previous = buildTestCatalogue({ spcTornadoes: [createRecord(0, 30)] }).events;
    const similarRecord = createRecord(5, 30, { startTimeMs: getTimeMs(0) });
    const { events } = buildTestCatalogue(
      { spcTornadoes: [similarRecord, createRecord(0, 30)] },
      previous,
    );
    expect(events.map(({ id }) => id)).toEqual([
      'tornado-20300501-2000-ks-2',
      'tornado-20300501-2000-ks',
    ]);
  });
});
