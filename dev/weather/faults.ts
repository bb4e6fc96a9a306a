import type { Writable } from 'node:stream';

import type { FastifyInstance } from 'fastify';

const TRICKLE_INTERVAL_MS = 10;

export const FAULT_MODES = [
  /** Answers 503. */
  'fail',
  /** Closes the connection without a response. */
  'reset',
  /** Never answers. */
  'stall',
  /** Answers 200, then sends one byte at a time and never ends. */
  'trickle',
  /** Announces the whole body, sends half and closes the connection. */
  'truncate',
  /** Answers 200 with an HTML page. */
  'corrupt',
  /** Answers 200 with valid JSON of another schema. */
  'wrong-schema',
  /** Answers 200 with no body. */
  'empty',
] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

export interface FaultControl {
  /** Applies to every later request whose path and query match `urlPattern`. */
  addFault: (urlPattern: RegExp, mode: FaultMode) => void;
  clearFaults: () => void;
}

/** Writes `text` repeatedly until `stream` closes. */
export function startTrickle(stream: Writable, text: string): void {
  const timer = setInterval(() => stream.write(text), TRICKLE_INTERVAL_MS);
  stream.on('close', () => clearInterval(timer));
}

export function registerFaults(app: FastifyInstance): FaultControl {
  let faults: { urlPattern: RegExp; mode: FaultMode }[] = [];
  const findMode = (url: string) => faults.find(({ urlPattern }) => urlPattern.test(url))?.mode;

  app.addHook('onRequest', async (request, reply) => {
    const mode = findMode(request.url);
    if (mode === 'fail') return reply.code(503).send('Service Unavailable');
    if (mode === 'corrupt') return reply.type('text/html').send('<html>Maintenance</html>');
    if (mode === 'wrong-schema') return reply.send({ message: 'Maintenance' });
    if (mode === 'empty') return reply.send('');
    if (mode === 'stall') reply.hijack();
    if (mode === 'reset') reply.hijack().raw.destroy();
    if (mode === 'trickle') startTrickle(reply.hijack().raw, ' ');
  });

  app.addHook('onSend', (request, reply, payload: string | Uint8Array | undefined, done) => {
    if (findMode(request.url) !== 'truncate') return done(null, payload);
    const body = Buffer.from(payload ?? '');
    reply.raw.writeHead(reply.statusCode, {
      etag: String(reply.getHeader('etag') ?? ''),
      'content-length': body.length,
    });
    reply.raw.write(body.subarray(0, body.length / 2), () => reply.raw.destroy());
  });

  return {
    addFault: (urlPattern, mode) => faults.push({ urlPattern, mode }),
    clearFaults: () => (faults = []),
  };
}
