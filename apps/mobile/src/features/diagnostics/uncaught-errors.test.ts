import { afterEach, expect, test, vi } from 'vitest';

import { subscribeToUncaughtErrors } from './uncaught-errors';

function subscribeOnPhone({ isDevelopment }) {
  const enablePromiseRejectionTracker = vi.fn();
  vi.stubGlobal('__DEV__', isDevelopment);
  vi.stubGlobal('ErrorUtils', { getGlobalHandler: vi.fn(), setGlobalHandler: vi.fn() });
  vi.stubGlobal('HermesInternal', { enablePromiseRejectionTracker });
  const listener = vi.fn(async () => undefined);
  subscribeToUncaughtErrors(listener);
  return { listener, tracker: enablePromiseRejectionTracker.mock.lastCall?.[0] };
}

afterEach(() => vi.unstubAllGlobals());

test('a release build reports an unhandled rejection', () => {
  const { listener, tracker } = subscribeOnPhone({ isDevelopment: false });
  const error = new Error('Unhandled');
  tracker.onUnhandled(1, error);
  expect(listener).toHaveBeenCalledExactlyOnceWith(error);
});

test("a development build keeps React Native's rejection tracker", () => {
  expect(subscribeOnPhone({ isDevelopment: true }).tracker).toBeUndefined();
});
