import {
  NWS_EVENT_NAMES,
  parseNwsAlerts,
  type AlertWithText,
} from '@tornado/formats/alerts/nws-alerts';
import { z } from 'zod';

import { fetchFeatures } from '../upstream/fetch-features.ts';
import type { ProviderContext } from '../upstream/provider-context.ts';

const HEADERS = { accept: 'application/geo+json' };
const PAGE_SIZE = 500;
const MAX_PAGE_COUNT = 10;

const pageSchema = z.object({
  features: z.array(z.unknown()),
  pagination: z.object({ next: z.url() }).optional().catch(undefined),
});

/** The newest message of each warning in force. Cancellations are not listed here. */
export async function fetchActiveAlerts(context: ProviderContext): Promise<AlertWithText[]> {
  const url = `${context.settings.NWS_API_URL}/alerts/active`;
  const options = { headers: HEADERS, query: { status: 'actual' } };
  return (await fetchFeatures(context, url, options, parseNwsAlerts)).items;
}

/** Every message sent since `startTimeMs`, including cancellations and superseded ones. */
export async function fetchAlertsSince(
  context: ProviderContext,
  startTimeMs: number,
): Promise<AlertWithText[]> {
  const url = `${context.settings.NWS_API_URL}/alerts`;
  const filter = {
    status: 'actual',
    event: NWS_EVENT_NAMES.join(),
    start: new Date(startTimeMs).toISOString().replace(/\.\d+Z$/, 'Z'),
    limit: PAGE_SIZE,
  };

  const alerts: AlertWithText[] = [];
  let cursor: string | undefined;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const options = { headers: HEADERS, query: { ...filter, cursor } };
    const page = await fetchFeatures(context, url, options, parseAlertPage);
    alerts.push(...page.items);
    if (!page.nextCursor) break;
    cursor = page.nextCursor;
  }
  return alerts;
}

function parseAlertPage(json: unknown) {
  const alerts = parseNwsAlerts(json);
  const { features, pagination } = pageSchema.parse(json);
  const hasNextPage = pagination && features.length >= PAGE_SIZE;
  return {
    ...alerts,
    nextCursor: hasNextPage ? new URL(pagination.next).searchParams.get('cursor') : null,
  };
}
