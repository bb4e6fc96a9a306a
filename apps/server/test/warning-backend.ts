import { randomUUID } from 'node:crypto';

import { startBackend } from '@tornado/dev/backend';
import { selectActiveWarnings } from '@tornado/model/warning';
import { onTestFinished } from 'vitest';

/** A backend on a stopped clock, with its first polls done. It stops when the test ends. */
export async function startWarningBackend(startTimeMs: number, environment = {}) {
  let timeMs = startTimeMs;
  const backend = await startBackend({
    clock: { getTimeMs: () => timeMs },
    environment: { WORKER_THREADS: '1', ...environment },
  });
  onTestFinished(backend.stop);
  await backend.feeds.pollDueFeeds();

  const getJson = async (path: string) => (await fetch(backend.url + path)).json();
  return {
    ...backend,
    getJson,
    getActiveWarnings: async () => selectActiveWarnings((await getJson('/warnings')).value, timeMs),
    setTime: (newTimeMs: number) => (timeMs = newTimeMs),
    /** Moves the clock, and runs the polls that have become due. */
    async advanceTime(durationMs: number) {
      timeMs += durationMs;
      await backend.feeds.pollDueFeeds();
    },
    /** Moves the clock, and polls every feed in order. */
    async pollAt(newTimeMs: number) {
      timeMs = newTimeMs;
      await backend.feeds.pollFeeds();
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
