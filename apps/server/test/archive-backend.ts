import { startBackend } from '@tornado/dev/backend';
import { createClockStartingAt } from '@tornado/dev/clock';
import { getEventReplayPath } from '@tornado/model/archive-api';
import { getLifeChartPath } from '@tornado/model/life-chart';
import { vi } from 'vitest';

const CHART_TIMEOUT_MS = 120_000;

/** A backend whose requests carry a Pro session unless they pass other headers. */
export async function startArchiveBackend(environment = {}) {
  const clock = createClockStartingAt(Date.parse('2026-05-12T22:06Z'));
  const backend = await startBackend({ clock, environment });
  const proSession = await backend.createSession('pro');

  const request = (path, headers = proSession.headers) => fetch(backend.url + path, { headers });
  const fetchJson = async (path) => (await request(path)).json();

  return {
    ...backend,
    request,
    fetchJson,
    fetchReplay: (eventId) => fetchJson(getEventReplayPath(eventId)),
    waitForChart: (eventId, status = 'complete') =>
      vi.waitUntil(
        async () => {
          const chart = await fetchJson(getLifeChartPath(eventId));
          return chart.status === status && chart;
        },
        { timeout: CHART_TIMEOUT_MS, interval: 200 },
      ),
  };
}
