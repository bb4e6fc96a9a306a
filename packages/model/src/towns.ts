import type { LatLon } from './geo.ts';
import townTable from './towns.generated.json' with { type: 'json' };

export interface Town extends LatLon {
  name: string;
  /** A two-letter state or territory code. */
  state: string;
  population: number;
}

let towns: Town[] | undefined;

/**
 * Every 2010 US Census place, most populous first. Built by `npm run generate:towns`. The table is
 * one string, parsed on first use, so that importing this module costs no start-up time.
 */
export function getTowns(): readonly Town[] {
  towns ??= townTable.rows.split('\n').map(parseTownRow);
  return towns;
}

function parseTownRow(row: string): Town {
  const [name = '', state = '', population, lat, lon] = row.split('|');
  return { name, state, population: Number(population), lat: Number(lat), lon: Number(lon) };
}
