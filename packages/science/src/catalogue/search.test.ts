import { BUNDLED_CATALOGUE } from '@tornado/model/catalogue-bundle';
import { decodeEvents } from '@tornado/model/catalogue-encoding';
import { describe, expect, it } from 'vitest';

import { createEventSearch } from './search.ts';
import { filterEvents, sortEvents } from './select-events.ts';

const events = decodeEvents(BUNDLED_CATALOGUE.tables);
const searchEvents = createEventSearch(events);
const getTitle = ({ name, date }) => `${name} ${date.slice(0, 4)}`;

describe('search', () => {
  it.each([
    ['mayfield', 'Mayfield 2021'],
    ['el reno', 'El Reno 2013'],
    ['tuscaloosa', 'Tuscaloosa–Birmingham 2011'],
    ['katrina', 'Hurricane Katrina 2005'],
    ['  JÓPLIN, mo ', 'Joplin 2011'],
    ['cheniere', 'Chênière Caminada Hurricane 1893'],
    ['hackleb', 'Hackleburg–Phil Campbell 2011'],
    ['tuscalosa', 'Tuscaloosa–Birmingham 2011'],
    ['mayfeild', 'Mayfield 2021'],
    ['the Joplin tornado', 'Joplin 2011'],
    ['moore 2013', 'Moore 2013'],
    ['May 3rd, 1999', 'Bridge Creek–Moore 1999'],
    ['EF-5 north dakota', 'Enderlin 2025'],
    ['super outbreak 1974', 'Super Outbreak 1974'],
    ['april 27 2011 outbreak', 'Super Outbreak 2011'],
    ['dawson springs', 'Mayfield 2021'],
  ])('puts first for "%s": %s', (query, expectedTitle) => {
    expect(getTitle(searchEvents(query)[0])).toBe(expectedTitle);
  });

  it('finds exactly the events of a year', () => {
    expect(searchEvents('1987')).toHaveLength(
      events.filter(({ date }) => date.startsWith('1987')).length,
    );
  });

  it('does not treat a year as a typo of another', () => {
    expect(searchEvents('1799')).toEqual([]);
  });

  it('matches everything for an empty query', () => {
    expect(searchEvents(' ')).toHaveLength(events.length);
  });
});

describe('filterEvents', () => {
  it('groups F5 with EF5, and not with Category 5', () => {
    const ratings = filterEvents(events, { rating: 'F/EF5' }).map(({ rating }) => rating);
    expect(new Set(ratings)).toEqual(new Set(['F5', 'EF5']));
  });

  it('combines all four filters, and matches a state that a tornado entered later', () => {
    const filters = { type: 'tornado', rating: 'F/EF5', decade: '2010s', state: 'TN' };
    expect(filterEvents(events, filters).map(getTitle)).toEqual(['Hackleburg–Phil Campbell 2011']);
  });
});

describe('sortEvents', () => {
  it('puts Joplin first among the deadliest tornadoes', () => {
    expect(getTitle(sortEvents(filterEvents(events, { type: 'tornado' }), 'deadliest')[0])).toBe(
      'Joplin 2011',
    );
  });

  it('measures nearness to the path and not to its start', () => {
    const mayfield = { lat: 36.74, lon: -88.64 };
    const recentEvents = filterEvents(events, { type: 'tornado', decade: '2020s' });
    expect(getTitle(sortEvents(recentEvents, 'nearest', mayfield)[0])).toBe('Mayfield 2021');
  });
});
