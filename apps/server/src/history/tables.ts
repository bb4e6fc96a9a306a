import type { EncodedCatalogue } from '@tornado/model/catalogue-encoding';
import type { Survey, WarningTimeline } from '@tornado/model/dossier';
import type { HistoricEvent } from '@tornado/model/historic-event';

import type { Database } from '../database/connection.ts';

type HistoryTables = {
  historySources: { name: string; version: string; gzippedItems: Buffer };
  /** At most one row: `historyEvents` as the app downloads it. */
  historyCatalogue: EncodedCatalogue;
  historyEvents: { id: string; event: HistoricEvent; survey: Survey | null };
  /** What takes a request per event. A column is null until its request has succeeded. */
  historyEventChecks: {
    eventId: string;
    hasScans: boolean | null;
    warningTimeline: WarningTimeline | null;
  };
};

export function getHistoryDatabase(database: Database) {
  return database.$extendTables<HistoryTables>();
}
