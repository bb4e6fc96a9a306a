import { OUTLOOK_PRODUCTS } from '@tornado/model/outlook';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';

import { fetchNationalWarnings } from '../archive/iem-warning-client.ts';
import { fetchDiscussions, fetchOutlook, fetchOutlookText } from '../outlooks/outlook-client.ts';
import { fetchStormReports } from '../reports/report-feed.ts';
import { fetchActiveAlerts, fetchAlertsSince } from '../warnings/nws-client.ts';
import { fetchWatchFlags } from '../warnings/warning-feeds.ts';
import { summarizeItems, type FeedCheck } from './check.ts';

export const HAZARD_CHECKS: FeedCheck[] = [
  {
    name: 'warnings',
    async readFeed(context) {
      const alerts = await fetchActiveAlerts(context);
      return summarizeItems(
        'active alerts',
        alerts.map(({ sentTimeMs }) => sentTimeMs),
      );
    },
  },
  {
    name: 'alert-history',
    async readFeed(context) {
      const alerts = await fetchAlertsSince(context, context.clock.getTimeMs() - MS_PER_HOUR);
      return summarizeItems(
        'messages in the last hour',
        alerts.map(({ sentTimeMs }) => sentTimeMs),
      );
    },
  },
  {
    name: 'watch-flags',
    readFeed: async (context) => ({
      summary: `watches: ${(await fetchWatchFlags(context)).length}`,
    }),
  },
  {
    name: 'warning-archive',
    async readFeed(context) {
      const endTimeMs = context.clock.getTimeMs();
      const span = { startTimeMs: endTimeMs - 5 * MS_PER_MINUTE, endTimeMs };
      const versions = await fetchNationalWarnings(context, span);
      return summarizeItems(
        'warning versions',
        versions.map(({ startTimeMs }) => startTimeMs),
      );
    },
  },
  {
    name: 'storm-reports',
    async readFeed(context) {
      const nowMs = context.clock.getTimeMs();
      const reports = await fetchStormReports(context, nowMs - MS_PER_HOUR, nowMs);
      return summarizeItems(
        'reports in the last hour',
        reports.map(({ timeMs }) => timeMs),
      );
    },
  },
  {
    name: 'outlooks',
    async readFeed(context) {
      const outlooks = await Promise.all(
        OUTLOOK_PRODUCTS.map((product) => fetchOutlook(context, product)),
      );
      const expired = outlooks.find(({ expiryTimeMs }) => expiryTimeMs < context.clock.getTimeMs());
      if (expired) throw new Error(`The day ${expired.day} ${expired.kind} outlook has expired`);
      await fetchOutlookText(context, outlooks[0]!);
      return summarizeItems(
        'outlooks',
        outlooks.map(({ issueTimeMs }) => issueTimeMs),
      );
    },
  },
  {
    name: 'discussions',
    async readFeed(context) {
      const discussions = await fetchDiscussions(context);
      return summarizeItems(
        'discussions',
        discussions.map(({ issueTimeMs }) => issueTimeMs),
      );
    },
  },
];
