import type { FastifyInstance } from 'fastify';

/**
 * `fail` answers 503. `stall` never answers. `truncate` announces the whole body, sends half and
 * closes the connection. `corrupt` answers 200 with an HTML page in place of the body.
 */
export type FaultMode = 'fail' | 'stall' | 'truncate' | 'corrupt';

export interface FaultControl {
  /** Applies to every later request whose path and query match `urlPattern`. */
  addFault: (urlPattern: RegExp, mode: FaultMode) => void;
  clearFaults: () => void;
}

export function registerFaults(app: FastifyInstance): FaultControl {
  let faults: { urlPattern: RegExp; mode: FaultMode }[] = [];
  const findMode = (url: string) => faults.find(({ urlPattern }) => urlPattern.test(url))?.mode;

  app.addHook('onRequest', async (request, reply) => {
    const mode = findMode(request.url);
    if (mode === 'fail') return reply.code(503).send('Service Unavailable');
    if (mode === 'corrupt') return reply.type('text/html').send('<html>Maintenance</html>');
    if (mode === 'stall') reply.hijack();
  });

  app.addHook('onSend', (request, reply, payload: string | Uint8Array, done) => {
    if (findMode(request.url) !== 'truncate') return done(null, payload);
    const body = Buffer.from(payload);
    reply.raw.writeHead(reply.statusCode, { 'content-length': body.length });
    reply.raw.write(body.subarray(0, body.length / 2), () => reply.raw.destroy());
  });

  return {
    addFault: (urlPattern, mode) => faults.push({ urlPattern, mode }),
    clearFaults: () => (faults = []),
  };
}
