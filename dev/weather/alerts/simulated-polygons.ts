// Warnings for the simulated storms of archived tornadoes, in the form of IEM's polygon archive.
import { WARNING_ARCHIVE_START_MS } from '@tornado/model/archive-api';
import { LRUCache } from 'lru-cache';

import { listArchivedStorms, type ArchivedStorm } from '../../simulation/archive-scene.ts';
import { isNearRecordedDay } from '../recorded-volumes.ts';
import type { AlertOptions } from './alert-feature.ts';
import type { PolygonFeature } from './recorded-alerts.ts';
import { simulateTornadoWarnings } from './simulated-alerts.ts';

export const SIMULATED_PRODUCT_SUFFIX = '-SIMSIM';

/** Writing each message searches every county, which is too slow to repeat for each request. */
const polygonCache = new LRUCache<string, PolygonFeature[], ArchivedStorm>({
  max: 100,
  memoMethod: (_eventId, _staleFeatures, { context: { site, supercell } }) =>
    simulateTornadoWarnings(site, supercell).flatMap((messages) =>
      messages.map((message, index) => createPolygonFeature(message, messages[index + 1])),
    ),
});

/** None where they could pass for a recording's, or where IEM itself has nothing. */
export function listWarnedStorms(timeMs: number): ArchivedStorm[] {
  const isSimulated = timeMs >= WARNING_ARCHIVE_START_MS && !isNearRecordedDay(timeMs);
  return isSimulated ? listArchivedStorms(timeMs) : [];
}

export function listSimulatedPolygons(timeMs: number): PolygonFeature[] {
  return listWarnedStorms(timeMs).flatMap((storm) =>
    polygonCache.memo(storm.eventId, { context: storm }),
  );
}

function createPolygonFeature(message: AlertOptions, nextMessage: AlertOptions | undefined) {
  const { office, level, sentTimeMs, expiryTimeMs, corners = [] } = message;
  const formatTime = (timeMs: number) => new Date(timeMs).toISOString();
  const timestamp = formatTime(sentTimeMs).replace(/\D/g, '').slice(0, 12);
  return {
    type: 'Feature',
    geometry: { type: 'MultiPolygon', coordinates: [[[...corners, corners[0]]]] },
    properties: {
      status: message.action,
      phenomena: 'TO',
      significance: 'W',
      wfo: office,
      eventid: message.eventNumber,
      product_id: `${timestamp}-K${office}-WFUS50${SIMULATED_PRODUCT_SUFFIX}`,
      issue: formatTime(message.issueTimeMs),
      expire: formatTime(expiryTimeMs),
      polygon_begin: formatTime(sentTimeMs),
      polygon_end: formatTime(nextMessage?.sentTimeMs ?? expiryTimeMs),
      tornadotag: level === 'base' ? 'RADAR INDICATED' : 'OBSERVED',
      is_pds: level === 'pds',
      is_emergency: level === 'emergency',
    },
  };
}
