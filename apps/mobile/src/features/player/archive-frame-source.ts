import { getSpanFeature } from '@tornado/model/archive-access';
import { getSiteSpanPath, type SiteSpan } from '@tornado/model/archive-api';
import { isFormulaQuery } from '@tornado/model/formula-api';
import { decodePatch } from '@tornado/model/patch';
import { getPatchPath, scanDetailSchema, scanListSchema } from '@tornado/model/radar-api';
import type { z } from 'zod';

import type { ApiClient } from '../../services/api-client';
import type { FrameSource } from '../viewer/frames/frame-source';

/** Any site's scans during the hours of `span`. */
export function createArchiveFrameSource(api: ApiClient, span: SiteSpan): FrameSource {
  const isFeatured = getSpanFeature(span) === 'featuredStorms';
  // A featured storm is requested without a token, so that shared caches can answer.
  const getOptions = (path: string, signal: AbortSignal) => ({
    signal,
    isAnonymous: isFeatured && path.includes(`/sites/${span.siteId}/`),
  });
  const fetchJson = <Value>(path: string, schema: z.ZodType<Value>, signal: AbortSignal) =>
    api.requestJson(path, schema, getOptions(path, signal));

  return {
    key: `archive/${span.startTimeMs}-${span.endTimeMs}`,
    isLive: false,
    fetchScanList: (siteId, signal) =>
      fetchJson(getSiteSpanPath({ ...span, siteId }, 'scans'), scanListSchema, signal),
    fetchScanDetail: (siteId, { scanId }, signal) =>
      fetchJson(`/sites/${siteId}/scans/${scanId}`, scanDetailSchema, signal),
    async fetchPatch(address, signal) {
      const path = getPatchPath(address);
      const options = isFormulaQuery(address.product) ? { signal } : getOptions(path, signal);
      return decodePatch(await api.requestBytes(path, options));
    },
    fetchAnalysis: fetchJson,
  };
}
