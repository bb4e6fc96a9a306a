import { parseIemReports } from '@tornado/formats/reports/iem-reports';
import {
  REPORT_DISPLAY_DURATION_MS,
  STORM_REPORTS_ENDPOINT,
  type StormReport,
} from '@tornado/model/storm-report';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import { registerFeedRoute } from '../feeds/feed-route.ts';
import type { App } from '../http/app.ts';
import { fetchFeatures } from '../upstream/fetch-features.ts';

const LIVE_LOOP_DURATION_MS = MS_PER_HOUR;

/** IEM ignores zone offsets, so times are sent in UTC. */
function formatIemTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 16)}Z`;
}

/** The whole nation's reports between two times, newest first. */
export async function fetchStormReports(
  context: ServerContext,
  startTimeMs: number,
  endTimeMs: number,
): Promise<StormReport[]> {
  const url = `${context.settings.IEM_URL}/geojson/lsr.geojson`;
  const query = { sts: formatIemTime(startTimeMs), ets: formatIemTime(endTimeMs) };
  return (await fetchFeatures(context, url, { query }, parseIemReports)).items;
}

export function registerReportFeed(app: App, context: ServerContext): void {
  const feed = context.feeds.addFeed({
    name: 'storm-reports',
    intervalMs: MS_PER_MINUTE,
    fetchValue: () => {
      const nowMs = context.clock.getTimeMs();
      const startTimeMs = nowMs - REPORT_DISPLAY_DURATION_MS - LIVE_LOOP_DURATION_MS;
      return fetchStormReports(context, startTimeMs, nowMs + MS_PER_MINUTE);
    },
  });
  registerFeedRoute(app, {
    endpoint: STORM_REPORTS_ENDPOINT,
    summary: 'The tornado, hail and wind reports of the last four hours, newest first',
    getSnapshot: () => feed.getSnapshot(),
  });
}
