/** Lets concurrent callers with the same key share one call. Nothing is kept once it settles. */
export class SingleFlight<Value> {
  readonly #pendingCalls = new Map<string, Promise<Value>>();

  run(key: string, load: () => Promise<Value>): Promise<Value> {
    let pendingCall = this.#pendingCalls.get(key);
    if (!pendingCall) {
      pendingCall = load().finally(() => this.#pendingCalls.delete(key));
      this.#pendingCalls.set(key, pendingCall);
    }
    return pendingCall;
  }
}
