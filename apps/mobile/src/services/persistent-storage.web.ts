/** Asks the browser not to evict the app's database when the disk is low. It may decline. */
export function requestPersistentStorage(): Promise<boolean> {
  return navigator.storage.persist();
}
