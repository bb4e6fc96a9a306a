import type { ParsedFeatures } from '@tornado/formats/feature-collection';
import { parseIemReports, parseIemReportsWithFloods } from '@tornado/formats/reports/iem-reports';
import type { FloodReport } from '@tornado/model/road-flood';
import {
  REPORT_DISPLAY_DURATION_MS,
  STORM_REPORTS_ENDPOINT,
  type StormReport,
} from '@tornado/model/storm-report';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import { registerFeedRoute } from '../feeds/feed-route.ts';
import type { Feed } from '../feeds/feed.ts';
import type { App } from '../http/app.ts';
import { fetchFeatures } from '../upstream/fetch-features.ts';
import type { ProviderContext } from '../upstream/provider-context.ts';

const LIVE_LOOP_DURATION_MS = MS_PER_HOUR;

/** Each list is newest first. */
export interface ReportState {
  stormReports: StormReport[];
  floodReports: FloodReport[];
}

/** IEM ignores zone offsets, so times are sent in UTC. */
function formatIemTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 16)}Z`;
}

async function fetchReports<Report>(
  context: ProviderContext,
  startTimeMs: number,
  endTimeMs: number,
  parseReports: (json: unknown) => ParsedFeatures<Report>,
): Promise<Report[]> {
  const url = `${context.settings.IEM_URL}/geojson/lsr.geojson`;
  const query = { sts: formatIemTime(startTimeMs), ets: formatIemTime(endTimeMs) };
  return (await fetchFeatures(context, url, { query }, parseReports)).items;
}

/** The whole nation's reports between two times, newest first. */
export function fetchStormReports(
  context: ProviderContext,
  startTimeMs: number,
  endTimeMs: number,
): Promise<StormReport[]> {
  return fetchReports(context, startTimeMs, endTimeMs, parseIemReports);
}

export function registerReportFeed(app: App, context: ServerContext): Feed<ReportState> {
  const feed = context.feeds.addFeed<ReportState>({
    name: 'storm-reports',
    intervalMs: MS_PER_MINUTE,
    fetchValue: async () => {
      const nowMs = context.clock.getTimeMs();
      const startTimeMs = nowMs - REPORT_DISPLAY_DURATION_MS - LIVE_LOOP_DURATION_MS;
      const endTimeMs = nowMs + MS_PER_MINUTE;
      const reports = await fetchReports(
        context,
        startTimeMs,
        endTimeMs,
        parseIemReportsWithFloods,
      );
      return {
        stormReports: reports.filter((report) => report.type !== 'flood'),
        floodReports: reports.filter((report) => report.type === 'flood'),
      };
    },
  });
  registerFeedRoute(app, {
    endpoint: STORM_REPORTS_ENDPOINT,
    summary: 'The tornado, hail and wind reports of the last four hours, newest first',
    getSnapshot: async () => {
      const snapshot = await feed.getSnapshot();
      return { ...snapshot, value: snapshot.value?.stormReports };
    },
  });
  return feed;
}
