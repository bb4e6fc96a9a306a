import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { act, type ReactElement } from 'react';

import { AppProviders } from '../src/app-providers';
import { createQueryClient } from '../src/services/query-client';
import { createTestServices, type TestServiceOptions } from './test-services';

// With a cold cache, opening a lazy screen compiles its modules.
configure({ asyncUtilTimeout: 20_000 });

// Query results arrive between test steps, and React expects every update inside `act`.
notifyManager.setNotifyFunction((notify) =>
  globalThis.IS_REACT_ACT_ENVIRONMENT ? void act(notify) : notify(),
);

// Cache expiry timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

async function renderUntilStarted(element: ReactElement) {
  await render(element);
  await waitFor(() => expect(screen.queryByText('Tornado Radar')).toBeNull());
}

/** Mounts the whole app. To simulate a relaunch, unmount it and pass its `storage` to a new one. */
export async function renderApp(options?: TestServiceOptions) {
  // Loaded here so that tests of a single component do not evaluate every screen.
  const { App } = jest.requireActual('../src/app');
  const services = createTestServices(options);
  await renderUntilStarted(<App services={services} />);
  return services;
}

/** Mounts one component with the contexts that it has in the app. */
export async function renderWithProviders(element: ReactElement, options?: TestServiceOptions) {
  const services = createTestServices(options);
  await renderUntilStarted(
    <AppProviders services={services} queryClient={createQueryClient(services)}>
      {element}
    </AppProviders>,
  );
  return services;
}
