// Tornado warnings for the simulated storms, in the form of IEM's polygon archive.
import { WARNING_ARCHIVE_START_MS } from '@tornado/model/archive-api';
import { LRUCache } from 'lru-cache';

import { listArchivedStorms, type ArchivedStorm } from '../../simulation/archive-scene.ts';
import type { Scene } from '../../simulation/scene.ts';
import { isNearRecordedDay } from '../recorded-volumes.ts';
import type { AlertOptions } from './alert-feature.ts';
import type { PolygonFeature } from './recorded-alerts.ts';
import { simulateTornadoWarnings } from './simulated-alerts.ts';

export const SIMULATED_PRODUCT_SUFFIX = '-SIMSIM';

type SiteStorm = Pick<ArchivedStorm, 'site' | 'supercell'>;

/** Writing each message searches every county, which is too slow to repeat for each request. */
const polygonCache = new LRUCache<string, PolygonFeature[], SiteStorm>({
  max: 100,
  memoMethod: (_key, _staleFeatures, { context: { site, supercell } }) =>
    simulateTornadoWarnings(site, supercell).flatMap((messages) =>
      messages.map((message, index) => createPolygonFeature(message, messages[index + 1])),
    ),
});

/** None where they could pass for a recording's, or where IEM itself has nothing. */
function hasSimulatedWarnings(timeMs: number): boolean {
  return timeMs >= WARNING_ARCHIVE_START_MS && !isNearRecordedDay(timeMs);
}

export function listWarnedStorms(timeMs: number): ArchivedStorm[] {
  return hasSimulatedWarnings(timeMs) ? listArchivedStorms(timeMs) : [];
}

/** For the archived tornadoes at `timeMs`, and for the other storms of `watchedScenes`. */
export function listSimulatedPolygons(timeMs: number, watchedScenes: Scene[]): PolygonFeature[] {
  if (!hasSimulatedWarnings(timeMs)) return [];
  const watchedStorms = watchedScenes.flatMap(({ site, supercells }) =>
    supercells.map((supercell) => ({ site, supercell })),
  );
  // A watched site can see an archived tornado, which must not be warned for twice.
  const stormsByKey = new Map(
    [...watchedStorms, ...listArchivedStorms(timeMs)].map((storm) => [
      JSON.stringify(storm.supercell),
      storm,
    ]),
  );
  return [...stormsByKey].flatMap(([key, storm]) => polygonCache.memo(key, { context: storm }));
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
