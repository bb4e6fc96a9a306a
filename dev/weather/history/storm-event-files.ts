// Restores NCEI rows that third parties exported or trimmed to the columns of the yearly files.
import { readdirSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { STORM_EVENT_COLUMNS } from '@tornado/formats/history/storm-events';
import { STATE_NAMES } from '@tornado/model/states';
import { MS_PER_SECOND } from '@tornado/model/units';
import { stringify } from 'csv-stringify/sync';

import { getRecordingPath } from '../../recordings.ts';
import { readHistoryCsv, type CsvRow } from './recorded-files.ts';
import { readSurveyedTracks } from './surveyed-tracks.ts';

/** From here on, NCEI's own rows are recorded for the whole country. */
const NATIONAL_ROWS_START_TIME_MS = Date.parse('2024-01-01T00:00Z');

/** Gzipped details files by name. */
export function createStormEventFiles(): Map<string, Uint8Array> {
  // The recordings overlap. The last in this order wins, which is the one with all the columns.
  const fileNames = readdirSync(getRecordingPath('history/ncei')).sort().reverse();
  const recordedRows = fileNames.flatMap((fileName) => readHistoryCsv(`ncei/${fileName}`));
  const uniqueRows = new Map(recordedRows.map((row) => [row.EVENT_ID, row])).values();
  const rows = [...createRowsFromTracks(), ...uniqueRows.map(restoreColumns)];

  const rowsByYear = Map.groupBy(rows, (row) => row.BEGIN_YEARMONTH?.slice(0, 4));
  return new Map(
    [...rowsByYear].map(([year, yearRows]) => [
      `StormEvents_details-ftp_v1.0_d${year}_c20260101.csv.gz`,
      gzipSync(stringify(yearRows, { header: true, columns: STORM_EVENT_COLUMNS }), { level: 1 }),
    ]),
  );
}

function restoreColumns(row: CsvRow): CsvRow {
  if (row.BEGIN_YEARMONTH) return row;
  return {
    EVENT_TYPE: 'Tornado',
    STATE: STATE_NAMES[row.STATE_ABBR ?? ''],
    DEATHS_DIRECT: row.DEATHS,
    INJURIES_DIRECT: row.INJURIES,
    ...row,
    ...formatTimeColumns('BEGIN', readLocalTimeMs(row, 'BEGIN')),
    ...formatTimeColumns('END', readLocalTimeMs(row, 'END')),
  };
}

/** The local time, encoded as if it were UTC. NaN when the row has none. */
function readLocalTimeMs(row: CsvRow, prefix: 'BEGIN' | 'END'): number {
  const timestamp = row[`${prefix}_TIMESTAMP`];
  if (timestamp) return Number(timestamp) * MS_PER_SECOND;
  const dateTime = row[`${prefix}_DATE_TIME`];
  if (dateTime) return Date.parse(`${dateTime.replace(/-(\d\d) /, '-20$1 ')} UTC`);
  const date = row[`${prefix}_DATE`];
  const time = row[`${prefix}_TIME`]?.padStart(4, '0');
  return date && time ? Date.parse(`${date} ${time.slice(0, 2)}:${time.slice(2)} UTC`) : NaN;
}

function formatTimeColumns(prefix: 'BEGIN' | 'END', timeMs: number): CsvRow {
  if (Number.isNaN(timeMs)) return {};
  const digits = new Date(timeMs).toISOString().replace(/\D/g, '');
  return {
    [`${prefix}_YEARMONTH`]: digits.slice(0, 6),
    [`${prefix}_DAY`]: digits.slice(6, 8),
    [`${prefix}_TIME`]: digits.slice(8, 12),
  };
}

/** The compiled tracks carry the Storm Events narrative of a whole tornado, as one row. */
function createRowsFromTracks(): CsvRow[] {
  return readSurveyedTracks()
    .filter(({ startTimeMs, narrative }) => narrative && startTimeMs < NATIONAL_ROWS_START_TIME_MS)
    .map((track) => {
      const { coordinates } = track.geometry;
      const [beginLon, beginLat] = coordinates[0]?.map(String) ?? [];
      const [endLon, endLat] = coordinates.at(-1)?.map(String) ?? [];
      return {
        EVENT_TYPE: 'Tornado',
        STATE: STATE_NAMES[track.state_1 ?? ''],
        CZ_TIMEZONE: 'GMT',
        ...formatTimeColumns('BEGIN', track.startTimeMs),
        ...formatTimeColumns('END', track.endTimeMs),
        TOR_F_SCALE: `EF${track.f_scale}`,
        BEGIN_LAT: beginLat,
        BEGIN_LON: beginLon,
        END_LAT: endLat,
        END_LON: endLon,
        EVENT_NARRATIVE: track.narrative ?? '',
      };
    });
}
