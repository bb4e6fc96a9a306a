import { normalizeSearchText } from '@tornado/model/search-text';
import { STATE_NAMES } from '@tornado/model/states';
import { getTowns, type Town } from '@tornado/model/towns';

const MIN_QUERY_LENGTH = 2;

interface IndexedTown {
  town: Town;
  normalizedName: string;
}

/** Filled one initial at a time: normalising all 29,000 names at once would stall a keystroke. */
const townsByInitial = new Map<string, IndexedTown[]>();

/**
 * Finds towns whose name starts with `query`, which may end in a state ("moore ok"). Whole names
 * come first, then the most populous.
 */
export function searchTowns(query: string, maxCount: number): Town[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery.length < MIN_QUERY_LENGTH) return [];

  const wholeMatches: Town[] = [];
  const prefixMatches: Town[] = [];
  for (const { town, normalizedName } of getTownsWithInitial(normalizedQuery.charAt(0))) {
    if (`${normalizedQuery} `.startsWith(`${normalizedName} `)) {
      const stateQuery = normalizedQuery.slice(normalizedName.length + 1);
      if (isStateMatch(town.state, stateQuery)) wholeMatches.push(town);
    } else if (normalizedName.startsWith(normalizedQuery)) {
      prefixMatches.push(town);
    }
  }
  return [...wholeMatches, ...prefixMatches].slice(0, maxCount);
}

function isStateMatch(state: string, stateQuery: string): boolean {
  const stateName = normalizeSearchText(STATE_NAMES[state] ?? state);
  return state.toLowerCase() === stateQuery || stateName.startsWith(stateQuery);
}

function getTownsWithInitial(initial: string): IndexedTown[] {
  let towns = townsByInitial.get(initial);
  if (!towns) {
    const capital = initial.toUpperCase();
    // A name that starts with an accented letter could normalise to any initial.
    towns = getTowns()
      .filter(({ name }) => name.startsWith(capital) || name.charAt(0) > 'Z')
      .map((town) => ({ town, normalizedName: normalizeSearchText(town.name) }));
    townsByInitial.set(initial, towns);
  }
  return towns;
}
