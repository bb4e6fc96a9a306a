import { isWithinSpan, type EventReplay } from '@tornado/model/archive-api';
import type { HistoricEvent } from '@tornado/model/historic-event';
import type { ScanSummary } from '@tornado/model/radar-api';
import { MS_PER_MINUTE } from '@tornado/model/units';
import type { RadarTarget } from '@tornado/science/catalogue/radar-target';
import { getTrackPosition } from '@tornado/science/life-chart/track';

import type { Database } from '../database/connection.ts';
import { getEventRecord } from '../history/event-record.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { ScanCatalog } from '../radar/scan-catalog.ts';

/** A site saw the event if it has a scan this close to the event's middle. */
const MAX_FOCUS_OFFSET_MS = 10 * MS_PER_MINUTE;

/** Rejects with a 404 ApiError for an unknown event, and for one outside the radar era. */
export type GetEventReplay = (eventId: string) => Promise<EventReplay>;

export function createEventReplayReader(database: Database, catalog: ScanCatalog): GetEventReplay {
  return async (eventId) => {
    const { event, radarTarget: target } = await getEventRecord(database, eventId);
    if (!event.isRadarEra || target.siteIds.length === 0) {
      throw createNotFoundError(`${eventId} has no radar`);
    }
    const track = { points: target.track, isTimeEstimated: target.isTrackTimeEstimated };
    const { siteId, scans } = await selectSite(catalog, target);
    const timeMs = findNearestScanTimeMs(scans, target.focus.timeMs);
    return {
      eventId,
      title: getTitle(event),
      siteId,
      startTimeMs: target.startTimeMs,
      endTimeMs: target.endTimeMs,
      focus: { ...getTrackPosition(track, timeMs), timeMs },
      track,
      hasLifeChart: event.type === 'tornado',
    };
  };
}

/** The nearest site that saw the event; else the nearest with any scan; else the nearest. */
async function selectSite(catalog: ScanCatalog, target: RadarTarget) {
  const focusSpan = {
    startTimeMs: target.focus.timeMs - MAX_FOCUS_OFFSET_MS,
    endTimeMs: target.focus.timeMs + MAX_FOCUS_OFFSET_MS,
  };
  const candidates: { siteId: string; scans: ScanSummary[] }[] = [];
  for (const siteId of target.siteIds) {
    const scans = await catalog.listScansBetween(siteId, target.startTimeMs, target.endTimeMs);
    if (scans.some((scan) => isWithinSpan(scan.startTimeMs, focusSpan))) return { siteId, scans };
    candidates.push({ siteId, scans });
  }
  return candidates.find(({ scans }) => scans.length > 0) ?? candidates[0]!;
}

/** Returns `timeMs` itself when there are no scans. */
function findNearestScanTimeMs(scans: ScanSummary[], timeMs: number): number {
  const offsetsMs = scans.map(({ startTimeMs }) => Math.abs(startTimeMs - timeMs));
  return scans[offsetsMs.indexOf(Math.min(...offsetsMs))]?.startTimeMs ?? timeMs;
}

function getTitle(event: HistoricEvent): string {
  return event.type === 'tornado' ? `${event.name} ${event.rating}` : event.name;
}
