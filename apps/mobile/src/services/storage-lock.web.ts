import { StorageLockedError } from './storage-locked-error';

/** Long enough for the previous page to release the lock during a reload. */
const LOCK_TIMEOUT_MS = 2000;

let isLockHeld = false;

/**
 * SQLite's browser file system serves one tab per origin. This takes a lock that the browser
 * releases when the page closes, and rejects with `StorageLockedError` if another tab holds it.
 */
export async function acquireStorageLock(): Promise<void> {
  if (isLockHeld) return;
  // A free lock is taken without a timeout, which a busy main thread could otherwise exceed.
  isLockHeld =
    (await requestLock({ ifAvailable: true })) ||
    (await requestLock({ signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }));
  if (!isLockHeld) throw new StorageLockedError('Another tab holds the storage lock');
}

function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('sqlite-storage', options, (lock) => {
        resolve(lock !== null);
        // The lock is held for as long as this promise is pending.
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}
