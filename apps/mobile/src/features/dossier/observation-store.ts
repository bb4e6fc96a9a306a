import type { ObservationFile } from '@tornado/model/dossier-observations';

import type { Storage } from '../../services/database';

const OBSERVATION_SCHEMA = {
  feature: 'observations',
  migrations: [
    `CREATE TABLE observations (
       event_id TEXT NOT NULL,
       date TEXT NOT NULL,
       datatype TEXT NOT NULL,
       station TEXT NOT NULL,
       value INTEGER NOT NULL,
       station_name TEXT NOT NULL,
       distance_m INTEGER NOT NULL,
       PRIMARY KEY (event_id, datatype)
     )`,
  ],
};

export interface DailyObservations {
  stationName: string;
  distanceM: number;
  /** The local date, as YYYY-MM-DD. */
  date: string;
  highC: number | null;
  lowC: number | null;
  precipitationM: number | null;
}

interface ObservationRow extends Pick<DailyObservations, 'stationName' | 'distanceM' | 'date'> {
  datatype: string;
  value: number;
}

/** Copies the event's bundled file into SQLite on first use, and reads it from there. */
export async function readObservations(
  storage: Storage,
  eventId: string,
  loadFile: () => ObservationFile,
): Promise<DailyObservations | null> {
  const rows = await storage.getDatabase(OBSERVATION_SCHEMA).runTransaction(async (transaction) => {
    const selectRows = () =>
      transaction.getRows<ObservationRow>(
        `SELECT date, datatype, value, station_name AS stationName, distance_m AS distanceM
         FROM observations WHERE event_id = ?`,
        [eventId],
      );
    const storedRows = await selectRows();
    if (storedRows.length > 0) return storedRows;

    const { stationName, distanceM, results } = loadFile();
    for (const { date, datatype, station, value } of results) {
      const values = [eventId, date, datatype, station, value, stationName, distanceM];
      await transaction.runStatement(
        'INSERT INTO observations VALUES (?, ?, ?, ?, ?, ?, ?)',
        values,
      );
    }
    return selectRows();
  });

  if (!rows[0]) return null;
  const getValue = (datatype: string, unitsPerResult: number) => {
    const row = rows.find((candidate) => candidate.datatype === datatype);
    return row ? row.value / unitsPerResult : null;
  };
  return {
    stationName: rows[0].stationName,
    distanceM: rows[0].distanceM,
    date: rows[0].date.slice(0, 10),
    highC: getValue('TMAX', 10),
    lowC: getValue('TMIN', 10),
    precipitationM: getValue('PRCP', 10_000),
  };
}
