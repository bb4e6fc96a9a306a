import { useQuery } from '@tanstack/react-query';

import { NetworkError } from '../../../services/api-client';
import { useIsOnline } from '../../../services/use-device-status';
import { getScanListQuery } from '../use-frame-loading';
import { useViewerSession, useViewerState } from '../viewer-context';

interface ScanListStatus {
  status: 'loading' | 'offline' | 'failed' | 'empty' | 'loaded';
  /** The server's time at the last successful fetch; 0 before the first. */
  fetchTimeMs: number;
  retryLoading: () => void;
}

/** Observes the scan list that the provider fetches. */
export function useScanListStatus(): ScanListStatus {
  const { source, loader } = useViewerSession();
  const siteId = useViewerState((state) => state.site.id);
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    ...getScanListQuery(source, siteId),
    enabled: false,
  });

  const getStatus = () => {
    if ((source.isLive && !isOnline) || error instanceof NetworkError) return 'offline';
    if (error) return 'failed';
    if (!data) return 'loading';
    return data.scans.length === 0 ? 'empty' : 'loaded';
  };
  const retryLoading = () => {
    loader.retryFailedDownloads();
    void refetch();
  };
  return { status: getStatus(), fetchTimeMs: data?.serverTimeMs ?? 0, retryLoading };
}
