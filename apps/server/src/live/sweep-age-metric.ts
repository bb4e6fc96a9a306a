import { getScanStartTimeMs } from '@tornado/model/radar-api';
import { MS_PER_SECOND } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import type { LiveVolumes } from './live-volumes.ts';
import type { SocketHub } from './socket-hub.ts';

/** Each process reports the sites of its own sockets, whose volumes it holds in memory anyway. */
export function addSweepAgeMetric(
  { metrics, clock }: ServerContext,
  hub: SocketHub,
  liveVolumes: LiveVolumes,
): void {
  async function getNewestSweepTimeMs(siteId: string): Promise<number> {
    const logged = (await liveVolumes.listLoggedVolumes(siteId)).at(-1);
    if (!logged) return -Infinity;
    const cuts = (await liveVolumes.loadVolume(logged))?.detail.cuts ?? [];
    const sweepTimesMs = cuts.flatMap((cut) => Object.values(cut.sweepTimesMs));
    return Math.max(getScanStartTimeMs(logged.scanId), ...sweepTimesMs);
  }

  metrics.addGauge({
    name: 'tornado_sweep_age_seconds',
    help: 'Time since the start of the newest live sweep of each watched site; +Inf without one',
    labelName: 'site',
    readValues: async () => {
      const agesBySiteId: Record<string, number> = {};
      for (const siteId of hub.watchedSiteIds) {
        const sweepTimeMs = await getNewestSweepTimeMs(siteId);
        agesBySiteId[siteId] = (clock.getTimeMs() - sweepTimeMs) / MS_PER_SECOND;
      }
      return agesBySiteId;
    },
  });
}
