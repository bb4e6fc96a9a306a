interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

/** Returns an unsubscribe function. */
export function subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void {
  let isSubscribed = true;
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The default handler ends the process, so it waits until the error is stored.
    void listener(error).finally(() => previousHandler(error, isFatal));
  });

  // Hermes has one rejection tracker. React Native uses it for LogBox, in development only.
  if (!__DEV__) {
    (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled(_id, reason) {
        if (isSubscribed) void listener(reason);
      },
    });
  }

  return () => {
    isSubscribed = false;
    ErrorUtils.setGlobalHandler(previousHandler);
  };
}
