// Expected values are counted from the providers' files by other means, or are widely published.
import { hasRecordings } from '@tornado/dev/recordings';
import { readHistoryCsv } from '@tornado/dev/weather/history/recorded-files';
import { BUNDLED_CATALOGUE } from '@tornado/model/catalogue-bundle';
import { decodeEvents, encodeEvents } from '@tornado/model/catalogue-encoding';
import { FEATURED_STORMS } from '@tornado/model/catalogue-featured';
import { getMagnitude } from '@tornado/model/historic-event';
import { describe, expect, it } from 'vitest';

import { KNOWN_NAMES } from './known-names.ts';
import { getRadarTarget } from './radar-target.ts';
import { listConcurrentTornadoes, listNearbyHurricanes } from './related-events.ts';

const events = decodeEvents(BUNDLED_CATALOGUE.tables);
const eventsById = new Map(events.map((event) => [event.id, event]));
const listEvents = (type) => events.filter((event) => event.type === type);
const findEvent = (name, year) =>
  events.find((event) => event.name === name && event.date.startsWith(String(year)));
const countRated = (tornadoes, magnitude) =>
  tornadoes.filter((event) => getMagnitude(event) === magnitude).length;

it('gives every event its own id', () => {
  expect(eventsById.size).toBe(events.length);
});

it('places every event in a state', () => {
  expect(events.filter(({ states }) => states.length === 0)).toEqual([]);
});

it('encodes to the text that it was decoded from', () => {
  expect(encodeEvents(events) === BUNDLED_CATALOGUE.tables).toBe(true);
});

it('uses every known name', () => {
  expect(Object.keys(KNOWN_NAMES).map((id) => eventsById.get(id)?.name)).toEqual(
    Object.values(KNOWN_NAMES),
  );
});

it('starts the radar era in June 1991', () => {
  const dates = events.filter(({ isRadarEra }) => isRadarEra).map(({ date }) => date);
  expect(dates.sort()[0]).toMatch(/^1991-0[67]/);
});

describe('tornadoes', () => {
  it('matches SPC’s counts through 2023', () => {
    const tornadoes = listEvents('tornado').filter(({ date }) => date < '2024');
    expect([3, 4, 5].map((magnitude) => countRated(tornadoes, magnitude))).toEqual([2585, 587, 59]);
  });

  it('has 60 at the top rating', () => {
    expect(countRated(listEvents('tornado'), 5)).toBe(60);
  });

  it.each([
    ['Bridge Creek–Moore', 1999, { rating: 'F5', deathCount: 36 }],
    ['Moore', 2013, { rating: 'EF5', deathCount: 24, timeMs: Date.parse('2013-05-20T19:56Z') }],
    ['Joplin', 2011, { deathCount: 158, timeMs: Date.parse('2011-05-22T22:34Z') }],
    ['Mayfield', 2021, { date: '2021-12-10', states: ['TN', 'KY'] }],
    ['Rolling Fork', 2023, { endTimeMs: Date.parse('2023-03-24T21:08-05:00') }],
    [
      'Enderlin',
      2025,
      {
        rating: 'EF5',
        date: '2025-06-20',
        timeMs: Date.parse('2025-06-21T04:04Z'),
        deathCount: 3,
        lengthM: expect.closeTo(12.1 * 1609.344, -2),
        widthM: Math.round(1850 * 0.9144),
      },
    ],
  ])('has the facts of %s %i', (name, year, expectedFacts) => {
    expect(findEvent(name, year)).toMatchObject(expectedFacts);
  });

  it.each(FEATURED_STORMS)(
    'keeps all of $eventId in its free hours, in range of its site',
    (storm) => {
      const { track, siteIds } = getRadarTarget({
        ...eventsById.get(storm.eventId),
        id: 'unfeatured',
      });
      expect(siteIds).toContain(storm.siteId);
      expect(track[0].timeMs).toBeGreaterThan(storm.startTimeMs);
      expect(track.at(-1).timeMs).toBeLessThan(storm.endTimeMs);
    },
  );
});

