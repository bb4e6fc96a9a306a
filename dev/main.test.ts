import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { expect, it } from 'vitest';

async function occupyPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Runs a replay, which leaves the developer's own database alone. */
function runDev(environment) {
  const args = [path.join(import.meta.dirname, 'start.js'), '--at', '2026-05-12T22:06Z'];
  const env = { ...process.env, ...environment };
  return spawnSync(process.execPath, args, { env, encoding: 'utf8', timeout: 30_000 });
}

it('says in one sentence what to do about a busy port', async () => {
  await using server = await occupyPort();

  const { status, stderr } = runDev({ PORT: server.address().port });

  expect(status).toBe(1);
  expect(stderr).toMatch(/^Port \d+ is not free: stop the program .*\.\n$/);
});

it('says in one sentence what to do without PostgreSQL', async () => {
  const server = await occupyPort();
  const { port } = server.address();
  await once(server.close(), 'close');

  const { status, stderr } = runDev({ DATABASE_URL: `postgres://127.0.0.1:${port}/postgres` });

  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot use PostgreSQL at .*: start it, or set DATABASE_URL .*\.\n$/);
});
