import { useQuery } from '@tanstack/react-query';
import { getSoundingPath, soundingSchema, type SoundingRequest } from '@tornado/model/sounding';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { ApiError, NetworkError } from '../../services/api-client';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-device-status';

/** The server is busy for several seconds while another of its processes decodes the hour. */
const MAX_BUSY_RETRY_COUNT = 5;

function shouldRetry(failureCount: number, error: Error): boolean {
  if (error instanceof NetworkError) return failureCount === 0;
  return error instanceof ApiError && error.code === 'busy' && failureCount < MAX_BUSY_RETRY_COUNT;
}

export function useSounding(request: SoundingRequest) {
  const { api } = useServices();
  const path = getSoundingPath(request);
  return useQuery({
    queryKey: ['sounding', path],
    queryFn: ({ signal }) => api.requestJson(path, soundingSchema, { signal }),
    enabled: useIsOnline(),
    staleTime: MS_PER_MINUTE,
    retry: shouldRetry,
  });
}
