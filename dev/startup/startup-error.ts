/** A problem that the developer can fix. Its message is one sentence that says how. */
export class StartupError extends Error {
  override name = 'StartupError';
}
