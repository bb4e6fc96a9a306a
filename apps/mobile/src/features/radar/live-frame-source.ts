import { decodePatch } from '@tornado/model/patch';
import { getPatchPath, scanDetailSchema, scanListSchema } from '@tornado/model/radar-api';

import type { ApiClient } from '../../services/api-client';
import type { FrameSource } from '../viewer/frames/frame-source';

/** A site's newest scans. Live radar is free, so no request waits for a session token. */
export function createLiveFrameSource(api: ApiClient): FrameSource {
  return {
    key: 'live',
    isLive: true,
    fetchScanList(siteId, signal) {
      const options = { signal, isAnonymous: true };
      return api.requestJson(`/sites/${siteId}/scans`, scanListSchema, options);
    },
    fetchScanDetail(siteId, { scanId }, signal) {
      const path = `/sites/${siteId}/scans/${scanId}`;
      return api.requestJson(path, scanDetailSchema, { signal, isAnonymous: true });
    },
    async fetchPatch(address, signal) {
      const options = { signal, isAnonymous: true };
      return decodePatch(await api.requestBytes(getPatchPath(address), options));
    },
    fetchAnalysis(path, schema, signal) {
      return api.requestJson(path, schema, { signal, isAnonymous: true });
    },
  };
}
