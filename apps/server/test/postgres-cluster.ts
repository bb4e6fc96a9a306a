import { execFile, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtempDisposable } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const binaryDirectory = String(spawnSync('pg_config', ['--bindir']).stdout).trim();
/** False where PostgreSQL runs in a container or on another machine. */
export const hasPostgresPrograms = existsSync(path.join(binaryDirectory, 'initdb'));

async function runCommand(command, args, options?) {
  return (await promisify(execFile)(command, args, options)).stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const getId = async (flag) => Number(await runCommand('id', [flag, 'nobody']));
  return { uid: await getId('-u'), gid: await getId('-g') };
}

async function findFreePort() {
  await using server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server.address().port;
}

/** A PostgreSQL cluster in a temporary directory, which a test may stop and start. */
export async function createPostgresCluster() {
  const directory = await mkdtempDisposable(path.join(tmpdir(), 'postgres-'));
  const owner = await getClusterOwner();
  if (owner) await chown(directory.path, owner.uid, owner.gid);
  const runProgram = (name, ...args) =>
    runCommand(path.join(binaryDirectory, name), [...args, '--pgdata=data'], {
      ...owner,
      cwd: directory.path,
    });

  await runProgram('initdb', '--username=test', '--no-locale', '--encoding=UTF8', '--no-sync');
  const port = await findFreePort();
  let isRunning = false;

  const cluster = {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    async startCluster() {
      if (isRunning) return;
      // Loopback only, no Unix socket, no fsync.
      const options = `--options=-h 127.0.0.1 -p ${port} -k "" -F`;
      await runProgram('pg_ctl', 'start', '--log=server.log', options);
      isRunning = true;
    },
    /** `immediate` is a crash: the next start replays the log and empties the unlogged tables. */
    async stopCluster(mode: 'fast' | 'immediate') {
      if (isRunning) await runProgram('pg_ctl', 'stop', `--mode=${mode}`);
      isRunning = false;
    },
    async deleteCluster() {
      await cluster.stopCluster('immediate');
      await directory.remove();
    },
  };
  await cluster.startCluster();
  return cluster;
}
