import type { Clock } from '@tornado/model/clock';
import type { FastifyInstance } from 'fastify';

import type { Simulator } from '../../simulation/simulator.ts';
import type { WatchedSites } from '../watched-sites.ts';
import { createAlertFeatures, type AlertFeature } from './alert-feature.ts';
import { listRecordedAlerts } from './recorded-alerts.ts';
import { simulateWarnings, simulateWatch } from './simulated-alerts.ts';

export const NWS_API_PATH = '/nws';

export interface AlertSources {
  clock: Clock;
  simulator: Simulator;
  watchedSites: WatchedSites;
}

interface HistoryQuery {
  start: string;
  limit: string;
  cursor?: string;
}

/** The alert routes of api.weather.gov. A message is listed once the clock reaches its time. */
export function registerNwsApi(
  app: FastifyInstance,
  { clock, simulator, watchedSites }: AlertSources,
) {
  const addedAlerts: AlertFeature[] = [];

  function listSentAlerts(): AlertFeature[] {
    const nowMs = clock.getTimeMs();
    const simulatedAlerts = watchedSites
      .listSites()
      .flatMap((site) => [
        ...simulateWarnings(simulator.getScene(site, nowMs)),
        ...createAlertFeatures([simulateWatch(site, nowMs)]),
      ]);
    return [...addedAlerts, ...simulatedAlerts, ...listRecordedAlerts(nowMs)].filter(
      ({ properties }) => Date.parse(properties.sent) <= nowMs,
    );
  }

  app.get(`${NWS_API_PATH}/alerts/active`, () => {
    const alerts = listSentAlerts();
    const supersededIds = new Set(
      alerts.flatMap(({ properties }) => properties.references.map(({ identifier }) => identifier)),
    );
    const features = alerts.filter(
      ({ properties: { id, messageType, expires } }) =>
        messageType !== 'Cancel' &&
        !supersededIds.has(id) &&
        Date.parse(expires) > clock.getTimeMs(),
    );
    return { type: 'FeatureCollection', features };
  });

  app.get<{ Querystring: HistoryQuery }>(`${NWS_API_PATH}/alerts`, ({ query, host }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + Number(query.limit);
    const features = listSentAlerts()
      .filter(({ properties }) => Date.parse(properties.sent) >= Date.parse(query.start))
      .slice(startIndex, endIndex);
    const next = `http://${host}${NWS_API_PATH}/alerts?cursor=${endIndex}`;
    return { type: 'FeatureCollection', features, pagination: { next } };
  });

  return {
    addAlerts: (alerts: AlertFeature[]) => void addedAlerts.push(...alerts),
    clearAddedAlerts: () => void addedAlerts.splice(0),
  };
}
