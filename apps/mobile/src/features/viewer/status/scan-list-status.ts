import { createContext, use } from 'react';

export interface ScanListStatus {
  status: 'loading' | 'offline' | 'failed' | 'empty' | 'loaded';
  error: Error | null;
  /** The server's time at the last successful fetch; 0 before the first. */
  fetchTimeMs: number;
  retryLoading: () => void;
}

export const ScanListStatusContext = createContext<ScanListStatus | undefined>(undefined);

export function useScanListStatus(): ScanListStatus {
  const status = use(ScanListStatusContext);
  if (!status) throw new Error('useScanListStatus requires a ViewerProvider');
  return status;
}
