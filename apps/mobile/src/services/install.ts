import { installHeadersSchema, type InstallHeaders } from '@tornado/model/install';

import type { KeyValueStore, StoredValue } from './key-value-store';

/**
 * Kept in the app's database rather than the Keychain, which outlives an uninstall. The identity
 * therefore lasts exactly as long as the library whose shares it owns, and is backed up with it.
 */
const INSTALL_HEADERS: StoredValue<InstallHeaders | null> = {
  key: 'install-identity',
  schema: installHeadersSchema,
  defaultValue: null,
};

/** A random install id and the device secret that proves ownership of it. */
export interface InstallIdentity {
  /** Send these with `isAnonymous`, so that no request links the install to a user. */
  getHeaders(): Promise<InstallHeaders>;
}

export function createInstallIdentity(
  keyValueStore: KeyValueStore,
  createUuid: () => string,
): InstallIdentity {
  // The store keeps a value in memory when its write fails. A share uploaded under such an
  // identity could not be deleted after a restart.
  let isWriteRequired = false;

  return {
    async getHeaders() {
      const storedHeaders = keyValueStore.getValue(INSTALL_HEADERS);
      if (storedHeaders && !isWriteRequired) return storedHeaders;
      const headers = storedHeaders ?? {
        'x-install-id': createUuid(),
        'x-device-secret': createUuid(),
      };
      isWriteRequired = true;
      await keyValueStore.setValue(INSTALL_HEADERS, headers);
      isWriteRequired = false;
      return headers;
    },
  };
}
