import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { assertNoDefaultAddress } from '@tornado/dev/default-addresses';
import { onTestFinished } from 'vitest';

/** Runs the server in a process of its own, on the system clock. */
export function spawnServerProcess(environment) {
  assertNoDefaultAddress(environment);
  return spawn(process.execPath, [path.join(import.meta.dirname, '../src/main.ts')], {
    env: { ...environment, LOG_LEVEL: 'info', NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE },
  });
}

/** Like `spawnServerProcess`, and kills the process when the test ends. */
export function spawnServer(environment) {
  const child = spawnServerProcess(environment);
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

export async function readServerUrl(child) {
  for await (const line of createInterface(child.stdout)) {
    const url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The server exited before it was listening');
}
