import { setTimeout as sleep } from 'node:timers/promises';

import pTimeout from 'p-timeout';

import { startServer } from './server.ts';
import { SettingsError } from './settings.ts';
import { DEFAULT_BUILD_DIRECTORY } from './web/settings.ts';

/** The time after the last request in which jobs end and locks are released. */
const CLEANUP_TIMEOUT_MS = 10_000;

/** The handlers stay installed, because npm forwards a signal that its child has received too. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  const environment = { ...process.env };
  if (!environment.WEB_APP_URL) environment.WEB_BUILD_DIRECTORY ??= DEFAULT_BUILD_DIRECTORY;
  const server = await startServer({ environment });
  const { SHUTDOWN_DELAY_MS, SHUTDOWN_DRAIN_MS } = server.settings;

  const signal = await waitForStopSignal();
  server.failReadiness();
  if (signal === 'SIGTERM') await sleep(SHUTDOWN_DELAY_MS);
  const milliseconds = SHUTDOWN_DRAIN_MS + CLEANUP_TIMEOUT_MS;
  await pTimeout(server.stop(), {
    milliseconds,
    message: `Shutdown incomplete after ${milliseconds} ms`,
  });
}

try {
  await runServer();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
