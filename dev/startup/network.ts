import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { StartupError } from './startup-error.ts';

export const ALL_INTERFACES = '0.0.0.0';

export async function assertPortIsFree(port: number): Promise<void> {
  // macOS allows binding all interfaces while another program holds the port on loopback.
  for (const host of [ALL_INTERFACES, '127.0.0.1']) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (cause) {
      const remedy = 'stop the program that holds it, or set PORT to the first of five free ports';
      throw new StartupError(`Port ${port} is not free: ${remedy}.`, { cause });
    }
    await once(server.close(), 'close');
  }
}

/** The address at which a phone on the same network reaches this machine. */
export function getLanHostname(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? 'localhost';
}
