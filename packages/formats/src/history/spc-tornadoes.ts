// The Storm Prediction Center's tornado database, `1950-YYYY_torn.csv.zip`.
import type { TornadoRecord } from '@tornado/model/historic-records';
import { FormatError } from '@tornado/model/problem';
import { BYTES_PER_MB, METERS_PER_MILE, METERS_PER_YARD } from '@tornado/model/units';
import { unzipSync } from 'fflate';

import {
  parseCount,
  parseCsvRows,
  parseEndPoints,
  parseLengthM,
  type ParsedRows,
} from './csv-rows.ts';

const COLUMNS = [
  'om',
  'yr',
  'date',
  'time',
  'tz',
  'st',
  'mag',
  'inj',
  'fat',
  'slat',
  'slon',
  'elat',
  'elon',
  'len',
  'wid',
  'ns',
  'sg',
] as const;
type SpcRow = Record<(typeof COLUMNS)[number], string>;

/** Values of `sg`. Rows with -9 only list more counties. */
const WHOLE_TRACK = '1';
const STATE_SEGMENT = '2';
/** Every other value of `tz` is read as CST, which the database uses in all states and seasons. */
const GMT_ZONE_CODE = '9';
/** The whole database is about 8 MB. */
const MAX_EXPANDED_BYTES = 64 * BYTES_PER_MB;

export function parseSpcTornadoes(zipBytes: Uint8Array): ParsedRows<TornadoRecord> {
  const { items, problems } = parseCsvRows(extractCsv(zipBytes), COLUMNS, (row) =>
    row.sg === WHOLE_TRACK || row.sg === STATE_SEGMENT
      ? {
          key: `${row.yr}-${row.om}`,
          kind: row.sg,
          isMultiState: row.ns !== '1',
          record: parseRow(row),
        }
      : null,
  );
  const stateSegments = Map.groupBy(
    items
      .filter(({ kind }) => kind === STATE_SEGMENT)
      .sort((first, second) => first.record.startTimeMs - second.record.startTimeMs),
    ({ key }) => key,
  );
  const tornadoes = items
    .filter(({ kind }) => kind === WHOLE_TRACK)
    .map(({ key, isMultiState, record }) => {
      const segments = isMultiState ? (stateSegments.get(key) ?? []) : [];
      const laterStates = segments.flatMap((segment) => segment.record.states);
      return { ...record, states: [...new Set([...record.states, ...laterStates])] };
    });
  return { items: tornadoes, problems };
}

function extractCsv(zipBytes: Uint8Array): Uint8Array {
  let files;
  let expandedBytes = 0;
  try {
    files = unzipSync(zipBytes, {
      filter: ({ name, size, originalSize }) => {
        expandedBytes += Math.max(size, originalSize);
        return expandedBytes <= MAX_EXPANDED_BYTES && /^[^/]+\.csv$/.test(name);
      },
    });
  } catch (cause) {
    throw new FormatError('Not a complete ZIP archive', { cause });
  }
  if (expandedBytes > MAX_EXPANDED_BYTES) {
    throw new FormatError(`ZIP archive expands past the limit of ${MAX_EXPANDED_BYTES} bytes`);
  }
  const [csvBytes] = Object.values(files);
  if (!csvBytes) throw new FormatError('ZIP archive holds no CSV file');
  return csvBytes;
}

function parseRow(row: SpcRow): TornadoRecord {
  const utcOffset = row.tz === GMT_ZONE_CODE ? 'Z' : '-06:00';
  const startTimeMs = Date.parse(`${row.date}T${row.time}${utcOffset}`);
  if (Number.isNaN(startTimeMs)) throw new Error(`Invalid time "${row.date} ${row.time}"`);
  const path = parseEndPoints([row.slat, row.slon], [row.elat, row.elon]);
  if (path.length === 0 && row.sg === WHOLE_TRACK) throw new Error('No start position');
  return {
    startTimeMs,
    endTimeMs: null,
    path,
    magnitude: parseCount(row.mag),
    states: [row.st],
    deathCount: parseCount(row.fat),
    injuryCount: parseCount(row.inj),
    lengthM: parseLengthM(row.len, METERS_PER_MILE),
    widthM: parseLengthM(row.wid, METERS_PER_YARD),
  };
}
