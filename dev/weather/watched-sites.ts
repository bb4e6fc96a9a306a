import type { Clock } from '@tornado/model/clock';
import type { RadarSite } from '@tornado/model/site';
import { findSite } from '@tornado/model/sites';
import { MS_PER_DAY } from '@tornado/model/units';
import type { FastifyInstance } from 'fastify';

import { isNearRecordedAlerts } from './alerts/recorded-alerts.ts';
import { parseLevel2Prefix } from './level2-key.ts';
import { isNearRecordedDay } from './recorded-volumes.ts';

export type WatchedSites = ReturnType<typeof trackWatchedSites>;

/**
 * Every site has its own simulated storms, so a national feed describes only those of the sites
 * whose scans for today have been listed.
 */
export function trackWatchedSites(app: FastifyInstance, clock: Clock) {
  const sites = new Set<RadarSite>();
  const listeners: (() => void)[] = [];

  function addSite(siteId: string): void {
    const site = findSite(siteId);
    if (!site || sites.has(site)) return;
    sites.add(site);
    for (const listener of listeners) listener();
  }

  app.addHook<{ Querystring: { prefix?: string } }>('onRequest', (request, _reply, done) => {
    const siteDay = parseLevel2Prefix(request.query.prefix ?? '');
    if (siteDay && clock.getTimeMs() - siteDay.dayStartMs < MS_PER_DAY) addSite(siteDay.siteId);
    done();
  });

  return {
    addSite,
    /** Empty while a recorded day is replayed, so that real and simulated alerts never mix. */
    listSites: () => {
      const nowMs = clock.getTimeMs();
      return isNearRecordedDay(nowMs) || isNearRecordedAlerts(nowMs) ? [] : [...sites];
    },
    addChangeListener: (listener: () => void) => void listeners.push(listener),
  };
}
