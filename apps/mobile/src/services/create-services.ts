import { createApiClient } from './api-client';
import { createServerClock } from './clock';
import { createStorage } from './database';
import { foreground } from './foreground';
import { haptics } from './haptics';
import { createKeyValueStore } from './key-value-store';
import { location } from './location';
import { network } from './network';
import type { Services } from './services';
import { openSqliteConnection } from './sqlite-connection';

interface ServiceSettings {
  serverUrl: string;
  /** Names the SQLite file. Builds with different names share no data. */
  storageName: string;
}

/** Builds the real adapters for the current platform. */
export function createServices({ serverUrl, storageName }: ServiceSettings): Services {
  const storage = createStorage(() => openSqliteConnection(storageName));
  const keyValueStore = createKeyValueStore(storage);
  const api = createApiClient(serverUrl);
  return {
    api,
    clock: createServerClock(api, keyValueStore),
    location,
    network,
    foreground,
    storage,
    keyValueStore,
    haptics,
  };
}
