import { describe, expect, it } from 'vitest';

import { findNearestSite } from './nearest-site';
import { searchSites } from './site-search';

const NORMAN = { lat: 35.22, lon: -97.44 };

describe('findNearestSite', () => {
  it('ignores the research, test and airport radars in Norman', () => {
    expect(findNearestSite(NORMAN).id).toBe('KTLX');
  });

  it('returns null out of range of every radar', () => {
    expect(findNearestSite({ lat: 51.5, lon: -0.1 })).toBeNull();
  });
});

describe('searchSites', () => {
  it('lists operational sites nearest first for an empty query', () => {
    const siteIds = searchSites('', NORMAN).map(({ site }) => site.id);
    expect(siteIds.slice(0, 2)).toEqual(['TOKC', 'KTLX']);
  });

  it.each(['KTLX', ' ktlx ', 'tlx', 'oklahoma c', 'norman'])('puts KTLX first for %j', (query) => {
    expect(searchSites(query, null)[0].site.id).toBe('KTLX');
  });

  it('finds the sites of a state by its name', () => {
    const siteIds = searchSites('iowa', null).flatMap(({ site, town }) => (town ? [] : site.id));
    expect(siteIds.sort()).toEqual(['KDMX', 'KDVN']);
  });

  it.each([
    ['moore', 'Moore', 'KTLX'],
    ['Joplin, MO', 'Joplin', 'KSGF'],
    ['springfield illinois', 'Springfield', 'KILX'],
    ['CANON CITY', 'Cañon City', 'KPUX'],
    ['saint louis', 'St. Louis', 'KLSX'],
    ['Ft. Worth', 'Fort Worth', 'KFWS'],
    ['o’fallon', "O'Fallon", 'KLSX'],
    ['tuscal', 'Tuscaloosa', 'KBMX'],
  ])('resolves %j to %s and its radar', (query, expectedTown, expectedSiteId) => {
    const match = searchSites(query, null).find(({ town }) => town);
    expect([match.town.name, match.site.id]).toEqual([expectedTown, expectedSiteId]);
  });

  it('returns no match for an unknown name', () => {
    expect(searchSites('zzzz', NORMAN)).toEqual([]);
  });
});
