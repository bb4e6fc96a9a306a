import type { EncodedCatalogue } from '@tornado/model/catalogue-encoding';
import type { Survey, WarningTimeline } from '@tornado/model/dossier';
import type { HistoricEvent } from '@tornado/model/historic-event';

import type { Database } from '../database/connection.ts';

type HistoryTables = {
  historySources: { name: string; version: string; gzippedItems: Buffer };
  /** At most one row: `historyEvents` as the app downloads it. */
  historyCatalogue: EncodedCatalogue;
  historyEvents: { id: string; event: HistoricEvent; survey: Survey | null };
  /** What takes a request per event. An event has no row until its requests have succeeded. */
  historyEventChecks: {
    eventId: string;
    hasScans: boolean;
    warningTimeline: WarningTimeline | null;
  };
};

export function getHistoryDatabase(database: Database) {
  return database.$extendTables<HistoryTables>();
}
