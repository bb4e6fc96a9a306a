/** A phone never evicts the app's database. */
export function requestPersistentStorage(): Promise<boolean> {
  return Promise.resolve(true);
}
