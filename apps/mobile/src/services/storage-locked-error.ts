/** Another browser tab has the database open. */
export class StorageLockedError extends Error {
  override readonly name = 'StorageLockedError';
}
