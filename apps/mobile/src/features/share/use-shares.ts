import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices, type Services } from '../../services/services';
import { useIsForeground, useIsOnline } from '../../services/use-device-status';
import { LIBRARY_QUERY_KEY } from '../library/library-schema';
import { createShareQueue, getShareItem, type ShareQueue } from './share-queue';

const DELETION_RETRY_INTERVAL_MS = MS_PER_MINUTE;

const queuesByClient = new WeakMap<QueryClient, ShareQueue>();

function getShareQueue(services: Services, queryClient: QueryClient): ShareQueue {
  const queue =
    queuesByClient.get(queryClient) ??
    createShareQueue(services, () =>
      queryClient.invalidateQueries({ queryKey: LIBRARY_QUERY_KEY }),
    );
  queuesByClient.set(queryClient, queue);
  return queue;
}

/** The app's one queue. An upload continues after the screen that started it has closed. */
export function useShareQueue(): ShareQueue {
  return getShareQueue(useServices(), useQueryClient());
}

export function useShares() {
  const queue = useShareQueue();
  const uploads = useStore(queue.uploads);
  const { data, isError, refetch } = useQuery({
    queryKey: [...LIBRARY_QUERY_KEY, 'shares'],
    queryFn: queue.listShares,
    staleTime: Infinity,
  });
  return {
    shares: data?.map((record) => getShareItem(record, uploads[record.id])),
    isError,
    refetch,
  };
}

export function useHasPendingDeletions(): boolean {
  const { data = [] } = useQuery({
    queryKey: [...LIBRARY_QUERY_KEY, 'pending-deletions'],
    queryFn: useShareQueue().listPendingDeletions,
    staleTime: Infinity,
  });
  return data.length > 0;
}

/** Completes the deletions that were made offline, in this or an earlier run of the app. */
export function useShareDeletionRetry(): void {
  const queue = useShareQueue();
  const hasPendingDeletions = useHasPendingDeletions();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!hasPendingDeletions || !isOnline || !isForeground) return;
    void queue.sendDeletions();
    const timer = setInterval(() => void queue.sendDeletions(), DELETION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queue, hasPendingDeletions, isOnline, isForeground]);
}
