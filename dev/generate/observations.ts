// Writes one file of daily observations for each radar-era event that has a station nearby.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { BUNDLED_CATALOGUE } from '@tornado/model/catalogue-bundle';
import { decodeEvents } from '@tornado/model/catalogue-encoding';
import type { ObservationFile } from '@tornado/model/dossier-observations';
import type { HistoricEvent } from '@tornado/model/historic-event';
import { getLocalDate } from '@tornado/science/catalogue/local-time';
import { projectOntoPath } from '@tornado/science/catalogue/path-geometry';
import { getRadarTarget } from '@tornado/science/catalogue/radar-target';

import { readHistoryCsv, readHistoryFile } from '../weather/history/recorded-files.ts';

const MAX_STATION_DISTANCE_M = 100_000;
const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/observations/', import.meta.url);

const convertFahrenheit = (fahrenheit: number) => ((fahrenheit - 32) * 50) / 9;
/** In the order of the recording's columns, each with its conversion to GHCN's unit. */
const DATA_TYPES = [
  { datatype: 'TMAX', convertValue: convertFahrenheit },
  { datatype: 'TMIN', convertValue: convertFahrenheit },
  { datatype: 'PRCP', convertValue: (inches: number) => inches * 254 },
];

/** A tornado's whole path, and for the larger events the place that the radar opens on. */
function getPlaceAndDate(event: HistoricEvent) {
  if (event.type === 'tornado') return { path: event.path, date: event.date };
  const { focus } = getRadarTarget(event);
  return { path: [focus], date: getLocalDate(focus.timeMs, event.timeZone) };
}

const events = decodeEvents(BUNDLED_CATALOGUE.tables)
  .filter(({ isRadarEra }) => isRadarEra)
  .map((event) => ({ id: event.id, ...getPlaceAndDate(event) }));
const eventDates = new Set(events.map(({ date }) => date));

const valuesByStationDay = new Map<string, string[]>();
for (const line of readHistoryFile('daily/daily_210_cities_from_1991.csv.gz')
  .toString()
  .split(/\r?\n/)) {
  const [stationId, date = '', ...values] = line.split(',');
  if (eventDates.has(date)) valuesByStationDay.set(`${stationId} ${date}`, values);
}
const stationPeriods = readHistoryCsv('daily/city_info.csv');

function createFile({ path, date }: (typeof events)[number]): ObservationFile | undefined {
  return stationPeriods
    .filter(
      (period) => (period['Stn.stDate'] ?? '') <= date && date <= (period['Stn.edDate'] ?? ''),
    )
    .map((period) => {
      const { distanceM } = projectOntoPath(
        { lat: Number(period.Lat), lon: Number(period.Lon) },
        path,
      );
      const values = valuesByStationDay.get(`${period.ID} ${date}`) ?? [];
      const results = DATA_TYPES.map(({ datatype, convertValue }, index) => ({
        date: `${date}T00:00:00`,
        datatype,
        station: `GHCND:${period.ID}`,
        attributes: '',
        value: Math.round(convertValue(Number.parseFloat(values[index] ?? ''))),
      })).filter(({ value }) => Number.isFinite(value));
      return {
        stationName: formatStationName(period['Stn.Name'] ?? ''),
        distanceM: Math.round(distanceM),
        results,
      };
    })
    .filter(({ distanceM, results }) => distanceM <= MAX_STATION_DISTANCE_M && results.length > 0)
    .sort((first, second) => first.distanceM - second.distanceM)[0];
}

/** "OKLAHOMA CITY WILL ROGERS AP" becomes "Oklahoma City Will Rogers Airport". */
function formatStationName(name: string): string {
  return name
    .replace(
      /\b(?!(?:NWS|WSO|WBO|AFB|NAS)\b)([A-Z])([A-Z']+)/g,
      (_, initial: string, rest: string) => initial + rest.toLowerCase(),
    )
    .replace(/\b(Ap|Arpt)\b/, 'Airport');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const indexLines: string[] = [];
for (const event of events) {
  const file = createFile(event);
  if (!file) continue;
  writeFileSync(new URL(`${event.id}.json`, OUTPUT_DIRECTORY), JSON.stringify(file));
  indexLines.push(`  '${event.id}': () => require('./${event.id}.json'),`);
}
writeFileSync(
  new URL('index.ts', OUTPUT_DIRECTORY),
  `/* eslint-disable -- Built by \`npm run generate:catalogue\`. */
import type { ObservationFile } from '@tornado/model/dossier-observations';

/** By event id. Metro evaluates a file only when its function is called. */
export const OBSERVATION_LOADERS: Partial<Record<string, () => ObservationFile>> = {
${indexLines.join('\n')}
};
`,
);
