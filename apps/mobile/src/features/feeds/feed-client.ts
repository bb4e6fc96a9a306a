import {
  createFeedResponseSchema,
  type FeedEndpoint,
  type FeedResponse,
} from '@tornado/model/feed';
import { BYTES_PER_MB } from '@tornado/model/units';

import { createBlobCache } from '../../services/blob-cache';
import type { Services } from '../../services/services';

const MAX_CACHE_BYTES = 8 * BYTES_PER_MB;

/** Requests one feed, and keeps its last response across launches. */
export function createFeedClient<Value>(services: Services, endpoint: FeedEndpoint<Value>) {
  const cache = createBlobCache(services, 'feeds', MAX_CACHE_BYTES);
  const responseSchema = createFeedResponseSchema(endpoint);

  return {
    /** Null when nothing is stored, or what is stored does not match the schema. */
    readStoredResponse: async (): Promise<FeedResponse<Value> | null> => {
      const blob = await cache.getBlob(endpoint.path);
      if (!blob) return null;
      return (
        responseSchema.safeParse(JSON.parse(new TextDecoder().decode(blob.bytes))).data ?? null
      );
    },

    /** Downloads the value only if it differs from that of `previous`. */
    fetchResponse: async (
      previous: FeedResponse<Value> | null | undefined,
      options: { signal?: AbortSignal; isAnonymous: boolean },
    ): Promise<FeedResponse<Value>> => {
      const update = await services.api.requestJson(endpoint.path, responseSchema, {
        ...options,
        query: previous?.revision ? { revision: previous.revision } : undefined,
      });
      // A server without a successful poll knows less than the stored response does.
      if (update.revision === null) {
        return previous?.revision ? { ...previous, hasError: true } : update;
      }

      const response = { ...update, value: update.value ?? previous?.value };
      const hasChanged =
        response.lastSuccessTimeMs !== previous?.lastSuccessTimeMs ||
        response.hasError !== previous.hasError;
      if (hasChanged) {
        void cache.putBlob(endpoint.path, new TextEncoder().encode(JSON.stringify(response)));
      }
      return response;
    },
  };
}
