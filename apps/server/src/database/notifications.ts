import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from './connection.ts';
import type { SocketOptions } from './watchdog.ts';

const CHANNEL_NAME = 'notifications';
const CONNECTION_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 1000;
const KEEPALIVE_DELAY_MS = 10_000;

/**
 * Tells every server process, this one included, that the thing with some id has changed. A process
 * misses the notifications sent while it reconnects, so subscribers need a slower fallback.
 */
export class Notifications {
  readonly #clientOptions: pg.ClientConfig;
  readonly #database: Database;
  readonly #logger: Logger;
  readonly #emitter = new EventEmitter<Record<string, [id: string]>>();
  readonly #closeController = new AbortController();
  #listenLoop: Promise<void> | undefined;

  constructor(
    databaseUrl: string,
    database: Database,
    logger: Logger,
    socketOptions?: SocketOptions,
  ) {
    this.#clientOptions = {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
      ...socketOptions,
    };
    this.#database = database;
    this.#logger = logger;
  }

  /** Resolves once notifications are being received. */
  startListening(): Promise<void> {
    return new Promise((resolve) => {
      this.#listenLoop = this.#listenUntilClosed(resolve);
    });
  }

  async close(): Promise<void> {
    this.#closeController.abort();
    await this.#listenLoop;
  }

  subscribe(topic: string, listener: (id: string) => void): void {
    this.#emitter.on(topic, listener);
  }

  /** Neither `topic` nor `id` may contain a space. Never rejects. */
  async publish(topic: string, id = ''): Promise<void> {
    try {
      await sql`select pg_notify(${CHANNEL_NAME}, ${`${topic} ${id}`})`.execute(this.#database);
    } catch (error) {
      this.#logger.warn({ err: error, topic }, 'Notification failed');
    }
  }

  async #listenUntilClosed(onListening: () => void): Promise<void> {
    const { signal } = this.#closeController;
    while (!signal.aborted) {
      const client = this.#createClient();
      try {
        await client.connect();
        await client.query(`listen ${CHANNEL_NAME}`);
        onListening();
        await once(client, 'end', { signal });
      } catch (error) {
        if (!signal.aborted) this.#logger.warn(`Notification connection failed: ${String(error)}`);
      }
      await client.end();
      await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  #createClient(): pg.Client {
    const client = new pg.Client(this.#clientOptions);
    // A dropped connection emits several errors, and `once` handles only the first.
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => {
      const [topic = '', id = ''] = payload.split(' ');
      this.#emitter.emit(topic, id);
    });
    return client;
  }
}
