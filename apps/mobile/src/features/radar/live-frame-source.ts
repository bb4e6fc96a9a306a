import { isFormulaQuery } from '@tornado/model/formula-api';
import { decodePatch } from '@tornado/model/patch';
import {
  getNewestPatchPath,
  getPatchPath,
  scanDetailSchema,
  scanListSchema,
  type NewestPatchAddress,
} from '@tornado/model/radar-api';

import { ApiError, NetworkError, type ApiClient } from '../../services/api-client';
import type { FrameSource } from '../viewer/frames/frame-source';
import type { RadarCache } from './radar-cache';

/** The list is a few kilobytes, so a longer wait means that the link carries nothing. */
const SCAN_LIST_TIMEOUT_MS = 10_000;

/** A captive portal, or a proxy whose server is down, answers with a page of its own. */
function isForeignResponse(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid-response';
}

interface Prefetch {
  siteId: string;
  controller: AbortController;
  response: ReturnType<typeof fetchNewestPatch>;
}

/** Resolves to undefined on failure, because the patch is then requested by its own path. */
async function fetchNewestPatch(api: ApiClient, address: NewestPatchAddress, signal: AbortSignal) {
  let path = '';
  const bytes = await api
    .requestBytes(getNewestPatchPath(address), {
      signal,
      isAnonymous: true,
      onResponseHeaders: (headers) => (path = headers.get('content-location') ?? ''),
    })
    .catch(() => undefined);
  return bytes && { path, bytes };
}

/** A site's newest scans, through the device's cache. Only custom products need a token. */
export function createLiveFrameSource(api: ApiClient, cache: RadarCache): FrameSource {
  /** Set while the last request for a list did not reach the server. */
  let networkError: NetworkError | undefined;
  let prefetch: Prefetch | undefined;

  /** Fails at once while offline, so that cached frames do not queue behind requests that hang. */
  function getRequestOptions(signal: AbortSignal, isAnonymous = true) {
    if (networkError) throw networkError;
    return { signal, isAnonymous };
  }

  return {
    key: 'live',
    isLive: true,
    async fetchScanList(siteId, signal) {
      const options = { signal, isAnonymous: true, timeoutMs: SCAN_LIST_TIMEOUT_MS };
      try {
        const scanList = await api.requestJson(`/sites/${siteId}/scans`, scanListSchema, options);
        networkError = undefined;
        return scanList;
      } catch (cause) {
        const isUnreachable = cause instanceof NetworkError || isForeignResponse(cause);
        networkError = isUnreachable
          ? new NetworkError('The server is unreachable', { cause })
          : undefined;
        throw networkError ?? cause;
      }
    },
    async fetchScanDetail(siteId, { scanId }, signal) {
      const path = `/sites/${siteId}/scans/${scanId}`;
      return await api.requestJson(path, scanDetailSchema, getRequestOptions(signal));
    },
    prefetchNewestPatch(address) {
      prefetch?.controller.abort();
      const controller = new AbortController();
      const response = fetchNewestPatch(api, address, controller.signal);
      prefetch = { siteId: address.siteId, controller, response };
    },
    async fetchPatch(address, signal) {
      const path = getPatchPath(address);
      const cachedBytes = await cache.getPatchBytes(path);
      if (cachedBytes) return decodePatch(cachedBytes);

      const options = getRequestOptions(signal, !isFormulaQuery(address.product));
      const prefetched = prefetch?.siteId === address.siteId ? await prefetch.response : undefined;
      const bytes =
        prefetched?.path === path ? prefetched.bytes : await api.requestBytes(path, options);
      const patch = decodePatch(bytes);
      void cache.putPatchBytes(path, bytes);
      return patch;
    },
    // Official markers and storm motion can still change, so the cache is only a fallback.
    async fetchAnalysis(path, schema, signal) {
      try {
        const value = await api.requestJson(path, schema, getRequestOptions(signal));
        void cache.putJson(path, value);
        return value;
      } catch (error) {
        const cachedValue = await cache.getJson(path, schema);
        if (cachedValue === undefined) throw error;
        return cachedValue;
      }
    },
  };
}
