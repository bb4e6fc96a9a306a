import { decodePatch } from '@tornado/model/patch';
import { getPatchPath, scanDetailSchema, scanListSchema } from '@tornado/model/radar-api';

import { ApiError, type ApiClient } from '../../services/api-client';
import type { FrameSource } from '../viewer/frames/frame-source';

/** Not found, and unprocessable: the file is gone or holds no readable sweep. */
const UNREADABLE_STATUSES = [404, 422];

/** A site's newest scans. Live radar is free, so no request waits for a session token. */
export function createLiveFrameSource(api: ApiClient): FrameSource {
  return {
    key: 'live',
    isLive: true,
    async fetchScans(siteId, signal) {
      const options = { signal, isAnonymous: true };
      return (await api.requestJson(`/sites/${siteId}/scans`, scanListSchema, options)).scans;
    },
    async fetchScanDetail(siteId, { scanId }, signal) {
      const path = `/sites/${siteId}/scans/${scanId}`;
      try {
        return await api.requestJson(path, scanDetailSchema, { signal, isAnonymous: true });
      } catch (error) {
        if (error instanceof ApiError && UNREADABLE_STATUSES.includes(error.status)) return null;
        throw error;
      }
    },
    async fetchPatch(address, signal) {
      const options = { signal, isAnonymous: true };
      return decodePatch(await api.requestBytes(getPatchPath(address), options));
    },
  };
}
