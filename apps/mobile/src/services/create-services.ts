import type { Feature } from '@tornado/model/tiers';
import { randomUUID } from 'expo-crypto';

import { createApiClient } from './api-client';
import { createArService } from './ar';
import { createServerClock } from './clock';
import { createStorage } from './database';
import { createDiagnostics } from './diagnostics';
import { createEmitter } from './emitter';
import { pickFile } from './file-picker';
import { foreground } from './foreground';
import { haptics } from './haptics';
import { createInstallIdentity } from './install';
import { createKeyValueStore } from './key-value-store';
import { location } from './location';
import { network } from './network';
import { createNotificationService } from './notifications';
import { createPlatformStore } from './platform-store';
import { createSecureStorage } from './secure-storage';
import { createServerSession } from './server-session';
import { createServerShareStore } from './server-share-store';
import type { Services } from './services';
import { openSocket } from './socket';
import { openSqliteConnection } from './sqlite-connection';
import { createSystemShare } from './system-share';
import { openTemporaryDirectory } from './temporary-file';
import { observeTierRefusals } from './tier-refusal';
import { videoEncoder } from './video-encoder';

interface ServiceSettings {
  serverUrl: string;
  /** Names the SQLite file. Builds with different names share no data. */
  storageName: string;
}

/** Builds the real adapters for the current platform. */
export function createServices({ serverUrl, storageName }: ServiceSettings): Services {
  const storage = createStorage(() => openSqliteConnection(storageName));
  const keyValueStore = createKeyValueStore(storage);
  const tierRefusals = createEmitter<Feature>();
  const api = observeTierRefusals(createApiClient(serverUrl), tierRefusals.emitEvent);
  const install = createInstallIdentity(keyValueStore, randomUUID);
  const session = createServerSession(api, createSecureStorage(storageName), {
    getTimeMs: Date.now,
  });
  const createTemporaryFile = openTemporaryDirectory();
  return {
    api,
    openSocket: (path, listener) => openSocket(serverUrl, path, listener),
    clock: createServerClock(api, keyValueStore),
    location,
    network,
    foreground,
    storage,
    keyValueStore,
    session,
    install,
    diagnostics: createDiagnostics(api, keyValueStore, install),
    createUuid: randomUUID,
    createTemporaryFile,
    pickFile,
    shareStore: createServerShareStore({ api, session, install, createTemporaryFile }),
    systemShare: createSystemShare(createTemporaryFile),
    videoEncoder,
    store: createPlatformStore(),
    tierRefusals,
    haptics,
    ar: createArService(),
    notifications: createNotificationService(),
  };
}
