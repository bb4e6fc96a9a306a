import type { Socket } from 'node:net';

import type { WebSocket } from '@fastify/websocket';
import { subscriptionSchema, type LiveMessage, type Subscription } from '@tornado/model/live-api';
import { findSite } from '@tornado/model/sites';

/** About three seconds of a 400 kbit/s link. */
const MAX_UNCONFIRMED_BYTES = 150_000;
const PING_THRESHOLD_BYTES = MAX_UNCONFIRMED_BYTES / 3;
const MAX_UNANSWERED_HEARTBEATS = 3;
const MAX_MESSAGES_PER_HEARTBEAT = 100;
const CLOSE_CODE_POLICY_VIOLATION = 1008;

/** Serialises a message once for any number of sockets. */
export function encodeLiveMessage(message: LiveMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

const HEARTBEAT_MESSAGE = encodeLiveMessage({ type: 'heartbeat' });

/**
 * One client's connection, with its limits. `bufferedAmount` cannot see the megabytes that the
 * kernel queues for a slow link, so delivery is confirmed by pings: a pong follows all earlier data.
 */
export class ViewerSocket {
  readonly #socket: WebSocket;
  /** The TCP connection under `#socket`. */
  readonly #connection: Socket;
  #unconfirmedBytes = 0;
  /** The bytes that the outstanding ping will confirm; null when none is outstanding. */
  #pingedBytes: number | null = null;
  #unansweredHeartbeatCount = 0;
  #recentMessageCount = 0;

  constructor(
    socket: WebSocket,
    connection: Socket,
    onSubscription: (subscription: Subscription) => void,
  ) {
    this.#socket = socket;
    this.#connection = connection;
    socket.on('ping', () => this.#countMessage());
    socket.on('pong', () => this.#confirmDelivery());
    socket.on('message', (data: Buffer) => {
      this.#countMessage();
      if (socket.readyState !== socket.OPEN) return;
      const subscription = parseSubscription(data);
      if (subscription) onSubscription(subscription);
      else socket.close(CLOSE_CODE_POLICY_VIOLATION, 'Invalid subscription');
    });
  }

  sendMessage(message: Buffer): void {
    this.#socket.send(message, { binary: false });
  }

  /** Drops the wedge if the client is behind: it downloads the whole sweep when that ends. */
  sendWedge(wedge: Buffer): void {
    if (this.#unconfirmedBytes > MAX_UNCONFIRMED_BYTES) return;
    // Corked, so that the wedge and its ping take one system call.
    this.#connection.cork();
    this.#socket.send(wedge, { binary: true });
    this.#unconfirmedBytes += wedge.length;
    if (this.#unconfirmedBytes > PING_THRESHOLD_BYTES) this.#sendPing();
    this.#connection.uncork();
  }

  /** Call it at the heartbeat interval. It terminates a connection that has stopped answering. */
  sendHeartbeat(): void {
    if (this.#unansweredHeartbeatCount >= MAX_UNANSWERED_HEARTBEATS)
      return this.#socket.terminate();
    this.#unansweredHeartbeatCount++;
    this.#recentMessageCount = 0;
    this.sendMessage(HEARTBEAT_MESSAGE);
    this.#sendPing();
  }

  #sendPing(): void {
    if (this.#pingedBytes !== null) return;
    this.#pingedBytes = this.#unconfirmedBytes;
    this.#socket.ping();
  }

  #confirmDelivery(): void {
    if (this.#pingedBytes === null) return this.#countMessage();
    this.#unconfirmedBytes -= this.#pingedBytes;
    this.#pingedBytes = null;
    this.#unansweredHeartbeatCount = 0;
    if (this.#unconfirmedBytes > PING_THRESHOLD_BYTES) this.#sendPing();
  }

  #countMessage(): void {
    this.#recentMessageCount++;
    if (this.#recentMessageCount > MAX_MESSAGES_PER_HEARTBEAT) {
      this.#socket.close(CLOSE_CODE_POLICY_VIOLATION, 'Too many messages');
    }
  }
}

function parseSubscription(data: Buffer): Subscription | undefined {
  try {
    const subscription = subscriptionSchema.parse(JSON.parse(data.toString()));
    return findSite(subscription.siteId) && subscription;
  } catch {
    return undefined;
  }
}
