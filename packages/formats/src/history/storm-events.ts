// NCEI Storm Events: the directory listing and the yearly `StormEvents_details` files.
import type { CountySegment } from '@tornado/model/historic-records';
import { STATE_NAMES } from '@tornado/model/states';
import { METERS_PER_MILE, METERS_PER_YARD, MS_PER_HOUR } from '@tornado/model/units';

import {
  parseCount,
  parseCsvRows,
  parseEndPoints,
  parseLengthM,
  parseMagnitude,
  type ParsedRows,
} from './csv-rows.ts';

export const STORM_EVENT_COLUMNS = [
  'BEGIN_YEARMONTH',
  'BEGIN_DAY',
  'BEGIN_TIME',
  'END_YEARMONTH',
  'END_DAY',
  'END_TIME',
  'STATE',
  'EVENT_TYPE',
  'CZ_TIMEZONE',
  'INJURIES_DIRECT',
  'DEATHS_DIRECT',
  'TOR_F_SCALE',
  'TOR_LENGTH',
  'TOR_WIDTH',
  'TOR_OTHER_CZ_FIPS',
  'BEGIN_LAT',
  'BEGIN_LON',
  'END_LAT',
  'END_LON',
  'EPISODE_NARRATIVE',
  'EVENT_NARRATIVE',
] as const;

/** Rows before late 2006 name a zone without its offset. */
const UTC_OFFSETS_HOURS: Readonly<Record<string, number>> = {
  GMT: 0,
  AST: -4,
  EDT: -4,
  EST: -5,
  CDT: -5,
  CST: -6,
  MDT: -6,
  MST: -7,
  PDT: -7,
  PST: -8,
  HST: -10,
};

const STATE_CODES = new Map(
  Object.entries(STATE_NAMES).map(([code, name]) => [name.toUpperCase(), code]),
);

/** The newest details file of each year. Its `c` stamp changes whenever NCEI revises the year. */
export function parseStormEventsListing(html: string): { year: number; fileName: string }[] {
  const matches = html.matchAll(/StormEvents_details-ftp_v1\.0_d(\d{4})_c\d{8}\.csv\.gz/g);
  const files = [...matches]
    .map(([fileName, year]) => ({ year: Number(year), fileName }))
    .sort((first, second) => first.fileName.localeCompare(second.fileName));
  return [...new Map(files.map((file) => [file.year, file])).values()];
}

/** The tornado rows of an uncompressed details file. Rows without a position are skipped. */
export function parseStormEvents(csvBytes: Uint8Array): ParsedRows<CountySegment> {
  return parseCsvRows(csvBytes, STORM_EVENT_COLUMNS, (row) => {
    if (row.EVENT_TYPE !== 'Tornado') return null;
    const path = parseEndPoints([row.BEGIN_LAT, row.BEGIN_LON], [row.END_LAT, row.END_LON]);
    if (path.length === 0) return null;

    const offsetMs = parseUtcOffsetHours(row.CZ_TIMEZONE) * MS_PER_HOUR;
    const startTimeMs =
      parseLocalTimeMs(row.BEGIN_YEARMONTH, row.BEGIN_DAY, row.BEGIN_TIME) - offsetMs;
    const endTimeMs = parseLocalTimeMs(row.END_YEARMONTH, row.END_DAY, row.END_TIME) - offsetMs;
    if (Number.isNaN(startTimeMs)) throw new Error('Invalid begin time');
    const state = STATE_CODES.get(row.STATE.toUpperCase());
    return {
      startTimeMs,
      endTimeMs: endTimeMs >= startTimeMs ? endTimeMs : null,
      path,
      magnitude: parseMagnitude(row.TOR_F_SCALE),
      states: state ? [state] : [],
      deathCount: parseCount(row.DEATHS_DIRECT),
      injuryCount: parseCount(row.INJURIES_DIRECT),
      lengthM: parseLengthM(row.TOR_LENGTH, METERS_PER_MILE),
      widthM: parseLengthM(row.TOR_WIDTH, METERS_PER_YARD),
      hasOtherSegment: row.TOR_OTHER_CZ_FIPS !== '',
      eventNarrative: cleanNarrative(row.EVENT_NARRATIVE),
      episodeNarrative: cleanNarrative(row.EPISODE_NARRATIVE),
    };
  });
}

function parseUtcOffsetHours(zone: string): number {
  const offsetHours = Number(
    /-?(?<!\d)\d\d?$/.exec(zone)?.[0] ?? UTC_OFFSETS_HOURS[zone.toUpperCase()],
  );
  if (Number.isNaN(offsetHours)) throw new Error(`Unknown CZ_TIMEZONE "${zone}"`);
  return offsetHours;
}

/** Reads "201305", "20", "956" as if it were UTC. NaN when a part is missing. */
function parseLocalTimeMs(yearMonth: string, day: string, time: string): number {
  const date = `${yearMonth.slice(0, 4)}-${yearMonth.slice(4)}-${day.padStart(2, '0')}`;
  const digits = time.padStart(4, '0');
  return Date.parse(`${date}T${digits.slice(0, 2)}:${digits.slice(2)}Z`);
}

/**
 * `|` is a line break: two or more end a paragraph, and one is a hard wrap. Where NCEI has damaged
 * a punctuation mark, it was an apostrophe if it stands between two letters.
 */
function cleanNarrative(narrative: string): string {
  return narrative
    .replace(/(ï¿½|\ufffd)+/g, '\ufffd')
    .replace(/(?<=[a-z])\ufffd(?=[a-z])/gi, '’')
    .replaceAll('\ufffd', ' ')
    .split(/\|\s*\|/)
    .map((paragraph) => paragraph.replace(/[|\s]+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}
