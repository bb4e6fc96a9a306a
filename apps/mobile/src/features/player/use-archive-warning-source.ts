import { useQuery } from '@tanstack/react-query';
import { getSpanFeature } from '@tornado/model/archive-access';
import {
  getArchivedWarningTextPath,
  getSiteSpanPath,
  type SiteSpan,
  type TimeSpan,
} from '@tornado/model/archive-api';
import { FEED_RETRY_INTERVAL_MS } from '@tornado/model/feed';
import { STORM_REPORTS_ENDPOINT } from '@tornado/model/storm-report';
import { ACTIVE_WARNINGS_ENDPOINT, type Warning } from '@tornado/model/warning';
import { useMemo } from 'react';
import type { z } from 'zod';

import { getPollIntervalMs } from '../../services/retry-policy';
import { useServices } from '../../services/services';
import type { FeedState } from '../feeds/use-feed';
import { useViewerState } from '../viewer/viewer-context';
import type { WarningSource } from '../warnings/warning-source';

function getTextPath({ textIds: [productId = ''] }: Warning): string {
  return getArchivedWarningTextPath(productId);
}

/** The warnings, watches and reports of the hours being replayed. It reads no live feed. */
export function useArchiveWarningSource({ startTimeMs, endTimeMs }: TimeSpan): WarningSource {
  const span = { siteId: useViewerState((state) => state.site.id), startTimeMs, endTimeMs };
  const warnings = useArchivedFeed(span, 'warnings', ACTIVE_WARNINGS_ENDPOINT.valueSchema);
  const watches = useArchivedFeed(span, 'watches', ACTIVE_WARNINGS_ENDPOINT.valueSchema);
  const reports = useArchivedFeed(span, 'storm-reports', STORM_REPORTS_ENDPOINT.valueSchema);
  return useMemo(() => {
    // Watches wait for the warnings: alone, they would imply that no warning was in force.
    const value = warnings.value && [...warnings.value, ...(watches.value ?? [])];
    return { warnings: { ...warnings, value }, watches, reports, getTextPath };
  }, [warnings, watches, reports]);
}

function useArchivedFeed<Value>(
  span: SiteSpan,
  resource: 'warnings' | 'watches' | 'storm-reports',
  schema: z.ZodType<Value>,
): FeedState<Value> {
  const { api } = useServices();
  const path = getSiteSpanPath(span, resource);
  const isAnonymous = getSpanFeature(span) === 'featuredStorms';
  const { data, isError, refetch } = useQuery({
    queryKey: ['archived-feed', path],
    queryFn: ({ signal }) => api.requestJson(path, schema, { signal, isAnonymous }),
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      getPollIntervalMs(state.status === 'error' && FEED_RETRY_INTERVAL_MS, state.error),
  });

  return useMemo(() => {
    const missingFreshness = isError ? 'unavailable' : 'loading';
    const freshness = data === undefined ? missingFreshness : 'fresh';
    return { value: data, freshness, lastSuccessTimeMs: null, refetchValue: () => refetch() };
  }, [data, isError, refetch]);
}