describe('the 1974 Super Outbreak', () => {
  const outbreak = findEvent('Super Outbreak', 1974);

  it('has 310 deaths', () => {
    expect(outbreak.deathCount).toBe(310);
  });

  it('is linked to its 7 F5 and 23 F4 tornadoes', () => {
    const members = events.filter(({ outbreakId }) => outbreakId === outbreak.id);
    expect([countRated(members, 5), countRated(members, 4)]).toEqual([7, 23]);
  });
});

describe('derechos', () => {
  it('has all 184 of the published catalogue', () => {
    expect(listEvents('derecho')).toHaveLength(184);
  });

  it('has the peak report and the peak measured gust of 2012-06-29', () => {
    const { strongestGusts } = findEvent('Mid-Atlantic Derecho', 2012);
    expect(strongestGusts[0].gustKt).toBe(92);
    expect(strongestGusts.find(({ isMeasured }) => isMeasured).gustKt).toBe(81);
  });

  it('relates the Super Derecho to its EF3 tornado in Missouri', () => {
    expect(listConcurrentTornadoes(findEvent('Super Derecho', 2009), events)).toMatchObject([
      { rating: 'EF3', states: ['MO'] },
    ]);
  });
});

describe('hurricanes', () => {
  it('has Katrina’s peak of 150 kt 17 hours before its Louisiana landfall', () => {
    const { pathWindsKt, pathOffsetsHours } = findEvent('Hurricane Katrina', 2005);
    expect(pathOffsetsHours[pathWindsKt.indexOf(150)]).toBeCloseTo(-17, 0);
  });

  it('relates Katrina to Ida and Betsy, the strongest on that coast', () => {
    const [first, second] = listNearbyHurricanes(findEvent('Hurricane Katrina', 2005), events);
    expect([first.name, second.name]).toEqual(['Hurricane Ida', 'Hurricane Betsy']);
  });

  it('has Katrina’s three landfalls', () => {
    expect(findEvent('Hurricane Katrina', 2005).landfalls).toMatchObject([
      { timeMs: Date.parse('2005-08-25T22:30Z'), windKt: 70, state: 'FL' },
      { timeMs: Date.parse('2005-08-29T11:10Z'), windKt: 110, state: 'LA', pressureHpa: 920 },
      { timeMs: Date.parse('2005-08-29T14:45Z'), windKt: 105, state: 'MS' },
    ]);
  });

  it.each([
    ['Frederic', 1979, 'AL', 'Cat 3'],
    ['Carmen', 1974, 'LA', 'Cat 3'],
    ['Iniki', 1992, 'HI', 'Cat 4'],
    ['Dot', 1959, 'HI', 'Cat 1'],
    ['Maria', 2017, 'PR', 'Cat 4'],
  ])('lands %s %i in %s at %s', (name, year, state, rating) => {
    expect(findEvent(`Hurricane ${name}`, year)).toMatchObject({ states: [state], rating });
  });

  it('does not call a close pass a landfall', () => {
    expect(findEvent('Hurricane Emily', 1993).landfalls).toMatchObject([{ kind: 'closePass' }]);
  });

  it('has all 20 continental landfalls of 2018 to 2024', () => {
    const names =
      'Florence Michael Barry Dorian Hanna Isaias Laura Sally Delta Zeta Ida Nicholas Ian Nicole Idalia Beryl Debby Francine Helene Milton';
    const recentNames = listEvents('hurricane')
      .filter(({ date }) => date > '2018')
      .map(({ name }) => name.replace('Hurricane ', ''));
    expect(recentNames).toEqual(expect.arrayContaining(names.split(' ')));
  });

  it.skipIf(!hasRecordings)(
    'has each named storm of NOAA’s list but Cindy 1963, since downgraded',
    () => {
      const missingRows = readHistoryCsv('hurricanes/hrd_us_hurricanes_1851-2017.csv').filter(
        ({ year, name }) => year >= '1950' && !findEvent(`Hurricane ${name.trim()}`, year),
      );
      expect(missingRows).toMatchObject([{ name: 'Cindy', year: '1963' }]);
    },
  );
});
