// Expo's push API, and a long poll through which the development app receives its notifications.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import cors from '@fastify/cors';
import type { Clock } from '@tornado/model/clock';
import { MS_PER_SECOND } from '@tornado/model/units';
import Fastify from 'fastify';
import { z } from 'zod';

import { registerFaults } from '../weather/faults.ts';

const API_PATH = '/--/api/v2/push';
const LONG_POLL_TIMEOUT_MS = 20_000;
const DEAD_TOKEN_RESULT = {
  status: 'error',
  message: 'The recipient is not a registered device',
  details: { error: 'DeviceNotRegistered' },
};

const messageSchema = z
  .looseObject({ to: z.string(), title: z.string(), body: z.string(), ttl: z.number() })
  .refine((message) => Buffer.byteLength(JSON.stringify(message)) <= 4096);
const sendRequestSchema = z.array(messageSchema).max(100);
const receiptsRequestSchema = z.object({ ids: z.array(z.string()).max(1000) });

type Message = z.infer<typeof messageSchema>;

/** Where a token is rejected: in its ticket, in its receipt, or with the whole mixed request. */
type TokenFault = 'dead-in-ticket' | 'dead-in-receipt' | 'other-project' | null;

export interface PushServiceOptions {
  /** Defaults to a free loopback port. */
  pushAddress?: { host: string; port: number };
  onPush?: (message: Message) => void;
}

export async function startPushService(
  clock: Clock,
  { pushAddress = { host: '127.0.0.1', port: 0 }, onPush }: PushServiceOptions,
) {
  const messages: Message[] = [];
  const undeliveredEntries = new Set<{ message: Message; expiryTimeMs: number }>();
  const faultsByToken = new Map<string, TokenFault>();
  const receiptsById = new Map<string, object>();
  const arrivals = new EventEmitter();

  function acceptMessage(message: Message) {
    const fault = faultsByToken.get(message.to);
    if (fault === 'dead-in-ticket') return DEAD_TOKEN_RESULT;

    const id = randomUUID();
    receiptsById.set(id, fault === 'dead-in-receipt' ? DEAD_TOKEN_RESULT : { status: 'ok' });
    messages.push(message);
    undeliveredEntries.add({
      message,
      expiryTimeMs: clock.getTimeMs() + message.ttl * MS_PER_SECOND,
    });
    arrivals.emit(message.to);
    onPush?.(message);
    return { status: 'ok', id };
  }

  const listUndeliveredEntries = (token: string) =>
    [...undeliveredEntries].filter(
      ({ message, expiryTimeMs }) => message.to === token && clock.getTimeMs() < expiryTimeMs,
    );

  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors);
  const faultControl = registerFaults(app);

  app.post(`${API_PATH}/send`, (request, reply) => {
    const batch = sendRequestSchema.parse(request.body);
    const details = Object.groupBy(
      batch.map(({ to }) => to),
      (token) => (faultsByToken.get(token) === 'other-project' ? '@other/app' : '@own/app'),
    );
    if (Object.keys(details).length > 1) {
      return reply.code(400).send({ errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] });
    }
    return { data: batch.map(acceptMessage) };
  });

  app.post(`${API_PATH}/getReceipts`, (request) => {
    const { ids } = receiptsRequestSchema.parse(request.body);
    return { data: Object.fromEntries(ids.map((id) => [id, receiptsById.get(id)])) };
  });

  app.get<{ Querystring: { token: string } }>('/device-messages', async ({ query, socket }) => {
    if (listUndeliveredEntries(query.token).length === 0) {
      const signal = AbortSignal.timeout(LONG_POLL_TIMEOUT_MS);
      await once(arrivals, query.token, { signal }).catch(() => undefined);
    }
    // A closed page leaves its poll behind, and must not take the messages of the next launch.
    const entries = socket.destroyed ? [] : listUndeliveredEntries(query.token);
    for (const entry of entries) undeliveredEntries.delete(entry);
    return entries.map(({ message }) => message);
  });

  await app.listen(pushAddress);
  const url = `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`;
  return {
    url,
    environment: { EXPO_PUSH_URL: url },
    /** Every accepted message, in order. */
    messages,
    setTokenFault: (token: string, fault: TokenFault) => void faultsByToken.set(token, fault),
    ...faultControl,
    stop: () => app.close(),
  };
}
