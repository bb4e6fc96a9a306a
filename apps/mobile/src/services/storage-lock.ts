/** A phone runs one instance of the app, so its storage needs no lock. */
export function acquireStorageLock(): Promise<void> {
  return Promise.resolve();
}
