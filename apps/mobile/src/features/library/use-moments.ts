import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../../services/services';
import { LIBRARY_QUERY_KEY } from './library-schema';
import { createMomentStore } from './moment-store';

export function useMomentStore() {
  const { storage } = useServices();
  return useMemo(() => createMomentStore(storage), [storage]);
}

export function useMoments() {
  const store = useMomentStore();
  return useQuery({
    queryKey: [...LIBRARY_QUERY_KEY, 'moments'],
    queryFn: () => store.listMoments(),
    staleTime: Infinity,
  });
}

/** Returns the function to call after a change to moments or shares. */
export function useRefreshLibrary(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: LIBRARY_QUERY_KEY });
}
