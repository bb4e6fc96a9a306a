/**
 * Runs one call of `load` at a time, and lets all callers that arrive meanwhile share the next one.
 * Unlike SingleFlight, it never returns a result that was read before the caller asked.
 */
export function coalesceCalls<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let lastCall: Promise<unknown> = Promise.resolve();
  let waitingCall: Promise<Value> | undefined;

  function startCall(): Promise<Value> {
    waitingCall = undefined;
    return load();
  }

  return () => {
    waitingCall ??= lastCall.then(startCall, startCall);
    lastCall = waitingCall;
    return waitingCall;
  };
}
