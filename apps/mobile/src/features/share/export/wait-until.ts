import { isAppInactive } from '../../../services/use-is-gl-suspended';

const POLL_INTERVAL_MS = 16;

/** Lets timers, touches and rendering run. Rejects if `signal` has aborted by then. */
async function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, durationMs));
  if (signal?.aborted) throw new Error('The export was cancelled');
}

/** Yields, and then waits while the app is inactive, when a GL read would block JavaScript on iOS. */
export async function waitUntilDrawable(signal?: AbortSignal): Promise<void> {
  await sleep(0, signal);
  while (isAppInactive()) await sleep(POLL_INTERVAL_MS, signal);
}

/**
 * Resolves after `timeoutMs`, or once `isDone` has held for two polls in a row. The second poll
 * lets React render what the first one saw.
 */
export async function waitUntil(
  isDone: () => boolean,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  let successCount = 0;
  while (successCount < 2 && performance.now() < deadlineMs) {
    await sleep(POLL_INTERVAL_MS, signal);
    successCount = isDone() ? successCount + 1 : 0;
  }
}
