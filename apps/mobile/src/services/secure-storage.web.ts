import type { SecureStorage } from './secure-storage';

/** Browsers have no keychain; local storage is at least private to the app's origin. */
export function createSecureStorage(storageName: string): SecureStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(`${storageName}.${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`${storageName}.${key}`, value)),
  };
}
