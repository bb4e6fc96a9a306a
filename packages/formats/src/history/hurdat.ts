// The National Hurricane Center's best tracks, HURDAT2: a header line per storm, then its fixes.
import type { Cyclone, CycloneFix } from '@tornado/model/historic-records';
import { FormatError } from '@tornado/model/problem';

import { parseCount, type ParsedRows } from './csv-rows.ts';

const HEADER_PATTERN = /^([A-Z]{2}\d{6}),\s*([^,\s][^,]*),\s*(\d+),/;
const FIX_PATTERN =
  /^(\d{4})(\d\d)(\d\d),\s*(\d\d)(\d\d),\s*(\w?),\s*(\w\w),\s*([\d.]+)([NS]),\s*(-?[\d.]+)([EW]),\s*(-?\d+),\s*(-?\d+)/;
const FILE_NAME_PATTERN = /hurdat2-(nepac-1949|1851)-(\d{4})-(\d\d)(\d\d)(?:20)?(\d\d)\.txt/g;

/** The newest Atlantic and Pacific files. A name ends in its last season and its issue date. */
export function parseHurdatListing(html: string): { basin: string; fileName: string }[] {
  const files = [...html.matchAll(FILE_NAME_PATTERN)]
    .map(([fileName, prefix, season, month, day, year]) => ({
      basin: prefix === '1851' ? 'atlantic' : 'pacific',
      fileName,
      sortKey: [season, year, month, day].join(''),
    }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey));
  return [...new Map(files.map(({ basin, fileName }) => [basin, { basin, fileName }])).values()];
}

/** Throws FormatError if the text holds no storm or ends before its last storm does. */
export function parseHurdat(text: string): ParsedRows<Cyclone> {
  const result: ParsedRows<Cyclone> = { items: [], problems: [] };
  let remainingFixCount = 0;

  text.split('\n').forEach((line, index) => {
    if (line.trim() === '') return;
    const [, id, name, fixCount] = HEADER_PATTERN.exec(line) ?? [];
    if (id && name) {
      result.items.push({ id, name: name === 'UNNAMED' ? null : name, fixes: [] });
      remainingFixCount = Number(fixCount);
      return;
    }
    remainingFixCount--;
    const fix = parseFix(line);
    if (fix) result.items.at(-1)?.fixes.push(fix);
    else result.problems.push({ code: 'malformed-row', message: `Line ${index + 1} is not a fix` });
  });

  if (result.items.length === 0) throw new FormatError('Not a HURDAT2 file');
  if (remainingFixCount > 0) throw new FormatError(`File ends ${remainingFixCount} fixes early`);
  return result;
}

function parseFix(line: string): CycloneFix | null {
  const match = FIX_PATTERN.exec(line);
  if (!match) return null;
  const [, year, month, day, hour, minute, identifier, status = '', ...rest] = match;
  const [lat, northOrSouth, lon, eastOrWest, wind, pressure] = rest;
  const fix = {
    timeMs: Date.parse(`${year}-${month}-${day}T${hour}:${minute}Z`),
    lat: Number(lat) * (northOrSouth === 'N' ? 1 : -1),
    lon: Number(lon) * (eastOrWest === 'E' ? 1 : -1),
    status,
    isLandfall: identifier === 'L',
    windKt: parseCount(wind),
    pressureHpa: parseCount(pressure),
  };
  // Some tracks that cross the prime meridian continue past 180° W.
  const hasValidPosition = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 360;
  return hasValidPosition && !Number.isNaN(fix.timeMs) ? fix : null;
}
