import { execFile, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtempDisposable, readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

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
  const url = `postgres://test@127.0.0.1:${port}/postgres`;
  let isRunning = false;
  const suspendedProcessIds: number[] = [];

  function suspendProcess(processId) {
    try {
      process.kill(processId, 'SIGSTOP');
      suspendedProcessIds.push(processId);
    } catch (error) {
      // An idle connection has closed since it was listed.
      if (error.code !== 'ESRCH') throw error;
    }
  }

  async function suspendProcesses() {
    const client = new pg.Client(url);
    await client.connect();
    // The postmaster is first, so that no process starts after the listing.
    suspendProcess(parseInt(await readFile(`${directory.path}/data/postmaster.pid`, 'utf8')));
    const { rows } = await client.query(
      'select pid from pg_stat_activity where pid <> pg_backend_pid()',
    );
    await client.end();
    for (const { pid } of rows) suspendProcess(pid);
  }

  function resumeProcesses() {
    for (const processId of suspendedProcessIds.splice(0)) process.kill(processId, 'SIGCONT');
  }

  const cluster = {
    url,
    async startCluster() {
      resumeProcesses();
      if (isRunning) return;
      // Loopback only, no Unix socket, no fsync.
      const options = `--options=-h 127.0.0.1 -p ${port} -k "" -F`;
      await runProgram('pg_ctl', 'start', '--log=server.log', options);
      isRunning = true;
    },
    /**
     * `immediate` is a crash: the next start replays the log and empties the unlogged tables. After
     * `suspend`, the kernel still accepts connections and nothing answers them.
     */
    async stopCluster(mode: 'fast' | 'immediate' | 'suspend') {
      if (mode === 'suspend') return suspendProcesses();
      resumeProcesses();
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
