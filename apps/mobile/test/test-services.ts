import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';

import type { LatLon } from '@tornado/model/geo';
import type { Feature, Tier } from '@tornado/model/tiers';

import { ApiError, NetworkError, type ApiClient } from '../src/services/api-client';
import { createStorage } from '../src/services/database';
import { createDiagnostics } from '../src/services/diagnostics';
import { createEmitter } from '../src/services/emitter';
import { createInstallIdentity } from '../src/services/install';
import { createKeyValueStore } from '../src/services/key-value-store';
import type { LocationService } from '../src/services/location';
import type { Services } from '../src/services/services';
import { observeTierRefusals } from '../src/services/tier-refusal';
import { openMemoryConnection } from './node-sqlite-connection';
import { createLocalShareStore } from './local-share-store';
import { createManualSockets } from './manual-sockets';
import { createStandInSession } from './stand-in-session';

const TEST_TIME_MS = Date.parse('2026-05-12T22:00:00Z');

export interface TestServiceOptions extends Partial<Services> {
  /** Returns the JSON value or bytes of a response, `undefined` for a 404, or throws `ApiError`. */
  handleRequest?: (path: string, options?: Parameters<ApiClient['requestBytes']>[1]) => unknown;
  /** The device's position. Without one, location permission is denied. */
  position?: LatLon;
  timeMs?: number;
  isOnline?: boolean;
  /** Change it later with `services.session.setTier`. */
  tier?: Tier;
}

function createAdjustableStatus(initialStatus: boolean) {
  const listeners = new Set<(status: boolean) => void>();
  let status = initialStatus;
  return {
    getStatus: () => status,
    setStatus(newStatus: boolean) {
      status = newStatus;
      for (const listener of listeners) listener(status);
    },
    subscribe(listener: (status: boolean) => void) {
      listeners.add(listener);
      listener(status);
      return () => listeners.delete(listener);
    },
  };
}

function createLocation(position: LatLon | undefined): LocationService {
  const getPermission = async () => (position ? 'granted' : 'denied');
  return {
    getPermission,
    requestPermission: getPermission,
    getPosition: async () => position ?? Promise.reject(new Error('Location permission denied')),
    watchPosition: async () => () => undefined,
  };
}

/** Services with real SQL, a stopped clock, and a network and foreground status that tests set. */
export function createTestServices({
  handleRequest,
  position,
  timeMs = TEST_TIME_MS,
  isOnline = true,
  tier = 'free',
  ...overrides
}: TestServiceOptions = {}) {
  const network = createAdjustableStatus(isOnline);
  const storage = overrides.storage ?? createStorage(openMemoryConnection);
  const keyValueStore = createKeyValueStore(storage);
  const tierRefusals = createEmitter<Feature>();

  async function sendRequest(path: string, options) {
    if (!network.getStatus()) throw new NetworkError('The server is unreachable');
    const response = await handleRequest?.(path, options);
    if (response === undefined)
      throw new ApiError(404, { code: 'not-found', message: `No response for ${path}` });
    // `null` stands for an empty body.
    return response ?? undefined;
  }

  const api = observeTierRefusals(
    {
      serverUrl: 'http://127.0.0.1',
      requestJson: async (path, schema, options) => schema.parse(await sendRequest(path, options)),
      requestBytes: sendRequest,
      setTokenProvider: () => undefined,
    },
    tierRefusals.emitEvent,
  );
  const install = createInstallIdentity(keyValueStore, randomUUID);

  return {
    api,
    ...createManualSockets(),
    clock: { getTimeMs: () => timeMs, synchronizeTime: async () => 0 },
    location: createLocation(position),
    network,
    foreground: createAdjustableStatus(true),
    storage,
    keyValueStore,
    session: createStandInSession(tier),
    install,
    diagnostics: createDiagnostics(api, keyValueStore, install),
    createUuid: randomUUID,
    createTemporaryFile: async ({ fileName }) => ({ uri: `file:///${fileName}`, deleteFile() {} }),
    pickFile: async () => undefined,
    shareStore: createLocalShareStore(tmpdir()),
    systemShare: { shareLink: async () => {}, shareFile: async () => {}, copyText: async () => {} },
    videoEncoder: { isSupported: async () => false },
    tierRefusals,
    ...overrides,
  } satisfies Services;
}
