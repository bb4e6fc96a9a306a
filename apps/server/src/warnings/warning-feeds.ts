import { parseIemWatches } from '@tornado/formats/alerts/iem-watches';
import { buildWarningVersions } from '@tornado/formats/alerts/lifecycle';
import type { AlertMessage } from '@tornado/formats/alerts/nws-alerts';
import { isInForce } from '@tornado/formats/alerts/zone-periods';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import type { Warning } from '@tornado/model/warning';

import type { ServerContext } from '../context.ts';
import type { Feed } from '../feeds/feed.ts';
import { fetchFeatures } from '../upstream/fetch-features.ts';
import type { ProviderContext } from '../upstream/provider-context.ts';
import { AlertStore } from './alert-store.ts';
import { getCountyArea } from './county-areas.ts';
import { fetchActiveAlerts, fetchAlertsSince } from './nws-client.ts';

export const NWS_POLL_INTERVAL_MS = 30 * MS_PER_SECOND;
/** Longer than the live loop of a radar in clear-air mode. */
export const HISTORY_DURATION_MS = 3 * MS_PER_HOUR;
/** A message can be listed some minutes after the time that it states. */
const HISTORY_OVERLAP_MS = 5 * MS_PER_MINUTE;

export interface WarningState {
  versions: Warning[];
  unendedVersions: Warning[];
  /** The warnings that the NWS listed as in force. Others are held until a message ends them. */
  confirmedIds: string[];
}

export async function fetchWatchFlags(context: ProviderContext) {
  const url = `${context.settings.IEM_URL}/json/spcwatch.py`;
  return (await fetchFeatures(context, url, {}, parseIemWatches)).items;
}

/** The messages sent since the poll that started at `lastSuccessTimeMs`, or the whole history. */
export function fetchAlertHistory(context: ProviderContext, lastSuccessTimeMs: number | null) {
  const startTimeMs = Math.max(
    context.clock.getTimeMs() - HISTORY_DURATION_MS,
    (lastSuccessTimeMs ?? -Infinity) - HISTORY_OVERLAP_MS,
  );
  return fetchAlertsSince(context, startTimeMs);
}

export function createWarningState(
  allVersions: Warning[],
  activeAlerts: AlertMessage[],
  nowMs: number,
): WarningState {
  const versions = allVersions.filter(
    ({ endTimeMs, polygons }) => endTimeMs > nowMs - HISTORY_DURATION_MS && polygons.length > 0,
  );
  return {
    versions,
    unendedVersions: versions.filter(({ endTimeMs }) => endTimeMs > nowMs),
    confirmedIds: activeAlerts.filter(isInForce).map(({ warningId }) => warningId),
  };
}

/** The three sources are separate feeds, so that a slow or failed one never delays a new warning. */
export function addWarningFeeds(context: ServerContext): Feed<WarningState> {
  const { clock, feeds } = context;
  const store = new AlertStore(context.database);

  const watchFlagFeed = feeds.addFeed<Record<string, boolean>>({
    name: 'watch-flags',
    intervalMs: MS_PER_MINUTE,
    fetchValue: async (previous) => {
      const items = await fetchWatchFlags(context);
      // Flags are kept while their watch is in the history, which outlasts IEM's listing.
      const knownIds = new Set((await store.listMessages()).map(({ warningId }) => warningId));
      const keptFlags = Object.entries(previous.value ?? {}).filter(([id]) => knownIds.has(id));
      return Object.fromEntries([
        ...keptFlags,
        ...items.map(({ id, isPds }) => [id, isPds] as const),
      ]);
    },
  });

  feeds.addFeed<void>({
    name: 'alert-history',
    intervalMs: NWS_POLL_INTERVAL_MS,
    fetchValue: async ({ lastSuccessTimeMs }) =>
      store.saveAlerts(await fetchAlertHistory(context, lastSuccessTimeMs)),
  });

  return feeds.addFeed<WarningState>({
    name: 'warnings',
    intervalMs: NWS_POLL_INTERVAL_MS,
    fetchValue: async () => {
      const activeAlerts = await fetchActiveAlerts(context);
      const nowMs = clock.getTimeMs();
      await store.saveAlerts(activeAlerts);
      await store.deleteWarningsExpiredBefore(nowMs - HISTORY_DURATION_MS);

      const versions = buildWarningVersions(await store.listMessages(), {
        getZoneArea: getCountyArea,
        isPdsByWatchId: (await watchFlagFeed.getSnapshot()).value ?? {},
      });
      return createWarningState(versions, activeAlerts, nowMs);
    },
  });
}
