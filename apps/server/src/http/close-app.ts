import type { App } from './app.ts';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops listening and waits for the requests in progress. After `timeoutMs` it aborts them. */
export async function closeApp(app: App, timeoutMs: number): Promise<void> {
  using timers = new DisposableStack();
  // A keep-alive connection that was busy when the listener closed would stay open for 72 seconds.
  timers.use(setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS));
  timers.use(setTimeout(() => app.server.closeAllConnections(), timeoutMs));
  await app.close();
}
