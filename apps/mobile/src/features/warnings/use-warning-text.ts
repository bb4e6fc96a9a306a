import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { FEED_RETRY_INTERVAL_MS } from '@tornado/model/feed';
import { BYTES_PER_MB } from '@tornado/model/units';
import { warningTextSchema } from '@tornado/model/warning';

import { createBlobCache } from '../../services/blob-cache';
import { getPollIntervalMs } from '../../services/retry-policy';
import { useServices, type Services } from '../../services/services';

const MAX_CACHE_BYTES = BYTES_PER_MB;
/** A view of the whole nation must not download every text. */
const MAX_PREFETCH_COUNT = 12;

function createTextQuery(services: Services, textPath: string) {
  return queryOptions({
    queryKey: ['warning-text', textPath],
    queryFn: async ({ signal }) => {
      const cache = createBlobCache(services, 'warning-texts', MAX_CACHE_BYTES);
      const blob = await cache.getBlob(textPath);
      if (blob) return new TextDecoder().decode(blob.bytes);

      const { text } = await services.api.requestJson(textPath, warningTextSchema, {
        signal,
        isAnonymous: true,
      });
      await cache.putBlob(textPath, new TextEncoder().encode(text));
      return text;
    },
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      getPollIntervalMs(state.status === 'error' && FEED_RETRY_INTERVAL_MS, state.error),
  });
}

export function useWarningText(textPath: string) {
  return useQuery(createTextQuery(useServices(), textPath));
}

/** Stores the first texts of `textPaths`, so that they can be read after the signal is lost. */
export function useWarningTextPrefetch(textPaths: string[]): void {
  const services = useServices();
  useQueries({
    queries: [...new Set(textPaths)].slice(0, MAX_PREFETCH_COUNT).map((textPath) => ({
      ...createTextQuery(services, textPath),
      notifyOnChangeProps: [],
    })),
  });
}
