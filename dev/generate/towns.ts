// Builds the bundled town table from the 2010 US Census gazetteer.
import { readFileSync, writeFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { getRecordingPath } from '../recordings.ts';

type GazetteerRow = Record<'state' | 'name' | 'lsad' | 'pop2010' | 'lat' | 'lon', string>;

const LSAD_WITHOUT_SUFFIX = '00';
const TYPE_SUFFIX =
  / (city and borough|city|town|village|borough|municipality|corporation|CDP|comunidad|zona urbana)$/;
/** Consolidated governments, such as "Nashville-Davidson metropolitan government (balance)". */
const CONSOLIDATED_NAME = /^([^-/]+)[-/].*(government|urban county|County|\(balance\))/;

function getDisplayName({ name, lsad }: GazetteerRow): string {
  const consolidatedCity = CONSOLIDATED_NAME.exec(name)?.[1];
  if (consolidatedCity) return consolidatedCity;
  if (lsad === LSAD_WITHOUT_SUFFIX && !name.endsWith('(balance)')) return name;
  return name
    .replace(' (balance)', '')
    .replace(/(,.*)? (unified|metropolitan|consolidated) government$/, '')
    .replace(TYPE_SUFFIX, '')
    .replace(/^Urban Honolulu$/, 'Honolulu');
}

const gazetteer = readFileSync(getRecordingPath('feeds/basemap/us-places-2010.csv'));
const rows = parse<GazetteerRow>(gazetteer, { columns: true })
  .sort((first, second) => Number(second.pop2010) - Number(first.pop2010))
  .map((row) => {
    const position = [row.lat, row.lon].map((degrees) => Number(degrees).toFixed(3));
    return [getDisplayName(row), row.state, row.pop2010, ...position].join('|');
  });

writeFileSync(
  new URL('../../packages/model/src/towns.generated.json', import.meta.url),
  JSON.stringify({ source: 'US Census Bureau, 2010 Gazetteer', rows: rows.join('\n') }),
);
