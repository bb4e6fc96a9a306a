import * as SecureStore from 'expo-secure-store';

/** Holds credentials: in the Keychain on iOS, and encrypted by the Keystore on Android. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

// A refresh token that a backup copied to a second phone would end the session on both.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureStorage(storageName: string): SecureStorage {
  return {
    getItem: (key) => SecureStore.getItemAsync(`${storageName}.${key}`, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(`${storageName}.${key}`, value, OPTIONS),
  };
}
