import { randomUUID } from 'node:crypto';

import { startBackend } from '@tornado/dev/backend';
import { selectActiveWarnings } from '@tornado/model/warning';
import pg from 'pg';

/** In the order of their dependencies. */
const FEED_NAMES = ['watch-flags', 'alert-history', 'warnings', 'push-delivery', 'push-receipts'];

/**
 * A backend on a stopped clock, for a file's tests to share through `resetState`. Unless
 * `environment` sets SERVER_ROLE, it polls only when a test tells it to.
 */
export async function startWarningBackend(startTimeMs: number, environment = {}) {
  let timeMs = startTimeMs;
  const clock = { getTimeMs: () => timeMs };
  const backend = await startBackend({
    clock,
    environment: { WORKER_THREADS: '1', SERVER_ROLE: 'api', ...environment },
  });

  async function runQuery(query: string) {
    const client = new pg.Client(backend.environment.DATABASE_URL);
    await client.connect();
    return (await client.query(query).finally(() => client.end())).rows;
  }

  const getJson = async (path: string) => (await fetch(backend.url + path)).json();
  return {
    ...backend,
    clock,
    getJson,
    runQuery,
    async resetState() {
      timeMs = startTimeMs;
      backend.weather.clearAddedAlerts();
      backend.weather.clearFaults();
      backend.weather.requestUrls.length = 0;
      backend.push.clearFaults();
      backend.push.messages.length = 0;
      await runQuery(`
        delete from feed_states;
        delete from alert_messages;
        delete from push_subscriptions;
        delete from push_deliveries;
      `);
    },
    getActiveWarnings: async () => selectActiveWarnings((await getJson('/warnings')).value, timeMs),
    setTime: (newTimeMs: number) => (timeMs = newTimeMs),
    /** Moves the clock, and runs the polls that have become due. */
    async advanceTime(durationMs: number) {
      timeMs += durationMs;
      await backend.feeds.pollDueFeeds();
    },
    /** Moves the clock, polls the warnings and sends their pushes. */
    async pollAt(newTimeMs: number) {
      timeMs = newTimeMs;
      await backend.feeds.pollFeeds(FEED_NAMES);
    },
    createInstall() {
      const pushToken = `ExponentPushToken[${randomUUID()}]`;
      const headers = { 'x-install-id': randomUUID(), 'x-device-secret': randomUUID() };
      const url = `${backend.url}/push-subscription`;
      return {
        pushToken,
        subscribe: (places, fields = {}) =>
          fetch(url, {
            method: 'PUT',
            headers: { ...headers, 'content-type': 'application/json' },
            body: JSON.stringify({
              pushToken,
              timeZone: 'America/Chicago',
              events: ['tornadoWarning'],
              places,
              ...fields,
            }),
          }),
        unsubscribe: () => fetch(url, { method: 'DELETE', headers }),
        listTitles: () =>
          backend.push.messages.filter(({ to }) => to === pushToken).map(({ title }) => title),
      };
    },
  };
}
