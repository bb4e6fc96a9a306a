import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { DevOptions } from './options.ts';

const APP_DIRECTORY = path.join(import.meta.dirname, '../app');

/** Starts Expo's dev server on this terminal, where it prints its QR code and reads keys. */
export function startBundler({ weatherSource, ports }: DevOptions, lanHostname: string) {
  const cliPath = createRequire(path.join(APP_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
  const child = spawn(
    process.execPath,
    [cliPath, 'start', '--dev-client', '--port', String(ports.app)],
    {
      cwd: APP_DIRECTORY,
      stdio: 'inherit',
      env: {
        // Nothing here needs Expo's servers, and with no network its version check is fatal.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        ...process.env,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHostname,
        EXPO_PUBLIC_SERVER_PORT: String(ports.api),
        EXPO_PUBLIC_STORE_PORT: String(ports.store),
        EXPO_PUBLIC_PUSH_PORT: String(ports.push),
        EXPO_PUBLIC_WEATHER_SOURCE: weatherSource.kind,
      },
    },
  );
  const exitCodePromise = once(child, 'exit').then(() => child.exitCode ?? 0);

  return {
    waitForExitCode: () => exitCodePromise,
    stop: async () => {
      child.kill('SIGINT');
      await exitCodePromise;
    },
  };
}
