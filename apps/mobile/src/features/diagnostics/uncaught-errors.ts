/** Returns an unsubscribe function. */
export function subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The default handler ends the process, so it waits until the error is stored.
    void listener(error).finally(() => previousHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
