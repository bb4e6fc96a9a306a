import { Skia } from '@shopify/react-native-skia';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { useEffect } from 'react';

import { useServices, type Services } from '../../services/services';
import { useIsForeground, useIsOnline } from '../../services/use-device-status';
import { createTileClient } from './tile-client';
import { TileStore } from './tile-store';

const RETRY_INTERVAL_MS = MS_PER_MINUTE;

const storesByServices = new WeakMap<Services, TileStore>();

function getTileStore(services: Services): TileStore {
  const store = storesByServices.get(services) ?? new TileStore(Skia, createTileClient(services));
  storesByServices.set(services, store);
  return store;
}

/** The store that all maps share. Failed tiles are retried on reconnection and once a minute. */
export function useTileStore(): TileStore {
  const store = getTileStore(useServices());
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    store.retryFailedDownloads();
    const timer = setInterval(() => store.retryFailedDownloads(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, isOnline, isForeground]);

  return store;
}
