import { setTimeout as sleep } from 'node:timers/promises';

import { WARNING_ARCHIVE_START_MS } from '@tornado/model/archive-api';
import type { WarningTimeline } from '@tornado/model/dossier';
import type { HistoricEvent } from '@tornado/model/historic-event';
import { MS_PER_HOUR } from '@tornado/model/units';
import type { BuiltCatalogue } from '@tornado/science/catalogue/build-catalogue';
import { getRadarTarget, type RadarTarget } from '@tornado/science/catalogue/radar-target';
import { createWarningTimeline } from '@tornado/science/catalogue/warning-timeline';

import { fetchWarningsAlongPath } from '../archive/iem-warning-client.ts';
import type { ServerContext } from '../context.ts';
import { ScanCatalog } from '../radar/scan-catalog.ts';
import { S3Bucket } from '../upstream/s3-bucket.ts';
import { processEvents } from './event-queue.ts';
import { getHistoryDatabase } from './tables.ts';

/** Until then the network was being built, so a site in range may not have existed yet. */
const NETWORK_COMPLETION_TIME_MS = Date.parse('1998-01-01T00:00Z');

export type ImportContext = Pick<
  ServerContext,
  'settings' | 'clock' | 'logger' | 'database' | 'httpClient'
>;

/**
 * Asks the radar bucket and the warning archive about each event that has no answer yet, featured
 * storms first and then the newest. Each answer is stored at once, so a later run continues here.
 */
export async function checkEvents(
  context: ImportContext,
  { events, surveysByEventId }: BuiltCatalogue,
): Promise<void> {
  const tables = getHistoryDatabase(context.database);
  const rows = await tables.selectFrom('historyEventChecks').select('eventId').execute();
  const checkedIds = new Set(rows.map(({ eventId }) => eventId));
  const pendingEvents = events.filter(({ id, isRadarEra }) => isRadarEra && !checkedIds.has(id));

  const scanCatalog = new ScanCatalog(
    new S3Bucket(context.httpClient, context.settings.LEVEL2_BUCKET_URL),
    context.clock,
  );
  await processEvents(context, pendingEvents, async (event) => {
    const target = getRadarTarget(event, surveysByEventId.get(event.id)?.track);
    // A later event stays in the radar era, and the player reports a gap in the archive itself.
    const hasScans =
      event.timeMs >= NETWORK_COMPLETION_TIME_MS ||
      (await checkForScans(context, scanCatalog, target));
    const warningTimeline = await fetchWarningTimeline(context, event, target);
    await tables
      .insertInto('historyEventChecks')
      .values({ eventId: event.id, hasScans, warningTimeline })
      .execute();
  });
}

async function checkForScans(
  { settings }: ImportContext,
  scanCatalog: ScanCatalog,
  target: RadarTarget,
): Promise<boolean> {
  for (const siteId of target.siteIds) {
    await sleep(settings.HISTORY_REQUEST_INTERVAL_MS);
    const scans = await scanCatalog.listScansBetween(siteId, target.startTimeMs, target.endTimeMs);
    if (scans.length > 0) return true;
  }
  return false;
}

async function fetchWarningTimeline(
  context: ImportContext,
  event: HistoricEvent,
  target: RadarTarget,
): Promise<WarningTimeline | null> {
  if (event.type !== 'tornado' || event.timeMs < WARNING_ARCHIVE_START_MS) return null;
  await sleep(context.settings.HISTORY_REQUEST_INTERVAL_MS);
  const span = { startTimeMs: target.startTimeMs - MS_PER_HOUR, endTimeMs: target.endTimeMs };
  return createWarningTimeline(
    target.track,
    await fetchWarningsAlongPath(context, target.track, span),
  );
}
