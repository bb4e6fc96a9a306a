import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

/** The second probe opens a new connection. One timeout can come from a blocked event loop. */
const MAX_FAILED_PROBES = 2;
const PROBES_PER_TIMEOUT = 3;

export type SocketOptions = Pick<pg.ClientConfig, 'stream'>;

/**
 * Makes a PostgreSQL that has stopped answering fail like one that has shut down: queries in progress
 * reject, and new ones reject at once until it answers again. A timeout on each query would instead
 * abort long migrations, and delay each request for every query that it attempts.
 */
export class DatabaseWatchdog {
  /** Add these to the options of every pool and client that it should cover. */
  readonly socketOptions: SocketOptions = { stream: () => this.#createSocket() };
  readonly #probePool: pg.Pool;
  readonly #logger: Logger;
  readonly #sockets = new Set<Socket>();
  readonly #closeController = new AbortController();
  readonly #probeLoop: Promise<void>;
  #failedProbeCount = 0;

  constructor(databaseUrl: string, probeTimeoutMs: number, logger: Logger) {
    this.#logger = logger;
    this.#probePool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: probeTimeoutMs,
      query_timeout: probeTimeoutMs,
    });
    // The query pools log a dropped connection.
    this.#probePool.on('error', () => undefined);
    this.#probeLoop = this.#probeUntilClosed(probeTimeoutMs / PROBES_PER_TIMEOUT);
  }

  async close(): Promise<void> {
    this.#closeController.abort();
    await this.#probeLoop;
    await this.#probePool.end();
  }

  get #isUnresponsive(): boolean {
    return this.#failedProbeCount >= MAX_FAILED_PROBES;
  }

  #createSocket(): Socket {
    const socket = new Socket().on('close', () => this.#sockets.delete(socket));
    this.#sockets.add(socket);
    // Deferred until pg has called `connect`, which would reopen a destroyed socket.
    if (this.#isUnresponsive) process.nextTick(destroySocket, socket);
    return socket;
  }

  async #probeUntilClosed(intervalMs: number): Promise<void> {
    const { signal } = this.#closeController;
    while (!signal.aborted) {
      await this.#probeDatabase();
      if (this.#isUnresponsive) {
        this.#logger.error('PostgreSQL does not answer; closing its connections');
        this.#sockets.forEach(destroySocket);
      }
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  async #probeDatabase(): Promise<void> {
    try {
      await this.#probePool.query('select');
      this.#failedProbeCount = 0;
    } catch (error) {
      // A refusal, such as "too many connections", says nothing about the open connections.
      const isTimeout = (error as Error).message.includes('timeout');
      if (isTimeout || this.#failedProbeCount > 0) this.#failedProbeCount++;
    }
  }
}

function destroySocket(socket: Socket): void {
  socket.destroy(Object.assign(new Error('PostgreSQL does not answer'), { code: 'ETIMEDOUT' }));
}
